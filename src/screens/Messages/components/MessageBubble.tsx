import Lock from 'lucide-react-native/icons/lock';
import Reply from 'lucide-react-native/icons/reply';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { Icon } from '../../../components/Icon/Icon';
import { Text } from '../../../components/Text/Text';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useStyles } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../redux/hooks';
import { selectHouseholdId } from '../../../redux/selectors/household';
import { selectReplyRecipientId } from '../../../redux/selectors/messages';
import { selectUserId } from '../../../redux/selectors/session';
import type { Message } from '../../../types/api';
import { describeAudience, getMessageContent } from '../../../utils/messageThread';
import { createMessageBubbleStyles } from '../MessagesScreen.styles';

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
    const styles = useStyles(createMessageBubbleStyles);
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
