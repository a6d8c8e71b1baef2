import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { GAP, MIN_TOUCH_TARGET, RADIUS } from '../../constants/layout';

export const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    section: { gap: GAP },
    householdHeader: { minHeight: 50, flexDirection: 'row', alignItems: 'center' },
    householdSummary: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 4,
      paddingVertical: 10,
    },
    householdName: { flexShrink: 1 },
    householdOptions: { marginRight: -GAP },
    triggerMark: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.background,
    },
    activeTriggerMark: { backgroundColor: colors.warning },
  });
