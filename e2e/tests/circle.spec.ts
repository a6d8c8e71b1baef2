import type { Route } from '@playwright/test';
import { formatCode } from '../../src/utils/codes';
import { createThreeHouseholds, letDogOut } from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openCircle, openMessages } from '../support/navigation';

test('acceptance 10: a removed household no longer sees the circle', async ({
  server,
  openDevice,
}) => {
  const { maya, ada } = await createThreeHouseholds(server);
  const adaPage = await openMessages(await openDevice(ada));
  const mayaPage = await openCircle(await openDevice(maya));

  await pressButtons(mayaPage, 'Options for The Okafors', 'Remove from circle', 'Remove household');

  await expect(mayaPage.getByText('Circle · 2 households')).toBeVisible();
  await expect(adaPage.getByText('You’re no longer in this circle')).toBeVisible();
  await pressButtons(adaPage, 'Go back');
  await openCircle(adaPage);
  await expect(adaPage.getByText('You’re not in a circle')).toBeVisible();
});

test('a trigger link set from a dog’s row causes a conflict', async ({ server, openDevice }) => {
  const { maya, ada } = await createThreeHouseholds(server);
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openCircle(await openDevice(maya));

  await pressButtons(page, /^Rex Out/);
  await page.getByRole('checkbox', { name: 'Biscuit reacts to Rex' }).click();
  await pressButtons(page, 'Done');

  await expect(page.getByRole('button', { name: 'Biscuit reacts to Rex' })).toBeVisible();
  await expect(letDogOut(maya, maya.dogs.Biscuit.id)).rejects.toMatchObject({ code: 'overlap' });
});

test('a trigger link that fails after its sheet has closed shows an error', async ({
  server,
  openDevice,
}) => {
  const { maya } = await createThreeHouseholds(server);
  const page = await openCircle(await openDevice(maya));
  const pendingRoute = new Promise<Route>(resolve => page.route('**/trigger-links', resolve));
  await pressButtons(page, /^Rex/);
  await page.getByRole('checkbox', { name: 'Biscuit reacts to Rex' }).click();
  await pressButtons(page, 'Done');

  await (await pendingRoute).abort();

  await expect(page.getByText('Your trigger dogs weren’t saved.')).toBeVisible();
});

test('switches to a circle that has unread messages', async ({ server, openDevice }) => {
  const { maya, jo } = await createThreeHouseholds(server);
  const birchLane = await jo.api.createCircle({ name: 'Birch Lane' });
  await maya.api.joinCircle({ code: birchLane.inviteCode! });
  await jo.api.createMessage(birchLane.id, { text: 'Welcome' });
  const page = await openCircle(await openDevice(maya));

  await pressButtons(page, /Alder Street$/);
  await page.getByRole('radio', { name: 'Birch Lane 1 unread' }).click();

  await expect(page.getByText('Circle · 2 households')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'The Okafors' })).toBeHidden();
});

test('the household that the leave sheet names becomes the organizer', async ({
  server,
  openDevice,
}) => {
  const { maya, ada } = await createThreeHouseholds(server);
  const page = await openCircle(await openDevice(maya));
  await pressButtons(page, 'Manage circles', 'Leave circle');
  await expect(page.getByText('The Okafors will become the organizer')).toBeVisible();

  await pressButtons(page, 'Leave circle');

  await expect(page.getByText('You’re not in a circle')).toBeVisible();
  const snapshot = await ada.api.getSnapshot();
  expect(snapshot?.profiles?.circles[0].organizerHouseholdId).toBe(ada.household.id);
});

test('the organizer renames the circle', async ({ server, openDevice }) => {
  const { maya } = await createThreeHouseholds(server);
  const page = await openCircle(await openDevice(maya));

  await pressButtons(page, 'Manage circles', 'Rename circle');
  await page.getByLabel('Circle name').fill('Alder Loop');
  await pressButtons(page, 'Save name');

  await expect(page.getByRole('button', { name: 'Alder Loop' })).toBeVisible();
});

test('the organizer replaces the invite code', async ({ server, openDevice }) => {
  const { maya, circle } = await createThreeHouseholds(server);
  const page = await openCircle(await openDevice(maya));

  await pressButtons(page, 'Manage circles', 'Get a new code', 'Replace code');

  await expect(page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/)).not.toHaveText(
    formatCode(circle.inviteCode!),
  );
});

test('"Share code" shares a sentence, the code and the link', async ({ server, openDevice }) => {
  const { maya, circle } = await createThreeHouseholds(server);
  const page = await openCircle(await openDevice(maya));

  await pressButtons(page, 'Share code');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(
      `Join Alder Street on Yardlight with the code ${formatCode(circle.inviteCode!)}, or open ${circle.inviteUrl}`,
    );
});

test('the QR sheet shows the invitation link', async ({ server, openDevice }) => {
  const { maya, circle } = await createThreeHouseholds(server);
  const page = await openCircle(await openDevice(maya));

  await pressButtons(page, 'Show QR code');

  await expect(page.getByRole('img', { name: `QR code for ${circle.inviteUrl}` })).toBeVisible();
});
