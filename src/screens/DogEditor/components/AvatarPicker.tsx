import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { Touchable } from '../../../components/Touchable/Touchable';
import { COATS } from '../../../constants/coats';
import { usePlatform } from '../../../hooks/usePlatform';
import { useStyles } from '../../../hooks/useTheme';
import { COAT_NAMES, EAR_SHAPES, type DogFormValues } from '../../../utils/dogForm';
import { createAvatarPickerStyles } from '../DogEditorScreen.styles';

export function AvatarPicker({ control }: { control: Control<DogFormValues> }) {
  const styles = useStyles(createAvatarPickerStyles);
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
  const styles = useStyles(createAvatarPickerStyles);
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
