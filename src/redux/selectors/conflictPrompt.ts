import { createSelector } from '@reduxjs/toolkit';
import type { Conflict } from '../../types/api';
import { shareResults } from '../../utils/structuralSharing';
import type { RootState } from '../rootReducer';
import { selectNeighborDogsById } from './circles';
import { findConflicts, selectInsideDogs, selectNearbyDogs } from './dogStates';
import { selectConflictPrompt } from './queue';

/** The prompt's dogs that are still inside: another member can let one out meanwhile. */
export const selectPromptDogs = createSelector(
  [selectConflictPrompt, selectInsideDogs],
  shareResults((prompt, insideDogs) => insideDogs.filter(dog => prompt?.dogIds.includes(dog.id))),
);

/** The current conflicts of the prompt's dogs, which follow each sync while it is open. */
export const selectPromptConflicts = createSelector(
  [
    selectPromptDogs,
    selectNearbyDogs,
    (state: RootState) => state.stateChangeQueue.unsyncedConflicts,
  ],
  shareResults((dogs, nearbyDogs, unsyncedConflicts): Conflict[] => {
    const dogIds = dogs.map(dog => dog.id);
    return unsyncedConflicts.length > 0 ? unsyncedConflicts : findConflicts(nearbyDogs, dogIds);
  }),
);

/** The prompt's dogs that have a conflict. */
export const selectPromptBlockedDogs = createSelector(
  [selectPromptDogs, selectPromptConflicts, selectNeighborDogsById],
  shareResults((dogs, conflicts, neighborDogs) => {
    const blockedDogs = dogs.filter(dog =>
      conflicts.some(({ dogId }) => neighborDogs[dogId]?.conflictingDogIds.includes(dog.id)),
    );
    // The server can report a conflict that the snapshot does not hold yet.
    return blockedDogs.length > 0 ? blockedDogs : dogs;
  }),
);
