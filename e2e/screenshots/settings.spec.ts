import { createTestHousehold } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressButtons, submitField } from '../support/controls';
import { test, updateDeviceSettings } from '../support/fixtures';

const QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };

test('settings and its sheets', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  await maya.api.updateUser(QUIET_HOURS);
  const page = await openDevice(maya, { os: 'android' });
  await pressButtons(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButtons(page, /^Quiet hours/);
  await captureScreen(page, 'settings-quiet-hours');
  await pressButtons(page, 'Close', /^Auto-return/);
  await captureScreen(page, 'settings-auto-return');
  await pressButtons(page, 'Close', 'Delete account');
  await captureScreen(page, 'settings-delete-account');
});

test('profile and password', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server));
  await pressButtons(page, 'Settings', /maya@example.com/);
  await captureScreen(page, 'settings-profile');
  await pressButtons(page, 'Back', 'Change password');
  await page.getByLabel('Current password').fill('incorrect');
  await page.getByLabel('New password').fill('new password');
  await pressButtons(page, 'Save password');
  await page.getByText('That isn’t your current password.').waitFor();
  await captureScreen(page, 'settings-password');
});

test('settings offline on iOS with a 12-hour clock', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  await maya.api.updateUser(QUIET_HOURS);
  const page = await openDevice(maya, { os: 'ios', settings: { uses24HourClock: false } });
  await page.getByText('Biscuit', { exact: true }).waitFor();
  await updateDeviceSettings(page, { airplaneMode: true });
  await page.getByText('Let out', { exact: true }).click();
  await pressButtons(page, 'Settings');
  await page.getByRole('switch', { name: 'Messages' }).click();
  await captureScreen(page, 'settings-offline');
  await pressButtons(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
});

test('a profile that cannot be saved', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server));
  await pressButtons(page, 'Settings', /maya@example.com/);
  await updateDeviceSettings(page, { airplaneMode: true });
  await submitField(page, 'Display name', 'Maya L');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'settings-profile-error');
});
