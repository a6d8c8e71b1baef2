import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Skeleton } from '../../../components/Skeleton/Skeleton';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOffline } from '../../../redux/selectors/connection';

const SKELETON_HEIGHTS = [280, 130, 130];

interface ActivityPlaceholderProps {
  errorMessage: string | undefined;
  onRetry(): void;
}

/** The loading, offline and error states before the first data arrives. */
export function ActivityPlaceholder({ errorMessage, onRetry }: ActivityPlaceholderProps) {
  const isOffline = useAppSelector(selectIsOffline);
  if (isOffline) {
    return (
      <EmptyState
        title="You’re offline"
        message="Your activity will appear as soon as you’re connected again."
      />
    );
  }
  if (errorMessage) {
    return (
      <EmptyState
        title="We couldn’t load your activity"
        message={errorMessage}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return <Skeleton cardHeights={SKELETON_HEIGHTS} />;
}
