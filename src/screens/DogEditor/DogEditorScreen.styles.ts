import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { GAP, RADIUS } from '../../constants/layout';

export const createAvatarPickerStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    // The narrow padding fits six 44-point targets on a 320-point screen.
    card: { alignItems: 'center', gap: 10, paddingHorizontal: 8 },
    earShapes: { flexDirection: 'row', gap: GAP },
    coats: { width: '100%', maxWidth: 300, flexDirection: 'row', justifyContent: 'space-between' },
    option: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
    selectedOption: { borderColor: colors.primary },
    swatch: {
      width: 36,
      height: 36,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADIUS.pill,
    },
    patch: { width: 30, height: 30, marginTop: 10, marginLeft: 14, borderRadius: RADIUS.pill },
  });
