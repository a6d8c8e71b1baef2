import type { Profiles } from '../types/api';

export const ONBOARDING_STEPS = ['name', 'household', 'circle'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** A household needs no circle, so the circle step continues onboarding but never starts it. */
export function getOnboardingStep(
  { user, household, circles }: Profiles,
  isInProgress: boolean,
): OnboardingStep | null {
  if (user.displayName === '') {
    return 'name';
  }
  if (!household) {
    return 'household';
  }
  return isInProgress && circles.length === 0 ? 'circle' : null;
}
