import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { DogAvatar } from '../../../components/DogAvatar/DogAvatar';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useNow } from '../../../hooks/useNow';
import { useTheme } from '../../../hooks/useTheme';
import type { Dog, DogState } from '../../../types/api';
import { MINUTE_MS, SECOND_MS } from '../../../utils/duration';
import { autoReturnRingStyles as styles, AVATAR_INSET } from '../HomeScreen.styles';

const STROKE_WIDTH = 5;

/** The dog's avatar in a ring that closes at the auto-return. "Still out" empties it again. */
export function AutoReturnRing({ dog, dogState }: { dog: Dog; dogState: DogState }) {
  const { autoReturnAt, autoReturnMin } = dogState;
  const { colors } = useTheme();
  const { formatInstant } = useFormatTime();
  const now = useNow(5 * SECOND_MS);
  const size = useIsNarrow() ? 56 : 72;
  const avatar = <DogAvatar dog={dog} size={size - 2 * AVATAR_INSET} />;
  if (!autoReturnAt || !autoReturnMin) {
    return avatar;
  }
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const remainingFraction = (Date.parse(autoReturnAt) - now) / (autoReturnMin * MINUTE_MS);
  const dashOffset = circumference * Math.min(1, Math.max(0, remainingFraction));
  return (
    <View
      accessible
      role="img"
      aria-label={`Marked inside automatically at ${formatInstant(autoReturnAt)}`}
      style={styles.frame}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.border} />
        <Circle
          {...ring}
          stroke={colors.warning}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={dashOffset}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      {avatar}
    </View>
  );
}
