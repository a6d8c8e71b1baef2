import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../../../redux/rootReducer';
import {
  selectHasNeighborInRange,
  selectNeighborDogsById,
  selectNeighbors,
} from '../../../redux/selectors/circles';
import {
  selectPromptBlockedDogs,
  selectPromptConflicts,
  selectPromptDogs,
} from '../../../redux/selectors/conflictPrompt';
import { selectConnectionStatus, selectLastSyncedAt } from '../../../redux/selectors/connection';
import {
  selectInsideDogs,
  selectNearbyDogs,
  selectOutDogs,
} from '../../../redux/selectors/dogStates';
import { selectNeighborPlanDetails } from '../../../redux/selectors/plans';
import { selectConflictPrompt } from '../../../redux/selectors/queue';
import { selectWaitRequests } from '../../../redux/selectors/waitRequests';
import { HOUR_MS } from '../../../utils/duration';
import { expandOccurrences } from '../../../utils/planOccurrences';
import { shareResults } from '../../../utils/structuralSharing';
import { getAdvice } from './advice';
import {
  computeExpectedReturnMin,
  deriveStatus,
  PLAN_LOOKAHEAD_MS,
  type PlanStart,
} from './deriveStatus';
import type { PromptStatus } from './describePrompt';
import { findNeighborTurn, listWaits, type WaitQueue } from './waitQueue';

/** Expands the plans once an hour instead of on every tick. */
const selectPlanStarts = createSelector(
  [selectNeighborPlanDetails, (_state: RootState, now: number) => now - (now % HOUR_MS)],
  (plans, hourStartMs): PlanStart[] => {
    const conflictingPlans = plans.filter(plan => plan.dog.conflictingDogIds.length > 0);
    const range = { startMs: hourStartMs, endMs: hourStartMs + HOUR_MS + PLAN_LOOKAHEAD_MS };
    return expandOccurrences(conflictingPlans, range).map(({ plan, startMs }) => ({
      dog: plan.dog,
      startMs,
    }));
  },
  // The default cache would keep an entry for each value of now.
  { argsMemoize: lruMemoize, memoize: lruMemoize },
);

function selectWaitQueue(state: RootState): WaitQueue {
  return {
    waitRequests: selectWaitRequests(state),
    neighborDogsById: selectNeighborDogsById(state),
  };
}

export const selectStatus = shareResults((state: RootState, now: number) => {
  const input = {
    ...selectWaitQueue(state),
    connectionStatus: selectConnectionStatus(state),
    lastSyncedAt: selectLastSyncedAt(state),
    insideDogs: selectInsideDogs(state),
    outDogs: selectOutDogs(state),
    nearbyDogs: selectNearbyDogs(state),
    hasNeighbor: selectNeighbors(state).length > 0,
    hasNeighborInRange: selectHasNeighborInRange(state),
    planStarts: selectPlanStarts(state, now),
  };
  return deriveStatus(input, now);
});

export const selectAdvice = shareResults((state: RootState, now: number) =>
  getAdvice(selectStatus(state, now)),
);

export const selectWaits = shareResults((state: RootState, now: number) =>
  listWaits(selectWaitQueue(state), selectInsideDogs(state), now),
);

export const selectPromptStatus = shareResults((state: RootState, now: number): PromptStatus => {
  const ownDogs = selectPromptDogs(state);
  const conflicts = selectPromptConflicts(state);
  const initialConflicts = selectConflictPrompt(state)?.conflicts ?? [];
  return {
    connectionStatus: selectConnectionStatus(state),
    ownDogs,
    blockedDogs: selectPromptBlockedDogs(state),
    conflictNames: conflicts.map(conflict => conflict.dogName),
    initialConflictNames: initialConflicts.map(conflict => conflict.dogName),
    expectedReturnMin: computeExpectedReturnMin(conflicts, now),
    neighborTurn: findNeighborTurn(selectWaitQueue(state), ownDogs, now),
  };
});
