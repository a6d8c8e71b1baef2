import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';

export const styles = StyleSheet.create({
  header: { gap: GAP },
  question: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  questionText: { flex: 1 },
});
