import { StyleSheet, View } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { useStyles } from '../../hooks/useTheme';

export function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
  });
