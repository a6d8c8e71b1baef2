import { createSelector } from '@reduxjs/toolkit';
import type { Dog, Plan } from '../../types/api';
import type { RootState } from '../rootReducer';
import { selectNeighborDogsById, selectNeighbors, type NeighborDogDetails } from './circles';
import { selectActiveDogs, selectHousehold } from './household';
import { selectOwnPlans, selectPlans } from './plans';

export interface OwnPlanDetails extends Plan {
  dog: Dog;
  timeZone: string;
}

export interface NeighborPlanDetails extends Plan {
  /** dog.conflictingDogIds lists the own dogs that are warned about this plan. */
  dog: NeighborDogDetails;
  timeZone: string;
}

/** The zone of the own plans, wherever the device is. UTC while there is no household. */
export const selectHouseholdTimeZone = (state: RootState) =>
  selectHousehold(state)?.timeZone ?? 'UTC';

/** Leaves out the plans of archived dogs. */
export const selectOwnPlanDetails = createSelector(
  [selectOwnPlans, selectActiveDogs, selectHouseholdTimeZone],
  (plans, dogs, timeZone): OwnPlanDetails[] =>
    plans.flatMap(plan => {
      const dog = dogs.find(({ id }) => id === plan.dogId);
      return dog ? { ...plan, dog, timeZone } : [];
    }),
);

export const selectNeighborPlanDetails = createSelector(
  [selectPlans, selectNeighborDogsById, selectNeighbors],
  (plans, dogsById, neighbors): NeighborPlanDetails[] => {
    const timeZones = Object.fromEntries(neighbors.map(({ id, timeZone }) => [id, timeZone]));
    return plans.flatMap(plan => {
      const dog = dogsById[plan.dogId];
      return dog ? { ...plan, dog, timeZone: timeZones[dog.householdId] } : [];
    });
  },
);
