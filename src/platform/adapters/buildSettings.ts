import Config from 'react-native-config';

const DEV_SERVER_URL = 'http://localhost:8080';

interface BuildSettings {
  apiUrl: string;
  sentryDsn: string | undefined;
  hasMapsApiKey: boolean;
}

/** Returns the values that the native build compiled in from .env. */
export function readBuildSettings(): BuildSettings {
  const apiUrl = Config.API_URL || (__DEV__ ? DEV_SERVER_URL : undefined);
  if (!apiUrl) {
    throw new Error('API_URL is not set in .env, and a release build has no default');
  }
  return {
    apiUrl: apiUrl.trim().replace(/\/+$/, ''),
    sentryDsn: Config.SENTRY_DSN?.trim() || undefined,
    hasMapsApiKey: Boolean(Config.GOOGLE_MAPS_API_KEY),
  };
}
