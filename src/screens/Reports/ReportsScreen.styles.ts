import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { CARD_PADDING, GAP, RADIUS } from '../../constants/layout';

export const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { paddingTop: 4 },
    quote: {
      paddingHorizontal: CARD_PADDING,
      paddingVertical: GAP,
      borderRadius: RADIUS.input,
      backgroundColor: colors.background,
    },
  });
