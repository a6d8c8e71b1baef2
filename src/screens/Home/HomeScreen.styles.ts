import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';

export const AVATAR_INSET = 8;

export const autoReturnRingStyles = StyleSheet.create({
  frame: { padding: AVATAR_INSET },
});

export const dogSummaryStyles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  text: { flexShrink: 1 },
  badge: { flexDirection: 'row', marginTop: 4 },
});

// A long name or large text wraps the button onto its own line, which it then fills.
export const insideDogContentStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: GAP, columnGap: 4 },
  summary: { flexGrow: 1_000, maxWidth: '100%' },
  button: { flexGrow: 1 },
  narrowButton: { paddingHorizontal: 16 },
});

export const outDogContentStyles = StyleSheet.create({
  summaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  summary: { flexGrow: 1, flexShrink: 1 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  mainButton: { flexGrow: 10 },
  secondaryButton: { flexGrow: 1 },
});
