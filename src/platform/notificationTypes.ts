import type { PushPayload } from '../types/api';
import type { Unsubscribe } from './types';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The part of the app's WebSocket that carries push payloads. */
export interface PushChannel {
  onPush(listener: (payload: PushPayload) => void): Unsubscribe;
  acknowledgePush(deliveryId: string): void;
}

/** Receives the server's notifications. */
export interface PushGateway {
  /** Starts delivery and returns the device token. */
  register(): Promise<string>;
  onMessage(listener: (payload: PushPayload) => Promise<void>): Unsubscribe;
  requestPermission(): Promise<NotificationPermission>;
}

/** Displays notifications and schedules reminders on the device. */
export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
}
