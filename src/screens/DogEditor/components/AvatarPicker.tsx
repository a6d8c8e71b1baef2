import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Touchable } from '../../../components/Touchable/Touchable';
import { COATS } from '../../../constants/coats';
import type { ThemeColors } from '../../../constants/colors';
import { GAP, RADIUS } from '../../../constants/layout';
import { usePlatform } from '../../../hooks/usePlatform';
import { useStyles } from '../../../hooks/useTheme';
import { COAT_NAMES, EAR_SHAPES, type DogFormValues } from '../../../utils/dogForm';

export function AvatarPicker({ control }: { control: Control<DogFormValues> }) {
  const styles = useStyles(createStyles);
  const earShapeField = useController({ control, name: 'earShape' }).field;
  const coatField = useController({ control, name: 'coat' }).field;
  return (
    <Card style={styles.card}>
      <DogAvatar dog={{ earShape: earShapeField.value, coat: coatField.value }} size={104} />
      <View role="radiogroup" aria-label="Ears" style={styles.earShapes}>
        {EAR_SHAPES.map(earShape => (
          <AvatarOption
            key={earShape}
            label={`${earShape} ears`}
            isSelected={earShape === earShapeField.value}
            onSelect={() => earShapeField.onChange(earShape)}
          >
            <DogAvatar dog={{ earShape, coat: coatField.value }} />
          </AvatarOption>
        ))}
      </View>
      <View role="radiogroup" aria-label="Coat" style={styles.coats}>
        {COAT_NAMES.map(coat => (
          <AvatarOption
            key={coat}
            label={`${coat} coat`}
            isSelected={coat === coatField.value}
            onSelect={() => coatField.onChange(coat)}
          >
            <View style={[styles.swatch, { backgroundColor: COATS[coat].furColor }]}>
              <View style={[styles.patch, { backgroundColor: COATS[coat].patchColor }]} />
            </View>
          </AvatarOption>
        ))}
      </View>
    </Card>
  );
}

interface AvatarOptionProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
  children: ReactNode;
}

function AvatarOption({ label, isSelected, onSelect, children }: AvatarOptionProps) {
  const styles = useStyles(createStyles);
  const { haptics } = usePlatform();

  function handlePress() {
    haptics.triggerFeedback('selection');
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {children}
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    // The narrow padding fits six 44-point targets on a 320-point screen.
    card: { alignItems: 'center', gap: 10, paddingHorizontal: 8 },
    earShapes: { flexDirection: 'row', gap: GAP },
    coats: { width: '100%', maxWidth: 300, flexDirection: 'row', justifyContent: 'space-between' },
    option: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
    selectedOption: { borderColor: colors.primary },
    swatch: {
      width: 36,
      height: 36,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADIUS.pill,
    },
    patch: { width: 30, height: 30, marginTop: 10, marginLeft: 14, borderRadius: RADIUS.pill },
  });
