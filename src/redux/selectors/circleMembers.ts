import { createSelector } from '@reduxjs/toolkit';
import type { Circle } from '../../types/api';
import { isInRange } from '../../utils/distanceBand';
import type { RootState } from '../rootReducer';
import { selectNeighborDogs, selectNeighbors } from './circles';
import { selectActiveDogs, selectHouseholdId, selectTriggerLinks } from './household';

export const selectIsOrganizer = (state: RootState, circle: Circle) =>
  circle.organizerHouseholdId === selectHouseholdId(state);

/** The circle's other households, sorted by distance band, then name. */
export const selectCircleNeighbors = createSelector(
  [selectNeighbors, (_state: RootState, circle: Circle) => circle.householdIds],
  (neighbors, householdIds) => neighbors.filter(({ id }) => householdIds.includes(id)),
);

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
