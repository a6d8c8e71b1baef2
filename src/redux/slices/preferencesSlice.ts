import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Message } from '../../types/api';
import type { InvitationKind } from '../../utils/codes';
import { stateRestored } from '../storedState';

export type Appearance = 'system' | 'light' | 'dark';

export interface Invitation {
  kind: InvitationKind;
  code: string;
}

export type ReadMarker = Pick<Message, 'id' | 'createdAt'>;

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
  };
}

const initialState: PreferencesState = {
  device: { appearance: 'system', pendingInvitation: null },
  account: {
    selectedCircleId: null,
    readMarkers: {},
    messageDrafts: {},
  },
};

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
  },
});

export const {
  appearanceChanged,
  invitationReceived,
  invitationCleared,
  circleSelected,
  messageRead,
  messageDraftChanged,
} = preferencesSlice.actions;
