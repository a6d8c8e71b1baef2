import { FlatList } from 'react-native';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { useScreenContentStyle } from '../../../components/Screen/useScreenContentStyle';
import { Skeleton } from '../../../components/Skeleton/Skeleton';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl/SyncRefreshControl';
import { Text } from '../../../components/Text/Text';
import { useReports } from '../../../hooks/useReports';
import { ReportCard } from './ReportCard';

const SKELETON_HEIGHTS = [190, 190];

export function ReportList({ circleId }: { circleId: string }) {
  const { items, hasMore, errorMessage, loadMore, reload } = useReports(circleId);

  function renderFooter() {
    if (errorMessage && !items) {
      return (
        <EmptyState
          title="We couldn’t load the reports"
          message={errorMessage}
          action={{ label: 'Try again', onPress: reload }}
        />
      );
    }
    if (errorMessage) {
      return <ErrorBanner message={errorMessage} onRetry={reload} />;
    }
    if (!items || hasMore) {
      return <Skeleton cardHeights={SKELETON_HEIGHTS} />;
    }
    if (items.length === 0) {
      return (
        <EmptyState
          title="Nothing to review"
          message="When a neighbor reports a message, it appears here."
        />
      );
    }
    return (
      <Text variant="caption" color="textMuted" align="center">
        Dismissing a report keeps the message. Reports never say who sent them.
      </Text>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={report => report.message.id}
      contentContainerStyle={useScreenContentStyle()}
      refreshControl={<SyncRefreshControl onReload={reload} />}
      onEndReached={loadMore}
      renderItem={({ item }) => <ReportCard report={item} onResolved={reload} />}
      ListFooterComponent={renderFooter()}
    />
  );
}
