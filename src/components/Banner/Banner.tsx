import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, message, action }: BannerProps) {
  const { colors } = useTheme();
  const { container, onContainer } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <View style={styles.summary}>
        <Icon icon={icon} color={onContainer} />
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="label"
          color={onContainer}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && <Button variant="surface" size="compact" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 8,
    borderRadius: 22,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  message: { flex: 1 },
});
