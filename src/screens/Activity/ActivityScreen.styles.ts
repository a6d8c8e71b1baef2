import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { GAP } from '../../constants/layout';

export const styles = StyleSheet.create({ listHeader: { gap: GAP } });

export const historyDayStyles = StyleSheet.create({ day: { gap: GAP } });

export const weekCardStyles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  trend: { maxWidth: '100%' },
});

/** Fits the icon that tells an overlapped segment from a calm one without color. */
export const MIN_SEGMENT_HEIGHT = 16;

export const createWeekChartStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, gap: 4 },
    bar: { alignSelf: 'center', width: '70%', gap: 3 },
    segment: {
      minHeight: MIN_SEGMENT_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 8,
    },
    calm: { backgroundColor: colors.accent },
    overlapped: { backgroundColor: colors.warning },
    baseline: { height: 4, borderRadius: 2, backgroundColor: colors.border },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP, rowGap: 4 },
    legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
    legendLabel: { flexShrink: 1 },
    swatch: { width: MIN_SEGMENT_HEIGHT },
  });
