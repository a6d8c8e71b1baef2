import { createSelector } from '@reduxjs/toolkit';
import type { WaitRequest } from '../../types/api';
import { toServerInstant } from '../../utils/clockOffset';
import { shareResults } from '../../utils/structuralSharing';
import { WAIT_REQUEST_DURATION_MS } from '../queueEntry';
import type { RootState } from '../rootReducer';
import { selectNeighborDogsById } from './circles';
import { selectClockOffsetMs } from './connection';
import { findConflicts, selectNearbyDogs } from './dogStates';
import { EMPTY_ARRAY } from './empty';
import { selectHouseholdId } from './household';
import { selectQueueEntries } from './queue';

const selectServerWaitRequests = (state: RootState): WaitRequest[] =>
  state.snapshot.dogStatus?.waitRequests ?? EMPTY_ARRAY;

/**
 * Own and neighbors' requests with the queue applied, oldest first.
 * Offline, a request stays past its expiresAt, so compare that with the current time.
 */
export const selectWaitRequests = createSelector(
  [
    selectServerWaitRequests,
    selectQueueEntries,
    selectNearbyDogs,
    selectNeighborDogsById,
    selectHouseholdId,
    selectClockOffsetMs,
  ],
  shareResults((serverRequests, entries, nearbyDogs, neighborDogs, householdId, clockOffsetMs) => {
    const requests = new Map(serverRequests.map(request => [request.dogId, request]));
    const turnDogIds = serverRequests.flatMap(request => (request.turnEndsAt ? request.dogId : []));
    for (const { kind, dogId, pressedAt } of entries) {
      if (kind === 'letOut' || kind === 'stopWaiting') {
        requests.delete(dogId);
      } else if (kind === 'startWaiting' && householdId) {
        requests.set(dogId, {
          dogId,
          householdId,
          createdAt: toServerInstant(pressedAt, clockOffsetMs),
          expiresAt: toServerInstant(pressedAt + WAIT_REQUEST_DURATION_MS, clockOffsetMs),
          blockingDogIds: findConflicts(nearbyDogs, [dogId]).map(conflict => conflict.dogId),
          precedingDogIds: turnDogIds.filter(id => neighborDogs[id]?.overlapDogIds.includes(dogId)),
        });
      }
    }
    return Array.from(requests.values());
  }),
);

export const selectOwnWaitRequests = createSelector(
  [selectWaitRequests, selectHouseholdId],
  shareResults((requests, householdId) =>
    requests.filter(request => request.householdId === householdId),
  ),
);
