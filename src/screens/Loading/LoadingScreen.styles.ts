import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';

export const styles = StyleSheet.create({
  skeleton: { paddingTop: GAP },
  error: { flexGrow: 1, justifyContent: 'center' },
});
