import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  surface: { fill: 'surface', content: 'text' },
  outline: { border: 'border', content: 'text' },
  warning: { fill: 'warning', content: 'onWarning' },
  destructive: { fill: 'error', content: 'onError' },
  text: { content: 'primary' },
  destructiveText: { content: 'error' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isBusy?: boolean;
  disabled?: boolean;
  /** Replaces label for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getDisabledColors({ fill, border }: ButtonColors): ButtonColors {
  return { fill: fill && 'neutralContainer', border, content: 'textMuted' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const variantColors: ButtonColors = VARIANT_COLORS[variant];
  const { fill, border, content } = disabled ? getDisabledColors(variantColors) : variantColors;
  const isCompact = size === 'compact';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && [styles.outlined, { borderColor: colors[border] }],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} color={content} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 16 },
  outlined: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});
