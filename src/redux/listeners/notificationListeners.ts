import { HOUR_MS } from '../../utils/duration';
import type { RootState } from '../rootReducer';
import {
  selectClockOffsetMs,
  selectIsForeground,
  selectIsOnline,
  selectLastSyncedAt,
} from '../selectors/connection';
import { selectNearbyDogs, selectOwnDogStates } from '../selectors/dogStates';
import { selectUnreadCounts } from '../selectors/messages';
import { selectNotificationPermission } from '../selectors/notifications';
import { selectOwnPlans } from '../selectors/plans';
import { selectIsSignedIn, selectSessionStatus } from '../selectors/session';
import { selectWaitRequests } from '../selectors/waitRequests';
import { permissionRead } from '../slices/notificationsSlice';
import type { StartListening } from '../store';
import { matchTransitionTo } from './transitions';

/** What notifications depend on. An idle poll changes none of these. */
const RECONCILER_INPUTS: ((state: RootState) => unknown)[] = [
  selectSessionStatus,
  selectNotificationPermission,
  selectIsForeground,
  selectIsOnline,
  selectClockOffsetMs,
  selectOwnDogStates,
  selectNearbyDogs,
  selectWaitRequests,
  selectOwnPlans,
  selectUnreadCounts,
  state => state.snapshot.profiles,
  // An hourly run schedules further plan reminders in place of those that have fired.
  state => Math.floor((selectLastSyncedAt(state) ?? 0) / HOUR_MS),
];

const selectNeedsForegroundService = (state: RootState) =>
  selectIsSignedIn(state) && selectNotificationPermission(state) === 'granted';

export function addNotificationListeners(startListening: StartListening) {
  // The user can change the permission in the system's settings while the app is in the background.
  startListening({
    predicate: matchTransitionTo(selectIsSignedIn, selectIsForeground),
    effect: async (_action, { dispatch, extra }) => {
      dispatch(permissionRead(await extra.platform.notifications.getPermission()));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      RECONCILER_INPUTS.some(selectInput => selectInput(previousState) !== selectInput(state)),
    effect: (_action, { extra }) => extra.notificationReconciler.reconcile(),
  });

  // The first condition covers a process without an activity, as after a reboot. Android 12 and
  // later can refuse that start, so each return to the foreground repeats it.
  startListening({
    predicate: matchTransitionTo(
      selectNeedsForegroundService,
      state => selectNeedsForegroundService(state) && selectIsForeground(state),
    ),
    effect: (_action, { extra }) => extra.platform.notifications.startForegroundService(),
  });

  startListening({
    predicate: matchTransitionTo(state => !selectNeedsForegroundService(state)),
    effect: (_action, { extra }) => extra.platform.notifications.stopForegroundService(),
  });
}
