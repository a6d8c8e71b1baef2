import {
  bringDogIn,
  createLinkedNeighbors,
  createTestHousehold,
  letDogOut,
  type TestHousehold,
} from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, test as baseTest } from '../support/fixtures';
import { getDogCard, getStatusCard, startWaiting } from '../support/home';

const test = baseTest.extend<{ households: Record<'maya' | 'ada' | 'jo', TestHousehold> }>({
  /** Maya's Biscuit, Ada's Rex and Jo's Luna all conflict with each other. Rex is out. */
  async households({ server }, provide) {
    const { maya, ada, circle } = await createLinkedNeighbors(server);
    const jo = await createTestHousehold(server, {
      displayName: 'Jo',
      name: 'The Parks',
      dogNames: ['Luna'],
      distanceM: 120,
    });
    await jo.api.joinCircle({ code: circle.inviteCode! });
    for (const dog of [maya.dogs.Biscuit, ada.dogs.Rex]) {
      await jo.api.createTriggerLink({ fromDogId: jo.dogs.Luna.id, toDogId: dog.id });
    }
    await letDogOut(ada, ada.dogs.Rex.id);
    await provide({ maya, ada, jo });
  },
});

test('a wait shows on both households’ status cards', async ({
  households: { maya, ada },
  openDevice,
}) => {
  const page = await openDevice(maya);
  const adaPage = await openDevice(ada);

  await startWaiting(page, 'Biscuit');

  await expect(getStatusCard(page)).toContainText('Biscuit is next');
  await expect(getDogCard(page, 'Biscuit')).toContainText('Inside · waiting');
  await expect(getStatusCard(adaPage)).toContainText('Biscuit is waiting');
});

test('the oldest request is told first, and the other sees who is next', async ({
  households: { maya, ada, jo },
  openDevice,
}) => {
  const page = await openDevice(maya);
  const joPage = await openDevice(jo);
  await startWaiting(page, 'Biscuit');
  await startWaiting(joPage, 'Luna');

  await bringDogIn(ada, ada.dogs.Rex.id);

  await expect(getStatusCard(page)).toContainText(/All clear.*It’s your turn/);
  await expect(joPage.getByText('All quiet')).toBeVisible();
  await expect(getStatusCard(joPage)).toContainText(/Biscuit is next.*Luna is after Biscuit/);
});

test('taking the turn makes the following dog next', async ({
  households: { maya, ada, jo },
  openDevice,
}) => {
  await maya.api.createWaitRequest(maya.dogs.Biscuit.id);
  await jo.api.createWaitRequest(jo.dogs.Luna.id);
  await bringDogIn(ada, ada.dogs.Rex.id);
  const page = await openDevice(maya);

  await pressButtons(page, 'Let out');

  await expect(getStatusCard(page)).toContainText('Luna is waiting');
  await expect(getStatusCard(await openDevice(jo))).toContainText('Luna is next');
});

test('an unused turn passes on after 2 minutes', async ({
  households: { maya, ada, jo },
  openDevice,
  advanceClock,
}) => {
  await jo.api.createWaitRequest(jo.dogs.Luna.id);
  const page = await openDevice(maya);
  await startWaiting(page, 'Biscuit');
  await bringDogIn(ada, ada.dogs.Rex.id);

  await advanceClock(2);

  await expect(getStatusCard(page)).toContainText(/All clear.*It’s your turn/);
  await expect(getStatusCard(await openDevice(jo))).toContainText('Biscuit is next');
});

test('"Stop waiting" moves the following dog up', async ({
  households: { maya, jo },
  openDevice,
}) => {
  await maya.api.createWaitRequest(maya.dogs.Biscuit.id);
  const joPage = await openDevice(jo);
  await startWaiting(joPage, 'Luna');
  await expect(getStatusCard(joPage)).toContainText('Biscuit is next');
  const page = await openDevice(maya);

  await pressButtons(page, 'Stop waiting');

  await expect(getStatusCard(page)).toContainText('Rex is out');
  await expect(getStatusCard(joPage)).toContainText('Luna is next');
});

test('a request expires after 10 minutes', async ({
  households: { maya, ada },
  openDevice,
  advanceClock,
}) => {
  const page = await openDevice(maya);
  await startWaiting(page, 'Biscuit');
  const adaPage = await openDevice(ada);
  await expect(getStatusCard(adaPage)).toContainText('Biscuit is waiting');

  await advanceClock(10);

  await expect(getStatusCard(page)).toContainText('Rex is out');
  await expect(getStatusCard(adaPage)).toContainText('nobody is waiting');
});

test('after an auto-return the dog is only probably inside', async ({
  households: { maya },
  openDevice,
  advanceClock,
}) => {
  await advanceClock(25);
  const page = await openDevice(maya);
  await startWaiting(page, 'Biscuit');

  await advanceClock(5);

  await expect(getStatusCard(page)).toContainText(/All clear.*probably inside/);
});
