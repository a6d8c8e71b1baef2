import { createNotificationRuntime } from '../../../test/createNotificationRuntime';
import { advanceClock } from '../../../test/createTestRuntime';
import { foregroundChanged } from '../slices/connectionSlice';
import { permissionRead } from '../slices/notificationsSlice';
import { signedOut } from '../slices/sessionSlice';

test.each([
  ['keeps running in the background', foregroundChanged(false), true],
  ['stops at sign-out', signedOut(), false],
  ['stops when the permission is withdrawn', permissionRead('denied'), false],
])('the foreground service %s', async (_description, action, expectedIsRunning) => {
  const { store, notifications } = await createNotificationRuntime();

  store.dispatch(action);
  await advanceClock();

  expect(notifications.isServiceRunning()).toBe(expectedIsRunning);
});

test('a background launch does not start the foreground service', async () => {
  const { notifications, restartRuntime } = await createNotificationRuntime();
  await notifications.stopForegroundService();

  await restartRuntime({ isForeground: false });

  expect(notifications.isServiceRunning()).toBe(false);
});
