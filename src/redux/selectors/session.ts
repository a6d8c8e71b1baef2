import type { RootState } from '../rootReducer';
import { selectHasSnapshot } from './connection';

export const selectSessionStatus = (state: RootState) => state.session.status;
export const selectIsSignedIn = (state: RootState) => state.session.status === 'signedIn';
export const selectIsSignedOut = (state: RootState) => state.session.status === 'signedOut';
export const selectUserId = (state: RootState) => state.session.userId;
export const selectPasswordPrompt = (state: RootState) => state.session.passwordPrompt;

/** signedOut includes an expired session. ready covers onboarding and the main app. */
type SessionStage = 'restoring' | 'signedOut' | 'passwordPrompt' | 'loading' | 'ready';

export function selectSessionStage(state: RootState): SessionStage {
  const status = selectSessionStatus(state);
  if (status !== 'signedIn') {
    return status === 'restoring' ? 'restoring' : 'signedOut';
  }
  if (selectPasswordPrompt(state)) {
    return 'passwordPrompt';
  }
  return selectHasSnapshot(state) ? 'ready' : 'loading';
}
