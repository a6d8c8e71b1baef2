import { createSelector } from '@reduxjs/toolkit';
import type { Circle, DistanceBand, Neighbor, NeighborDog } from '../../types/api';
import { compareDistanceBands, isInRange } from '../../utils/distanceBand';
import { shareResults } from '../../utils/structuralSharing';
import type { RootState } from '../rootReducer';
import { EMPTY_ARRAY } from './empty';
import { selectHouseholdId } from './household';

export interface NeighborDogDetails extends NeighborDog {
  householdId: string;
  householdName: string;
  distanceBand: DistanceBand;
}

export const selectCircles = (state: RootState): Circle[] =>
  state.snapshot.profiles?.circles ?? EMPTY_ARRAY;

export const selectCircle = (state: RootState, circleId: string | null) =>
  selectCircles(state).find(circle => circle.id === circleId);

/** Falls back to the first circle when none was selected or the selected one is gone. */
export const selectSelectedCircle = (state: RootState) =>
  selectCircle(state, state.preferences.account.selectedCircleId) ?? selectCircles(state).at(0);

/** The other households of every circle, sorted by distance band, then name. */
export const selectNeighbors = (state: RootState): Neighbor[] =>
  state.snapshot.profiles?.neighbors ?? EMPTY_ARRAY;

/** Every neighbor's dog, sorted by distance band, then name. */
export const selectNeighborDogs = createSelector(
  [selectNeighbors],
  shareResults((neighbors: Neighbor[]): NeighborDogDetails[] =>
    neighbors
      .flatMap(({ id, name, distanceBand, dogs }) =>
        dogs.map(dog => ({ ...dog, householdId: id, householdName: name, distanceBand })),
      )
      .sort(
        (first, second) =>
          compareDistanceBands(first.distanceBand, second.distanceBand) ||
          first.name.localeCompare(second.name),
      ),
  ),
);

export const selectNeighborDogsById = createSelector(
  [selectNeighborDogs],
  (dogs): Partial<Record<string, NeighborDogDetails>> =>
    Object.fromEntries(dogs.map(dog => [dog.id, dog])),
);

export const selectHasNeighborDogInRange = (state: RootState) =>
  selectNeighborDogs(state).some(dog => isInRange(dog.distanceBand));

export const selectIsOrganizer = (state: RootState, circle: Circle) =>
  circle.organizerHouseholdId === selectHouseholdId(state);

/** The circle's other households, sorted by distance band, then name. */
export const selectCircleNeighbors = createSelector(
  [selectNeighbors, (_state: RootState, circle: Circle) => circle.householdIds],
  (neighbors, householdIds) => neighbors.filter(({ id }) => householdIds.includes(id)),
);

export const selectHasNeighborInRange = (state: RootState) =>
  selectNeighbors(state).some(neighbor => isInRange(neighbor.distanceBand));
