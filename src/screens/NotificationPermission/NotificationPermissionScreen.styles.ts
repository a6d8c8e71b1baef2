import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  introduction: { gap: 4, marginVertical: 4 },
});
