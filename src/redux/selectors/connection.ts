import type { RootState } from '../rootReducer';

export const selectConnectionStatus = (state: RootState) => state.connection.status;
/** False while the snapshot may be stale, which includes the updating status. */
export const selectIsOnline = (state: RootState) => state.connection.status === 'online';
export const selectIsOffline = (state: RootState) => state.connection.status === 'offline';
export const selectHasNetwork = (state: RootState) => state.connection.hasNetwork;
export const selectIsForeground = (state: RootState) => state.connection.isForeground;
export const selectLastSyncedAt = (state: RootState) => state.connection.lastSyncedAt;
export const selectClockOffsetMs = (state: RootState) => state.connection.clockOffsetMs;

/** False until a snapshot has been fetched or read from the cache. */
export const selectHasSnapshot = ({ snapshot }: RootState) =>
  snapshot.profiles !== null && snapshot.dogStatus !== null;
