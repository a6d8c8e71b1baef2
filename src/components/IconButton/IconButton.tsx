import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { ColorName, ThemeColors } from '../../constants/colors';
import { MIN_TOUCH_TARGET, RADIUS } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

const MAX_BADGE_COUNT = 99;
const ICON_COLORS = {
  surface: 'text',
  primary: 'onPrimary',
  warning: 'onWarning',
  muted: 'textMuted',
  plain: 'textMuted',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  disabled = false,
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled ? styles.disabled : styles[variant]]}
    >
      <Icon icon={icon} color={disabled ? 'textMuted' : ICON_COLORS[variant]} size={21} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onError" maxFontSizeMultiplier={1.3}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    surface: { backgroundColor: colors.surface, boxShadow: `0 3px 10px ${colors.shadow}` },
    primary: { backgroundColor: colors.primary },
    warning: { backgroundColor: colors.warning },
    muted: { backgroundColor: colors.background },
    plain: {},
    disabled: { backgroundColor: colors.neutralContainer },
    badge: {
      position: 'absolute',
      top: -4,
      right: -4,
      minWidth: 20,
      alignItems: 'center',
      paddingHorizontal: 5,
      paddingVertical: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.error,
    },
  });
