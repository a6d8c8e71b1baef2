import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { stateRestored } from '../storedState';

/** Why a code sign-in is followed by the offer to set a password. */
export type PasswordPrompt = 'reset' | 'revoked';

export interface SessionState {
  /** expired keeps the cache and the queue until the same user signs in again. */
  status: 'restoring' | 'signedOut' | 'signedIn' | 'expired';
  userId: string | null;
  passwordPrompt: PasswordPrompt | null;
}

const initialState: SessionState = { status: 'restoring', userId: null, passwordPrompt: null };
const signedOutState: SessionState = { ...initialState, status: 'signedOut' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (
      _state,
      action: PayloadAction<{ userId: string; passwordPrompt: PasswordPrompt | null }>,
    ): SessionState => ({ status: 'signedIn', ...action.payload }),
    signedOut: () => signedOutState,
    sessionExpired(state) {
      state.status = 'expired';
    },
    passwordPromptDismissed(state) {
      state.passwordPrompt = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(stateRestored, (_state, { payload }) => payload.session ?? signedOutState);
  },
});

export const { signedIn, signedOut, sessionExpired, passwordPromptDismissed } =
  sessionSlice.actions;
