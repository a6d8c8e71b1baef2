import type { RootState } from '../rootReducer';

export const selectSessionStatus = (state: RootState) => state.session.status;
export const selectIsSignedIn = (state: RootState) => state.session.status === 'signedIn';
export const selectIsSignedOut = (state: RootState) => state.session.status === 'signedOut';
export const selectUserId = (state: RootState) => state.session.userId;
export const selectPasswordPrompt = (state: RootState) => state.session.passwordPrompt;
