import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import { GAP, RADIUS } from '../../constants/layout';
import { GUTTER_WIDTH } from './timelineScale';

export const createTimelineStyles = (colors: ThemeColors) =>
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

export const SINGLE_AVATAR_SIZE = 28;

export const blockAvatarsStyles = StyleSheet.create({
  pair: { width: SINGLE_AVATAR_SIZE },
  second: { alignSelf: 'flex-end', marginTop: -4 },
});

export const overlapHatchingStyles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0 },
});

export const planBlockStyles = StyleSheet.create({
  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: 14,
  },
  clippedStart: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  clippedEnd: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { flexShrink: 1, fontSize: 13 },
  times: { fontWeight: '500' },
});

export const AXIS_LINE_HEIGHT = 22;

export const createTimeAxisStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    line: {
      position: 'absolute',
      left: 0,
      right: 8,
      height: AXIS_LINE_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
    },
    label: {
      width: GUTTER_WIDTH - 2,
      height: AXIS_LINE_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
    },
    nowLabel: {
      width: GUTTER_WIDTH - 4,
      marginLeft: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.error,
    },
    tickText: { fontWeight: '500' },
    rule: { flex: 1, height: 1, backgroundColor: colors.border },
    nowRule: { flex: 1, height: 2, backgroundColor: colors.error },
  });

export const timelineColumnStyles = StyleSheet.create({ column: { flex: 1 } });
