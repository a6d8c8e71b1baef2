import { bringDogIn, createLinkedNeighbors, letDogOut } from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getDogCard, getStatusCard } from '../support/home';
import { createTestPlan } from '../support/plans';

test('acceptance 4: the conflict sheet lists a trigger dog 150 m away', async ({
  server,
  openDevice,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server, { distanceM: 150 });
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openDevice(maya);

  await pressButtons(page, 'Let out Biscuit');

  const sheet = page.getByRole('dialog', { name: 'Rex is outside right now' });
  await expect(sheet).toContainText('The Okafors · 100–300 m');
  await expect(sheet).toContainText('Biscuit reacts');
});

test('acceptance 5: a trigger dog 800 m away is neither a conflict nor nearby', async ({
  server,
  openDevice,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server, { distanceM: 800 });
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openDevice(maya);
  const response = page.waitForResponse('**/dogs/*/state');

  await pressButtons(page, 'Let out Biscuit');

  expect((await response).status()).toBe(200);
  await expect(getDogCard(page, 'Biscuit')).toContainText('Out');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Nearby now' })).toBeVisible();
  await expect(page.getByText('Rex')).toBeHidden();
});

test('the open sheet offers "Let out" when the dog comes in', async ({ server, openDevice }) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openDevice(maya);
  await pressButtons(page, 'Let out Biscuit');

  await bringDogIn(ada, ada.dogs.Rex.id);

  await expect(page.getByRole('dialog')).toContainText('Rex is marked inside');
  await pressButtons(page, 'Let out');
  await expect(getStatusCard(page)).toContainText('Biscuit is out');
});

test('both dogs go out through one sheet, and come in with one press', async ({
  server,
  openDevice,
  advanceClock,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server, { dogNames: ['Biscuit', 'Olive'] });
  await maya.api.createTriggerLink({ fromDogId: maya.dogs.Olive.id, toDogId: ada.dogs.Rex.id });
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openDevice(maya);
  const adaPage = await openDevice(ada);

  await pressButtons(page, 'Let both out');
  await pressButtons(page, 'Go anyway');
  await expect(getStatusCard(adaPage)).toContainText('Biscuit and Olive are out too');
  await advanceClock(2);
  await pressButtons(page, 'Bring both in');

  const expectedOuting = { endReason: 'manual', overlapOverridden: true };
  await expect
    .poll(async () => (await maya.api.listOutings()).items)
    .toMatchObject([expectedOuting, expectedOuting]);
});

test('the expected return shows until it has passed', async ({
  server,
  openDevice,
  advanceClock,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  for (const durationMin of [8, 10, 20]) {
    await letDogOut(ada, ada.dogs.Rex.id);
    await advanceClock(durationMin);
    await bringDogIn(ada, ada.dogs.Rex.id);
  }
  await letDogOut(ada, ada.dogs.Rex.id);
  await advanceClock(6);
  const page = await openDevice(maya);
  await expect(getStatusCard(page)).toContainText('Usually back inside in about 4 min.');

  await advanceClock(5);

  await expect(getStatusCard(page)).toContainText('A short wait keeps things calm.');
});

test('the status card mentions a conflicting plan, and warns 10 minutes before it', async ({
  server,
  openDevice,
  advanceClock,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await createTestPlan(ada, 'Rex', { startTime: '08:10' });
  const page = await openDevice(maya);
  await expect(getStatusCard(page)).toContainText(/All clear.*Rex plans to go out at 8:10/);

  await advanceClock(19);

  await expect(getStatusCard(page)).toContainText('Rex goes out soon');
});
