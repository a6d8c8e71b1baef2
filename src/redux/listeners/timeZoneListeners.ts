import { isPermanentError } from '../../services/ApiError';
import { selectIsForeground } from '../selectors/connection';
import { selectUser } from '../selectors/household';
import { selectIsSignedIn } from '../selectors/session';
import { syncSucceeded } from '../slices/connectionSlice';
import type { StartListening } from '../store';
import { matchTransitionTo } from './transitions';

/** Reports the device's time zone, in which the server evaluates quiet hours. */
export function addTimeZoneListeners(startListening: StartListening) {
  // A zone is checked once per use of the app. Checking at every sync would make two devices
  // of one user in different zones overwrite each other without end.
  let checkedTimeZone: string | null = null;

  startListening({
    predicate: matchTransitionTo(selectIsSignedIn, selectIsForeground),
    effect: () => {
      checkedTimeZone = null;
    },
  });

  startListening({
    actionCreator: syncSucceeded,
    effect: async (_action, { getState, extra: { api, platform } }) => {
      const timeZone = platform.locale.getTimeZone();
      if (timeZone === checkedTimeZone) {
        return;
      }
      checkedTimeZone = timeZone;
      if (timeZone === selectUser(getState())?.timeZone) {
        return;
      }
      try {
        await api.updateUser({ timeZone });
      } catch (error) {
        if (!isPermanentError(error)) {
          checkedTimeZone = null;
        }
      }
    },
  });
}
