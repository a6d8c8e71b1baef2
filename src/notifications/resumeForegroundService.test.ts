import { createNotificationRuntime } from '../../test/createNotificationRuntime';
import { signedOut } from '../redux/slices/sessionSlice';
import { resumeForegroundService } from './resumeForegroundService';

async function restartInBackground({ notifications, restartRuntime }) {
  await notifications.stopForegroundService();
  await resumeForegroundService(await restartRuntime({ isForeground: false }));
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
