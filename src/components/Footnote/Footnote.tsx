import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../Text/Text';

/** Explains the adjacent card or field. */
export function Footnote({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: 4 } });
