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

describe('beforeSend', () => {
  const USER_TEXT = 'Could you wait?';

  function processEvent(event) {
    createCrashReporter(DSN);
    return Sentry.init.mock.lastCall[0].beforeSend(event);
  }

  function createErrorEvent(fields) {
    return { user: { id: 'user-1' }, exception: { values: [{ type: 'TypeError', ...fields }] } };
  }

  test.each([
    ['the message of an error', createErrorEvent({ value: USER_TEXT })],
    ['a thrown string', { message: USER_TEXT }],
    ['the fields of a thrown object', { extra: { __serialized__: { text: USER_TEXT } } }],
    [
      'a message line that was parsed as a stack frame',
      createErrorEvent({ stacktrace: { frames: [{ filename: `app:///${USER_TEXT}` }] } }),
    ],
  ])('removes %s', (_description, event) => {
    expect(JSON.stringify(processEvent(event))).not.toContain(USER_TEXT);
  });

  test.each([
    { filename: 'app:///index.android.bundle' },
    { filename: 'app:///main.jsbundle' },
    { platform: 'java' },
    { platform: 'cocoa' },
  ])('keeps an event with the stack frame %j', frame => {
    const event = createErrorEvent({ stacktrace: { frames: [frame] } });

    expect(processEvent(event)).toEqual(event);
  });
});

test.each([
  ['user-1', { id: 'user-1' }],
  [null, null],
])('sets the user for id %s to %j', (userId, expectedUser) => {
  createCrashReporter(DSN).setUserId(userId);

  expect(Sentry.setUser).toHaveBeenCalledWith(expectedUser);
});
