import { Platform } from 'react-native';
import { createSocketPushGateway } from '../notifications/socketPushGateway';
import { readBuildSettings } from './adapters/buildSettings';
import { connectivity } from './adapters/connectivity';
import { createCrashReporter } from './adapters/crashReporter';
import { haptics } from './adapters/haptics';
import { links } from './adapters/links';
import { locale } from './adapters/locale';
import { location } from './adapters/location';
import { selectMapView } from './adapters/MapView/selectMapView';
import { createNotifications } from './adapters/notifications/createNotifications';
import { share } from './adapters/share';
import { storage } from './adapters/storage';
import { TimePicker } from './adapters/TimePicker';
import { tokenStore } from './adapters/tokenStore';
import type { AppPlatform } from './types';

export function createNativePlatform(): AppPlatform {
  const { apiUrl, sentryDsn, hasMapsApiKey } = readBuildSettings();
  const platform: AppPlatform = {
    apiUrl,
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    crashReporter: createCrashReporter(sentryDsn),
    tokenStore,
    storage,
    connectivity,
    locale,
    location,
    share,
    haptics,
    links,
    notifications: createNotifications(),
    createPushGateway: channel => createSocketPushGateway(channel, platform),
    MapView: selectMapView(hasMapsApiKey),
    TimePicker,
  };
  return platform;
}
