import { useState } from 'react';
import { API_URL } from '../apiUrl';
import type { DeviceSettings } from '../deviceSettings';
import { useDeviceSettings } from '../useDeviceSettings';

const SWITCHES = [
  { name: 'airplaneMode', label: 'Airplane mode' },
  { name: 'uses24HourClock', label: '24-hour clock' },
  { name: 'doNotDisturb', label: 'Do not disturb' },
] as const;

export function DeviceFrame({ deviceId }: { deviceId: string }) {
  const [settings, changeSettings] = useDeviceSettings(deviceId);
  const [launchCount, setLaunchCount] = useState(1);

  return (
    <section className="device" aria-label={`Phone ${deviceId}`}>
      <iframe
        key={launchCount}
        title={`Phone ${deviceId}`}
        src={`device.html?${new URLSearchParams({ device: deviceId, apiUrl: API_URL })}`}
      />
      <div className="card controls">
        <div>
          <strong>Phone {deviceId}</strong>
          <button onClick={() => changeSettings({ isTrayOpen: !settings.isTrayOpen })}>
            {settings.isTrayOpen ? 'Close' : 'Open'} notification tray
          </button>
          <button onClick={() => setLaunchCount(launchCount + 1)}>Restart app</button>
        </div>
        <div>
          {SWITCHES.map(({ name, label }) => (
            <label key={name}>
              <input
                type="checkbox"
                checked={settings[name]}
                onChange={event => changeSettings({ [name]: event.target.checked })}
              />
              {label}
            </label>
          ))}
        </div>
        <div>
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
          <label>
            Notifications
            <select
              value={settings.notifications}
              onChange={event =>
                changeSettings({
                  notifications: event.target.value as DeviceSettings['notifications'],
                })
              }
            >
              <option value="granted">allowed</option>
              <option value="denied">denied</option>
              <option value="undetermined">not asked</option>
            </select>
          </label>
        </div>
      </div>
    </section>
  );
}
