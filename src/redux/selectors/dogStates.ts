import { createSelector } from '@reduxjs/toolkit';
import type { Conflict, DogState } from '../../types/api';
import { isInRange } from '../../utils/distanceBand';
import { shareResults } from '../../utils/structuralSharing';
import { applyQueueEntry } from '../queueEntry';
import type { RootState } from '../rootReducer';
import { selectNeighborDogs } from './circles';
import { selectClockOffsetMs } from './connection';
import { EMPTY_ARRAY, EMPTY_RECORD } from './empty';
import { selectActiveDogs, selectUser } from './household';
import { selectQueueEntries } from './queue';

interface OwnDogState extends DogState {
  /** The dog has a queue entry that the server has not acknowledged. */
  isPending: boolean;
}

/** A neighbor's dog that is out within 500 m. */
export interface NearbyDog extends Conflict {
  conflictingDogIds: string[];
  overlapDogIds: string[];
}

const selectServerDogStates = (state: RootState): Partial<Record<string, DogState>> =>
  state.snapshot.dogStatus?.dogStates ?? EMPTY_RECORD;

/** The states of the active own dogs with the queue applied, keyed by dogId. */
export const selectOwnDogStates = createSelector(
  [selectActiveDogs, selectServerDogStates, selectQueueEntries, selectUser, selectClockOffsetMs],
  shareResults((dogs, serverStates, entries, user, clockOffsetMs) => {
    const ownStates: Partial<Record<string, OwnDogState>> = {};
    for (const dog of dogs) {
      const serverState = serverStates[dog.id];
      if (serverState && user) {
        const dogEntries = entries.filter(entry => entry.dogId === dog.id);
        const dogState = dogEntries.reduce(
          (previous, entry) => applyQueueEntry(previous, entry, user, clockOffsetMs),
          serverState,
        );
        ownStates[dog.id] = { ...dogState, isPending: dogEntries.length > 0 };
      }
    }
    return ownStates;
  }),
);

export const selectOwnDogState = (state: RootState, dogId: string) =>
  selectOwnDogStates(state)[dogId];

/** Returns undefined while the neighbor's dog is inside. */
export const selectNeighborDogState = (state: RootState, dogId: string) =>
  selectServerDogStates(state)[dogId];

/** Sorted by distance band, then name. */
export const selectNearbyDogs = createSelector(
  [selectNeighborDogs, selectServerDogStates],
  shareResults((dogs, dogStates) =>
    dogs.flatMap(({ id, name, ...details }): NearbyDog[] => {
      const dogState = dogStates[id];
      if (dogState?.state !== 'out' || !isInRange(details.distanceBand)) {
        return [];
      }
      const { stateChangedAt, expectedReturnAt } = dogState;
      return [{ ...details, dogId: id, dogName: name, stateChangedAt, expectedReturnAt }];
    }),
  ),
);

export function findConflicts(nearbyDogs: NearbyDog[], dogIds: string[]): NearbyDog[] {
  const conflicts = nearbyDogs.filter(dog => dog.conflictingDogIds.some(id => dogIds.includes(id)));
  return conflicts.length > 0 ? conflicts : EMPTY_ARRAY;
}

/** The nearby dogs that any of dogIds is warned about. Memoized on the ids, not on the array. */
export const selectConflicts = createSelector(
  [selectNearbyDogs, (_state: RootState, dogIds: string[]) => dogIds.join(',')],
  shareResults((nearbyDogs, joinedDogIds) => findConflicts(nearbyDogs, joinedDogIds.split(','))),
);

function createOwnDogsSelector(state: DogState['state']) {
  return createSelector(
    [selectActiveDogs, selectOwnDogStates],
    shareResults((dogs, dogStates) => dogs.filter(dog => dogStates[dog.id]?.state === state)),
  );
}

export const selectInsideDogs = createOwnDogsSelector('inside');

export const selectOutDogs = createOwnDogsSelector('out');

/** An opaque value that changes when the server starts or ends an outing of an own dog. */
export const selectOutingsVersion = createSelector(
  [selectActiveDogs, selectServerDogStates],
  (dogs, dogStates) =>
    dogs.map(({ id }) => `${dogStates[id]?.state} ${dogStates[id]?.stateChangedAt}`).join(),
);
