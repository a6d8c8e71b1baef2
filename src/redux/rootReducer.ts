import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { connectionSlice, getStaleStatus } from './slices/connectionSlice';
import { noticesSlice } from './slices/noticesSlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { onboardingSlice } from './slices/onboardingSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice, signedIn, signedOut } from './slices/sessionSlice';
import { snapshotSlice } from './slices/snapshotSlice';
import { stateChangeQueueSlice } from './slices/stateChangeQueueSlice';

const combinedReducer = combineSlices(
  connectionSlice,
  noticesSlice,
  notificationsSlice,
  onboardingSlice,
  preferencesSlice,
  sessionSlice,
  snapshotSlice,
  stateChangeQueueSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Returns what survives a change of user. Every slice that is left out starts again. */
function getDeviceState({ connection, notifications, preferences }: RootState): Partial<RootState> {
  return {
    connection: {
      ...connection,
      status: getStaleStatus(connection.hasNetwork),
      lastSyncedAt: null,
    },
    notifications: { permission: notifications.permission, pressedNotification: null },
    preferences: { ...preferencesSlice.getInitialState(), device: preferences.device },
  };
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const isUserChange =
    signedOut.match(action) ||
    (signedIn.match(action) && action.payload.userId !== state?.session.userId);
  return combinedReducer(state && isUserChange ? getDeviceState(state) : state, action);
}
