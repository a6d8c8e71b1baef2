import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useAppSelector } from '../../redux/hooks';
import { selectTotalUnreadCount, selectUnreadCounts } from '../../redux/selectors/messages';
import { IconButton } from '../IconButton/IconButton';

/** Opens the thread of circleId. Without one, it counts every circle and opens one with unread messages. */
export function MessagesButton({ circleId }: { circleId?: string }) {
  const navigation = useNavigation();
  const unreadCounts = useAppSelector(selectUnreadCounts);
  const totalUnreadCount = useAppSelector(selectTotalUnreadCount);
  const circleIds = Object.keys(unreadCounts);
  if (circleIds.length === 0) {
    return null;
  }
  const unreadCount = circleId ? unreadCounts[circleId] : totalUnreadCount;
  const targetCircleId = circleId ?? circleIds.find(id => unreadCounts[id] > 0);
  return (
    <IconButton
      icon={MessageCircle}
      accessibilityLabel={unreadCount > 0 ? `Messages, ${unreadCount} unread` : 'Messages'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Messages', { circleId: targetCircleId })}
    />
  );
}
