import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Row/Row';
import { Touchable } from '../Touchable/Touchable';

interface ModeOptionProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress(): void;
}

export function ModeOption({ isSelected, onPress, ...rowProps }: ModeOptionProps) {
  const styles = useStyles(createStyles);
  const indicator = isSelected ? (
    <Icon icon={CircleCheck} color="primary" size={24} />
  ) : (
    <Icon icon={Circle} color="outline" size={24} />
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    option: {
      paddingHorizontal: 14,
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
  });
