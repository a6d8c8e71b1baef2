import { memo, type Ref } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner/ErrorBanner';
import { Text } from '../../../components/Text/Text';
import { useNow } from '../../../hooks/useNow';
import { useStyles } from '../../../hooks/useTheme';
import type { Circle, Message } from '../../../types/api';
import { MINUTE_MS } from '../../../utils/duration';
import { formatMessageDay, isFirstOfDay } from '../../../utils/messageThread';
import { createStyles } from '../MessagesScreen.styles';
import { useThreadMessages } from '../useThreadMessages';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  listRef: Ref<FlatList<Message>>;
  circle: Circle;
  recipientId: string | undefined;
  onMessagePress(message: Message): void;
  onReply(householdId: string): void;
}

export const MessageList = memo(
  ({ listRef, circle, recipientId, onMessagePress, onReply }: MessageListProps) => {
    const styles = useStyles(createStyles);
    const { items, hasMore, isLoading, errorMessage, loadMore, reload } = useThreadMessages(
      circle.id,
    );

    if (items.length === 0) {
      return (
        <ScrollView contentContainerStyle={styles.listContent}>
          <EmptyState title="No messages yet" message="Say hello, or tap a quick message below." />
        </ScrollView>
      );
    }
    const loadMoreButton = hasMore ? (
      <Button
        label="Show older messages"
        variant="text"
        size="compact"
        isBusy={isLoading}
        onPress={loadMore}
      />
    ) : null;
    return (
      <FlatList
        ref={listRef}
        inverted
        data={items}
        initialNumToRender={12}
        contentContainerStyle={styles.listContent}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
        onEndReached={loadMore}
        ListFooterComponent={
          errorMessage ? <ErrorBanner message={errorMessage} onRetry={reload} /> : loadMoreButton
        }
        renderItem={({ item, index }) => (
          <View style={styles.listItem}>
            {isFirstOfDay(item, items.at(index + 1)) && <DaySeparator message={item} />}
            <MessageBubble
              message={item}
              recipientId={recipientId}
              onPress={onMessagePress}
              onReply={onReply}
            />
          </View>
        )}
      />
    );
  },
);

function DaySeparator({ message }: { message: Message }) {
  const styles = useStyles(createStyles);
  const now = useNow(MINUTE_MS);
  return (
    <View style={styles.dayLabel}>
      <Text role="heading" variant="badge">
        {formatMessageDay(message, now)}
      </Text>
    </View>
  );
}
