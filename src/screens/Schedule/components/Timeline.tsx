import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Text } from '../../../components/Text/Text';
import { useStyles } from '../../../hooks/useTheme';
import { findOffscreenBlock, listBlocks, type DaySchedule } from '../../../utils/daySchedule';
import { MIN_BLOCK_DURATION_MS, type TimelineBlock } from '../../../utils/timelineLayout';
import { createTimelineStyles } from '../ScheduleScreen.styles';
import { getVerticalOffset, MAX_TIMELINE_FONT_SCALE } from '../timelineScale';
import { useTimelineFormat } from '../useTimelineFormat';
import { useTimelineScroll } from '../useTimelineScroll';
import { OverlapHatching } from './OverlapHatching';
import { TimeAxis } from './TimeAxis';
import { TimelineColumn } from './TimelineColumn';

interface TimelineProps {
  schedule: DaySchedule;
  onOpenBlock(block: TimelineBlock): void;
  /** Undefined while the day is today. */
  onShowToday?(): void;
}

export function Timeline({ schedule, onOpenBlock, onShowToday }: TimelineProps) {
  const { day, ownBlocks, neighborBlocks, overlapIntervals } = schedule;
  const styles = useStyles(createTimelineStyles);
  const { formatTime } = useTimelineFormat();
  const { scrollViewRef, scrollViewProps, visibleInterval, scrollToInstant } =
    useTimelineScroll(schedule);
  const blocks = useMemo(() => listBlocks(schedule), [schedule]);
  const offscreenBlock = visibleInterval && findOffscreenBlock(blocks, visibleInterval);
  const isOffscreenAbove = offscreenBlock && offscreenBlock.startMs < visibleInterval.startMs;
  // A block that starts just before midnight is drawn past it.
  const height = getVerticalOffset(day.endMs + MIN_BLOCK_DURATION_MS, day);

  return (
    <Card style={styles.card}>
      <View style={[styles.columns, styles.header]}>
        <Text
          variant="overline"
          color="primary"
          maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.fill}
        >
          Our dogs
        </Text>
        <Text
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.fill}
        >
          Neighbors
        </Text>
      </View>
      <View style={styles.viewport}>
        <ScrollView
          ref={scrollViewRef}
          testID="timeline"
          nestedScrollEnabled
          style={styles.scrollView}
          contentContainerStyle={styles.content}
          {...scrollViewProps}
        >
          <View style={[styles.columns, { height }]}>
            {visibleInterval && (
              <OverlapHatching
                intervals={overlapIntervals}
                day={day}
                visibleInterval={visibleInterval}
              />
            )}
            <TimeAxis day={day} />
            <TimelineColumn blocks={ownBlocks} day={day} onOpenBlock={onOpenBlock} />
            <TimelineColumn blocks={neighborBlocks} day={day} onOpenBlock={onOpenBlock} />
          </View>
        </ScrollView>
      </View>
      <View style={styles.shortcuts}>
        {onShowToday && (
          <Button
            label="Today"
            accessibilityLabel="Back to today"
            variant="tonal"
            size="compact"
            onPress={onShowToday}
            style={styles.shortcut}
          />
        )}
        {offscreenBlock && (
          <Button
            label={`${isOffscreenAbove ? 'Last' : 'Next'} at ${formatTime(offscreenBlock.startMs)}`}
            accessibilityLabel={`Scroll to the plan at ${formatTime(offscreenBlock.startMs)}`}
            icon={isOffscreenAbove ? ArrowUp : ArrowDown}
            variant="tonal"
            size="compact"
            onPress={() => scrollToInstant(offscreenBlock.startMs)}
            style={[styles.shortcut, styles.trailingShortcut]}
          />
        )}
      </View>
    </Card>
  );
}
