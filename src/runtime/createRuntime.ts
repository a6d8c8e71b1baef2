import type { AppPlatform } from '../platform/types';
import { networkChanged } from '../redux/slices/connectionSlice';
import { createStore, type AppStore } from '../redux/store';
import { stateRestored } from '../redux/storedState';
import { handleNotificationPress, receivePush } from '../redux/thunks/notifications';
import type { Api } from '../services/api';
import type { SocketClient } from '../services/socketClient';
import { createServices, type Services, type Transport } from './createServices';

/** Everything that lives outside React. It also runs with no UI mounted, and in plain Node. */
export interface Runtime {
  platform: AppPlatform;
  store: AppStore;
  api: Api;
  socket: SocketClient;
  /** Resolves once the stored state is in the store. It does not wait for the network. */
  ready: Promise<void>;
  /** Stops every timer, subscription and connection. The stored state stays. */
  dispose(): void;
}

export function createRuntime(platform: AppPlatform, transport: Transport = {}): Runtime {
  const services: Services = createServices(platform, transport, {
    getState: () => store.getState(),
    dispatch: action => store.dispatch(action),
  });
  const { api, socket, persistence, synchronizer, queueSender, pushGateway } = services;
  const { store, clearListeners } = createStore(services);

  const unsubscribePersistence = store.subscribe(persistence.flush);
  const unsubscribeConnectivity = platform.connectivity.subscribe(isConnected =>
    store.dispatch(networkChanged(isConnected)),
  );
  const ready = persistence.readState().then(storedState => {
    store.dispatch(stateRestored(storedState));
  });
  const unsubscribePushes = pushGateway.onMessage(payload => store.dispatch(receivePush(payload)));
  const unsubscribePresses = platform.notifications.onPress(press =>
    ready
      .then(() => store.dispatch(handleNotificationPress(press)))
      .catch(platform.crashReporter.reportError),
  );

  function disposeRuntime() {
    clearListeners();
    unsubscribePersistence();
    unsubscribeConnectivity();
    unsubscribePushes();
    unsubscribePresses();
    socket.disconnect();
    synchronizer.dispose();
    queueSender.dispose();
    persistence.dispose();
  }

  return { platform, store, api, socket, ready, dispose: disposeRuntime };
}
