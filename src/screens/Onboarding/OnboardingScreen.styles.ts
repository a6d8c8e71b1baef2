import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { MIN_TOUCH_TARGET, RADIUS } from '../../constants/layout';

export const createStepIndicatorStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    indicator: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
    },
    connector: {
      flex: 1,
      maxWidth: 34,
      height: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    marker: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    currentMarker: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    completedMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
  });

export const stepLayoutStyles = StyleSheet.create({
  backSlot: { width: MIN_TOUCH_TARGET },
});
