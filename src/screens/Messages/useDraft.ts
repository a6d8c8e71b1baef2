import { useCallback, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDefaultRecipientId, selectMessageDraft } from '../../redux/selectors/messages';
import { messageDraftChanged, messageDraftMoved } from '../../redux/slices/preferencesSlice';
import { getDraftKey } from '../../utils/messageDrafts';

export interface Draft {
  text: string;
  /** Undefined addresses everyone in the circle. */
  recipientId: string | undefined;
  setText(text: string): void;
  changeRecipient(recipientId: string | undefined): void;
}

/** Holds the unsent message in the store, so that it survives a restart. */
export function useDraft(circleId: string, initialRecipientId: string | undefined): Draft {
  const dispatch = useAppDispatch();
  const defaultRecipientId = useAppSelector(state => selectDefaultRecipientId(state, circleId));
  const [recipientId, setRecipientId] = useState(initialRecipientId ?? defaultRecipientId);
  const text = useAppSelector(state => selectMessageDraft(state, circleId, recipientId));
  const draftKey = getDraftKey(circleId, recipientId);

  function setText(nextText: string) {
    dispatch(messageDraftChanged({ draftKey, text: nextText }));
  }

  const changeRecipient = useCallback(
    (nextRecipientId: string | undefined) => {
      const toKey = getDraftKey(circleId, nextRecipientId);
      dispatch(messageDraftMoved({ fromKey: draftKey, toKey }));
      setRecipientId(nextRecipientId);
    },
    [circleId, dispatch, draftKey],
  );

  return { text, recipientId, setText, changeRecipient };
}
