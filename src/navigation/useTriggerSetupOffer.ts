import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectOnboardingStep, selectShouldOfferTriggerSetup } from '../redux/selectors/onboarding';

/**
 * Opens TriggerSetup after onboarding's circle step. The step cannot do so itself: it unmounts as
 * soon as its circle syncs, and the route exists only from then on.
 */
export function useTriggerSetupOffer(): void {
  const navigation = useNavigation();
  const step = useAppSelector(selectOnboardingStep);
  const shouldOffer = useAppSelector(selectShouldOfferTriggerSetup);
  const previousStep = useRef(step);

  useEffect(() => {
    if (previousStep.current === 'circle' && !step && shouldOffer) {
      navigation.navigate('TriggerSetup');
    }
    previousStep.current = step;
  }, [navigation, shouldOffer, step]);
}
