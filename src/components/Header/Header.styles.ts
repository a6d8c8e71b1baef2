import { StyleSheet } from 'react-native';
import { GAP, SCREEN_PADDING } from '../../constants/layout';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingTop: GAP,
    paddingBottom: 8,
    paddingHorizontal: SCREEN_PADDING,
  },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
