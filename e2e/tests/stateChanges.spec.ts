import type { Page } from '@playwright/test';
import { createLinkedNeighbors, createTestMember, letDogOut } from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, test, updateDeviceSettings } from '../support/fixtures';
import { getDogCard, getStatusCard } from '../support/home';

const STATE_CHANGE_URL = '**/dogs/*/state';
/** The app adds its estimated offset from the server's clock to the time of a press. */
const MAX_CLOCK_CORRECTION_MS = 5_000;

/** Holds the page's state change requests until the returned function is called. */
async function holdStateChanges(page: Page) {
  let releaseRequests!: () => void;
  const released = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(STATE_CHANGE_URL, async route => {
    await released;
    await route.continue();
  });
  return releaseRequests;
}

/** Stops the page's timers, the poll among them. */
async function pauseClock(page: Page, time: Date) {
  // pauseAt fails if a running clock has already passed time.
  await page.clock.setFixedTime(time);
  await page.clock.pauseAt(time);
}

test('acceptance 2: a let-out starts at 0:00 and reaches a second member', async ({
  server,
  openDevice,
}) => {
  const { maya } = await createLinkedNeighbors(server);
  const samPage = await openDevice(await createTestMember(maya));
  const mayaPage = await openDevice(maya);
  await expect(getDogCard(samPage, 'Biscuit')).toContainText('Inside');
  await expect(getDogCard(mayaPage, 'Biscuit')).toContainText('Inside');
  await mayaPage.clock.setFixedTime(await server.getTime());

  await pressButtons(mayaPage, 'Let out Biscuit');

  await expect(mayaPage.getByRole('timer')).toHaveText('0:00');
  await expect(getDogCard(mayaPage, 'Biscuit')).toContainText('Out · You');
  await expect(getDogCard(samPage, 'Biscuit')).toContainText('Out · Maya', { timeout: 10_000 });
});

test('acceptance 6: a dog returns automatically after autoReturnMin', async ({
  server,
  openDevice,
  advanceClock,
}) => {
  const { maya } = await createLinkedNeighbors(server);
  await maya.api.updateUser({ autoReturnMin: 10 });
  const page = await openDevice(maya);
  const acknowledgement = page.waitForResponse(STATE_CHANGE_URL);
  await pressButtons(page, 'Let out Biscuit');
  await acknowledgement;

  await advanceClock(10);

  await expect(getDogCard(page, 'Biscuit')).toContainText('Inside');
  expect((await maya.api.listOutings()).items).toMatchObject([{ endReason: 'auto' }]);
});

test('acceptance 8: an offline bring-in is pending, then ends the outing at the time of the press', async ({
  server,
  openDevice,
  advanceClock,
}) => {
  const { maya } = await createLinkedNeighbors(server);
  await letDogOut(maya, maya.dogs.Biscuit.id);
  const page = await openDevice(maya);
  await expect(getDogCard(page, 'Biscuit')).toContainText('Out');
  await updateDeviceSettings(page, { airplaneMode: true });
  await advanceClock(3);
  const pressTime = await server.getTime();
  await page.clock.setFixedTime(pressTime);

  await pressButtons(page, 'Bring in Biscuit');

  await expect(getDogCard(page, 'Biscuit')).toContainText(/Inside.*Pending/);
  await page.clock.setSystemTime(await server.advanceClock(5 * 60));
  const request = page.waitForRequest(STATE_CHANGE_URL);
  await updateDeviceSettings(page, { airplaneMode: false });
  await expect(page.getByText('Pending')).toBeHidden();
  const [outing] = (await maya.api.listOutings()).items;
  const endedAt = Date.parse(outing.endedAt!);
  expect(endedAt).toBe(Date.parse((await request).postDataJSON().at));
  expect(Math.abs(endedAt - pressTime.getTime())).toBeLessThan(MAX_CLOCK_CORRECTION_MS);
});

test('acceptance 12: two simultaneous bring-ins end one outing without an error', async ({
  server,
  openDevice,
}) => {
  const { maya } = await createLinkedNeighbors(server);
  await letDogOut(maya, maya.dogs.Biscuit.id);
  await server.advanceClock(60);
  const pages = [await openDevice(maya), await openDevice(await createTestMember(maya))];
  const releaseFunctions = await Promise.all(pages.map(holdStateChanges));
  for (const page of pages) {
    await pressButtons(page, 'Bring in Biscuit');
    await expect(page.getByText('Pending')).toBeVisible();
  }

  releaseFunctions.forEach(releaseRequests => releaseRequests());

  for (const page of pages) {
    await expect(page.getByText('Pending')).toBeHidden();
    await expect(getDogCard(page, 'Biscuit')).toContainText('Inside');
    expect(await page.getByRole('alert').count()).toBe(0);
  }
  expect((await maya.api.listOutings()).items).toMatchObject([{ endReason: 'manual' }]);
});

test('a press changes the card while its request is held', async ({ server, openDevice }) => {
  const { maya } = await createLinkedNeighbors(server);
  const page = await openDevice(maya);
  await holdStateChanges(page);

  await pressButtons(page, 'Let out Biscuit');

  await expect(getDogCard(page, 'Biscuit')).toContainText('Out · You');
  const snapshot = await maya.api.getSnapshot();
  expect(snapshot?.dogStatus?.dogStates[maya.dogs.Biscuit.id].state).toBe('inside');
});

test("a neighbor's let-out arrives through the socket while the poll is stopped", async ({
  server,
  openDevice,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  const page = await openDevice(maya);
  const adaPage = await openDevice(ada);
  await expect(getStatusCard(page)).toContainText('All clear');
  await pauseClock(page, await server.getTime());

  await pressButtons(adaPage, 'Let out Rex');

  await expect(getStatusCard(page)).toContainText('Rex is out');
});

test('the app opens from its cache with no network and keeps its queue', async ({
  server,
  openDevice,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  const page = await openDevice(maya);
  await expect(getStatusCard(page)).toContainText('All clear');
  await updateDeviceSettings(page, { airplaneMode: true });
  await pressButtons(page, 'Let out Biscuit');
  await expect(page.getByText('Pending')).toBeVisible();

  await page.reload();

  await expect(getStatusCard(page)).toContainText(/Last updated 7:4\d/);
  await expect(getDogCard(page, 'Biscuit')).toContainText(/Out.*Pending/);
  await updateDeviceSettings(page, { airplaneMode: false });
  await expect(getStatusCard(await openDevice(ada))).toContainText('Biscuit is out');
});
