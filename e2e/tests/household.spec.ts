import { formatCode } from '../../src/utils/codes';
import { createTestHousehold, createTestMember, type Account } from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openHousehold } from '../support/navigation';

async function getHousehold(account: Account) {
  return (await account.api.getSnapshot())?.profiles?.household;
}

test('a removed member returns to onboarding', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const samPage = await openDevice(await createTestMember(maya));
  await openHousehold(samPage);
  const page = await openDevice(maya);

  await openHousehold(page, 'Options for Sam', 'Remove from household', 'Remove');

  await expect(samPage.getByRole('heading', { name: 'Your household' })).toBeVisible();
});

test('the admin transfers the role and leaves', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const sam = await createTestMember(maya);
  const page = await openDevice(maya);

  await openHousehold(page, 'Leave household', 'Make Sam the admin', 'Leave');

  await expect(page.getByRole('heading', { name: 'Your household' })).toBeVisible();
  expect(await getHousehold(sam)).toMatchObject({ adminUserId: sam.userId });
});

test('deleting the household removes every member', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const sam = await createTestMember(maya);
  const page = await openDevice(maya);

  await openHousehold(page, 'Delete household', 'Delete for everyone');

  await expect(page.getByRole('heading', { name: 'Your household' })).toBeVisible();
  expect(await getHousehold(sam)).toBeUndefined();
});

test('regenerating replaces the displayed invite code', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya);
  const previousCode = page.getByText(formatCode(maya.household.inviteCode!));
  await openHousehold(page);
  await expect(previousCode).toBeVisible();

  await pressButtons(page, 'New invite code', 'Get a new code');

  await expect(previousCode).toBeHidden();
  const household = await getHousehold(maya);
  await expect(page.getByText(formatCode(household!.inviteCode!))).toBeVisible();
});
