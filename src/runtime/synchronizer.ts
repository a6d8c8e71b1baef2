import { selectIsOnline } from '../redux/selectors/connection';
import { selectIsSignedIn } from '../redux/selectors/session';
import { syncFailed, syncSucceeded } from '../redux/slices/connectionSlice';
import type { StoreAccess } from '../redux/store';
import type { Api } from '../services/api';
import { ApiError } from '../services/ApiError';

const POLL_INTERVAL_MS = 5_000;

/** Keeps the snapshot current, with one request in flight at a time. No promise here rejects. */
export interface Synchronizer {
  /** Resolves once a request that started after this call has been applied or has failed. */
  requestSync(): Promise<void>;
  /** Discards the response in flight, which may predate a change, and starts another sync. */
  invalidate(): void;
  /** Resolves with the sync that the latest invalidate call started. */
  waitForRevalidation(): Promise<void>;
  setPolling(isEnabled: boolean): void;
  dispose(): void;
}

export function createSynchronizer(api: Api, store: StoreAccess): Synchronizer {
  const pendingResolvers: (() => void)[] = [];
  let isRunning = false;
  let isDisposed = false;
  let invalidationCount = 0;
  let revalidation = Promise.resolve();
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  /** Retries a fast failure once, so that one dropped request does not report the app as offline. */
  async function fetchSnapshot(cursor: string | undefined) {
    const sentAt = Date.now();
    try {
      return await api.getSnapshot(cursor);
    } catch (error) {
      const isDropped = error instanceof ApiError && error.code === 'no_connection';
      if (isDropped && selectIsOnline(store.getState()) && Date.now() - sentAt < POLL_INTERVAL_MS) {
        return api.getSnapshot(cursor);
      }
      throw error;
    }
  }

  /** Returns false when the response was discarded. */
  async function syncOnce(): Promise<boolean> {
    const state = store.getState();
    if (isDisposed || !selectIsSignedIn(state)) {
      return true;
    }
    const { cursor } = state.snapshot;
    const invalidationCountAtSend = invalidationCount;
    const action = await fetchSnapshot(cursor ?? undefined).then(
      snapshot => syncSucceeded({ snapshot, receivedAt: Date.now() }),
      () => syncFailed(),
    );
    // A reducer rewinds the cursor to refetch sections, which this response may not contain.
    const isCursorRewound = store.getState().snapshot.cursor !== cursor;
    if (isCursorRewound || invalidationCount !== invalidationCountAtSend) {
      return false;
    }
    store.dispatch(action);
    return true;
  }

  async function runPendingSyncs() {
    isRunning = true;
    try {
      while (pendingResolvers.length > 0) {
        const resolverCount = pendingResolvers.length;
        if (await syncOnce()) {
          pendingResolvers.splice(0, resolverCount).forEach(resolve => resolve());
        }
      }
    } finally {
      isRunning = false;
    }
  }

  function requestSync(): Promise<void> {
    return new Promise(resolve => {
      pendingResolvers.push(resolve);
      if (!isRunning) {
        runPendingSyncs();
      }
    });
  }

  function pollServer() {
    if (!isRunning) {
      requestSync();
    }
  }

  return {
    requestSync,
    invalidate() {
      invalidationCount += 1;
      revalidation = requestSync();
    },
    waitForRevalidation: () => revalidation,
    setPolling(isEnabled) {
      clearInterval(pollTimer);
      if (isEnabled) {
        pollTimer = setInterval(pollServer, POLL_INTERVAL_MS);
      }
    },
    dispose() {
      isDisposed = true;
      clearInterval(pollTimer);
    },
  };
}
