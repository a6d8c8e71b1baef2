import { createSelector } from '@reduxjs/toolkit';
import type { Dog, Plan } from '../../types/api';
import { shareResults } from '../../utils/structuralSharing';
import type { RootState } from '../rootReducer';
import { selectNeighborDogsById, selectNeighbors, type NeighborDogDetails } from './circles';
import { selectActiveDogs, selectHouseholdId, selectHouseholdTimeZone } from './household';

/** Own plans, and those of neighbors within 500 m. */
export const selectPlans = (state: RootState) => state.snapshot.plans;

export const selectOwnPlans = createSelector(
  [selectPlans, selectHouseholdId],
  shareResults((plans, householdId) => plans.filter(plan => plan.householdId === householdId)),
);

export interface OwnPlanDetails extends Plan {
  dog: Dog;
  timeZone: string;
}

export interface NeighborPlanDetails extends Plan {
  /** dog.conflictingDogIds lists the own dogs that are warned about this plan. */
  dog: NeighborDogDetails;
  timeZone: string;
}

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
