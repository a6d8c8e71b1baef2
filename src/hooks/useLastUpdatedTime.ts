import { useAppSelector } from '../redux/hooks';
import { selectIsOnline, selectLastSyncedAt } from '../redux/selectors/connection';
import { useFormatTime } from './useFormatTime';

/** Returns the formatted time of the last sync while the snapshot may be stale, otherwise null. */
export function useLastUpdatedTime(): string | null {
  const { formatInstant } = useFormatTime();
  const staleSince = useAppSelector(state =>
    selectIsOnline(state) ? null : selectLastSyncedAt(state),
  );
  return staleSince === null ? null : formatInstant(staleSince);
}
