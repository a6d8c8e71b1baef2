import Config from 'react-native-config';
import { readBuildSettings } from './buildSettings';

jest.mock('react-native-config', () => ({ API_URL: '', SENTRY_DSN: '', GOOGLE_MAPS_API_KEY: '' }));

afterEach(() => jest.restoreAllMocks());

test('a debug build without settings uses the dev server, no Sentry and no Maps key', () => {
  expect(readBuildSettings()).toStrictEqual({
    apiUrl: 'http://localhost:8080',
    sentryDsn: undefined,
    hasMapsApiKey: false,
  });
});

test('removes the trailing slash of API_URL', () => {
  jest.replaceProperty(Config, 'API_URL', 'https://yardlight.example/ ');

  expect(readBuildSettings().apiUrl).toBe('https://yardlight.example');
});

test('a release build does not fall back to the dev server', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(readBuildSettings).toThrow('API_URL is not set');
});
