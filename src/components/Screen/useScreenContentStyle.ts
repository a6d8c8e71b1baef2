import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_PADDING, GAP, SCREEN_PADDING } from '../../constants/layout';

/** Returns the padding that keeps scrolling content clear of the tab bar and the home indicator. */
export function useScreenContentStyle(): ViewStyle & { paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  return useMemo(
    () => ({
      flexGrow: 1,
      gap: GAP,
      paddingTop: 4,
      paddingHorizontal: SCREEN_PADDING,
      paddingBottom: bottomInset + CARD_PADDING,
    }),
    [bottomInset],
  );
}
