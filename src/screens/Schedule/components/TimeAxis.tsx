import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text/Text';
import { useNow } from '../../../hooks/useNow';
import { useStyles } from '../../../hooks/useTheme';
import { MINUTE_MS, SECOND_MS } from '../../../utils/duration';
import { containsInstant, type Interval } from '../../../utils/intervals';
import { AXIS_LINE_HEIGHT, createTimeAxisStyles } from '../ScheduleScreen.styles';
import { getVerticalOffset, MAX_TIMELINE_FONT_SCALE } from '../timelineScale';
import { useTimelineFormat } from '../useTimelineFormat';

const TICK_INTERVAL_MS = 30 * MINUTE_MS;
/** The label of the current time covers a tick label that is closer than this. */
const LABEL_CLEARANCE_MS = 6 * MINUTE_MS;

interface AxisLineProps {
  offset: number;
  label: string;
  isNow?: boolean;
}

const AxisLine = memo(({ offset, label, isNow = false }: AxisLineProps) => {
  const styles = useStyles(createTimeAxisStyles);
  return (
    <View aria-hidden={!isNow} style={[styles.line, { top: offset - AXIS_LINE_HEIGHT / 2 }]}>
      <View style={[styles.label, isNow && styles.nowLabel]}>
        <Text
          variant="tabLabel"
          color={isNow ? 'onError' : 'textMuted'}
          maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={!isNow && styles.tickText}
        >
          {label}
        </Text>
      </View>
      <View style={isNow ? styles.nowRule : styles.rule} />
    </View>
  );
});

/** Ticks are evenly spaced instants, so the labels skip or repeat an hour at a clock change. */
export const TimeAxis = memo(({ day }: { day: Interval }) => {
  const nowMs = useNow(15 * SECOND_MS);
  const { formatTime } = useTimelineFormat();
  const isToday = containsInstant(day, nowMs);
  const ticks = useMemo(
    () =>
      Array.from({ length: (day.endMs - day.startMs) / TICK_INTERVAL_MS + 1 }, (_, index) => {
        const instantMs = day.startMs + index * TICK_INTERVAL_MS;
        return { instantMs, label: formatTime(instantMs) };
      }),
    [day.startMs, day.endMs, formatTime],
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      {ticks.map(({ instantMs, label }) => (
        <AxisLine
          key={instantMs}
          offset={getVerticalOffset(instantMs, day)}
          label={isToday && Math.abs(instantMs - nowMs) < LABEL_CLEARANCE_MS ? '' : label}
        />
      ))}
      {isToday && (
        <AxisLine offset={getVerticalOffset(nowMs, day)} label={formatTime(nowMs)} isNow />
      )}
    </View>
  );
});
