import Lock from 'lucide-react-native/icons/lock';
import Reply from 'lucide-react-native/icons/reply';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import type { ThemeColors } from '../../../constants/colors';
import { CARD_PADDING, GAP } from '../../../constants/layout';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useStyles } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../redux/hooks';
import { selectHouseholdId } from '../../../redux/selectors/household';
import { selectReplyRecipientId } from '../../../redux/selectors/messages';
import { selectUserId } from '../../../redux/selectors/session';
import type { Message } from '../../../types/api';
import { describeAudience, getMessageContent } from '../../../utils/messageThread';

const BUBBLE_INDENT = 40;
/** The no-break space keeps the dot from starting a line. */
const SEPARATOR = '\u00a0· ';

interface MessageBubbleProps {
  message: Message;
  /** The composer's recipient, whose messages need no reply button. */
  recipientId: string | undefined;
  onPress(message: Message): void;
  onReply(householdId: string): void;
}

export const MessageBubble = memo(
  ({ message, recipientId, onPress, onReply }: MessageBubbleProps) => {
    const styles = useStyles(createStyles);
    const { formatInstant } = useFormatTime();
    const householdId = useAppSelector(selectHouseholdId);
    const isAuthor = useAppSelector(selectUserId) === message.fromUserId;
    const replyRecipientId = useAppSelector(state => selectReplyRecipientId(state, message));
    const isOutgoing = message.fromHouseholdId === householdId;
    const isDirect = message.toHouseholdId !== undefined;
    const { senderName, text } = getMessageContent(message);
    const details = [
      !isOutgoing && message.fromHouseholdName,
      describeAudience(message, householdId),
      formatInstant(message.createdAt),
      message.reported && 'Reported',
    ].filter(Boolean);

    return (
      <View style={isOutgoing ? styles.outgoing : styles.incoming}>
        <Touchable
          aria-label={`${isAuthor ? 'You' : senderName}: ${text}, ${details.join(', ')}`}
          accessibilityHint="Opens the options for this message"
          onPress={() => onPress(message)}
          style={[styles.message, isOutgoing ? styles.outgoing : styles.incoming]}
        >
          <View style={styles.caption}>
            {isDirect && <Icon icon={Lock} color="textMuted" size={13} />}
            <Text variant="caption" color="textMuted" style={styles.captionText}>
              {!isAuthor && (
                <>
                  <Text
                    variant="caption"
                    color={message.fromUserId ? 'primary' : 'textMuted'}
                    style={styles.senderName}
                  >
                    {senderName}
                  </Text>
                  {SEPARATOR}
                </>
              )}
              {details.join(SEPARATOR)}
            </Text>
          </View>
          <View style={[styles.bubble, isOutgoing ? styles.outgoingBubble : styles.incomingBubble]}>
            <Text
              color={isOutgoing ? 'onPrimary' : 'text'}
              style={!message.fromUserId && styles.erasedText}
            >
              {text}
            </Text>
          </View>
        </Touchable>
        {isDirect && replyRecipientId !== undefined && replyRecipientId !== recipientId && (
          <Button
            label="Reply privately"
            accessibilityLabel={`Reply privately to ${message.fromHouseholdName}`}
            icon={Reply}
            variant="text"
            size="compact"
            onPress={() => onReply(replyRecipientId)}
            style={styles.replyButton}
          />
        )}
      </View>
    );
  },
);

const createStyles = (colors: ThemeColors) =>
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
