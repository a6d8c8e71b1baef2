import { useNavigation } from '@react-navigation/native';
import type { GroupFormMode } from '../components/GroupForm/useGroupForm';
import { showToast } from '../components/Toast/showToast';
import { selectShouldOfferTriggerSetup } from '../redux/selectors/onboarding';
import type { Circle } from '../types/api';
import { useRuntime } from './useRuntime';

export function announceAddedCircle({ name }: Circle, mode: GroupFormMode): void {
  showToast(mode === 'create' ? `${name} is ready for neighbors` : `You’re in ${name}`);
}

/** Returns the function that shows a new circle, with the offer to mark trigger dogs after a join. */
export function useOpenAddedCircle() {
  const navigation = useNavigation();
  const { store } = useRuntime();
  return (circle: Circle, mode: GroupFormMode) => {
    announceAddedCircle(circle, mode);
    navigation.navigate('Tabs', { screen: 'Circle' }, { pop: true });
    // The circle's dogs arrive after the render that created this function.
    if (mode === 'join' && selectShouldOfferTriggerSetup(store.getState())) {
      navigation.navigate('TriggerSetup');
    }
  };
}
