import { useState } from 'react';
import { useBackgroundWrite } from '../../hooks/useBackgroundWrite';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectCircleMessages,
  selectTemplateMessages,
  selectUnacknowledgedMessage,
} from '../../redux/selectors/messages';
import { messageAcknowledged, messageSendStarted } from '../../redux/slices/preferencesSlice';
import { generateId } from '../../utils/id';
import { getDraftKey } from '../../utils/messageDrafts';
import type { Draft } from './useDraft';

interface DraftSender {
  sendDraft(): Promise<void>;
  isSending: boolean;
  errorMessage: string | undefined;
}

export function useSendDraft(circleId: string, draft: Draft, onSent: () => void): DraftSender {
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  const { runWrite, isBusy, errorMessage } = useBackgroundWrite(
    'Your message may not have been sent.',
  );
  const toHouseholdId = draft.recipientId;
  const draftKey = getDraftKey(circleId, toHouseholdId);
  const templateMessages = useAppSelector(state => selectTemplateMessages(state, toHouseholdId));
  const lastAttempt = useAppSelector(state => selectUnacknowledgedMessage(state, draftKey));
  const [sentMessageId, setSentMessageId] = useState<string>();
  // After a lost response, a sync can show that the failed request was stored.
  const isStored = useAppSelector(state =>
    selectCircleMessages(state, circleId).some(({ id }) => id === sentMessageId),
  );

  async function sendDraft() {
    const text = draft.text.trim();
    const template = templateMessages.find(message => message.text === text)?.template;
    const isRetry = lastAttempt?.text === text && lastAttempt.toHouseholdId === toHouseholdId;
    const message = { id: isRetry ? lastAttempt.id : generateId(), text, toHouseholdId };
    setSentMessageId(message.id);
    dispatch(messageSendStarted({ draftKey, message }));
    const result = await runWrite(api => api.createMessage(circleId, { ...message, template }));
    if (result.ok) {
      dispatch(messageAcknowledged(message.id));
      haptics.triggerFeedback('success');
      onSent();
    }
  }

  return { sendDraft, isSending: isBusy, errorMessage: isStored ? undefined : errorMessage };
}
