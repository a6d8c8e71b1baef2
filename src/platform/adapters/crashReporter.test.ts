import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example/1';
const error = new Error('render failed');

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('logs an error locally without a DSN', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();

  createCrashReporter(undefined).reportError(error);

  expect(logError).toHaveBeenCalledWith(error);
});

test('sends an error to Sentry', () => {
  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('collects no breadcrumbs, sessions or personal data', () => {
  createCrashReporter(DSN);

  expect(Sentry.init.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
  });
});

test('removes the fields of a thrown object from an event', () => {
  createCrashReporter(DSN);
  const event = { user: { id: 'user-1' }, extra: { __serialized__: { homeLat: 45.5231 } } };

  expect(Sentry.init.mock.lastCall[0].beforeSend(event)).toEqual({ user: { id: 'user-1' } });
});

test.each([
  ['user-1', { id: 'user-1' }],
  [null, null],
])('sets the user for id %s to %j', (userId, expectedUser) => {
  createCrashReporter(DSN).setUserId(userId);

  expect(Sentry.setUser).toHaveBeenCalledWith(expectedUser);
});
