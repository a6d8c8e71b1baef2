import { createSelector } from '@reduxjs/toolkit';
import { isInRange } from '../../utils/distanceBand';
import { createOwnPhrase } from '../../utils/dogPhrases';
import type { RootState } from '../rootReducer';
import { selectNeighborDogs } from './circles';
import { selectActiveDogs, selectTriggerLinks } from './household';

/** The neighbors' dogs within 500 m, sorted by distance band, then name. */
export const selectTriggerCandidates = createSelector([selectNeighborDogs], dogs =>
  dogs.filter(dog => isInRange(dog.distanceBand)),
);

export const selectTriggerLink = (state: RootState, fromDogId: string, toDogId: string) =>
  selectTriggerLinks(state).find(link => link.fromDogId === fromDogId && link.toDogId === toDogId);

/** The names of the own dogs that have a trigger link to toDogId. */
export const selectLinkedDogNames = createSelector(
  [selectActiveDogs, selectTriggerLinks, (_state: RootState, toDogId: string) => toDogId],
  (dogs, links, toDogId) => {
    const fromDogIds = links.filter(link => link.toDogId === toDogId).map(link => link.fromDogId);
    return dogs.filter(dog => fromDogIds.includes(dog.id)).map(dog => dog.name);
  },
);

/** Only an own trigger link names a dog; any other conflict reads "May bark". */
export function selectConflictLabel(state: RootState, conflictingDogId: string): string {
  const names = selectLinkedDogNames(state, conflictingDogId);
  if (names.length === 0) {
    return 'May bark';
  }
  const { text, isPlural } = createOwnPhrase(names);
  return `${text} ${isPlural ? 'react' : 'reacts'}`;
}
