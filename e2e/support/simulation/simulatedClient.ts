import NodeWebSocket from 'ws';
import type { QueueEntry } from '../../../src/redux/queueEntry';
import { selectQueueEntries } from '../../../src/redux/selectors/queue';
import { foregroundChanged } from '../../../src/redux/slices/connectionSlice';
import { signInWithPassword } from '../../../src/redux/thunks/session';
import { refreshSnapshot } from '../../../src/redux/thunks/sync';
import { createRuntime } from '../../../src/runtime/createRuntime';
import {
  createFakeConnectivity,
  createFakePlatform,
  createMemoryStorage,
  createMemoryTokenStore,
} from '../../../test/fakes/fakePlatform';
import type { Account } from '../accounts';
import { PASSWORD, TIME_ZONE } from '../devServer';
import type { FaultyNetwork } from './faultyNetwork';

export type SimulatedClient = Awaited<ReturnType<typeof createSimulatedClient>>;

/** Runs the app's real runtime without a UI, signed in to account and synced. */
export async function createSimulatedClient(account: Account, network: FaultyNetwork) {
  const tokenStore = createMemoryTokenStore();
  const connectivity = createFakeConnectivity();
  const enqueuedEntries = new Map<string, QueueEntry>();
  const errors = new Set<unknown>();
  let storage = createMemoryStorage();
  let socket: NodeWebSocket | undefined;
  let isConnected = true;

  function closeSocketIfDisconnected() {
    if (!isConnected) {
      socket?.terminate();
    }
  }

  async function launchRuntime() {
    const platform = createFakePlatform({
      apiUrl: account.server.url,
      storage,
      tokenStore,
      connectivity,
      locale: { getTimeZone: () => TIME_ZONE, uses24HourClock: () => true },
      crashReporter: { setUserId() {}, reportError: error => errors.add(error) },
    });
    const launched = createRuntime(platform, {
      httpAdapter: config =>
        isConnected
          ? network.httpAdapter(config)
          : Promise.reject(new Error('isConnected is false')),
      createWebSocket(url) {
        socket = new NodeWebSocket(url);
        closeSocketIfDisconnected();
        return socket as unknown as WebSocket;
      },
    });
    launched.store.subscribe(() => {
      const state = launched.store.getState();
      selectQueueEntries(state).forEach(entry => enqueuedEntries.set(entry.id, entry));
      state.notices.forEach(notice => errors.add(notice.text));
    });
    launched.store.dispatch(foregroundChanged(true));
    await launched.ready;
    return launched;
  }

  let runtime = await launchRuntime();
  await runtime.store.dispatch(signInWithPassword({ email: account.email, password: PASSWORD }));
  await runtime.store.dispatch(refreshSnapshot());

  return {
    account,
    getStore: () => runtime.store,
    /** Returns every entry that the queue has held, across restarts. */
    listEnqueuedEntries: () => [...enqueuedEntries.values()],
    /** Returns the crash reports, and the notices of dropped queue entries. */
    listErrors: () => [...errors],
    dropSocket: () => socket?.terminate(),
    setConnected(value: boolean) {
      isConnected = value;
      closeSocketIfDisconnected();
      connectivity.setConnected(value);
    },
    async restartApp() {
      runtime.dispose();
      // The copy keeps the disposed runtime from writing, as a killed process cannot.
      storage = createMemoryStorage(Object.fromEntries(storage.items));
      runtime = await launchRuntime();
    },
    dispose: () => runtime.dispose(),
  };
}
