import { ADA, createTestAccount, createTestCircle, createTestHousehold } from '../support/accounts';
import { pressButtons, submitField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { expectHome } from '../support/home';
import { selectMode, signUpWithHousehold } from '../support/onboarding';

test('the link on the server’s page is kept through a restart and sign-up', async ({
  server,
  openDevice,
  page: invitationPage,
}) => {
  const ada = await createTestHousehold(server, ADA);
  const circle = await createTestCircle(ada);
  await invitationPage.goto(circle.inviteUrl!);
  const link = await invitationPage
    .getByRole('link', { name: 'Open in Yardlight' })
    .getAttribute('href');
  const page = await openDevice(undefined, { link: link! });
  await expect(page.getByText('You’re invited to a circle')).toBeVisible();
  const urlWithoutLink = new URL(page.url());
  urlWithoutLink.searchParams.delete('link');
  await page.goto(urlWithoutLink.href);
  await signUpWithHousehold(page);

  await pressButtons(page, 'Join circle');

  await expectHome(page, 'Maya');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await ada.api.getSnapshot())?.profiles?.neighbors).toMatchObject([
    { name: 'The Lindqvists' },
  ]);
});

test('an accepted invitation leads to marking trigger dogs', async ({ server, openDevice }) => {
  const circle = await createTestCircle(await createTestHousehold(server, ADA));
  const maya = await createTestHousehold(server, { distanceM: 50 });
  const page = await openDevice(maya, { link: `yardlight://join/circle/${circle.inviteCode}` });

  await pressButtons(page, 'Join circle');

  await expect(page.getByRole('heading', { name: 'My dog reacts to this dog' })).toBeVisible();
});

test('a pasted invitation works like its code', async ({ server, openDevice }) => {
  const { household } = await createTestHousehold(server);
  const page = await openDevice(await createTestAccount(server, 'Sam'));
  await selectMode(page, 'Join a household');

  await submitField(page, 'Household code', `Join us on Yardlight: ${household.inviteUrl}`);

  await expect(page.getByLabel('Step 3 of 3')).toBeVisible();
});

test('a circle created from Home opens with its invitation', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server));
  await pressButtons(page, 'Create a circle');

  await submitField(page, 'Circle name', 'Birch Lane');

  await expect(page.getByRole('button', { name: 'Share code' })).toBeVisible();
});
