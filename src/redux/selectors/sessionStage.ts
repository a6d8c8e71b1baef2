import type { RootState } from '../rootReducer';
import { selectHasSnapshot } from './connection';
import { selectPasswordPrompt, selectSessionStatus } from './session';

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
