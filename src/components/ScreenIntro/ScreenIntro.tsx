import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text/Text';

/** The large title and the explanation at the top of a form. */
export function ScreenIntro({ title, message }: { title: string; message: ReactNode }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 4, paddingBottom: 4 },
});
