import { createSelector } from '@reduxjs/toolkit';
import type { Message } from '../../types/api';
import { findDraftRecipientId, getDraftKey } from '../../utils/messageDrafts';
import { listTemplateMessages } from '../../utils/messageTemplates';
import { shareResults } from '../../utils/structuralSharing';
import type { RootState } from '../rootReducer';
import type { ReadMarker } from '../slices/preferencesSlice';
import { selectCircle, selectCircles, selectSelectedCircle } from './circles';
import { EMPTY_ARRAY } from './empty';
import { selectActiveDogs, selectHouseholdId } from './household';

const selectMessagesByCircleId = createSelector(
  [selectCircles, (state: RootState) => state.snapshot.messages],
  shareResults((circles, messages) =>
    Object.fromEntries(
      circles.map(({ id }) => [id, messages.filter(message => message.circleId === id)]),
    ),
  ),
);

/** The circle's latest 50 messages, newest first. */
export const selectCircleMessages = (state: RootState, circleId: string): Message[] =>
  selectMessagesByCircleId(state)[circleId] ?? EMPTY_ARRAY;

export const selectMessageDraft = (state: RootState, circleId: string, recipientId?: string) =>
  state.preferences.account.messageDrafts[getDraftKey(circleId, recipientId)] ?? '';

export const selectUnacknowledgedMessage = (state: RootState, draftKey: string) =>
  state.preferences.account.unacknowledgedMessages[draftKey];

export const selectTemplateMessages = createSelector(
  [selectActiveDogs, (_state: RootState, recipientId?: string) => recipientId !== undefined],
  (dogs, isDirect) =>
    listTemplateMessages(
      dogs.map(dog => dog.name),
      isDirect,
    ),
);

/** Prefers the selected circle, unless only another circle includes recipientId. */
export function selectDefaultThreadCircleId(state: RootState, recipientId?: string) {
  const selectedCircle = selectSelectedCircle(state);
  const sharedCircle = [selectedCircle, ...selectCircles(state)].find(circle =>
    circle?.householdIds.some(id => id === recipientId),
  );
  return (sharedCircle ?? selectedCircle)?.id;
}

/** Also compares createdAt, because the marked message can be deleted or hidden. */
function getMessagesAfter(messages: Message[], marker: ReadMarker): Message[] {
  const markerIndex = messages.findIndex(
    ({ id, createdAt }) => id === marker.id || Date.parse(createdAt) < Date.parse(marker.createdAt),
  );
  return markerIndex === -1 ? messages : messages.slice(0, markerIndex);
}

/** Counts other households' unread messages, keyed by circleId. Erased messages do not count. */
export const selectUnreadCounts = createSelector(
  [
    selectMessagesByCircleId,
    (state: RootState) => state.preferences.account.readMarkers,
    selectHouseholdId,
  ],
  shareResults((messagesByCircleId, readMarkers, householdId) => {
    const unreadCounts: Record<string, number> = {};
    for (const [circleId, messages] of Object.entries(messagesByCircleId)) {
      const marker = readMarkers[circleId];
      const newMessages = marker ? getMessagesAfter(messages, marker) : messages;
      unreadCounts[circleId] = newMessages.filter(
        message => message.fromUserId && message.fromHouseholdId !== householdId,
      ).length;
    }
    return unreadCounts;
  }),
);

export const selectTotalUnreadCount = (state: RootState) =>
  Object.values(selectUnreadCounts(state)).reduce((total, count) => total + count, 0);

/** The recipient of an unsent direct message, or else the sender of an unread one that ends the thread. */
export function selectDefaultRecipientId(state: RootState, circleId: string) {
  const newestMessage = selectCircleMessages(state, circleId).at(0);
  const isUnreadDirectMessage =
    selectUnreadCounts(state)[circleId] > 0 &&
    newestMessage?.toHouseholdId === selectHouseholdId(state);
  return (
    findDraftRecipientId(state.preferences.account.messageDrafts, circleId) ??
    (isUnreadDirectMessage ? newestMessage?.fromHouseholdId : undefined)
  );
}

/** The sender's household, if it is a neighbor that is still in the message's circle. */
export const selectReplyRecipientId = (state: RootState, message: Message) =>
  selectCircle(state, message.circleId)?.householdIds.find(
    id => id === message.fromHouseholdId && id !== selectHouseholdId(state),
  );
