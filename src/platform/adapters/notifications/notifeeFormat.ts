import {
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../../../constants/colors';
import { getButtons } from '../../../notifications/categories';
import type { AppNotification } from '../../notificationTypes';
import { getChannelId, type ChannelId } from './channels';

/** Notifee renders Android text as HTML, and names and messages are users' text. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

function getAndroidDefaults(channelId: ChannelId, isSilent: boolean): NotificationAndroid {
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: LIGHT_COLORS.primary,
    pressAction: { id: 'default' },
    // Android 7 has no channels, and reads these two instead.
    importance: isSilent ? AndroidImportance.LOW : AndroidImportance.HIGH,
    defaults: [isSilent ? AndroidDefaults.LIGHTS : AndroidDefaults.ALL],
  };
}

function getAndroidOptions(notification: AppNotification): NotificationAndroid {
  const { type, source, body, category, displayAt, expiresAt, isSilent } = notification;
  const isOngoing = type === 'outingStatus';
  return {
    ...getAndroidDefaults(getChannelId(notification), isSilent),
    style: body ? { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) } : undefined,
    actions: getButtons(category).map(({ action, label, opensApp }) => ({
      title: label,
      pressAction: { id: action, launchActivity: opensApp ? 'default' : undefined },
    })),
    // A reminder shows the time at which it fires, which is the default.
    timestamp: isOngoing || source === 'server' ? displayAt : undefined,
    showTimestamp: true,
    showChronometer: isOngoing,
    ongoing: isOngoing,
    autoCancel: !isOngoing,
    // A positive duration, counted from the moment of display.
    timeoutAfter: expiresAt && Math.max(1, expiresAt - Math.max(displayAt, Date.now())),
  };
}

function getIosOptions({ type, category, isSilent }: AppNotification): NotificationIOS {
  // Notifee throws on a categoryId or a sound that is present but undefined.
  return {
    ...(category && { categoryId: category }),
    ...(!isSilent && { sound: 'default' }),
    threadId: type,
    interruptionLevel: isSilent ? 'passive' : 'active',
    foregroundPresentationOptions: { list: true, banner: !isSilent, sound: !isSilent },
  };
}

export const FOREGROUND_SERVICE_NOTIFICATION: Notification = {
  id: 'foreground-service',
  title: 'Alerts are on',
  body: 'Yardlight tells you when a dog nearby goes out.',
  // The service type comes from AndroidManifest.xml.
  android: {
    ...getAndroidDefaults('foregroundService', true),
    asForegroundService: true,
    ongoing: true,
    autoCancel: false,
  },
};

export function encodeNotification(notification: AppNotification): Notification {
  const { id, title, body } = notification;
  // A press can start a new process, which knows only what the system stored.
  // That outlasts an app update, so the key names the format version.
  const data = { appNotificationV1: JSON.stringify(notification) };
  if (Platform.OS === 'ios') {
    return { id, title, body, data, ios: getIosOptions(notification) };
  }
  const android = getAndroidOptions(notification);
  return { id, title: escapeHtml(title), body: escapeHtml(body), data, android };
}

/** Returns null for the foreground service's notification and for Android's group summaries. */
export function decodeNotification(notification: Notification | undefined): AppNotification | null {
  const json = notification?.data?.appNotificationV1;
  return typeof json === 'string' ? JSON.parse(json) : null;
}
