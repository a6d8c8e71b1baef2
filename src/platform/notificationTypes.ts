import type { NotificationAction, NotificationCategory } from '../notifications/categories';
import type { OutingReference } from '../redux/queueEntry';
import type { NotificationType, PushPayload } from '../types/api';
import type { Unsubscribe } from './types';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The part of the app's WebSocket that carries push payloads. */
export interface PushChannel {
  onPush(listener: (payload: PushPayload) => void): Unsubscribe;
  acknowledgePush(deliveryId: string): void;
}

/** Receives the server's notifications. */
export interface PushGateway {
  /** Returns the device token, which stays the same until unregister is called. */
  register(): Promise<string>;
  unregister(): Promise<void>;
  /** A payload is delivered again later if listener rejects. */
  onMessage(listener: (payload: PushPayload) => Promise<void>): Unsubscribe;
  requestPermission(): Promise<NotificationPermission>;
}

/** A push payload or a reminder, ready to display. Times are device time in epoch milliseconds. */
export interface AppNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** Distinguishes the events that share an id, such as two deadlines of one outing. */
  eventKey: string;
  type: NotificationType | 'waitExpired' | 'outingStatus';
  source: 'server' | 'device';
  title: string;
  body: string;
  isSilent: boolean;
  displayAt: number;
  expiresAt?: number;
  /** Selects the buttons. */
  category?: NotificationCategory;
  /** The own dog that the notification is about. */
  dogId?: string;
  /** The outings that "Bring in" and "Still out" act on. */
  outings?: OutingReference[];
  circleId?: string;
}

export interface NotificationPress {
  notification: AppNotification;
  action: NotificationAction;
}

/** Displays notifications and schedules reminders on the device. */
export interface LocalNotifications {
  /** The system's limit on scheduled notifications. */
  maxScheduledCount: number;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  displayNotification(notification: AppNotification): Promise<void>;
  listDisplayed(): Promise<AppNotification[]>;
  removeDisplayed(id: string): Promise<void>;
  /** Replaces a scheduled notification with the same id. */
  scheduleNotification(notification: AppNotification): Promise<void>;
  listScheduled(): Promise<AppNotification[]>;
  cancelScheduled(id: string): Promise<void>;
  /**
   * Reports each press once, the one that launched the app included.
   * A background task lasts until the promise of listener settles.
   */
  onPress(listener: (press: NotificationPress) => Promise<void>): Unsubscribe;
  /** Keeps the process and its socket alive on Android. In the background it may do nothing. */
  startForegroundService(): Promise<void>;
  stopForegroundService(): Promise<void>;
}
