// The entry point of one simulated phone. Query parameters: device, apiUrl, os and link.
import '@fontsource-variable/inter/index.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { createRuntime } from '../../../src/runtime/createRuntime';
import { DEFAULT_API_URL } from '../apiUrl';
import { updateDeviceSettings, type DeviceSettings } from '../deviceSettings';
import { createPreviewPlatform } from './createPreviewPlatform';
import { createPreviewTransport } from './createPreviewTransport';
import './device.css';

const parameters = new URLSearchParams(window.location.search);
const deviceId = parameters.get('device') ?? '1';
const platform = createPreviewPlatform({
  deviceId,
  apiUrl: parameters.get('apiUrl') ?? DEFAULT_API_URL,
  os: parameters.get('os') === 'ios' ? 'ios' : 'android',
  initialUrl: parameters.get('link'),
});
const runtime = createRuntime(platform, createPreviewTransport(platform.connectivity));

// End-to-end tests call this.
Object.assign(window, {
  updateDeviceSettings: (changes: Partial<DeviceSettings>) =>
    updateDeviceSettings(deviceId, changes),
});

createRoot(document.getElementById('root')!).render(<App runtime={runtime} />);
