import type { NotificationAction } from '../../src/notifications/categories';
import type {
  AppNotification,
  LocalNotifications,
  NotificationPermission,
  NotificationPress,
} from '../../src/platform/notificationTypes';

interface FakeNotificationOptions {
  permission?: NotificationPermission;
  /** Answers the system's permission prompt. */
  confirmPermission?(): boolean;
  /** How late scheduled notifications fire, as an inexact Android alarm does. */
  alarmDelayMs?: number;
  maxScheduledCount?: number;
}

export type FakeNotifications = ReturnType<typeof createFakeNotifications>;

/** An in-memory notification tray. It starts no timer: due reminders fire whenever it is read. */
export function createFakeNotifications({
  permission = 'granted',
  confirmPermission = () => true,
  alarmDelayMs = 0,
  maxScheduledCount = 64,
}: FakeNotificationOptions = {}) {
  const scheduled = new Map<string, AppNotification>();
  const alerts: AppNotification[] = [];
  const trayListeners = new Set<() => void>();
  let tray: AppNotification[] = [];
  let pressListener: ((press: NotificationPress) => Promise<void>) | null = null;
  let launchPress: NotificationPress | null = null;
  let isServiceRunning = false;

  function replaceInTray(id: string, ...replacements: AppNotification[]) {
    tray = [...replacements, ...tray.filter(notification => notification.id !== id)];
    trayListeners.forEach(listener => listener());
  }

  function addToTray(notification: AppNotification) {
    if (!notification.isSilent) {
      alerts.push(notification);
    }
    replaceInTray(notification.id, notification);
  }

  function fireDueReminders() {
    for (const reminder of scheduled.values()) {
      if (reminder.displayAt + alarmDelayMs <= Date.now()) {
        scheduled.delete(reminder.id);
        addToTray(reminder);
      }
    }
  }

  const notifications: LocalNotifications = {
    maxScheduledCount,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = confirmPermission() ? 'granted' : 'denied';
      }
      return permission;
    },
    displayNotification: async notification => addToTray(notification),
    async listDisplayed() {
      fireDueReminders();
      return tray;
    },
    removeDisplayed: async id => replaceInTray(id),
    async scheduleNotification(notification) {
      scheduled.set(notification.id, notification);
    },
    async listScheduled() {
      fireDueReminders();
      return Array.from(scheduled.values());
    },
    async cancelScheduled(id) {
      scheduled.delete(id);
    },
    onPress(listener) {
      pressListener = listener;
      if (launchPress) {
        listener(launchPress);
        launchPress = null;
      }
      return () => {
        pressListener = null;
      };
    },
    async startForegroundService() {
      isServiceRunning = true;
    },
    async stopForegroundService() {
      isServiceRunning = false;
    },
  };

  return {
    ...notifications,
    fireDueReminders,
    /** Returns the displayed notifications, newest first. */
    getTray: () => tray,
    subscribeToTray(listener: () => void) {
      trayListeners.add(listener);
      return () => {
        trayListeners.delete(listener);
      };
    },
    /** Returns every notification that was displayed with sound, oldest first. */
    getAlerts() {
      fireDueReminders();
      return alerts;
    },
    isServiceRunning: () => isServiceRunning,
    setPermission(value: NotificationPermission) {
      permission = value;
    },
    /** With no runtime subscribed, the press is kept for the next one, as on a cold start. */
    async pressNotification(id: string, action: NotificationAction = 'open') {
      fireDueReminders();
      const notification = tray.find(candidate => candidate.id === id);
      if (!notification) {
        throw new Error(`No displayed notification has id ${id}`);
      }
      replaceInTray(id);
      if (pressListener) {
        await pressListener({ notification, action });
      } else {
        launchPress = { notification, action };
      }
    },
  };
}
