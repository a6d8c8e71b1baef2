import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Icon } from '../../../components/Icon/Icon';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useStyles } from '../../../hooks/useTheme';
import type { Dog } from '../../../types/api';
import { createDogChooserStyles } from '../PlanEditorScreen.styles';
import type { PlanFormValues } from '../planForm';

/** With more dogs, full-size options would push the time off the screen. */
const MAX_FULL_SIZE_DOG_COUNT = 4;
const COMPACT_AVATAR_SIZE = 28;

interface DogChooserProps {
  control: Control<PlanFormValues>;
  dogs: Dog[];
  allowsMultiple: boolean;
}

export function DogChooser({ control, dogs, allowsMultiple }: DogChooserProps) {
  const styles = useStyles(createDogChooserStyles);
  const { value: dogIds, onChange } = useController({ control, name: 'dogIds' }).field;
  const isCompact = useIsNarrow() || dogs.length > MAX_FULL_SIZE_DOG_COUNT;

  function toggleDog(dogId: string) {
    onChange(dogIds.includes(dogId) ? dogIds.filter(id => id !== dogId) : [...dogIds, dogId]);
  }

  return (
    <>
      <SectionHeader variant="overline" title={allowsMultiple && dogs.length > 1 ? 'Dogs' : 'Dog'}>
        {allowsMultiple && dogs.length > 1 && (
          <Text variant="caption" color="textMuted">
            Choose one or more
          </Text>
        )}
      </SectionHeader>
      <View style={styles.options}>
        {dogs.map(dog => {
          const isSelected = dogIds.includes(dog.id);
          return (
            <Touchable
              key={dog.id}
              role={allowsMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              onPress={() => (allowsMultiple ? toggleDog(dog.id) : onChange([dog.id]))}
              style={[
                styles.option,
                isCompact && styles.compactOption,
                isSelected && styles.selectedOption,
              ]}
            >
              {isCompact && isSelected ? (
                <Icon icon={CircleCheck} color="primary" size={COMPACT_AVATAR_SIZE} />
              ) : (
                <DogAvatar dog={dog} size={isCompact ? COMPACT_AVATAR_SIZE : 40} />
              )}
              <Text variant={isCompact ? 'label' : 'rowTitle'} style={styles.name}>
                {dog.name}
              </Text>
              {!isCompact && (
                <View style={styles.check}>
                  {isSelected && <Icon icon={CircleCheck} color="primary" size={22} />}
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
