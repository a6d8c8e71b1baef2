import type { RootState } from '../rootReducer';
import { selectCircles, selectHasNeighborDogInRange } from './circles';
import { selectActiveDogs, selectHousehold, selectUser } from './household';

export const ONBOARDING_STEPS = ['name', 'household', 'circle'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** Null when every step is complete, and before the first snapshot. */
export function selectFirstIncompleteStep(state: RootState): OnboardingStep | null {
  const user = selectUser(state);
  if (!user) {
    return null;
  }
  if (user.displayName === '') {
    return 'name';
  }
  if (!selectHousehold(state)) {
    return 'household';
  }
  return selectCircles(state).length === 0 ? 'circle' : null;
}

export const selectShouldOfferTriggerSetup = (state: RootState) =>
  selectActiveDogs(state).length > 0 && selectHasNeighborDogInRange(state);
