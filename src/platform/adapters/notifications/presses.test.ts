import { installNotifeeNativeModule } from '../../../../test/fakes/notifeeNativeModule';
import { createAppNotification } from '../../../../test/fixtures/notifications';

const EVENT_NAME = 'app.notifee.notification-event';
const notification = createAppNotification();

function createDetail(actionId?) {
  return {
    notification: { data: { appNotificationV1: JSON.stringify(notification) } },
    pressAction: actionId && { id: actionId },
  };
}

async function launchApp(os, initialNotification = null) {
  jest.useFakeTimers();
  const { nativeModule, runHeadlessTask } = installNotifeeNativeModule(os);
  nativeModule.getInitialNotification.mockResolvedValue(initialNotification);
  const { EventType } = require('@notifee/react-native');
  const listener = jest.fn();
  require('./presses').subscribeToPresses(listener);
  await jest.advanceTimersByTimeAsync(0);
  return {
    listener,
    emitBackgroundEvent: (type, actionId) =>
      runHeadlessTask(EVENT_NAME, { type: EventType[type], detail: createDetail(actionId) }),
    async emitForegroundEvent(type, actionId) {
      require('react-native').DeviceEventEmitter.emit(EVENT_NAME, {
        type: EventType[type],
        detail: createDetail(actionId),
      });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

test('reports a button that was pressed in the background', async () => {
  const { listener, emitBackgroundEvent } = await launchApp('android');

  await emitBackgroundEvent('ACTION_PRESS', 'bringIn');

  expect(listener.mock.calls).toEqual([[{ notification, action: 'bringIn' }]]);
});

test('ignores a dismissal', async () => {
  const { listener, emitBackgroundEvent } = await launchApp('android');

  await emitBackgroundEvent('DISMISSED', 'default');

  expect(listener).not.toHaveBeenCalled();
});

test('reports a launch press whose event Android dropped', async () => {
  const { listener } = await launchApp('android', createDetail('default'));

  expect(listener.mock.calls).toEqual([[{ notification, action: 'open' }]]);
});

test.each(['android', 'ios'])(
  '%s reports a launch press once if its event arrives too',
  async os => {
    const { listener, emitForegroundEvent } = await launchApp(os, createDetail('default'));

    await emitForegroundEvent('PRESS', 'default');

    expect(listener).toHaveBeenCalledTimes(1);
  },
);

test('reports a later press on the notification that launched the app', async () => {
  const { listener, emitBackgroundEvent } = await launchApp('android', createDetail('default'));
  await emitBackgroundEvent('PRESS', 'default');

  await emitBackgroundEvent('PRESS', 'default');

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores an old launch intent that Android replays', async () => {
  const { listener } = await launchApp('android', createDetail());

  expect(listener).not.toHaveBeenCalled();
});
