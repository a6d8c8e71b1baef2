import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { CARD_PADDING, RADIUS } from '../../constants/layout';

export const createAlertIllustrationStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    frame: {
      gap: 10,
      paddingHorizontal: CARD_PADDING,
      paddingVertical: 22,
      borderRadius: RADIUS.statusCard,
      backgroundColor: colors.primaryContainer,
    },
    alert: { width: '88%', paddingVertical: 0 },
    firstAlert: { transform: [{ rotate: '-2deg' }] },
    secondAlert: { alignSelf: 'flex-end', transform: [{ rotate: '1.5deg' }] },
  });
