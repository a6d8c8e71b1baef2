import { StyleSheet } from 'react-native';
import { GAP, MIN_TOUCH_TARGET } from '../../constants/layout';

export const styles = StyleSheet.create({
  accountButtons: { gap: 8, marginTop: 'auto', paddingTop: GAP },
});

export const autoReturnRowStyles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    marginTop: 8,
  },
  slider: { height: MIN_TOUCH_TARGET },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});

export const settingSheetStyles = StyleSheet.create({
  fields: { gap: GAP },
  lockedFields: { pointerEvents: 'none' },
});

export const switchRowStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  title: { flex: 1, paddingRight: GAP },
  switch: { alignSelf: 'center' },
});
