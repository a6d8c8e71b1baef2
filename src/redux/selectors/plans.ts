import { createSelector } from '@reduxjs/toolkit';
import { shareResults } from '../../utils/structuralSharing';
import type { RootState } from '../rootReducer';
import { selectHouseholdId } from './household';

/** Own plans, and those of neighbors within 500 m. */
export const selectPlans = (state: RootState) => state.snapshot.plans;

export const selectOwnPlans = createSelector(
  [selectPlans, selectHouseholdId],
  shareResults((plans, householdId) => plans.filter(plan => plan.householdId === householdId)),
);
