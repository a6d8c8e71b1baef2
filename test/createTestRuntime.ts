import type { AppPlatform } from '../src/platform/types';
import { foregroundChanged } from '../src/redux/slices/connectionSlice';
import { signedIn } from '../src/redux/slices/sessionSlice';
import { createRuntime, type Runtime } from '../src/runtime/createRuntime';
import { createFakeConnectivity, createFakePlatform } from './fakes/fakePlatform';
import { createFakeServer, type Responder, type SnapshotSections } from './fakes/fakeServer';
import { NOW } from './fixtures/records';
import { createSnapshot } from './fixtures/snapshot';

export const SESSION_TOKEN = 'session-token';

export interface TestRuntimeOptions {
  snapshot?: SnapshotSections;
  /** Responders that are in place from the start, keyed by route. */
  responses?: Record<string, Responder>;
  platform?: Partial<AppPlatform>;
  /** False skips the sign-in, so the session is whatever platform.storage holds. */
  isSignedIn?: boolean;
  /** Disconnects after the first sync. */
  isOffline?: boolean;
  /** The start of the fake clock, in epoch milliseconds. */
  now?: number;
}

const activeRuntimes: Runtime[] = [];

afterEach(() => {
  activeRuntimes.splice(0).forEach(runtime => runtime.dispose());
});

/** Runs due timers and pending promise callbacks. */
export async function advanceClock(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the real runtime on fakes and a fake clock: signed in, in the foreground and synced. */
export async function createTestRuntime(options: TestRuntimeOptions = {}) {
  const { snapshot = createSnapshot(), responses = {}, isSignedIn = true, now = NOW } = options;
  jest.useFakeTimers({ now });
  const connectivity = createFakeConnectivity();
  const platform = createFakePlatform({ connectivity, ...options.platform });
  const server = createFakeServer(snapshot);
  Object.entries(responses).forEach(([route, responder]) => server.setResponse(route, responder));

  async function launchRuntime({ isForeground = true } = {}) {
    const launchedRuntime = createRuntime(platform, server.transport);
    activeRuntimes.push(launchedRuntime);
    launchedRuntime.store.dispatch(foregroundChanged(isForeground));
    await advanceClock();
    return launchedRuntime;
  }

  async function setOffline(isOffline: boolean) {
    server.setReachable(!isOffline);
    connectivity.setConnected(!isOffline);
    await advanceClock();
  }

  const runtime = await launchRuntime();
  if (isSignedIn) {
    await runtime.store.dispatch(async (dispatch, _getState, { tokenCache }) => {
      await tokenCache.setToken(SESSION_TOKEN);
      dispatch(signedIn({ userId: snapshot.profiles?.user.id ?? 'maya', passwordPrompt: null }));
    });
    await advanceClock();
  }
  await setOffline(options.isOffline ?? false);

  return {
    runtime,
    store: runtime.store,
    platform,
    server,
    setOffline,
    /** Changes the server's snapshot, signals it over the socket and waits for the sync. */
    async publishSnapshot(nextSnapshot: SnapshotSections) {
      server.setSnapshot(nextSnapshot);
      server.getLatestSocket().emitFrame({ type: 'sync' });
      await advanceClock();
    },
    /** Disposes the runtime and returns a new one on the same storage and keychain. */
    async restartRuntime(launchOptions?: { isForeground: boolean }) {
      await advanceClock();
      activeRuntimes
        .filter(active => active.platform === platform)
        .forEach(active => active.dispose());
      return launchRuntime(launchOptions);
    },
  };
}
