import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { HOUR_MS } from '../../../utils/duration';
import {
  hasIntersection,
  padInterval,
  splitInterval,
  type Interval,
} from '../../../utils/intervals';
import { overlapHatchingStyles as styles } from '../ScheduleScreen.styles';
import { getFrame } from '../timelineScale';

const STRIPE_SPACING = 16;
const OVERSCAN_MS = 2 * HOUR_MS;

const HatchedBand = memo(({ top, height }: { top: number; height: number }) => {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  // The phase follows top, so that the stripes continue across adjacent bands.
  const stripes = Array.from(
    { length: Math.ceil((width + height) / STRIPE_SPACING) },
    (_, index) => `M${index * STRIPE_SPACING - (top % STRIPE_SPACING)} 0l${-height} ${height}`,
  );
  return (
    <View aria-hidden testID="overlap-band" style={[styles.band, { top }]}>
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height} fill={colors.warningContainer} />
        <Path
          d={stripes.join('')}
          stroke={colors.warning}
          strokeOpacity={0.25}
          strokeWidth={5}
          strokeLinecap="square"
        />
      </Svg>
    </View>
  );
});

interface OverlapHatchingProps {
  intervals: Interval[];
  day: Interval;
  visibleInterval: Interval;
}

/** Android draws each Svg into a bitmap of its size, so only the hours near the viewport exist. */
export function OverlapHatching({ intervals, day, visibleInterval }: OverlapHatchingProps) {
  const renderedInterval = padInterval(visibleInterval, OVERSCAN_MS);
  return intervals
    .flatMap(interval => splitInterval(interval, HOUR_MS))
    .filter(interval => hasIntersection(interval, renderedInterval))
    .map(interval => <HatchedBand key={interval.startMs} {...getFrame(interval, day)} />);
}
