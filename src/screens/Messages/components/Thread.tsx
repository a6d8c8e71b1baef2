import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import type { Circle, Message } from '../../../types/api';
import { useDraft } from '../useDraft';
import { useReadMarker } from '../useReadMarker';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';

interface ThreadProps {
  circle: Circle;
  initialRecipientId: string | undefined;
}

export function Thread({ circle, initialRecipientId }: ThreadProps) {
  const listRef = useRef<FlatList<Message>>(null);
  const draft = useDraft(circle.id, initialRecipientId);
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  useReadMarker(circle.id);

  return (
    <>
      <MessageList
        listRef={listRef}
        circle={circle}
        recipientId={draft.recipientId}
        onMessagePress={setSelectedMessage}
        onReply={draft.changeRecipient}
      />
      <Composer
        circle={circle}
        draft={draft}
        onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
      />
      {selectedMessage && (
        <MessageMenu
          circle={circle}
          message={selectedMessage}
          onReply={draft.changeRecipient}
          onClose={() => setSelectedMessage(undefined)}
        />
      )}
    </>
  );
}
