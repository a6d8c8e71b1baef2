import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet/MenuSheet';
import { useAppSelector } from '../../../redux/hooks';
import { selectIsOrganizer } from '../../../redux/selectors/circles';
import { selectHouseholdId } from '../../../redux/selectors/household';
import { selectReplyRecipientId } from '../../../redux/selectors/messages';
import { selectUserId } from '../../../redux/selectors/session';
import type { Circle, Message } from '../../../types/api';
import { getMessageContent } from '../../../utils/messageThread';
import {
  createDeleteConfirmation,
  createHideConfirmation,
  createReportConfirmation,
} from '../../../components/ConfirmSheet/messageConfirmations';

interface MessageMenuProps {
  circle: Circle;
  message: Message;
  onReply(householdId: string): void;
  onClose(): void;
}

export function MessageMenu({ circle, message, onReply, onClose }: MessageMenuProps) {
  const userId = useAppSelector(selectUserId);
  const householdId = useAppSelector(selectHouseholdId);
  const replyRecipientId = useAppSelector(state => selectReplyRecipientId(state, message));
  const isOrganizer = useAppSelector(state => selectIsOrganizer(state, circle));
  const isAuthor = message.fromUserId === userId;
  const isFromNeighbor =
    message.fromUserId !== undefined && message.fromHouseholdId !== householdId;
  const { senderName, text } = getMessageContent(message);

  const items: MenuItem[] = [];
  if (replyRecipientId) {
    items.push({
      label: 'Reply privately',
      description: `Only to ${message.fromHouseholdName}`,
      icon: Reply,
      onPress: () => onReply(replyRecipientId),
    });
  }
  items.push({ label: 'Hide for me', icon: EyeOff, confirmation: createHideConfirmation(message) });
  if (isFromNeighbor && !isOrganizer && !message.reported) {
    items.push({
      label: 'Report to the organizer',
      icon: Flag,
      confirmation: createReportConfirmation(message),
    });
  }
  if (isAuthor || isOrganizer) {
    items.push({
      label: 'Delete for everyone',
      icon: Trash,
      confirmation: createDeleteConfirmation(message),
    });
  }
  const title = isAuthor ? 'Your message' : `From ${senderName}`;
  return <MenuSheet title={title} message={text} items={items} onClose={onClose} />;
}
