import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { CARD_PADDING, GAP, RADIUS } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {
      gap: GAP,
      padding: CARD_PADDING,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: `0 3px 12px ${colors.shadow}`,
    },
  });
