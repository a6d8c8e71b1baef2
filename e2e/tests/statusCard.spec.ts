import {
  bringDogIn,
  createLinkedNeighbors,
  letDogOut,
  type TestHousehold,
} from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, test as baseTest } from '../support/fixtures';
import { getDogCard, getStatusCard } from '../support/home';

const test = baseTest.extend<{ households: Record<'maya' | 'ada', TestHousehold> }>({
  /** Of Maya's Biscuit and Olive, only Biscuit conflicts with Ada's Rex. */
  async households({ server }, provide) {
    await provide(await createLinkedNeighbors(server, { dogNames: ['Biscuit', 'Olive'] }));
  },
});

test('the dog cards keep their position when a conflicting dog goes out', async ({
  households: { maya, ada },
  openDevice,
}) => {
  const page = await openDevice(maya);
  await expect(getStatusCard(page)).toContainText('All clear');
  const expectedBox = await getDogCard(page, 'Olive').boundingBox();

  await letDogOut(ada, ada.dogs.Rex.id);

  await expect(getStatusCard(page)).toContainText('Rex is out');
  expect(await getDogCard(page, 'Olive').boundingBox()).toEqual(expectedBox);
});

test('one press on the amber card joins the wait queue', async ({
  households: { maya, ada },
  openDevice,
}) => {
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openDevice(maya);

  await page.getByRole('button', { name: 'Wait and remind me' }).click();

  await expect(getStatusCard(await openDevice(ada))).toContainText('Biscuit is waiting');
});

test('a bring-in shows the waiting neighbor’s turn while the sync is stalled', async ({
  households: { maya, ada },
  openDevice,
}) => {
  await letDogOut(maya, maya.dogs.Biscuit.id);
  await ada.api.createWaitRequest(ada.dogs.Rex.id);
  const page = await openDevice(maya);
  await expect(getStatusCard(page)).toContainText('Rex is waiting');
  await page.route('**/sync*', () => {});

  await pressButtons(page, 'Bring in Biscuit');

  await expect(getStatusCard(page)).toContainText('Rex is next');
});

test('a press on "Go anyway" lets the dog out when the conflict ends during it', async ({
  households: { maya, ada },
  openDevice,
}) => {
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openDevice(maya);
  await pressButtons(page, 'Let out Biscuit');
  await page.getByRole('button', { name: 'Go anyway' }).hover({ position: { x: 40, y: 27 } });

  await page.mouse.down();
  await bringDogIn(ada, ada.dogs.Rex.id);
  await expect(page.getByRole('dialog')).toContainText('Rex is marked inside');
  await page.mouse.up();

  await expect(getStatusCard(page)).toContainText('Biscuit is out');
});
