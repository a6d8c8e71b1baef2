import { StyleSheet, View } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { Text } from '../Text/Text';

export function InitialAvatar({ name }: { name: string }) {
  const styles = useStyles(createStyles);
  const [initial = '?'] = Array.from(name);
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="rowTitle" color="onPrimaryContainer" maxFontSizeMultiplier={1.4}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    avatar: {
      width: 42,
      height: 42,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryContainer,
    },
  });
