import { useAppSelector } from '../../redux/hooks';
import { selectOnboardingStep } from '../../redux/selectors/onboarding';
import { CircleStep } from './components/CircleStep';
import { HouseholdStep } from './components/HouseholdStep';
import { NameStep } from './components/NameStep';

/** Follows the snapshot: a step ends when the sync after its write arrives. */
export function OnboardingScreen() {
  const step = useAppSelector(selectOnboardingStep);
  return (
    <>
      {step === 'name' && <NameStep />}
      {step === 'household' && <HouseholdStep />}
      {step === 'circle' && <CircleStep />}
    </>
  );
}
