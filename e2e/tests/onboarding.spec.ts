import {
  createTestAccount,
  createTestCircle,
  createTestHousehold,
  createTestMember,
} from '../support/accounts';
import { pressButtons, submitField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getDogCard } from '../support/home';
import { panMap, selectMode, signUpWithHousehold } from '../support/onboarding';

test('a new user who skips the circle reaches Home', async ({ openDevice }) => {
  const page = await openDevice();
  await signUpWithHousehold(page);

  await pressButtons(page, 'Skip for now');

  await expect(page.getByText('Join or create a neighbor circle')).toBeVisible();
});

test('onboarding resumes after a restart', async ({ openDevice }) => {
  const page = await openDevice();
  await signUpWithHousehold(page);

  await page.reload();

  await expect(page.getByLabel('Step 3 of 3')).toBeVisible();
});

test('joining a household that has a circle leads to its dogs', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  await createTestCircle(maya);
  const page = await openDevice(await createTestAccount(server, 'Sam'));
  await selectMode(page, 'Join a household');

  await submitField(page, 'Household code', maya.household.inviteCode!.toLowerCase());

  await expect(getDogCard(page, 'Biscuit')).toContainText('Inside');
});

test('the pin is placed by hand when location is denied', async ({ server, openDevice }) => {
  const maya = await createTestAccount(server, 'Maya');
  const page = await openDevice(maya, { settings: { location: 'denied' } });
  await submitField(page, 'Household name', 'The Lindqvists');
  await pressButtons(page, 'Use my location');
  await expect(page.getByText('Location is off for Yardlight')).toBeVisible();

  await panMap(page);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  while (await page.getByText('Zoom in until you can see your street').isVisible()) {
    await pressButtons(page, 'Zoom in');
  }
  await pressButtons(page, 'Continue');

  await expect(page.getByLabel('Step 3 of 3')).toBeVisible();
  expect((await maya.api.getSnapshot())?.profiles?.household).toMatchObject({
    homeLat: expect.closeTo(45.5, 0),
    homeLng: expect.closeTo(-122.6, 0),
  });
});

test('a removed member lands in onboarding with an explanation', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const sam = await createTestMember(maya);
  const page = await openDevice(sam);
  await expect(getDogCard(page, 'Biscuit')).toBeVisible();

  await maya.api.removeMember(maya.household.id, sam.userId);

  await expect(page.getByText('The admin removed you from your household')).toBeVisible();
});
