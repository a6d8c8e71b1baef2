import { createTestHousehold, logInAccount } from '../support/accounts';
import { getField, pressButtons, submitField } from '../support/controls';
import { expect, test, updateDeviceSettings } from '../support/fixtures';
import { expectHome, getDogCard } from '../support/home';
import { readEmailCode, requestCode, signIn } from '../support/onboarding';

test('a household without a circle signs in on a new phone to Home', async ({
  server,
  openDevice,
}) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice();

  await signIn(page, maya.email);

  await expectHome(page, 'Maya');
});

test('a code pasted with a space signs a new address in', async ({ server, openDevice }) => {
  const page = await openDevice();
  await requestCode(page, 'maya@example.com');
  const code = await readEmailCode(server);

  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByLabel('Step 1 of 3')).toBeVisible();
});

test('the right code works after an incorrect one', async ({ server, openDevice }) => {
  const page = await openDevice();
  await requestCode(page, 'maya@example.com');
  const code = await readEmailCode(server);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('Incorrect code');

  await page.keyboard.type(code);

  await expect(page.getByLabel('Step 1 of 3')).toBeVisible();
});

test('a second request within a minute leads to the first code', async ({ server, openDevice }) => {
  const page = await openDevice();
  await requestCode(page, 'maya@example.com');
  const code = await readEmailCode(server);
  await pressButtons(page, 'Back');

  await requestCode(page, 'maya@example.com');
  await getField(page, '6-digit code').fill(code);

  await expect(page.getByLabel('Step 1 of 3')).toBeVisible();
});

test('"Forgot it?" replaces the password', async ({ server, openDevice }) => {
  const { email, userId } = await createTestHousehold(server);
  const page = await openDevice();
  await requestCode(page, email, 'Forgot it?');
  await getField(page, '6-digit code').fill(await readEmailCode(server));

  await submitField(page, 'New password', 'a new password');

  await expectHome(page, 'Maya');
  const session = await server.createClient().logIn({ email, password: 'a new password' });
  expect(session.userId).toBe(userId);
});

test('a queued state change survives an expired session', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const deviceSession = await logInAccount(server, maya.email);
  const page = await openDevice(deviceSession);
  await expectHome(page, 'Maya');
  await updateDeviceSettings(page, { airplaneMode: true });
  await pressButtons(page, 'Let out Biscuit');
  await maya.api.logOut(deviceSession.token);
  await updateDeviceSettings(page, { airplaneMode: false });
  await expect(page.getByText('we’ll send your 1 saved tap')).toBeVisible();

  await signIn(page, maya.email);

  await expect(getDogCard(page, 'Biscuit')).toContainText('Out');
  await expect
    .poll(
      async () => (await maya.api.getSnapshot())?.dogStatus?.dogStates[maya.dogs.Biscuit.id].state,
    )
    .toBe('out');
});
