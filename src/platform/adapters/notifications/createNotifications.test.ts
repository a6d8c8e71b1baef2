import { installNotifeeNativeModule } from '../../../../test/fakes/notifeeNativeModule';
import { createAppNotification } from '../../../../test/fixtures/notifications';
import { NOW } from '../../../../test/fixtures/records';
import { MINUTE_MS } from '../../../utils/duration';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../../../test/fakes/fakePlatform').createMemoryStorage(),
);

function loadAdapter(os, apiLevel?) {
  jest.useFakeTimers({ now: NOW });
  const fixture = installNotifeeNativeModule(os, apiLevel);
  const { nativeModule } = fixture;
  const adapter = require('./createNotifications').createNotifications();
  return {
    ...fixture,
    ...require('@notifee/react-native'),
    adapter,
    getChannel: id =>
      nativeModule.createChannels.mock.lastCall[0].find(channel => channel.id === id),
    async displayNotification(overrides = {}) {
      await adapter.displayNotification(createAppNotification(overrides));
      return nativeModule.displayNotification.mock.lastCall[0];
    },
    async scheduleNotification(overrides = {}) {
      await adapter.scheduleNotification(
        createAppNotification({ displayAt: NOW + MINUTE_MS, ...overrides }),
      );
      const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
      return { notification, trigger };
    },
  };
}

describe('Android', () => {
  test('displays an alert on the audible channel of its type', async () => {
    const { displayNotification, getChannel } = loadAdapter('android');

    const { android } = await displayNotification({ type: 'message' });

    expect(getChannel(android.channelId)).toMatchObject({ name: 'Messages', sound: 'default' });
  });

  test('displays a silent update on a channel of low importance', async () => {
    const { displayNotification, getChannel, AndroidImportance } = loadAdapter('android');

    const { android } = await displayNotification({ type: 'ownDogOut', isSilent: true });

    expect(getChannel(android.channelId).importance).toBe(AndroidImportance.LOW);
  });

  test('escapes text, which Notifee renders as HTML', async () => {
    const { displayNotification } = loadAdapter('android');

    expect(await displayNotification({ title: '<b>Rex', body: 'A & B\n<3' })).toMatchObject({
      title: '&lt;b&gt;Rex',
      body: 'A &amp; B<br>&lt;3',
      android: { style: { text: 'A &amp; B<br>&lt;3' } },
    });
  });

  test('shows a dog that is out as an ongoing timer', async () => {
    const { displayNotification } = loadAdapter('android');

    const { android } = await displayNotification({
      type: 'outingStatus',
      displayAt: NOW - MINUTE_MS,
    });

    expect(android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      timestamp: NOW - MINUTE_MS,
    });
  });

  test.each([
    ['stillOut', [{ id: 'bringIn' }, { id: 'extendOuting' }]],
    ['letOut', [{ id: 'letOut', launchActivity: 'default' }]],
  ])('the buttons of %s launch the app only if they need it', async (category, expected) => {
    const { android } = await loadAdapter('android').displayNotification({ category });

    expect(android.actions.map(action => action.pressAction)).toEqual(expected);
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, schedules %s', async (setting, expectedType) => {
    const { nativeModule, scheduleNotification, AlarmType, AndroidNotificationSetting } =
      loadAdapter('android');
    nativeModule.getNotificationSettings.mockResolvedValue({
      android: { alarm: AndroidNotificationSetting[setting] },
    });

    const { trigger } = await scheduleNotification();

    expect(trigger.alarmManager).toEqual({ type: AlarmType[expectedType] });
  });

  test('counts the timeout of a reminder from its display', async () => {
    const { scheduleNotification } = loadAdapter('android');

    const { notification } = await scheduleNotification({ expiresAt: NOW + 6 * MINUTE_MS });

    expect(notification.android.timeoutAfter).toBe(5 * MINUTE_MS);
  });

  test('lists displayed notifications without that of the foreground service', async () => {
    const { adapter, nativeModule, displayNotification } = loadAdapter('android');
    await adapter.startForegroundService();
    await displayNotification();
    nativeModule.getDisplayedNotifications.mockResolvedValue(
      nativeModule.displayNotification.mock.calls.map(([notification]) => ({ notification })),
    );

    expect(await adapter.listDisplayed()).toEqual([createAppNotification()]);
  });

  test('keeps the task of the foreground service pending until the service stops', async () => {
    const { adapter, runHeadlessTask } = loadAdapter('android');
    const onFinish = jest.fn();
    runHeadlessTask('app.notifee.foreground-service-headless-task', {}).then(onFinish);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(onFinish).not.toHaveBeenCalled();

    await adapter.stopForegroundService();

    expect(onFinish).toHaveBeenCalled();
  });
});

describe('iOS', () => {
  test('attaches a registered category', async () => {
    const { nativeModule, displayNotification } = loadAdapter('ios');

    const { ios } = await displayNotification({ category: 'stillOut' });

    const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
    expect(categories.find(({ id }) => id === ios.categoryId).actions).toMatchObject([
      { title: 'Bring in', foreground: false },
      { title: 'Still out', foreground: false },
    ]);
  });

  test('adds a silent notification to the list without a banner or a sound', async () => {
    const { ios } = await loadAdapter('ios').displayNotification({
      isSilent: true,
      category: undefined,
    });

    expect(ios.sound).toBeUndefined();
    expect(ios).toMatchObject({
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { list: true, banner: false },
    });
  });

  test('leaves text unescaped', async () => {
    const { body } = await loadAdapter('ios').displayNotification({ body: 'A & B' });

    expect(body).toBe('A & B');
  });

  test('moves a timestamp that has just passed, on which Notifee would throw', async () => {
    const { trigger } = await loadAdapter('ios').scheduleNotification({ displayAt: NOW - 1 });

    expect(trigger.timestamp).toBeGreaterThan(NOW);
  });

  test('displays no foreground service notification', async () => {
    const { adapter, nativeModule } = loadAdapter('ios');

    await adapter.startForegroundService();

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });
});

describe('a failed start of the foreground service', () => {
  function startWithFailure(message) {
    const { adapter, nativeModule } = loadAdapter('android');
    nativeModule.displayNotification.mockRejectedValue(new Error(message));
    return adapter.startForegroundService();
  }

  test('resolves when Android refuses a start from the background', async () => {
    const result = startWithFailure('android.app.ForegroundServiceStartNotAllowedException');

    await expect(result).resolves.toBeUndefined();
  });

  test('rejects for any other cause', async () => {
    const result = startWithFailure('java.lang.SecurityException');

    await expect(result).rejects.toThrow('SecurityException');
  });
});

describe('permission', () => {
  test.each([
    ['ios', 18, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 18, 'DENIED', 'denied'],
    ['ios', 18, 'PROVISIONAL', 'granted'],
    ['android', 34, 'DENIED', 'undetermined'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 32, 'AUTHORIZED', 'granted'],
  ])('before any prompt, %s %d status %s is %s', async (os, version, status, expected) => {
    const { adapter, nativeModule, AuthorizationStatus } = loadAdapter(os, version);
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await adapter.getPermission()).toBe(expected);
  });

  test('after a prompt, DENIED on Android is denied', async () => {
    const { adapter, nativeModule, AuthorizationStatus } = loadAdapter('android');
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    await adapter.requestPermission();

    expect(await adapter.getPermission()).toBe('denied');
  });
});
