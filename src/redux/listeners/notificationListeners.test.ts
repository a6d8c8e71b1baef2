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

describe('a background launch', () => {
  async function restartInBackground({ notifications, restartRuntime }) {
    await notifications.stopForegroundService();
    await restartRuntime({ isForeground: false });
  }

  test('starts the service for a signed-in user who allows notifications', async () => {
    const fixture = await createNotificationRuntime();

    await restartInBackground(fixture);

    expect(fixture.notifications.isServiceRunning()).toBe(true);
  });

  test('does not start the service after a sign-out', async () => {
    const fixture = await createNotificationRuntime();
    fixture.store.dispatch(signedOut());

    await restartInBackground(fixture);

    expect(fixture.notifications.isServiceRunning()).toBe(false);
  });

  test('does not start the service after the permission was withdrawn', async () => {
    const fixture = await createNotificationRuntime();
    fixture.notifications.setPermission('denied');

    await restartInBackground(fixture);

    expect(fixture.notifications.isServiceRunning()).toBe(false);
  });
});

test('a return to the foreground starts a service that is not running', async () => {
  const { store, notifications } = await createNotificationRuntime();
  store.dispatch(foregroundChanged(false));
  await notifications.stopForegroundService();

  store.dispatch(foregroundChanged(true));
  await advanceClock();

  expect(notifications.isServiceRunning()).toBe(true);
});
