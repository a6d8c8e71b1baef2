import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { ThemeColors } from '../../constants/colors';
import { GAP, RADIUS } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';

/** Pulsing placeholders with the heights of the cards that are loading. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }) {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, opacityStyle]}
    >
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]} />
      ))}
    </Animated.View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    list: { gap: GAP },
    card: { borderRadius: RADIUS.card, backgroundColor: colors.neutralContainer },
  });
