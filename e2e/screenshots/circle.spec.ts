import {
  createLinkedNeighbors,
  createTestHousehold,
  createThreeHouseholds,
  logInAccount,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressButtons } from '../support/controls';
import { expect, test, updateDeviceSettings } from '../support/fixtures';
import { openCircle } from '../support/navigation';

for (const seed of ['street', 'full'] as const) {
  test.describe(`${seed} seed`, () => {
    test.use({ serverOptions: { seed } });

    test('circle and its sheets', async ({ server, openDevice }) => {
      const page = await openCircle(
        await openDevice(await logInAccount(server, 'maya@example.com')),
      );
      await captureScreen(page, `circle-${seed}`);
      await page
        .getByRole('button', { name: / (Inside|Out ·)/ })
        .first()
        .click();
      await captureScreen(page, `circle-${seed}-trigger-sheet`);
      await pressButtons(page, 'Done', /^Circle ·/);
      await captureScreen(page, `circle-${seed}-switcher`);
    });
  });
}

test('circle management', async ({ server, openDevice }) => {
  const { maya } = await createThreeHouseholds(server);
  const page = await openCircle(await openDevice(maya));
  await pressButtons(page, 'Options for The Okafors');
  await captureScreen(page, 'circle-household-menu');
  for (const action of ['Rename', 'Leave']) {
    await pressButtons(page, 'Close', /^Circle ·/, `${action} circle`);
    await captureScreen(page, `circle-${action.toLowerCase()}`);
  }
});

test('empty circle states', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const circle = await maya.api.createCircle({ name: 'Alder Street' });
  const page = await openCircle(await openDevice(maya));
  await captureScreen(page, 'circle-no-neighbors');
  await maya.api.removeCircleHousehold(circle.id, maya.household.id);
  await expect(page.getByText('You’re not in a circle')).toBeVisible();
  await captureScreen(page, 'circle-none');
});

test('distant neighbors while offline', async ({ server, openDevice }) => {
  const { ada } = await createLinkedNeighbors(server, { distanceM: 800 });
  const page = await openCircle(await openDevice(ada));
  await updateDeviceSettings(page, { airplaneMode: true });
  await captureScreen(page, 'circle-distant-offline');
});

test('trigger setup after joining', async ({ server, openDevice }) => {
  const { circle } = await createThreeHouseholds(server);
  const lee = await createTestHousehold(server, {
    displayName: 'Lee',
    name: 'Number 14',
    dogNames: ['Luna', 'Pepper'],
  });
  await lee.api.createCircle({ name: 'Birch Lane' });
  const page = await openCircle(await openDevice(lee));
  await pressButtons(page, /^Circle ·/, 'Enter a code');
  await page.getByRole('textbox').fill(circle.inviteCode!);
  await page.getByRole('textbox').press('Enter');
  await expect(page.getByText('Who does Luna react to?')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Luna reacts to Rex' }).click();
  await captureScreen(page, 'trigger-setup');
  await updateDeviceSettings(page, { airplaneMode: true });
  await page.getByRole('checkbox', { name: 'Luna reacts to Biscuit' }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'trigger-setup-error');
});

test('QR code', async ({ server, openDevice }) => {
  const { maya } = await createLinkedNeighbors(server);
  const page = await openCircle(await openDevice(maya));
  await pressButtons(page, 'Show QR code');
  await captureScreen(page, 'circle-qr-code');
});
