import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useNow } from '../../../hooks/useNow';
import { useTheme } from '../../../hooks/useTheme';
import type { Dog, DogState } from '../../../types/api';
import { MINUTE_MS, SECOND_MS } from '../../../utils/duration';

const SIZE = 72;
const AVATAR_SIZE = 56;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** The dog's avatar in a ring that closes at the auto-return. "Still out" empties it again. */
export function AutoReturnRing({ dog, dogState }: { dog: Dog; dogState: DogState }) {
  const { autoReturnAt, autoReturnMin } = dogState;
  const { colors } = useTheme();
  const { formatInstant } = useFormatTime();
  const now = useNow(5 * SECOND_MS);
  const avatar = <DogAvatar dog={dog} size={AVATAR_SIZE} />;
  if (!autoReturnAt || !autoReturnMin) {
    return avatar;
  }
  const remainingFraction = (Date.parse(autoReturnAt) - now) / (autoReturnMin * MINUTE_MS);
  const dashOffset = CIRCUMFERENCE * Math.min(1, Math.max(0, remainingFraction));
  return (
    <View
      accessible
      role="img"
      aria-label={`Marked inside automatically at ${formatInstant(autoReturnAt)}`}
      style={styles.frame}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors.warning}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={dashOffset}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      {avatar}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
