import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Skeleton } from '../../../components/Skeleton/Skeleton';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsOffline } from '../../../redux/selectors/connection';
import { refreshSnapshot } from '../../../redux/thunks/sync';

const CARD_HEIGHTS = [96, 92, 92, 72];

/** Shown until a snapshot has been fetched, when none is cached. */
export function LoadingState() {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) {
    return <Skeleton cardHeights={CARD_HEIGHTS} />;
  }
  return (
    <EmptyState
      title="We couldn’t load your dogs"
      message="Check your connection."
      action={{ label: 'Try again', onPress: () => dispatch(refreshSnapshot()) }}
    />
  );
}
