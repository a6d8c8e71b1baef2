import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 80;
const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** Slides a sheet in, and lets a downward drag close it. withTiming respects reduced motion. */
export function useSheetMotion(onClose: () => void) {
  const offset = useSharedValue(ENTRY_OFFSET);

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      offset.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });
  const translationStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, translationStyle };
}
