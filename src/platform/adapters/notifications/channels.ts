import { AndroidImportance, type AndroidChannel } from '@notifee/react-native';
import type { AppNotification } from '../../notificationTypes';

type AlertType = Exclude<AppNotification['type'], 'outingStatus'>;

// The names appear in Android's notification settings.
const ALERT_CHANNEL_NAMES: Record<AlertType, string> = {
  ownDogOut: 'Your dog goes out',
  ownDogIn: 'Your dog comes in',
  stillOut: 'Still out?',
  nearbyDogOut: 'Dogs out nearby',
  conflictingDogOut: 'Another dog joins yours outside',
  dogWaiting: 'A neighbor is waiting',
  allClear: 'All clear',
  waitExpired: 'Still waiting?',
  planReminder: 'Plan reminders',
  message: 'Messages',
  report: 'Reported messages',
  memberJoined: 'New household members',
};

const SILENT_CHANNEL_NAMES = {
  outingStatus: 'Timer while your dog is out',
  silent: 'Updates during quiet hours',
  foregroundService: 'Background connection',
};

export type ChannelId = AlertType | keyof typeof SILENT_CHANNEL_NAMES;

export const CHANNELS: AndroidChannel[] = [
  ...Object.entries(ALERT_CHANNEL_NAMES).map(([id, name]) => ({
    id,
    name,
    importance: AndroidImportance.HIGH,
    // Notifee creates a channel without sound unless one is named.
    sound: 'default',
  })),
  ...Object.entries(SILENT_CHANNEL_NAMES).map(([id, name]) => ({
    id,
    name,
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  })),
];

/** On Android, sound is a property of the channel, so a silent alert needs another channel. */
export function getChannelId({ type, isSilent }: AppNotification): ChannelId {
  return isSilent && type !== 'outingStatus' ? 'silent' : type;
}
