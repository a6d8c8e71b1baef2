import { useCallback, useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../redux/hooks';
import { selectDefaultRecipientId, selectMessageDraft } from '../../redux/selectors/messages';
import { messageDraftChanged } from '../../redux/slices/preferencesSlice';
import { getDraftKey } from '../../utils/messageDrafts';

export interface Draft {
  text: string;
  /** Undefined addresses everyone in the circle. */
  recipientId: string | undefined;
  setText(text: string): void;
  /** Removes sentText from the draft, and keeps what was typed while it was being sent. */
  removeSentText(sentText: string): void;
  /** Moves the text to the new recipient, unless that recipient already has a draft. */
  changeRecipient(recipientId: string | undefined): void;
}

function createDraftAction(circleId: string, recipientId: string | undefined, text: string) {
  return messageDraftChanged({ draftKey: getDraftKey(circleId, recipientId), text });
}

/** Holds the unsent message in the store, so that it survives a restart. */
export function useDraft(circleId: string, initialRecipientId: string | undefined): Draft {
  const { store } = useRuntime();
  const [recipientId, setRecipientId] = useState(
    () => initialRecipientId ?? selectDefaultRecipientId(store.getState(), circleId),
  );
  const text = useAppSelector(state => selectMessageDraft(state, circleId, recipientId));

  function setText(nextText: string) {
    store.dispatch(createDraftAction(circleId, recipientId, nextText));
  }

  function removeSentText(sentText: string) {
    const currentText = selectMessageDraft(store.getState(), circleId, recipientId);
    if (currentText.startsWith(sentText)) {
      setText(currentText.slice(sentText.length).trimStart());
    }
  }

  // Reads the text from the store, so that typing does not re-render the list that holds this callback.
  const changeRecipient = useCallback(
    (nextRecipientId: string | undefined) => {
      const state = store.getState();
      if (!selectMessageDraft(state, circleId, nextRecipientId)) {
        const currentText = selectMessageDraft(state, circleId, recipientId);
        store.dispatch(createDraftAction(circleId, recipientId, ''));
        store.dispatch(createDraftAction(circleId, nextRecipientId, currentText));
      }
      setRecipientId(nextRecipientId);
    },
    [circleId, recipientId, store],
  );

  return { text, recipientId, setText, removeSentText, changeRecipient };
}
