import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Icon } from '../../../components/Icon/Icon';
import { SectionHeader } from '../../../components/SectionHeader/SectionHeader';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import type { ThemeColors } from '../../../constants/colors';
import { RADIUS } from '../../../constants/layout';
import { useStyles } from '../../../hooks/useTheme';
import type { Dog } from '../../../types/api';
import type { PlanFormValues } from '../planForm';

interface DogChooserProps {
  control: Control<PlanFormValues>;
  dogs: Dog[];
  allowsMultiple: boolean;
}

export function DogChooser({ control, dogs, allowsMultiple }: DogChooserProps) {
  const styles = useStyles(createStyles);
  const { value: dogIds, onChange } = useController({ control, name: 'dogIds' }).field;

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
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <DogAvatar dog={dog} size={40} />
              <Text variant="rowTitle" style={styles.name}>
                {dog.name}
              </Text>
              <View style={styles.check}>
                {isSelected && <Icon icon={CircleCheck} color="primary" size={22} />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    option: {
      flexGrow: 1,
      minWidth: '47%',
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      padding: 10,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: `0 3px 12px ${colors.shadow}`,
    },
    selectedOption: { borderColor: colors.primary },
    name: { flexGrow: 1, flexShrink: 1 },
    check: { width: 22 },
  });
