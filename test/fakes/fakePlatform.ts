import { createSocketPushGateway } from '../../src/notifications/socketPushGateway';
import type {
  AppPlatform,
  Connectivity,
  KeyValueStorage,
  TokenStore,
} from '../../src/platform/types';
import { createFakeNotifications } from './fakeNotifications';

export function createMemoryStorage(initialItems: Record<string, string> = {}) {
  const items = new Map(Object.entries(initialItems));
  const storage: KeyValueStorage = {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
  return { ...storage, items };
}

export function createMemoryTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

export function createFakeConnectivity(): Connectivity & {
  setConnected(isConnected: boolean): void;
} {
  const listeners = new Set<(isConnected: boolean) => void>();
  let currentValue = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      currentValue = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}

/** Returns an in-memory platform. It imports neither Jest nor React Native. */
export function createFakePlatform(overrides: Partial<AppPlatform> = {}): AppPlatform {
  const platform: AppPlatform = {
    apiUrl: 'https://yardlight.test',
    os: 'ios',
    tokenStore: createMemoryTokenStore(),
    storage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    locale: { getTimeZone: () => 'UTC', uses24HourClock: () => true },
    location: { getCurrentLocation: async () => ({ status: 'denied' }) },
    share: { shareText: async () => {} },
    haptics: { triggerFeedback() {} },
    crashReporter: { setUserId() {}, reportError() {} },
    links: {
      getInitialUrl: async () => null,
      subscribe: () => () => {},
      openAppSettings: async () => {},
    },
    notifications: createFakeNotifications(),
    createPushGateway: channel => createSocketPushGateway(channel, platform),
    MapView: () => null,
    TimePicker: () => null,
    ...overrides,
  };
  return platform;
}
