import { useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppSelector } from '../../redux/hooks';
import { selectClockOffsetMs } from '../../redux/selectors/connection';
import { getOpeningInstant, type DaySchedule } from '../../utils/daySchedule';
import type { Interval } from '../../utils/intervals';
import { getVerticalOffset, POINTS_PER_MS } from './timelineScale';

/** The space above an instant that is scrolled to. */
const LEADING_SPACE = 60;

/** Opens the timeline at its opening instant, and reports the interval in view. */
export function useTimelineScroll(schedule: DaySchedule) {
  const { day } = schedule;
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const getScrollOffset = (instantMs: number) =>
    Math.max(0, getVerticalOffset(instantMs, day) - LEADING_SPACE);
  const [offset, setOffset] = useState(() =>
    getScrollOffset(getOpeningInstant(schedule, Date.now() + clockOffsetMs)),
  );
  const [viewportHeight, setViewportHeight] = useState<number>();

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
      // A throttled event can arrive once another screen hides this one. It then reports zeros.
      if (layoutMeasurement.height > 0) {
        setOffset(contentOffset.y);
      }
    },
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    // scrollTo has no effect until the content has a size.
    onContentSizeChange: () => scrollViewRef.current?.scrollTo({ y: offset, animated: false }),
  };
  const visibleInterval: Interval | undefined = viewportHeight
    ? {
        startMs: day.startMs + offset / POINTS_PER_MS,
        endMs: day.startMs + (offset + viewportHeight) / POINTS_PER_MS,
      }
    : undefined;

  function scrollToInstant(instantMs: number) {
    scrollViewRef.current?.scrollTo({ y: getScrollOffset(instantMs), animated: !isMotionReduced });
  }

  return { scrollViewRef, scrollViewProps, visibleInterval, scrollToInstant };
}
