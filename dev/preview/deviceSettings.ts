import type { NotificationPermission } from '../../src/platform/notificationTypes';
import type { Unsubscribe } from '../../src/platform/types';

/** The system settings of one simulated phone. The preview page and the tests change them. */
export interface DeviceSettings {
  airplaneMode: boolean;
  uses24HourClock: boolean;
  location: 'precise' | 'approximate' | 'denied' | 'timedOut';
  notifications: NotificationPermission;
  /** Sends every notification straight to the tray. */
  doNotDisturb: boolean;
  isTrayOpen: boolean;
}

// Tests and screenshots open a phone without the preview page, and a banner would cover the app.
const isStandalonePhone = window.parent === window && window.location.pathname === '/device.html';

const DEFAULT_SETTINGS: DeviceSettings = {
  airplaneMode: false,
  uses24HourClock: true,
  location: 'precise',
  notifications: 'granted',
  doNotDisturb: isStandalonePhone,
  isTrayOpen: false,
};

function getStorageKey(deviceId: string): string {
  return `${deviceId}/settings`;
}

export function readDeviceSettings(deviceId: string): DeviceSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(getStorageKey(deviceId)) ?? '{}'),
  };
}

export function updateDeviceSettings(deviceId: string, changes: Partial<DeviceSettings>): void {
  const key = getStorageKey(deviceId);
  localStorage.setItem(key, JSON.stringify({ ...readDeviceSettings(deviceId), ...changes }));
  // The browser sends this event to other frames only.
  window.dispatchEvent(new StorageEvent('storage', { key }));
}

export function subscribeToDeviceSettings(
  deviceId: string,
  listener: (settings: DeviceSettings) => void,
): Unsubscribe {
  function handleStorageEvent(event: StorageEvent) {
    if (event.key === getStorageKey(deviceId)) {
      listener(readDeviceSettings(deviceId));
    }
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
