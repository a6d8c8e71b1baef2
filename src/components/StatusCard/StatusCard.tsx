import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { GAP, RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

interface StatusCardProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: ReactNode;
  /** Buttons, in the surface variant. */
  children?: ReactNode;
}

/** The tinted card that leads a screen. */
export function StatusCard({ tone, icon, title, message, children }: StatusCardProps) {
  const { colors } = useTheme();
  const { fill, onFill, container, onContainer } = TONE_COLORS[tone];
  const fillStyle = { backgroundColor: colors[fill] };
  return (
    <View style={[styles.card, { backgroundColor: colors[container] }]}>
      <View accessible role="status" aria-live="polite" style={styles.summary}>
        <View>
          <View style={[styles.iconRing, fillStyle]} />
          <View style={[styles.iconCircle, fillStyle]}>
            <Icon icon={icon} color={onFill} size={24} />
          </View>
        </View>
        <View style={styles.text}>
          <Text variant="heading" color={onContainer}>
            {title}
          </Text>
          <Text variant="detail" color={onContainer}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP, padding: 18, borderRadius: RADIUS.statusCard },
  // minHeight fits a two-line message, so that the buttons below stay still when it changes.
  summary: { minHeight: 66, flexDirection: 'row', alignItems: 'center', gap: GAP },
  iconRing: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, opacity: 0.18 },
  iconCircle: { margin: 6, padding: 12, borderRadius: RADIUS.pill },
  text: { flex: 1, gap: 2 },
});
