import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';

export const createCodeInputStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    containerStyle: { gap: 8 },
    pinCodeContainerStyle: {
      flex: 1,
      borderWidth: 1.5,
      borderColor: colors.border,
      borderRadius: RADIUS.input,
      backgroundColor: colors.surface,
    },
    focusedPinCodeContainerStyle: { borderWidth: 2, backgroundColor: colors.primaryContainer },
    pinCodeTextStyle: { ...TEXT_STYLES.timer, color: colors.text },
  });
