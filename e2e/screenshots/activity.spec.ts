import { createTestHousehold, logInAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressButtons } from '../support/controls';
import { test, updateDeviceSettings } from '../support/fixtures';
import { openHousehold } from '../support/navigation';

test.describe('street seed', () => {
  test.use({ serverOptions: { seed: 'street' } });

  test('a week of activity', async ({ server, openDevice }) => {
    const page = await openDevice(await logInAccount(server, 'maya@example.com'));
    await openHousehold(page, 'Activity');
    await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
    await captureScreen(page, 'activity');
    await page.getByText('Overlap', { exact: true }).first().scrollIntoViewIfNeeded();
    await captureScreen(page, 'activity-history');
  });
});

test('activity without data', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server));
  await page.route(`${server.url}/activity`, route => route.abort());
  await openHousehold(page, 'Activity');
  await page.getByText('We couldn’t load your activity').waitFor();
  await captureScreen(page, 'activity-error');

  await page.unrouteAll();
  await pressButtons(page, 'Try again');
  await page.getByText('No outings yet').waitFor();
  await captureScreen(page, 'activity-empty');

  await updateDeviceSettings(page, { airplaneMode: true });
  await pressButtons(page, 'Go to Home');
  await openHousehold(page, 'Activity');
  await captureScreen(page, 'activity-offline');
});

test('activity while loading', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server));
  await page.route(`${server.url}/activity`, () => {});
  await openHousehold(page, 'Activity');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'activity-loading');
});
