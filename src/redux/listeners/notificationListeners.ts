import { selectIsForeground } from '../selectors/connection';
import { selectIsSignedIn } from '../selectors/session';
import { permissionRead } from '../slices/notificationsSlice';
import type { StartListening } from '../store';
import { matchTransitionTo } from './transitions';

export function addNotificationListeners(startListening: StartListening) {
  startListening({
    predicate: matchTransitionTo(selectIsSignedIn, selectIsForeground),
    effect: async (_action, { dispatch, extra }) => {
      dispatch(permissionRead(await extra.platform.notifications.getPermission()));
    },
  });
}
