import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectHasSnapshot } from '../redux/selectors/connection';
import {
  selectFirstIncompleteStep,
  selectShouldOfferTriggerSetup,
} from '../redux/selectors/onboarding';
import { selectHasSkippedCircleStep } from '../redux/selectors/preferences';
import { circleStepSkipped } from '../redux/slices/preferencesSlice';

/**
 * Returns the onboarding step to show, or null. Mount it after the stored state is restored.
 * A household needs no circle, so the circle step only follows an earlier step or resumes after
 * a restart: it never starts onboarding.
 */
export function useOnboardingStep() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasSnapshot = useAppSelector(selectHasSnapshot);
  const incompleteStep = useAppSelector(selectFirstIncompleteStep);
  const hasSkippedCircleStep = useAppSelector(selectHasSkippedCircleStep);
  const shouldOfferTriggerSetup = useAppSelector(selectShouldOfferTriggerSetup);
  const [isOnboarding, setIsOnboarding] = useState(!hasSkippedCircleStep);

  const step = incompleteStep === 'circle' && !isOnboarding ? null : incompleteStep;
  if (isOnboarding !== (step !== null)) {
    setIsOnboarding(step !== null);
  }

  // Once the main app has opened, no later launch resumes at the circle step.
  useEffect(() => {
    if (hasSnapshot && !step) {
      dispatch(circleStepSkipped());
    }
  }, [dispatch, hasSnapshot, step]);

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
