import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';
import { Text } from '../Text/Text';

interface SectionHeaderProps {
  title: string;
  /** overline is the small green label above a group of form or settings rows. */
  variant?: 'heading' | 'overline';
  /** A TextLink or a caption, at the end of the line. */
  children?: ReactNode;
}

export function SectionHeader({ title, variant = 'heading', children }: SectionHeaderProps) {
  const isOverline = variant === 'overline';
  return (
    <View style={[styles.header, isOverline && styles.overline]}>
      <Text
        role="heading"
        variant={variant}
        color={isOverline ? 'primary' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    marginTop: 6,
  },
  overline: { marginBottom: -4, paddingHorizontal: 4 },
  title: { flexShrink: 1 },
});
