import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** True in a window narrower than minWidth, and when large text leaves as little room. */
export function useIsNarrow(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
