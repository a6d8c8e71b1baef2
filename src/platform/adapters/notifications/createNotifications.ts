import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { CATEGORY_BUTTONS } from '../../../notifications/categories';
import { SECOND_MS } from '../../../utils/duration';
import type { AppNotification, LocalNotifications } from '../../notificationTypes';
import { CHANNELS } from './channels';
import {
  decodeNotification,
  encodeNotification,
  FOREGROUND_SERVICE_NOTIFICATION,
} from './notifeeFormat';
import { getPermission, requestPermission } from './permission';
import { subscribeToPresses } from './presses';

// Notifee throws on a timestamp that has passed, and iOS truncates one to the second.
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

const IOS_CATEGORIES = Object.entries(CATEGORY_BUTTONS).map(([id, buttons]) => ({
  id,
  actions: buttons.map(({ action, label, opensApp }) => ({
    id: action,
    title: label,
    foreground: opensApp,
  })),
}));

/** Without the permission for exact alarms, Notifee drops an exact one and reports success. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** Android 12 and later can refuse a start from the background. The next foreground retries it. */
function ignoreBackgroundRestriction(error: Error): void {
  if (!error.message.includes('ForegroundServiceStartNotAllowedException')) {
    throw error;
  }
}

function decodeEntries(entries: { notification: Notification }[]): AppNotification[] {
  return entries.flatMap(({ notification }) => decodeNotification(notification) ?? []);
}

/** Call once, at the top level of the bundle: Android starts tasks without mounting a component. */
export function createNotifications(): LocalNotifications {
  const isAndroid = Platform.OS === 'android';
  const configuration = isAndroid
    ? notifee.createChannels(CHANNELS)
    : notifee.setNotificationCategories(IOS_CATEGORIES);

  // The task only has to stay pending: React Native runs timers in the background while one is.
  let finishServiceTask: (() => void) | undefined;
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );

  return {
    maxScheduledCount: isAndroid ? 50 : 64,
    getPermission,
    requestPermission,
    onPress: subscribeToPresses,

    async displayNotification(notification) {
      await configuration;
      await notifee.displayNotification(encodeNotification(notification));
    },
    listDisplayed: () => notifee.getDisplayedNotifications().then(decodeEntries),
    removeDisplayed: id => notifee.cancelDisplayedNotification(id),

    async scheduleNotification(notification) {
      await configuration;
      const alarmManager = isAndroid ? { type: await getAlarmType() } : undefined;
      await notifee.createTriggerNotification(encodeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.displayAt, Date.now() + MIN_TRIGGER_DELAY_MS),
        alarmManager,
      });
    },
    listScheduled: () => notifee.getTriggerNotifications().then(decodeEntries),
    cancelScheduled: id => notifee.cancelTriggerNotification(id),

    async startForegroundService() {
      if (isAndroid) {
        await configuration;
        await notifee
          .displayNotification(FOREGROUND_SERVICE_NOTIFICATION)
          .catch(ignoreBackgroundRestriction);
      }
    },
    async stopForegroundService() {
      finishServiceTask?.();
      await notifee.stopForegroundService();
    },
  };
}
