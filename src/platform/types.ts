import type { ComponentType } from 'react';
import type { LocalNotifications, PushChannel, PushGateway } from './notificationTypes';

export type Unsubscribe = () => void;

export interface TokenStore {
  /** Rejects while the keychain is locked or failing, which does not mean signed out. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls listener with the current value, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** Returns an IANA name. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type LocationResult =
  | { status: 'found'; coordinates: Coordinates; accuracyM: number }
  | { status: 'denied' | 'timedOut' | 'unavailable' };

export interface DeviceLocation {
  /** Requests the permission if needed, then reads the position once. */
  getCurrentLocation(): Promise<LocationResult>;
}

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom level with 256-point tiles; may be fractional. */
  zoom: number;
}

export interface MapViewProps {
  /** The map moves whenever this differs from the camera that it last reported. */
  camera: MapCamera;
  /** Called when a pan or zoom gesture ends. */
  onCameraChange(camera: MapCamera): void;
}

export interface TimePickerProps {
  title: string;
  /** HH:mm. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface ShareSheet {
  /** Resolves also when the user cancels. */
  shareText(text: string): Promise<void>;
}

export interface Haptics {
  triggerFeedback(type: 'success' | 'warning' | 'selection'): void;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface SystemLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
}

/** Every native capability that the app uses. Entry points pass in adapters or fakes. */
export interface AppPlatform {
  apiUrl: string;
  os: 'ios' | 'android';
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  locale: DeviceLocale;
  location: DeviceLocation;
  share: ShareSheet;
  haptics: Haptics;
  crashReporter: CrashReporter;
  links: SystemLinks;
  notifications: LocalNotifications;
  createPushGateway(channel: PushChannel): PushGateway;
  /** Fills its parent with the bundled tiles. Null on Android without a Maps API key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Presents itself modally while mounted. */
  TimePicker: ComponentType<TimePickerProps>;
}
