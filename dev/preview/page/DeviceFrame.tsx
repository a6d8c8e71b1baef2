import { useEffect, useState } from 'react';
import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  updateDeviceSettings,
  type DeviceSettings,
} from '../deviceSettings';

export function DeviceFrame({ deviceId }: { deviceId: string }) {
  const [settings, setSettings] = useState(() => readDeviceSettings(deviceId));
  const [launchCount, setLaunchCount] = useState(1);
  const changeSettings = (changes: Partial<DeviceSettings>) =>
    updateDeviceSettings(deviceId, changes);

  useEffect(() => subscribeToDeviceSettings(deviceId, setSettings), [deviceId]);

  return (
    <section className="device" aria-label={`Phone ${deviceId}`}>
      <iframe
        key={launchCount}
        title={`Phone ${deviceId}`}
        src={`device.html?device=${deviceId}`}
      />
      <div className="controls">
        <label>
          <input
            type="checkbox"
            checked={settings.airplaneMode}
            onChange={event => changeSettings({ airplaneMode: event.target.checked })}
          />
          Airplane mode
        </label>
        <label>
          <input
            type="checkbox"
            checked={settings.uses24HourClock}
            onChange={event => changeSettings({ uses24HourClock: event.target.checked })}
          />
          24-hour clock
        </label>
        <button onClick={() => setLaunchCount(launchCount + 1)}>Restart app</button>
        <label>
          Location
          <select
            value={settings.location}
            onChange={event =>
              changeSettings({ location: event.target.value as DeviceSettings['location'] })
            }
          >
            <option value="precise">precise</option>
            <option value="approximate">approximate</option>
            <option value="denied">denied</option>
            <option value="timedOut">times out</option>
          </select>
        </label>
      </div>
    </section>
  );
}
