// The entry point of one simulated phone. Query parameters: device, apiUrl, os and link.
import '@fontsource-variable/inter/index.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { selectNotificationPermission } from '../../../src/redux/selectors/notifications';
import { foregroundChanged } from '../../../src/redux/slices/connectionSlice';
import { createRuntime } from '../../../src/runtime/createRuntime';
import { API_URL } from '../apiUrl';
import {
  subscribeToDeviceSettings,
  updateDeviceSettings,
  type DeviceSettings,
} from '../deviceSettings';
import { subscribeToSignInRequests } from '../signInRequest';
import { createPreviewNotifications } from './createPreviewNotifications';
import { createPreviewPlatform } from './createPreviewPlatform';
import { createPreviewTransport } from './createPreviewTransport';
import { NotificationOverlay } from './NotificationOverlay';
import { switchUser } from './switchUser';
import './device.css';

const parameters = new URLSearchParams(window.location.search);
const deviceId = parameters.get('device') ?? '1';
const notifications = createPreviewNotifications(deviceId);
const platform = createPreviewPlatform({
  deviceId,
  apiUrl: API_URL,
  os: parameters.get('os') === 'ios' ? 'ios' : 'android',
  initialUrl: parameters.get('link'),
  notifications,
});
const runtime = createRuntime(platform, createPreviewTransport(platform.connectivity));

// On a phone, the user leaves the app to change a permission, and then returns.
subscribeToDeviceSettings(deviceId, settings => {
  if (settings.notifications !== selectNotificationPermission(runtime.store.getState())) {
    runtime.store.dispatch(foregroundChanged(false));
    runtime.store.dispatch(foregroundChanged(true));
  }
});

subscribeToSignInRequests(deviceId, request => switchUser(runtime, request));

// End-to-end tests call this.
Object.assign(window, {
  updateDeviceSettings: (changes: Partial<DeviceSettings>) =>
    updateDeviceSettings(deviceId, changes),
});

createRoot(document.getElementById('root')!).render(
  <>
    <App runtime={runtime} />
    <NotificationOverlay deviceId={deviceId} notifications={notifications} />
  </>,
);
