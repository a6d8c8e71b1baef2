import type { OnboardingStep } from '../../redux/selectors/onboarding';
import { CircleStep } from './components/CircleStep';
import { HouseholdStep } from './components/HouseholdStep';
import { NameStep } from './components/NameStep';

interface OnboardingScreenProps {
  /** Follows the snapshot: a step ends when the sync after its write arrives. */
  step: OnboardingStep;
  onSkipCircleStep(): void;
}

export function OnboardingScreen({ step, onSkipCircleStep }: OnboardingScreenProps) {
  switch (step) {
    case 'name':
      return <NameStep />;
    case 'household':
      return <HouseholdStep />;
    case 'circle':
      return <CircleStep onSkip={onSkipCircleStep} />;
  }
}
