import { AxiosError, type AxiosAdapter } from 'axios';
import type { Transport } from '../../src/runtime/createServices';
import type { Problem, ProblemCode, Snapshot } from '../../src/types/api';
import { FakeWebSocket } from './FakeWebSocket';

interface FakeRequest {
  /** The method and the path: "POST /dogs/biscuit/state". */
  route: string;
  body: unknown;
  query: Record<string, string | undefined>;
  token: string | undefined;
}

export interface FakeResponse {
  /** Defaults to 200 with a body, and to 204 without one. */
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

type PendingResponse = FakeResponse | Promise<FakeResponse>;

export type Responder = PendingResponse | ((request: FakeRequest) => PendingResponse);

export type SnapshotSections = Omit<Snapshot, 'cursor'>;

export function createProblemResponse(
  status: number,
  code: ProblemCode,
  details: Partial<Problem> = {},
): FakeResponse {
  return { status, body: { status, code, title: code, ...details } };
}

/** Pass promise as a responder to hold a request in flight until resolve is called. */
export function createDeferred<Value = FakeResponse>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Axios leaves the timeout to its adapter. */
function applyTimeout(response: PendingResponse, timeoutMs?: number): Promise<FakeResponse> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new AxiosError('Timeout', AxiosError.ECONNABORTED)), timeoutMs);
  });
  return Promise.race([response, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Returns scripted responses and records the requests. It implements no rule of the real server.
 * GET /sync serves the snapshot; any other route without a responder fails with a network error.
 */
export function createFakeServer(initialSnapshot: SnapshotSections) {
  const requests: FakeRequest[] = [];
  const sockets: FakeWebSocket[] = [];
  const responders = new Map<string, Responder>();
  const singleUseResponders = new Map<string, Responder[]>();
  let snapshot = initialSnapshot;
  let snapshotVersion = 1;
  let isReachable = true;

  responders.set('GET /sync', ({ query }) => {
    const cursor = `cursor-${snapshotVersion}`;
    return query.since === cursor ? {} : { body: { ...snapshot, cursor } };
  });

  const httpAdapter: AxiosAdapter = async config => {
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      query: config.params ?? {},
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (!isReachable) {
      throw networkError;
    }
    requests.push(request);
    const responder =
      singleUseResponders.get(request.route)?.shift() ?? responders.get(request.route);
    if (!responder) {
      throw networkError;
    }
    const response = typeof responder === 'function' ? responder(request) : responder;
    const {
      body,
      status = body ? 200 : 204,
      headers = {},
    } = await applyTimeout(response, config.timeout);
    const data = typeof body === 'object' ? JSON.stringify(body) : (body ?? '');
    return { data, status, statusText: '', headers, config };
  };

  const transport: Transport = {
    httpAdapter,
    createWebSocket(url) {
      const socket = new FakeWebSocket(url);
      sockets.push(socket);
      return socket as unknown as WebSocket;
    },
  };

  return {
    transport,
    sockets,
    /** Returns the requests for route that reached the server, oldest first. */
    getRequests: (route: string) => requests.filter(request => request.route === route),
    /** Leaves out the device registration, which every launch sends. */
    getWrites: () =>
      requests.filter(({ route }) => !route.startsWith('GET ') && !route.endsWith(' /devices')),
    getLatestSocket: () => sockets[sockets.length - 1],
    setResponse(route: string, responder: Responder) {
      responders.set(route, responder);
    },
    /** Answers one request, ahead of setResponse. Several calls queue up in order. */
    setResponseOnce(route: string, responder: Responder) {
      singleUseResponders.set(route, [...(singleUseResponders.get(route) ?? []), responder]);
    },
    /** Replaces the snapshot that the next sync returns. */
    setSnapshot(nextSnapshot: SnapshotSections) {
      snapshot = nextSnapshot;
      snapshotVersion += 1;
    },
    setReachable(value: boolean) {
      isReachable = value;
    },
  };
}
