import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Message } from '../../types/api';
import type { Invitation } from '../../utils/codes';
import { stateRestored } from '../storedState';
import { syncSucceeded } from './connectionSlice';

export type Appearance = 'system' | 'light' | 'dark';

export type ReadMarker = Pick<Message, 'id' | 'createdAt'>;

type OutgoingMessage = Pick<Message, 'id' | 'text' | 'toHouseholdId'>;

export interface PreferencesState {
  /** Kept when the user changes. */
  device: {
    appearance: Appearance;
    pendingInvitation: Invitation | null;
  };
  /** Cleared when the user changes. */
  account: {
    selectedCircleId: string | null;
    /** Keyed by circleId. */
    readMarkers: Partial<Record<string, ReadMarker>>;
    /** Keyed by getDraftKey. */
    messageDrafts: Partial<Record<string, string>>;
    /** Each draft's last send, which the server may have stored. A retry reuses its id. */
    unacknowledgedMessages: Partial<Record<string, OutgoingMessage>>;
  };
}

const initialState: PreferencesState = {
  device: { appearance: 'system', pendingInvitation: null },
  account: {
    selectedCircleId: null,
    readMarkers: {},
    messageDrafts: {},
    unacknowledgedMessages: {},
  },
};

/** Removes each stored message from its draft, and keeps the text that was typed after it. */
function acknowledgeMessages(account: PreferencesState['account'], storedIds: string[]) {
  const { messageDrafts, unacknowledgedMessages } = account;
  for (const [draftKey, message] of Object.entries(unacknowledgedMessages)) {
    if (message && storedIds.includes(message.id)) {
      const text = messageDrafts[draftKey]?.trimStart();
      if (text?.startsWith(message.text)) {
        messageDrafts[draftKey] = text.slice(message.text.length).trimStart();
      }
      delete unacknowledgedMessages[draftKey];
    }
  }
}

function moveEntry<Value>(record: Partial<Record<string, Value>>, fromKey: string, toKey: string) {
  const value = record[fromKey];
  delete record[fromKey];
  record[toKey] = value;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged({ device }, action: PayloadAction<Appearance>) {
      device.appearance = action.payload;
    },
    invitationReceived({ device }, action: PayloadAction<Invitation>) {
      device.pendingInvitation = action.payload;
    },
    invitationCleared({ device }) {
      device.pendingInvitation = null;
    },
    circleSelected({ account }, action: PayloadAction<string>) {
      account.selectedCircleId = action.payload;
    },
    /** Marks the message, and every older one in its circle, as read. */
    messageRead({ account }, action: PayloadAction<Message>) {
      const { id, circleId, createdAt } = action.payload;
      const marker = account.readMarkers[circleId];
      if (!marker || (marker.id !== id && Date.parse(createdAt) >= Date.parse(marker.createdAt))) {
        account.readMarkers[circleId] = { id, createdAt };
      }
    },
    messageDraftChanged({ account }, action: PayloadAction<{ draftKey: string; text: string }>) {
      account.messageDrafts[action.payload.draftKey] = action.payload.text;
    },
    /** Changes nothing when toKey already has a draft. */
    messageDraftMoved({ account }, action: PayloadAction<{ fromKey: string; toKey: string }>) {
      const { fromKey, toKey } = action.payload;
      if (!account.messageDrafts[toKey]?.trim()) {
        moveEntry(account.messageDrafts, fromKey, toKey);
        moveEntry(account.unacknowledgedMessages, fromKey, toKey);
      }
    },
    messageSendStarted(
      { account },
      action: PayloadAction<{ draftKey: string; message: OutgoingMessage }>,
    ) {
      account.unacknowledgedMessages[action.payload.draftKey] = action.payload.message;
    },
    messageAcknowledged({ account }, { payload: messageId }: PayloadAction<string>) {
      acknowledgeMessages(account, [messageId]);
    },
  },
  extraReducers: builder => {
    builder.addCase(stateRestored, (state, { payload }) => {
      // The link that launched the app can arrive before storage has been read.
      const launchInvitation = state.device.pendingInvitation;
      Object.assign(state.device, payload.preferences?.device);
      Object.assign(state.account, payload.preferences?.account);
      if (launchInvitation) {
        state.device.pendingInvitation = launchInvitation;
      }
    });
    builder.addCase(syncSucceeded, ({ account }, { payload }) => {
      acknowledgeMessages(account, payload.snapshot?.messages?.map(({ id }) => id) ?? []);
    });
  },
});

export const {
  appearanceChanged,
  invitationReceived,
  invitationCleared,
  circleSelected,
  messageRead,
  messageDraftChanged,
  messageDraftMoved,
  messageSendStarted,
  messageAcknowledged,
} = preferencesSlice.actions;
