import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon/Icon';
import { RadioRow } from '../../../components/RadioRow/RadioRow';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useStyles } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../redux/hooks';
import { selectCircleNeighbors } from '../../../redux/selectors/circles';
import type { Circle } from '../../../types/api';
import { joinNames } from '../../../utils/text';
import { createStyles } from '../MessagesScreen.styles';

interface RecipientPickerProps {
  circle: Circle;
  /** Undefined addresses everyone in the circle. */
  recipientId: string | undefined;
  onChange(recipientId: string | undefined): void;
}

export function RecipientPicker({ circle, recipientId, onChange }: RecipientPickerProps) {
  const styles = useStyles(createStyles);
  const neighbors = useAppSelector(state => selectCircleNeighbors(state, circle));
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { id: undefined, icon: UsersRound, title: 'Everyone', subtitle: `All of ${circle.name}` },
    ...neighbors.map(({ id, name, dogs }) => ({
      id,
      icon: Lock,
      title: name,
      subtitle: joinNames(dogs.map(dog => dog.name)),
    })),
  ];
  const recipientName = options.find(({ id }) => id === recipientId)?.title;

  function selectRecipient(id: string | undefined) {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.recipientButton}>
        {recipientId ? <Icon icon={Lock} color="primary" size={15} /> : null}
        <Text variant="label" color="primary" numberOfLines={2} style={styles.recipientName}>
          {recipientName ? `To: ${recipientName}` : 'Choose a recipient'}
        </Text>
        <Icon icon={ChevronDown} color="primary" size={18} />
      </Touchable>
      {isOpen && (
        <Sheet
          title="Send to"
          message="A message to one household stays between your two households, unless it’s reported."
          onClose={() => setIsOpen(false)}
        >
          <View role="radiogroup">
            {options.map(({ id, ...rowProps }) => (
              <RadioRow
                key={id ?? circle.id}
                {...rowProps}
                isSelected={id === recipientId}
                onPress={() => selectRecipient(id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
