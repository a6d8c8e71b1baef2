import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet/MenuSheet';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOrganizer } from '../../../redux/selectors/circles';
import type { Circle, Neighbor } from '../../../types/api';
import { createRemovalConfirmation } from '../confirmations';

interface NeighborMenuProps {
  circle: Circle;
  neighbor: Neighbor;
  onClose(): void;
}

export function NeighborMenu({ circle, neighbor, onClose }: NeighborMenuProps) {
  const navigation = useNavigation();
  const isOrganizer = useAppSelector(state => selectIsOrganizer(state, circle));
  const items: MenuItem[] = [
    {
      label: 'Send a message',
      description: 'Only your two households see it',
      icon: MessageCircle,
      onPress: () =>
        navigation.navigate('Messages', { circleId: circle.id, toHouseholdId: neighbor.id }),
    },
  ];
  if (isOrganizer) {
    items.push({
      label: 'Remove from circle',
      icon: UserRoundMinus,
      confirmation: createRemovalConfirmation(circle, neighbor),
    });
  }
  return <MenuSheet title={neighbor.name} items={items} onClose={onClose} />;
}
