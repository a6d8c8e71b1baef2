import { createLinkedNeighbors, createTestHousehold, createTestMember } from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openHousehold } from '../support/navigation';

test('acceptance 1: the first dog appears on Home as Inside', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server, { dogNames: [] }));
  await expect(page.getByText('No dogs yet – add your first dog')).toBeVisible();

  await pressButtons(page, 'Add a dog');
  await page.getByLabel('Name').fill('Biscuit');
  await pressButtons(page, 'Save');

  await expect(page.getByText('Biscuit', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Inside/)).toBeVisible();
});

test('an edited dog appears on another member’s device', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const samPage = await openDevice(await createTestMember(maya));
  await openHousehold(samPage);
  const page = await openDevice(maya);

  await openHousehold(page, /^Biscuit, /);
  await page.getByLabel('Name').fill('Cookie');
  await page.getByRole('combobox', { name: 'Reactivity' }).selectOption('high');
  await page.getByLabel('Notes').fill('Barks at the fence');
  await pressButtons(page, 'Save');

  await expect(
    samPage.getByRole('button', { name: 'Cookie, high reactivity. Barks at the fence' }),
  ).toBeVisible();
});

test('adding a dog near a neighbor’s dog opens trigger setup', async ({ server, openDevice }) => {
  const { maya } = await createLinkedNeighbors(server);
  const page = await openDevice(maya);

  await openHousehold(page, 'Add a dog');
  await page.getByLabel('Name').fill('Olive');
  await pressButtons(page, 'Save');

  await expect(page.getByText('Rex', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('an archived dog disappears from Home', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server));

  await openHousehold(page, /^Biscuit, /, 'Archive Biscuit', 'Archive');
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('No dogs yet – add your first dog')).toBeVisible();
});

test('a restored dog returns to the list', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  await maya.api.updateDog(maya.dogs.Biscuit.id, { archived: true });
  const page = await openDevice(maya);

  await openHousehold(page, 'Restore Biscuit');

  await expect(page.getByRole('button', { name: 'Biscuit, medium reactivity' })).toBeVisible();
});
