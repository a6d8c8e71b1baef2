import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { CARD_PADDING, GAP, RADIUS } from '../../constants/layout';

export const createFieldStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    field: { gap: 6 },
    labelLine: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingHorizontal: 2 },
    fill: { flex: 1 },
    box: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: RADIUS.input,
      backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.primary },
    invalidBox: { borderColor: colors.error },
    boxPadding: { paddingHorizontal: CARD_PADDING, paddingVertical: 13 },
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      fontSize: 16,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multilineInput: { minHeight: 76, textAlignVertical: 'top' },
    error: { paddingHorizontal: 2 },
  });
