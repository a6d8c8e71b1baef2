import type { Problem, ProblemCode } from '../types/api';

/** no_connection covers a timeout, a network error and a response that is not the server's. */
export type ApiErrorCode = ProblemCode | 'no_connection';

/** A failed request. It holds no URL, token or request body, so it is safe to report. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly problem: Problem | null;
  /** The Retry-After header, or 0 without one. */
  readonly retryAfterMs: number;

  constructor(problem: Problem | null, retryAfterMs = 0) {
    const code = problem?.code ?? 'no_connection';
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.problem = problem;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Reports whether the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError & { problem: Problem } {
  if (!(error instanceof ApiError) || !error.problem) {
    return false;
  }
  const { status } = error.problem;
  return status < 500 && status !== 408 && status !== 429;
}
