import { createTestHousehold, logInAccount, type Account } from '../support/accounts';
import { pressButtons } from '../support/controls';
import { PASSWORD } from '../support/devServer';
import { expect, test } from '../support/fixtures';

function pollUser(account: Account) {
  return expect.poll(async () => (await account.api.getSnapshot())?.profiles?.user);
}

test('a notification toggle persists on the server', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya);

  await pressButtons(page, 'Settings');
  await page.getByRole('switch', { name: 'Messages' }).click();

  await pollUser(maya).toMatchObject({
    notifyNearby: true,
    notifyMessages: false,
    notifyPlans: true,
  });
});

test('quiet hours persist on the server', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya);

  await pressButtons(page, 'Settings', /^Quiet hours/);
  await page.getByRole('switch', { name: 'Use quiet hours' }).click();
  await pressButtons(page, /^Start/);
  await page.getByLabel('Time').fill('21:30');
  await pressButtons(page, 'Done', 'Save');

  await pollUser(maya).toMatchObject({ quietStart: '21:30', quietEnd: '07:00' });
});

test('the auto-return time persists on the server', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya);

  await pressButtons(page, 'Settings', /^Auto-return/);
  await page.getByRole('slider').click({ position: { x: 2, y: 10 } });
  await pressButtons(page, 'Save');

  await pollUser(maya).toMatchObject({ autoReturnMin: 10 });
});

test('the display name persists on the server', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya);

  await pressButtons(page, 'Settings', /maya@example.com/);
  await page.getByLabel('Display name').fill('Maya L');
  await pressButtons(page, 'Save');

  await pollUser(maya).toMatchObject({ displayName: 'Maya L' });
});

test('a changed password is accepted at sign-in', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya);

  await pressButtons(page, 'Settings', 'Change password');
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('new password');
  await pressButtons(page, 'Save password');
  await expect(page.getByText('Your password is saved')).toBeVisible();

  const session = await server
    .createClient()
    .logIn({ email: maya.email, password: 'new password' });
  expect(session.userId).toBe(maya.userId);
});

test('signing out revokes the session', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya);

  await pressButtons(page, 'Settings', 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect
    .poll(() => maya.api.getSnapshot().catch(error => error.code))
    .toBe('unauthenticated');
});

test('a deleted account cannot sign in', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya);

  await pressButtons(page, 'Settings', 'Delete account', 'Delete my account');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect(logInAccount(server, maya.email)).rejects.toMatchObject({
    code: 'incorrect_credentials',
  });
});
