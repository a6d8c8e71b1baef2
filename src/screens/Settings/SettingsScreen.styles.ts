import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';

export const styles = StyleSheet.create({
  accountButtons: { gap: 8, marginTop: 'auto', paddingTop: GAP },
});
