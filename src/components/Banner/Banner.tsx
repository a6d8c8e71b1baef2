import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

/** At the default text size. With less room, the action wraps below the message. */
const MIN_SUMMARY_WIDTHS = { shortMessage: 140, longMessage: 190 };
const MAX_SHORT_MESSAGE_LENGTH = 36;

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, icon, message, action }: BannerProps) {
  const { colors } = useTheme();
  const { container, onContainer } = TONE_COLORS[tone];
  const { fontScale } = useWindowDimensions();
  const messageSize = message.length > MAX_SHORT_MESSAGE_LENGTH ? 'longMessage' : 'shortMessage';
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <View
        testID="banner-summary"
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTHS[messageSize] * fontScale }]}
      >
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
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  message: { flex: 1 },
});
