import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useAppSelector } from '../redux/hooks';
import {
  selectFirstIncompleteStep,
  selectShouldOfferTriggerSetup,
} from '../redux/selectors/onboarding';
import { usePersistIsOnboarding } from './onboardingFlag';

/**
 * Returns the onboarding step to show, or null. Mount it after the stored state is restored.
 * A household needs no circle, so the circle step only follows an earlier step or resumes after
 * a restart: it never starts onboarding.
 */
export function useOnboardingStep(wasOnboarding: boolean) {
  const navigation = useNavigation();
  const incompleteStep = useAppSelector(selectFirstIncompleteStep);
  const shouldOfferTriggerSetup = useAppSelector(selectShouldOfferTriggerSetup);
  const [isOnboarding, setIsOnboarding] = useState(wasOnboarding);

  const step = incompleteStep === 'circle' && !isOnboarding ? null : incompleteStep;
  if (isOnboarding !== (step !== null)) {
    setIsOnboarding(step !== null);
  }

  usePersistIsOnboarding(isOnboarding);

  // The circle step unmounts as soon as its circle syncs, and TriggerSetup exists only from then on.
  const previousStep = useRef(step);
  useEffect(() => {
    if (previousStep.current === 'circle' && !step && shouldOfferTriggerSetup) {
      navigation.navigate('TriggerSetup');
    }
    previousStep.current = step;
  }, [navigation, shouldOfferTriggerSetup, step]);

  return { step, skipCircleStep: () => setIsOnboarding(false) };
}
