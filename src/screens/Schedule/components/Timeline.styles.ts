import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../../constants/colors';
import { GAP, RADIUS } from '../../../constants/layout';
import { GUTTER_WIDTH } from '../timelineScale';

export const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    // When banners or large text leave less than minHeight, the screen around the card scrolls.
    card: { flex: 1, minHeight: 260, gap: 0, padding: 0 },
    fill: { flex: 1 },
    columns: { flexDirection: 'row', gap: 6, paddingLeft: GUTTER_WIDTH, paddingRight: 8 },
    header: { paddingTop: 14, paddingBottom: 10, borderBottomWidth: 1, borderColor: colors.border },
    viewport: {
      flex: 1,
      overflow: 'hidden',
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    scrollView: { position: 'absolute', width: '100%', height: '100%' },
    content: { paddingTop: GAP, paddingBottom: 24 },
    shortcuts: {
      position: 'absolute',
      left: GAP,
      right: GAP,
      bottom: GAP,
      flexDirection: 'row',
      gap: 8,
      pointerEvents: 'box-none',
    },
    shortcut: { boxShadow: `0 3px 10px ${colors.strongShadow}` },
    trailingShortcut: { flexShrink: 1, marginLeft: 'auto' },
  });
