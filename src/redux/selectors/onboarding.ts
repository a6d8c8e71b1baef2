import { getOnboardingStep } from '../../utils/onboardingStep';
import type { RootState } from '../rootReducer';
import { selectHasNeighborDogInRange } from './circles';
import { selectActiveDogs } from './household';

/** Null outside onboarding, and before the first snapshot. */
export const selectOnboardingStep = ({ snapshot, onboarding }: RootState) =>
  snapshot.profiles && getOnboardingStep(snapshot.profiles, onboarding.isInProgress);

export const selectShouldOfferTriggerSetup = (state: RootState) =>
  selectActiveDogs(state).length > 0 && selectHasNeighborDogInRange(state);
