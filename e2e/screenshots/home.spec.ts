import type { Page } from '@playwright/test';
import {
  bringDogIn,
  createLinkedNeighbors,
  createTestHousehold,
  letDogOut,
  logInAccount,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressButtons } from '../support/controls';
import type { DevServer } from '../support/devServer';
import { expect, test, updateDeviceSettings } from '../support/fixtures';
import { getStatusCard } from '../support/home';

async function captureStatus(page: Page, expectedTitle: string, name: string) {
  await expect(getStatusCard(page)).toContainText(expectedTitle);
  await captureScreen(page, name);
}

async function logInOwner(server: DevServer, email: string, dogName: string) {
  const account = await logInAccount(server, email);
  const snapshot = await account.api.getSnapshot();
  return { ...account, dogId: snapshot!.profiles!.dogs.find(dog => dog.name === dogName)!.id };
}

test.describe('street', () => {
  test.use({ serverOptions: { seed: 'street' } });

  test('home, waiting for a turn', async ({ server, openDevice, advanceClock }) => {
    const ada = await logInOwner(server, 'ada@example.com', 'Rex');
    const page = await openDevice(await logInAccount(server, 'maya@example.com'));
    await captureStatus(page, 'All clear', 'home-clear');
    await letDogOut(ada, ada.dogId);
    await advanceClock(6);
    await captureStatus(page, 'Rex is out', 'home-conflict');
    await pressButtons(page, 'Let out Biscuit');
    await captureScreen(page, 'home-sheet');
    await pressButtons(page, 'Wait and remind me');
    await captureStatus(page, 'Biscuit is next', 'home-waiting');
    await updateDeviceSettings(page, { airplaneMode: true });
    await captureStatus(page, 'Last updated', 'home-waiting-offline');
    await updateDeviceSettings(page, { airplaneMode: false });
    await bringDogIn(ada, ada.dogId);
    await captureStatus(page, 'All clear', 'home-turn');
  });

  test('home, with a dog out', async ({ server, openDevice, advanceClock }) => {
    const sam = await logInOwner(server, 'sam@example.com', 'Biscuit');
    const ada = await logInOwner(server, 'ada@example.com', 'Rex');
    const jo = await logInOwner(server, 'jo@example.com', 'Moose');
    await letDogOut(sam, sam.dogId);
    await advanceClock(8);
    const page = await openDevice(await logInAccount(server, 'maya@example.com'));
    await captureStatus(page, 'Biscuit is out', 'home-out');
    await sam.api.updateDog(sam.dogId, { reactivity: 'high' });
    await captureStatus(page, 'Moose is out too', 'home-reverse-overlap');
    await bringDogIn(jo, jo.dogId);
    await letDogOut(ada, ada.dogId, [sam.dogId]);
    await captureStatus(page, 'Rex is out too', 'home-overlap');
    await bringDogIn(ada, ada.dogId);
    await ada.api.createWaitRequest(ada.dogId);
    await captureStatus(page, 'Rex is waiting', 'home-neighbor-waiting');
    await bringDogIn(sam, sam.dogId);
    await captureStatus(page, 'Rex is next', 'home-neighbor-turn');
    await advanceClock(11);
    await captureStatus(page, 'Rex goes out soon', 'home-plan-soon');
  });

  test('home, updating', async ({ server, openDevice }) => {
    const page = await openDevice(await logInAccount(server, 'maya@example.com'));
    await expect(getStatusCard(page)).toContainText('All clear');
    await page.route('**/sync*', () => {});
    await page.reload();
    await captureStatus(page, 'Checking who’s out', 'home-updating');
  });

  test('home, offline', async ({ server, openDevice }) => {
    const ada = await logInOwner(server, 'ada@example.com', 'Rex');
    await letDogOut(ada, ada.dogId);
    const page = await openDevice(await logInAccount(server, 'maya@example.com'), {
      settings: { uses24HourClock: false },
    });
    await expect(getStatusCard(page)).toContainText('Rex is out');
    await updateDeviceSettings(page, { airplaneMode: true });
    await pressButtons(page, 'Let out Olive');
    await captureStatus(page, 'Last updated', 'home-offline');
    await pressButtons(page, 'Let out Biscuit');
    await captureScreen(page, 'home-sheet-offline');
    await bringDogIn(ada, ada.dogId);
    await updateDeviceSettings(page, { airplaneMode: false });
    await expect(page.getByText('Rex is marked inside')).toBeVisible();
    await captureScreen(page, 'home-sheet-cleared');
  });
});

test.describe('full', () => {
  test.use({ serverOptions: { seed: 'full' } });

  test('home, at every limit', async ({ server, openDevice }) => {
    const page = await openDevice(await logInAccount(server, 'maya@example.com'));
    await captureStatus(page, 'dogs are out', 'home-full');
    await pressButtons(page, 'Let all out');
    await captureScreen(page, 'home-full-sheet');
    await pressButtons(page, 'Ask them');
    await captureScreen(page, 'home-full-ask');
    await pressButtons(page, 'Close');
    await pressButtons(page, 'Go anyway');
    await getStatusCard(page).scrollIntoViewIfNeeded();
    await captureStatus(page, 'out too', 'home-full-out');
    await page.getByRole('button', { name: 'Show more' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'home-full-nearby');
  });
});

test('home, without a circle', async ({ server, openDevice }) => {
  const maya = await createTestHousehold(server, { dogNames: [] });
  const page = await openDevice(maya);
  await expect(page.getByText('No dogs yet')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await maya.api.createDog({ name: 'Biscuit', reactivity: 'medium' });
  await captureStatus(page, 'No neighbors yet', 'home-no-circle');
});

test('home, without a neighbor in range', async ({ server, openDevice }) => {
  const { maya } = await createLinkedNeighbors(server, { distanceM: 800 });
  await captureStatus(await openDevice(maya), 'No neighbors in range', 'home-out-of-range');
});
