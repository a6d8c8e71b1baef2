import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationPermission } from '../../notificationTypes';
import { readRecord, writeRecord } from '../../storedRecords';
import { storage } from '../storage';

const PROMPT_MARKER_RECORD = 'hasRequestedNotifications';
const FIRST_API_LEVEL_WITH_PROMPT = 33;

function convertSettings({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export async function getPermission(): Promise<NotificationPermission> {
  const permission = convertSettings(await notifee.getNotificationSettings());
  const hasAndroidPrompt =
    Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT;
  // Android also reports DENIED before its first prompt.
  if (
    permission === 'denied' &&
    hasAndroidPrompt &&
    !(await readRecord(storage, PROMPT_MARKER_RECORD))
  ) {
    return 'undetermined';
  }
  return permission;
}

export async function requestPermission(): Promise<NotificationPermission> {
  const settings = await notifee.requestPermission();
  await writeRecord(storage, PROMPT_MARKER_RECORD, { data: true });
  return convertSettings(settings);
}
