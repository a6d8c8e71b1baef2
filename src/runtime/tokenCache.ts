import type { TokenStore } from '../platform/types';
import { createSerialExecutor } from '../utils/serialExecutor';

/** Keeps the keychain's token in memory, because every request needs it. */
export interface TokenCache {
  /** Rejects while the keychain is unreadable. The next call reads it again. */
  getToken(): Promise<string | null>;
  isCurrentToken(token: string | null): boolean;
  setToken(token: string): Promise<void>;
  /** Does nothing when a sign-in has already replaced token. */
  clearToken(token: string): Promise<void>;
}

export function createTokenCache(tokenStore: TokenStore): TokenCache {
  const runSerially = createSerialExecutor();
  // undefined until the keychain has been read or written.
  let cachedToken: string | null | undefined;

  async function loadToken() {
    if (cachedToken === undefined) {
      cachedToken = await tokenStore.getToken();
    }
  }

  return {
    async getToken() {
      if (cachedToken === undefined) {
        await runSerially(loadToken);
      }
      return cachedToken ?? null;
    },
    isCurrentToken: token => token === cachedToken,
    setToken: token =>
      runSerially(async () => {
        await tokenStore.setToken(token);
        cachedToken = token;
      }),
    clearToken: token =>
      runSerially(async () => {
        if (token === cachedToken) {
          await tokenStore.clearToken();
          cachedToken = null;
        }
      }),
  };
}
