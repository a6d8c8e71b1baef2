import { Button } from '../../../components/Button/Button';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import type { PagedList } from '../../../hooks/usePagedList';
import type { Outing } from '../../../types/api';

export function HistoryFooter({ history }: { history: PagedList<Outing> }) {
  if (history.errorMessage) {
    return <ErrorBanner message={history.errorMessage} onRetry={history.reload} />;
  }
  if (!history.hasMore) {
    return null;
  }
  // onEndReached does not fire again after a page that adds no visible row.
  return (
    <Button
      label="Show older outings"
      variant="text"
      isBusy={history.isLoading}
      onPress={history.loadMore}
    />
  );
}
