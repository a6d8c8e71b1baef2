// The preview page requests a sign-in from a simulated phone. The request goes through
// sessionStorage, so that a phone that is still loading receives it too.
import type { LoginRequest } from '../../src/types/api';

function getStorageKey(deviceId: string): string {
  return `${deviceId}/signInRequest`;
}

export function requestSignIn(deviceId: string, { email, password }: LoginRequest): void {
  sessionStorage.setItem(getStorageKey(deviceId), JSON.stringify({ email, password }));
}

export function subscribeToSignInRequests(
  deviceId: string,
  listener: (request: LoginRequest) => void,
): void {
  function consumeRequest() {
    const text = sessionStorage.getItem(getStorageKey(deviceId));
    if (text) {
      sessionStorage.removeItem(getStorageKey(deviceId));
      listener(JSON.parse(text));
    }
  }
  window.addEventListener('storage', consumeRequest);
  consumeRequest();
}
