import { createTestHousehold, logInAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getField, pressButtons } from '../support/controls';
import { test, updateDeviceSettings } from '../support/fixtures';
import { openHousehold } from '../support/navigation';

test.describe('street seed', () => {
  test.use({ serverOptions: { seed: 'street' } });

  test('the admin’s household', async ({ server, openDevice }) => {
    const page = await openDevice(await logInAccount(server, 'maya@example.com'));
    await openHousehold(page);
    await captureScreen(page, 'household-admin');
    await pressButtons(page, 'Options for Sam');
    await captureScreen(page, 'household-member-menu');
    await pressButtons(page, 'Remove from household');
    await captureScreen(page, 'household-remove-member');
    await pressButtons(page, 'Cancel', 'Leave household');
    await captureScreen(page, 'household-choose-admin');
    await pressButtons(page, 'Make Sam the admin', 'Cancel');
    await captureScreen(page, 'household-member');
  });

  test('editing a dog', async ({ server, openDevice }) => {
    const page = await openDevice(await logInAccount(server, 'maya@example.com'));
    await openHousehold(page, /^Biscuit, /);
    await captureScreen(page, 'dog-editor');
    await pressButtons(page, 'Archive Biscuit');
    await captureScreen(page, 'dog-editor-archive');
    await pressButtons(page, 'Archive');
    await page.getByRole('button', { name: 'Delete household' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'household-archived');
  });
});

test.describe('full seed', () => {
  test.use({ serverOptions: { seed: 'full' } });

  test('a household at its limits', async ({ server, openDevice }) => {
    const page = await openDevice(await logInAccount(server, 'maya@example.com'));
    await openHousehold(page);
    await captureScreen(page, 'household-full-dogs');
    await page.getByText('up to 10 members').scrollIntoViewIfNeeded();
    await captureScreen(page, 'household-full-members');
  });
});

test('a household without dogs', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server, { dogNames: [] }));
  await openHousehold(page);
  await captureScreen(page, 'household-empty');
  await pressButtons(page, 'Add a dog', 'Save');
  await captureScreen(page, 'dog-editor-invalid');
});

test('a dog that is archived while its editor is open', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya);
  await openHousehold(page, /^Biscuit, /);
  await maya.api.updateDog(maya.dogs.Biscuit.id, { archived: true });
  await page.getByRole('button', { name: 'Restore Biscuit' }).waitFor();
  await captureScreen(page, 'dog-editor-archived');
});

test('a household and its editors while offline', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server));
  await openHousehold(page);
  await updateDeviceSettings(page, { airplaneMode: true });
  await captureScreen(page, 'household-offline');

  await pressButtons(page, /^Biscuit, /);
  await getField(page, 'Name').fill('Cookie');
  await pressButtons(page, 'Save');
  await captureScreen(page, 'dog-editor-error');

  await pressButtons(page, 'Back', 'Discard', 'Name and home pin');
  await getField(page, 'Household name').fill('Blue House');
  await pressButtons(page, 'Save');
  await captureScreen(page, 'household-editor-error');
});
