import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

export function Note({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.note}>
      <Icon icon={icon} color="textMuted" size={17} />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 8, paddingHorizontal: 4 },
  text: { flex: 1 },
});
