import { useEffect, useState } from 'react';
import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  updateDeviceSettings,
  type DeviceSettings,
} from './deviceSettings';

export function useDeviceSettings(deviceId: string) {
  const [settings, setSettings] = useState(() => readDeviceSettings(deviceId));
  const changeSettings = (changes: Partial<DeviceSettings>) =>
    updateDeviceSettings(deviceId, changes);

  useEffect(() => subscribeToDeviceSettings(deviceId, setSettings), [deviceId]);

  return [settings, changeSettings] as const;
}
