import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import type { Problem } from '../types/api';
import type { ClockSample } from '../utils/clockOffset';
import { SECOND_MS } from '../utils/duration';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;
const OUTDATED_SNAPSHOT_STATUSES = [403, 404, 409];
const CIRCLE_PATH_PATTERN = /^\/circles\/(?!join$)([^/]+)/;

interface RequestOptions {
  body?: object;
  query?: Record<string, string | undefined>;
  /** Replaces the current session's token. */
  token?: string;
}

/** Resolves with the response body, or undefined for 204. Rejects with an ApiError. */
export type SendRequest = <Body = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  options?: RequestOptions,
) => Promise<Body>;

interface HttpClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getToken(): Promise<string | null>;
  onClockSample(sample: ClockSample): void;
  /** Called after an acknowledged write, and after a refusal that a current snapshot would avoid. */
  onSnapshotOutdated(): void;
  onUnauthenticated(token: string | null): void;
  onCircleForbidden(circleId: string): void;
}

function throwNoConnection(): never {
  throw new ApiError(null);
}

/** A body that is not a Problem comes from a proxy or a captive portal, not from the server. */
function toApiError({ data, headers }: AxiosResponse<Problem | null>): ApiError {
  const retryAfterSeconds = Number(headers['retry-after']) || 0;
  return data?.code ? new ApiError(data, retryAfterSeconds * SECOND_MS) : new ApiError(null);
}

export function createHttpClient(options: HttpClientOptions): SendRequest {
  const client = axios.create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
    validateStatus: () => true,
  });

  function reportRefusal(error: ApiError, path: string, token: string | null) {
    const circleId = CIRCLE_PATH_PATTERN.exec(path)?.[1];
    if (error.code === 'unauthenticated') {
      options.onUnauthenticated(token);
    } else if (error.code === 'forbidden' && circleId) {
      options.onCircleForbidden(circleId);
    }
    // A refused sync must not start another one, which would loop.
    if (
      error.problem &&
      OUTDATED_SNAPSHOT_STATUSES.includes(error.problem.status) &&
      path !== '/sync'
    ) {
      options.onSnapshotOutdated();
    }
  }

  return async (method, path, request = {}) => {
    // A locked keychain is temporary, like a lost connection.
    const token = request.token ?? (await options.getToken().catch(throwNoConnection));
    const sentAt = Date.now();
    const response = await client
      .request({
        method,
        url: path,
        params: request.query,
        data: request.body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      })
      .catch(throwNoConnection);

    const serverDate = Date.parse(response.headers.date);
    if (!Number.isNaN(serverDate)) {
      options.onClockSample({ serverDate, sentAt, receivedAt: Date.now() });
    }
    if (response.status >= 300) {
      const error = toApiError(response);
      reportRefusal(error, path, token);
      throw error;
    }
    if (method !== 'GET') {
      options.onSnapshotOutdated();
    }
    return response.status === 204 ? undefined : response.data;
  };
}
