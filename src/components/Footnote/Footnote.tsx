import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

/** Explains the adjacent card or field. */
export function Footnote({ icon, children }: PropsWithChildren<{ icon?: LucideIcon }>) {
  return (
    <View style={styles.footnote}>
      {icon && <Icon icon={icon} color="textMuted" size={17} />}
      <Text variant="caption" color="textMuted" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 8, paddingHorizontal: 4 },
  text: { flex: 1 },
});
