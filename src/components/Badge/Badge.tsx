import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

interface BadgeProps {
  label: ReactNode;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { colors } = useTheme();
  const { container, onContainer } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon icon={icon} color={onContainer} size={13} />}
      <Text variant="badge" color={onContainer} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
  },
  label: { flexShrink: 1 },
});
