import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/colors';
import {
  CARD_PADDING,
  GAP,
  MIN_TOUCH_TARGET,
  RADIUS,
  SCREEN_PADDING,
} from '../../constants/layout';

export const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    listContent: { paddingHorizontal: SCREEN_PADDING, paddingVertical: GAP },
    listItem: { paddingTop: GAP },
    dayLabel: {
      alignSelf: 'center',
      marginBottom: GAP,
      paddingHorizontal: GAP,
      paddingVertical: 4,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    composer: {
      gap: 10,
      paddingTop: CARD_PADDING,
      paddingHorizontal: CARD_PADDING,
      borderTopLeftRadius: RADIUS.statusCard,
      borderTopRightRadius: RADIUS.statusCard,
      backgroundColor: colors.surface,
      boxShadow: `0 -3px 12px ${colors.shadow}`,
    },
    templates: { flexGrow: 0, marginHorizontal: -CARD_PADDING },
    templatesContent: { gap: 8, paddingHorizontal: CARD_PADDING },
    inputLine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    input: {
      flex: 1,
      minHeight: 48,
      maxHeight: 112,
      paddingHorizontal: CARD_PADDING,
      // A multiline input on iOS ignores paddingVertical.
      paddingTop: GAP,
      paddingBottom: GAP,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.background,
      fontSize: 16,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    invalidInput: { borderColor: colors.error },
    sendProgress: { width: MIN_TOUCH_TARGET },
    recipientLine: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: GAP,
      marginTop: -8,
      paddingHorizontal: 8,
    },
    recipientButton: {
      minHeight: MIN_TOUCH_TARGET,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    recipientName: { flexShrink: 1 },
  });

const BUBBLE_INDENT = 40;

export const createMessageBubbleStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    incoming: { alignItems: 'flex-start' },
    outgoing: { alignItems: 'flex-end' },
    message: { maxWidth: '100%', gap: 4 },
    caption: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingHorizontal: 8,
    },
    captionText: { flexShrink: 1 },
    senderName: { fontWeight: '700' },
    bubble: {
      maxWidth: '100%',
      paddingHorizontal: CARD_PADDING,
      paddingVertical: GAP,
      borderRadius: 22,
    },
    incomingBubble: {
      marginRight: BUBBLE_INDENT,
      borderBottomLeftRadius: 6,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    outgoingBubble: {
      marginLeft: BUBBLE_INDENT,
      borderBottomRightRadius: 6,
      backgroundColor: colors.primary,
    },
    erasedText: { fontStyle: 'italic' },
    replyButton: { paddingHorizontal: 8 },
  });
