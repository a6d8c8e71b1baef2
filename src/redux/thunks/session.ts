import { isPermanentError } from '../../services/ApiError';
import type { LoginRequest, Session, SignUpRequest, VerifyEmailCodeRequest } from '../../types/api';
import type { EmailCodePurpose } from '../../utils/emailCode';
import { selectIsSignedOut } from '../selectors/session';
import { signedIn, signedOut, type PasswordPrompt } from '../slices/sessionSlice';
import type { AppThunk } from '../store';

/** Keeps token in the keychain while the server is unreachable, for a later attempt. */
function revokeToken(token: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, platform, tokenCache }) => {
    const isRevoked = await api.logOut(token).then(() => true, isPermanentError);
    if (isRevoked) {
      await tokenCache.clearToken(token).catch(error => platform.crashReporter.reportError(error));
    }
  };
}

/** Revokes the token that a sign-out left in the keychain. */
export function revokeEndedSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenCache }) => {
    const token = await tokenCache.getToken().catch(() => null);
    if (token && selectIsSignedOut(getState())) {
      await dispatch(revokeToken(token));
    }
  };
}

function startSession(
  { token, userId }: Session,
  passwordPrompt: PasswordPrompt | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, tokenCache }) => {
    const previousToken = await tokenCache.getToken().catch(() => null);
    await tokenCache.setToken(token);
    dispatch(signedIn({ userId, passwordPrompt }));
    if (previousToken) {
      dispatch(revokeToken(previousToken));
    }
    await persistence.flush();
  };
}

export function signUp(request: SignUpRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => dispatch(startSession(await api.signUp(request)));
}

export function signInWithPassword(request: LoginRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => dispatch(startSession(await api.logIn(request)));
}

export function signInWithCode(
  request: VerifyEmailCodeRequest,
  purpose: EmailCodePurpose,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const session = await api.verifyEmailCode(request);
    const signInPrompt = session.passwordRevoked ? 'revoked' : null;
    await dispatch(startSession(session, purpose === 'resetPassword' ? 'reset' : signInPrompt));
  };
}

/** Clears the cache and the queue without waiting for the server. A listener revokes the token. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { persistence }) => {
    dispatch(signedOut());
    return persistence.flush();
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await api.deleteUser();
    await dispatch(signOut());
  };
}
