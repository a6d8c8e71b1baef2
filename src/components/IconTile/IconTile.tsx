import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { ColorName, ThemeColors } from '../../constants/colors';
import { useStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon/Icon';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
}

export function IconTile({ icon, color = 'primary' }: IconTileProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tile}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tile: {
      width: 38,
      height: 38,
      borderRadius: 12,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
