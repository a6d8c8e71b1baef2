import type { Api } from '../../services/api';
import { ApiError, type ApiErrorCode } from '../../services/ApiError';
import { getErrorMessage } from '../../services/errorMessages';
import type { AppThunk } from '../store';

export type Write<Value> = (api: Api) => Promise<Value>;

export type WriteResult<Value> =
  | { ok: true; value: Value }
  | { ok: false; errorMessage: string; errorCode: ApiErrorCode | null; retryAfterMs: number };

/** Runs write, then waits for the sync that follows it. Never rejects. */
export function performWrite<Value>(write: Write<Value>): AppThunk<Promise<WriteResult<Value>>> {
  return async (_dispatch, _getState, { api, platform, synchronizer }) => {
    try {
      const value = await write(api);
      await synchronizer.waitForRevalidation();
      return { ok: true, value };
    } catch (error) {
      const errorMessage = getErrorMessage(error);
      if (error instanceof ApiError) {
        return { ok: false, errorMessage, errorCode: error.code, retryAfterMs: error.retryAfterMs };
      }
      platform.crashReporter.reportError(error);
      return { ok: false, errorMessage, errorCode: null, retryAfterMs: 0 };
    }
  };
}
