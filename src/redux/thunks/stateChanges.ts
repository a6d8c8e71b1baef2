import { generateId } from '../../utils/id';
import type { OutingReference, QueuedChange } from '../queueEntry';
import type { RootState } from '../rootReducer';
import {
  selectPromptBlockedDogs,
  selectPromptConflicts,
  selectPromptDogs,
} from '../selectors/conflictPrompt';
import { selectConflicts, selectOwnDogState } from '../selectors/dogStates';
import { selectUserId } from '../selectors/session';
import {
  conflictPromptDismissed,
  conflictPromptOpened,
  entriesEnqueued,
} from '../slices/stateChangeQueueSlice';
import type { AppThunk } from '../store';

const DOUBLE_PRESS_INTERVAL_MS = 600;

/** conflict means that the conflict prompt opened and nothing was queued. */
export type PressResult = 'queued' | 'conflict' | 'ignored';

function isDoublePress(state: RootState, dogId: string): boolean {
  const lastPressedAt = state.stateChangeQueue.lastPressedAt[dogId];
  // Math.abs keeps a device clock that was set back from blocking every press.
  return (
    lastPressedAt !== undefined && Math.abs(Date.now() - lastPressedAt) < DOUBLE_PRESS_INTERVAL_MS
  );
}

function canLetOut(state: RootState, dogId: string): boolean {
  return selectOwnDogState(state, dogId)?.state === 'inside' && !isDoublePress(state, dogId);
}

function enqueueChanges(changes: QueuedChange[]): AppThunk<PressResult> {
  return (dispatch, getState) => {
    // A notification's button can be pressed after a sign-out.
    if (changes.length === 0 || selectUserId(getState()) === null) {
      return 'ignored';
    }
    const pressedAt = Date.now();
    dispatch(entriesEnqueued(changes.map(change => ({ ...change, id: generateId(), pressedAt }))));
    return 'queued';
  };
}

function enqueueLetOuts(dogIds: string[], acknowledgedDogIds: string[]): AppThunk<PressResult> {
  return enqueueChanges(
    dogIds.map(dogId => ({ kind: 'letOut', dogId, outingId: generateId(), acknowledgedDogIds })),
  );
}

function enqueueOutingChanges(
  kind: 'bringIn' | 'extendOuting',
  outings: OutingReference[],
): AppThunk<PressResult> {
  return (dispatch, getState) => {
    const changes = outings
      .filter(({ dogId }) => !isDoublePress(getState(), dogId))
      .map(({ dogId, outingId }) => ({ kind, dogId, outingId }));
    return dispatch(enqueueChanges(changes));
  };
}

/** Lets out the dogs that are inside, or opens one conflict prompt for all of them. */
export function letDogsOut(requestedDogIds: string[]): AppThunk<PressResult> {
  return (dispatch, getState) => {
    const dogIds = requestedDogIds.filter(dogId => canLetOut(getState(), dogId));
    const conflicts = selectConflicts(getState(), dogIds);
    if (conflicts.length > 0) {
      dispatch(conflictPromptOpened({ dogIds, conflicts }));
      return 'conflict';
    }
    return dispatch(enqueueLetOuts(dogIds, []));
  };
}

/** "Go anyway": lets the prompt's dogs out, and acknowledges the conflicts that it lists. */
export function overrideConflicts(): AppThunk<PressResult> {
  return (dispatch, getState) => {
    const dogIds = selectPromptDogs(getState()).map(dog => dog.id);
    const acknowledgedDogIds = selectPromptConflicts(getState()).map(conflict => conflict.dogId);
    dispatch(conflictPromptDismissed());
    return dispatch(enqueueLetOuts(dogIds, acknowledgedDogIds));
  };
}

/** "Wait and remind me": adds the dogs to the wait queue, and closes any conflict prompt. */
export function startWaiting(dogIds: string[]): AppThunk<PressResult> {
  return dispatch => {
    dispatch(conflictPromptDismissed());
    return dispatch(enqueueChanges(dogIds.map(dogId => ({ kind: 'startWaiting', dogId }))));
  };
}

/** Starts waiting with the prompt's dogs that have a conflict. */
export function waitForConflicts(): AppThunk<PressResult> {
  return (dispatch, getState) =>
    dispatch(startWaiting(selectPromptBlockedDogs(getState()).map(dog => dog.id)));
}

export function stopWaiting(dogIds: string[]): AppThunk<PressResult> {
  return enqueueChanges(dogIds.map(dogId => ({ kind: 'stopWaiting', dogId })));
}

/** Ends the current outings of the dogs that are out. */
export function bringDogsIn(dogIds: string[]): AppThunk<PressResult> {
  return (dispatch, getState) => {
    const outings = dogIds.flatMap(dogId => {
      const outingId = selectOwnDogState(getState(), dogId)?.outingId;
      return outingId ? [{ dogId, outingId }] : [];
    });
    return dispatch(endOutings(outings));
  };
}

/** Ends the outings that a notification names, which the cached snapshot may not hold yet. */
export function endOutings(outings: OutingReference[]): AppThunk<PressResult> {
  return enqueueOutingChanges('bringIn', outings);
}

/** "Still out": moves the auto-return deadline of each outing. */
export function extendOutings(outings: OutingReference[]): AppThunk<PressResult> {
  return enqueueOutingChanges('extendOuting', outings);
}
