import type { QueueEntry } from '../redux/queueEntry';
import { selectQueueEntries } from '../redux/selectors/queue';
import { selectIsSignedIn } from '../redux/selectors/session';
import type { StoreAccess } from '../redux/store';
import type { Api } from '../services/api';
import { ApiError } from '../services/ApiError';
import { computeBackoffMs } from '../utils/backoff';
import type { Persistence } from './persistence';
import { sendQueueEntry } from './sendQueueEntry';

/** Sends the state change queue in order, one entry at a time. */
export interface QueueSender {
  /** Sends now. Resolves once the queue is empty, is paused by a 401, or waits for a retry. */
  drain(): Promise<void>;
  dispose(): void;
}

export function createQueueSender(
  api: Api,
  store: StoreAccess,
  persistence: Persistence,
): QueueSender {
  let activeDrain: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isDisposed = false;

  function getNextEntry(): QueueEntry | undefined {
    const state = store.getState();
    return !isDisposed && selectIsSignedIn(state) ? selectQueueEntries(state).at(0) : undefined;
  }

  function scheduleRetry(error: unknown) {
    failureCount += 1;
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    retryTimer = setTimeout(drainQueue, Math.max(computeBackoffMs(failureCount), retryAfterMs));
  }

  async function sendEntries() {
    try {
      for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
        await persistence.flush();
        // The session can end during either await.
        if (entry !== getNextEntry()) {
          continue;
        }
        const dequeueAction = await sendQueueEntry(api, entry, store.getState());
        failureCount = 0;
        if (entry === getNextEntry()) {
          store.dispatch(dequeueAction);
        }
      }
    } catch (error) {
      if (getNextEntry()) {
        scheduleRetry(error);
      }
    } finally {
      activeDrain = null;
    }
  }

  async function drainQueue() {
    if (!activeDrain && getNextEntry()) {
      clearTimeout(retryTimer);
      activeDrain = sendEntries();
    }
    await activeDrain;
  }

  return {
    drain: drainQueue,
    dispose() {
      isDisposed = true;
      clearTimeout(retryTimer);
    },
  };
}
