import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';

export const createDogChooserStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    option: {
      flexGrow: 1,
      minWidth: '47%',
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      padding: 10,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: `0 3px 12px ${colors.shadow}`,
    },
    compactOption: { minWidth: 0, gap: 6, padding: 6, paddingRight: 10 },
    selectedOption: { borderColor: colors.primary },
    name: { flexGrow: 1, flexShrink: 1 },
    check: { width: 22 },
  });

export const reminderNoteStyles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 4 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  text: { flexShrink: 1 },
});
