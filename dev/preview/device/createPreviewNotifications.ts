import {
  createFakeNotifications,
  type FakeNotifications,
} from '../../../test/fakes/fakeNotifications';
import {
  readDeviceSettings,
  subscribeToDeviceSettings,
  updateDeviceSettings,
} from '../deviceSettings';

const ALARM_CHECK_INTERVAL_MS = 1_000;

/** Connects the fake tray to the simulated phone's permission setting and to the clock. */
export function createPreviewNotifications(deviceId: string): FakeNotifications {
  const notifications = createFakeNotifications({
    permission: readDeviceSettings(deviceId).notifications,
    confirmPermission() {
      // eslint-disable-next-line no-alert -- the browser's dialog stands in for the system's prompt
      const isGranted = window.confirm('Allow Yardlight to send you notifications?');
      updateDeviceSettings(deviceId, { notifications: isGranted ? 'granted' : 'denied' });
      return isGranted;
    },
  });
  subscribeToDeviceSettings(deviceId, settings =>
    notifications.setPermission(settings.notifications),
  );
  setInterval(notifications.fireDueReminders, ALARM_CHECK_INTERVAL_MS);
  return notifications;
}
