import {
  bringDogIn,
  createLinkedNeighbors,
  createTestHousehold,
  letDogOut,
  type TestHousehold,
} from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openHousehold } from '../support/navigation';

async function recordOuting(household: TestHousehold, durationSeconds: number) {
  await letDogOut(household, household.dogs.Biscuit.id);
  await household.server.advanceClock(durationSeconds);
  await bringDogIn(household, household.dogs.Biscuit.id);
}

for (const [firstName, secondName] of [
  ['Biscuit', 'Rex'],
  ['Rex', 'Biscuit'],
] as const) {
  test(`Biscuit’s outing is overlapped when ${secondName} went out second`, async ({
    server,
    openDevice,
  }) => {
    const { maya, ada } = await createLinkedNeighbors(server);
    const owners = { Biscuit: maya, Rex: ada };
    const dogs = { ...maya.dogs, ...ada.dogs };
    await letDogOut(owners[firstName], dogs[firstName].id);
    await server.advanceClock(60);
    await letDogOut(owners[secondName], dogs[secondName].id, [dogs[firstName].id]);
    await server.advanceClock(300);
    await bringDogIn(maya, dogs.Biscuit.id);
    await bringDogIn(ada, dogs.Rex.id);
    const page = await openDevice(maya);

    await openHousehold(page, 'Activity');

    await expect(page.getByLabel('Friday: 0 calm, 1 overlapped')).toBeVisible();
    await expect(page.getByText('Overlap', { exact: true })).toBeVisible();
  });
}

test('an outing under 15 seconds is omitted', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  await recordOuting(maya, 540);
  await recordOuting(maya, 1);
  const page = await openDevice(maya);

  await pressButtons(page, /1 of 1 outing was calm/);

  await expect(page.getByText(/^Biscuit · /)).toHaveText(['Biscuit · 9 min']);
});

test('scrolling loads older pages', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server);
  await recordOuting(maya, 540);
  while (!(await maya.api.listOutings()).nextCursor) {
    await recordOuting(maya, 60);
  }
  const page = await openDevice(maya);
  await openHousehold(page, 'Activity');

  await page.getByText('Biscuit · 1 min').last().scrollIntoViewIfNeeded();

  await expect(page.getByText('Biscuit · 9 min')).toBeVisible();
});
