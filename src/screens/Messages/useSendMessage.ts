import { useRef } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import { useWrite } from '../../hooks/useWrite';
import type { CreateMessageRequest } from '../../types/api';
import { generateId } from '../../utils/id';

type MessageBody = Omit<CreateMessageRequest, 'id'>;

interface MessageSender {
  /** Resolves with true once the server has stored the message. */
  sendMessage(body: MessageBody): Promise<boolean>;
  isSending: boolean;
  errorMessage: string | undefined;
}

export function useSendMessage(circleId: string, onSent: () => void): MessageSender {
  const { haptics } = usePlatform();
  const { runWrite, isBusy, errorMessage } = useWrite();
  // A request that timed out may have been stored, so a retry of the same body reuses its id.
  const unacknowledgedIds = useRef(new Map<string, string>());

  async function sendMessage(body: MessageBody) {
    const bodyKey = JSON.stringify(body);
    const id = unacknowledgedIds.current.get(bodyKey) ?? generateId();
    unacknowledgedIds.current.set(bodyKey, id);
    const result = await runWrite(api => api.createMessage(circleId, { id, ...body }));
    if (result.ok) {
      unacknowledgedIds.current.delete(bodyKey);
      haptics.triggerFeedback('success');
      onSent();
    }
    return result.ok;
  }

  return { sendMessage, isSending: isBusy, errorMessage };
}
