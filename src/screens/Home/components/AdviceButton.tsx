import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button, type ButtonProps } from '../../../components/Button/Button';
import { bringDogsIn, startWaiting } from '../../../redux/thunks/stateChanges';
import type { Advice } from '../status/advice';
import { useDispatchPress } from '../useDispatchPress';

export function AdviceButton({ advice }: { advice: Advice }) {
  const navigation = useNavigation();
  const dispatchPress = useDispatchPress();

  function getButtonProps(): ButtonProps {
    switch (advice.kind) {
      case 'wait':
        return {
          label: 'Wait and remind me',
          accessibilityLabel: 'Wait and remind me when it’s clear',
          icon: BellRing,
          onPress: () => dispatchPress(startWaiting(advice.dogIds)),
        };
      case 'ask':
        return {
          label: 'Message them',
          icon: MessageCircle,
          onPress: () => navigation.navigate('Messages', { toHouseholdId: advice.householdId }),
        };
      case 'bringIn':
        return {
          label: 'Bring in',
          icon: House,
          onPress: () => dispatchPress(bringDogsIn(advice.dogIds)),
        };
    }
  }

  return <Button {...getButtonProps()} variant="surface" size="compact" />;
}
