import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { WeekRow } from '../../../components/DatePicker/WeekRow';
import { addDays } from '../../../utils/calendarDate';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 48;
const ENTRY_OFFSET = 120;
const TIMING = { duration: 180 };

interface WeekStripProps {
  selectedDate: string;
  today: string;
  onSelect(date: string): void;
}

/** The week of selectedDate. A horizontal swipe selects the same day of the adjacent week. */
export function WeekStrip({ selectedDate, today, onSelect }: WeekStripProps) {
  const offset = useSharedValue(0);
  const translationStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipeGesture = Gesture.Pan()
    .withTestId('week-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(event => offset.set(event.translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < SWIPE_DISTANCE) {
        offset.set(withTiming(0, TIMING));
        return;
      }
      const weekOffset = -Math.sign(translationX);
      onSelect(addDays(selectedDate, 7 * weekOffset));
      offset.set(
        withSequence(withTiming(weekOffset * ENTRY_OFFSET, { duration: 0 }), withTiming(0, TIMING)),
      );
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={translationStyle}>
        <WeekRow
          weekDate={selectedDate}
          selectedDate={selectedDate}
          today={today}
          hasDayNames
          onSelect={onSelect}
        />
      </Animated.View>
    </GestureDetector>
  );
}
