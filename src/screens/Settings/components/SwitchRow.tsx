import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row } from '../../../components/Row/Row';
import { Touchable } from '../../../components/Touchable/Touchable';
import type { ThemeColors } from '../../../constants/colors';
import { RADIUS } from '../../../constants/layout';
import { usePlatform } from '../../../hooks/usePlatform';
import { useStyles } from '../../../hooks/useTheme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  icon?: LucideIcon;
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch: one touch target, and one stop for a screen reader. */
export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles(createStyles);
  const { haptics } = usePlatform();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function handlePress() {
    haptics.triggerFeedback('selection');
    onChange(!isOn);
  }

  return (
    <Touchable role="switch" aria-label={title} aria-checked={isOn} onPress={handlePress}>
      <Row
        icon={icon}
        title={title}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.outline,
    },
    activeTrack: { backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.switchThumb,
    },
  });
