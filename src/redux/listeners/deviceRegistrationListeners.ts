import { isAnyOf } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../platform/notificationTypes';
import { isPermanentError } from '../../services/ApiError';
import { selectIsOnline } from '../selectors/connection';
import { selectUser } from '../selectors/household';
import { selectNotificationPermission } from '../selectors/notifications';
import { selectIsSignedIn } from '../selectors/session';
import { syncSucceeded } from '../slices/connectionSlice';
import { permissionRead } from '../slices/notificationsSlice';
import type { StartListening } from '../store';
import { matchTransitionTo } from './transitions';

/** Keeps the device registered with the server exactly while notifications are allowed. */
export function addDeviceRegistrationListeners(startListening: StartListening) {
  // Null at launch, after a sign-out and after a temporary failure, so the next sync reports again.
  let reportedPermission: NotificationPermission | null = null;

  startListening({
    matcher: isAnyOf(syncSucceeded, permissionRead),
    effect: async (_action, { getState, extra: { api, platform, pushGateway } }) => {
      const state = getState();
      const permission = selectNotificationPermission(state);
      if (!selectIsSignedIn(state) || !selectIsOnline(state) || permission === reportedPermission) {
        return;
      }
      reportedPermission = permission;
      try {
        if (permission === 'granted') {
          const deviceToken = await pushGateway.register();
          await api.registerDevice({ deviceToken, platform: platform.os });
        } else if (selectUser(state)?.pushEnabled) {
          await api.unregisterDevice();
        }
      } catch (error) {
        if (!isPermanentError(error)) {
          reportedPermission = null;
        }
      }
    },
  });

  // The next session gets a new token, so it cannot receive payloads stored for this one.
  startListening({
    predicate: matchTransitionTo(state => !selectIsSignedIn(state)),
    effect: (_action, { extra }) => {
      reportedPermission = null;
      return extra.pushGateway.unregister();
    },
  });
}
