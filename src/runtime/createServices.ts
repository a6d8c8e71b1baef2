import type { AxiosAdapter } from 'axios';
import {
  createNotificationReconciler,
  type NotificationReconciler,
} from '../notifications/reconciler';
import type { PushGateway } from '../platform/notificationTypes';
import type { AppPlatform } from '../platform/types';
import { selectIsSignedIn } from '../redux/selectors/session';
import { clockSampled } from '../redux/slices/connectionSlice';
import { sessionExpired } from '../redux/slices/sessionSlice';
import { circleAccessDenied } from '../redux/slices/snapshotSlice';
import type { StoreAccess } from '../redux/store';
import { createApi, type Api } from '../services/api';
import { createHttpClient } from '../services/httpClient';
import { createSocketClient, type SocketClient } from '../services/socketClient';
import { createPersistence, type Persistence } from './persistence';
import { createQueueSender, type QueueSender } from './queueSender';
import { createSynchronizer, type Synchronizer } from './synchronizer';
import { createTokenCache, type TokenCache } from './tokenCache';

/** Replaces the JavaScript environment's HTTP and WebSocket implementations. */
export interface Transport {
  httpAdapter?: AxiosAdapter;
  createWebSocket?(url: string): WebSocket;
}

/** The extra argument of thunks and listeners. */
export interface Services {
  platform: AppPlatform;
  api: Api;
  socket: SocketClient;
  tokenCache: TokenCache;
  persistence: Persistence;
  synchronizer: Synchronizer;
  queueSender: QueueSender;
  pushGateway: PushGateway;
  notificationReconciler: NotificationReconciler;
}

export function createServices(
  platform: AppPlatform,
  transport: Transport,
  store: StoreAccess,
): Services {
  const tokenCache = createTokenCache(platform.tokenStore);

  const clientOptions = {
    baseUrl: platform.apiUrl,
    getToken: async () => (selectIsSignedIn(store.getState()) ? tokenCache.getToken() : null),
    onUnauthenticated(token: string | null) {
      // A late 401 for an earlier session must not end the current one.
      if (selectIsSignedIn(store.getState()) && tokenCache.isCurrentToken(token)) {
        store.dispatch(sessionExpired());
      }
    },
  };

  const sendRequest = createHttpClient({
    ...clientOptions,
    adapter: transport.httpAdapter,
    onClockSample: sample => store.dispatch(clockSampled(sample)),
    onSnapshotOutdated: () => synchronizer.invalidate(),
    onCircleForbidden: circleId => store.dispatch(circleAccessDenied(circleId)),
  });
  const api = createApi(sendRequest);
  const synchronizer: Synchronizer = createSynchronizer(api, store);

  const socket = createSocketClient({
    ...clientOptions,
    createWebSocket: transport.createWebSocket ?? (url => new WebSocket(url)),
    onSyncSignal: synchronizer.requestSync,
  });

  const persistence = createPersistence(platform, store);
  const queueSender = createQueueSender(api, store, persistence);

  return {
    platform,
    api,
    socket,
    tokenCache,
    persistence,
    synchronizer,
    queueSender,
    pushGateway: platform.createPushGateway(socket),
    notificationReconciler: createNotificationReconciler(platform, store),
  };
}
