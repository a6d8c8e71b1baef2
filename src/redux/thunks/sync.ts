import type { AppThunk } from '../store';

/** Resolves once a sync that started after this call has succeeded or failed. */
export function refreshSnapshot(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { synchronizer }) => synchronizer.requestSync();
}

/**
 * Resolves once the queue is empty or must wait for a retry, and the result is synced and stored.
 * A background task awaits this before it lets the system suspend the process.
 */
export function drainQueue(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { persistence, queueSender, synchronizer }) => {
    await queueSender.drain();
    await synchronizer.waitForRevalidation();
    await persistence.flush();
  };
}
