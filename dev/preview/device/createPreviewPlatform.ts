import { showToast } from '../../../src/components/Toast/showToast';
import type { AppPlatform, KeyValueStorage, LocationResult } from '../../../src/platform/types';
import { createFakeConnectivity, createFakePlatform } from '../../../test/fakes/fakePlatform';
import { FakeMapView } from '../../map/FakeMapView';
import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  type DeviceSettings,
} from '../deviceSettings';
import { FakeTimePicker } from './FakeTimePicker';

// About 60 m from the first seeded household.
const coordinates = { latitude: 45.5231, longitude: -122.642 };

const LOCATION_RESULTS: Record<DeviceSettings['location'], LocationResult> = {
  precise: { status: 'found', coordinates, accuracyM: 8 },
  approximate: { status: 'found', coordinates, accuracyM: 2000 },
  denied: { status: 'denied' },
  timedOut: { status: 'timedOut' },
};

interface PreviewOptions {
  deviceId: string;
  apiUrl: string;
  os: AppPlatform['os'];
  initialUrl: string | null;
  notifications: AppPlatform['notifications'];
}

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

export function createPreviewPlatform({
  deviceId,
  apiUrl,
  os,
  initialUrl,
  notifications,
}: PreviewOptions): AppPlatform {
  const keychain = createLocalStorage(`${deviceId}/keychain/`);
  const connectivity = createFakeConnectivity();
  connectivity.setConnected(!readDeviceSettings(deviceId).airplaneMode);
  subscribeToDeviceSettings(deviceId, settings =>
    connectivity.setConnected(!settings.airplaneMode),
  );

  return createFakePlatform({
    apiUrl,
    os,
    connectivity,
    notifications,
    storage: createLocalStorage(`${deviceId}/storage/`),
    tokenStore: {
      getToken: () => keychain.getItem('token'),
      setToken: token => keychain.setItem('token', token),
      clearToken: () => keychain.removeItem('token'),
    },
    locale: {
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => readDeviceSettings(deviceId).uses24HourClock,
    },
    location: {
      getCurrentLocation: async () => LOCATION_RESULTS[readDeviceSettings(deviceId).location],
    },
    share: {
      async shareText(text) {
        await navigator.clipboard.writeText(text);
        showToast('Copied. A phone opens its share sheet here.');
      },
    },
    crashReporter: { setUserId() {}, reportError: error => window.reportError(error) },
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: () => () => {},
      openAppSettings: async () => showToast('This phone’s settings are below its frame.'),
    },
    MapView: FakeMapView,
    TimePicker: FakeTimePicker,
  });
}
