import { MINUTE_MS } from '../utils/duration';
import type { Api } from './api';
import { ApiError } from './ApiError';

export const RESEND_INTERVAL_MS = MINUTE_MS;

/**
 * Requests a code for email, and accepts one that was sent within RESEND_INTERVAL_MS instead.
 * Resolves with the milliseconds until the server sends another.
 */
export async function ensureEmailCode(api: Api, email: string): Promise<number> {
  try {
    await api.requestEmailCode({ email });
    return RESEND_INTERVAL_MS;
  } catch (error) {
    const isRateLimited = error instanceof ApiError && error.code === 'code_rate_limit';
    if (isRateLimited && error.retryAfterMs <= RESEND_INTERVAL_MS) {
      return error.retryAfterMs;
    }
    throw error;
  }
}
