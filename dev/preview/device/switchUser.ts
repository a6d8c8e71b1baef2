import { showErrorToast } from '../../../src/components/Toast/showToast';
import { signInWithPassword, signOut } from '../../../src/redux/thunks/session';
import { performWrite } from '../../../src/redux/thunks/write';
import type { Runtime } from '../../../src/runtime/createRuntime';
import type { LoginRequest } from '../../../src/types/api';

/** Does what "Sign out" and the sign-in form do. */
export async function switchUser({ ready, store }: Runtime, request: LoginRequest): Promise<void> {
  await ready;
  await store.dispatch(signOut());
  const signIn = () => store.dispatch(signInWithPassword(request));
  const result = await store.dispatch(performWrite(signIn));
  if (!result.ok) {
    showErrorToast(result.errorMessage);
  }
}
