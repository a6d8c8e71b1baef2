import { convertPayload } from '../../notifications/convertPayload';
import type { NotificationPress } from '../../platform/notificationTypes';
import type { PushPayload } from '../../types/api';
import { selectClockOffsetMs } from '../selectors/connection';
import { selectConflicts, selectOwnDogState } from '../selectors/dogStates';
import { selectIsSignedOut } from '../selectors/session';
import { notificationPressed, permissionRead } from '../slices/notificationsSlice';
import { conflictPromptOpened } from '../slices/stateChangeQueueSlice';
import type { AppThunk } from '../store';
import { endOutings, extendOutings, letDogsOut } from './stateChanges';
import { drainQueue, refreshSnapshot } from './sync';

/** Shows the system's prompt. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pushGateway }) => {
    dispatch(permissionRead(await pushGateway.requestPermission()));
  };
}

/** Rejects when the system could not display payload. */
export function receivePush(payload: PushPayload): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notificationReconciler }) => {
    // Only a snapshot that is newer than payload can show whether payload is still true.
    await dispatch(refreshSnapshot());
    await notificationReconciler.reconcile();
    const clockOffsetMs = selectClockOffsetMs(getState());
    if (Date.parse(payload.expiresAt) > Date.now() + clockOffsetMs) {
      await notificationReconciler.displayPush(convertPayload(payload, clockOffsetMs));
    }
  };
}

/** "Check again": reopens the conflict sheet if there is a conflict, and never lets the dog out. */
function checkConflicts(dogId: string): AppThunk {
  return (dispatch, getState) => {
    const conflicts = selectConflicts(getState(), [dogId]);
    if (conflicts.length > 0 && selectOwnDogState(getState(), dogId)?.state === 'inside') {
      dispatch(conflictPromptOpened({ dogIds: [dogId], conflicts }));
    }
  };
}

function performAction({ notification, action }: NotificationPress): AppThunk<Promise<void>> {
  return async dispatch => {
    const { outings = [], dogId } = notification;
    if (action === 'bringIn') {
      dispatch(endOutings(outings));
      return;
    }
    if (action === 'extendOuting') {
      dispatch(extendOutings(outings));
      return;
    }
    dispatch(notificationPressed(notification));
    await dispatch(refreshSnapshot());
    if (dogId && action === 'letOut') {
      dispatch(letDogsOut([dogId]));
    } else if (dogId && action === 'checkConflicts') {
      dispatch(checkConflicts(dogId));
    }
  };
}

/** Resolves once the system may suspend the process without losing the press. */
export function handleNotificationPress(press: NotificationPress): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notificationReconciler }) => {
    if (selectIsSignedOut(getState())) {
      return;
    }
    await dispatch(performAction(press));
    await dispatch(drainQueue());
    await notificationReconciler.reconcile();
  };
}
