import type { Snapshot } from '../../types/api';
import type { SendRequest } from '../httpClient';

export function createSyncService(sendRequest: SendRequest) {
  return {
    /** Resolves with undefined when no section has changed. */
    getSnapshot: (since?: string) =>
      sendRequest<Snapshot | undefined>('GET', '/sync', { query: { since } }),
  };
}
