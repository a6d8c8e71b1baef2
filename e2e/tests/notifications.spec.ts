import {
  bringDogIn,
  createLinkedNeighbors,
  createTestHousehold,
  createTestMember,
  letDogOut,
  type Account,
} from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, updateDeviceSettings } from '../support/fixtures';
import { startWaiting } from '../support/home';
import {
  getNotification,
  isPushEnabled,
  pressNotificationButton,
  test,
} from '../support/notifications';
import { createTestPlan } from '../support/plans';

async function listOutingStates({ api }: Account) {
  return (await api.listOutings()).items.map(outing => outing.endReason ?? 'open');
}

test('acceptance 3: the alert reaches a banner through the production sender', async ({
  server,
  openRegisteredDevice,
}) => {
  const maya = await createTestHousehold(server);
  const samPage = await openRegisteredDevice(await createTestMember(maya));

  await letDogOut(maya, maya.dogs.Biscuit.id);

  await expect(getNotification(samPage, 'Biscuit is out')).toContainText('Maya');
});

test('"Bring in" on a banner ends the outing', async ({ server, openRegisteredDevice }) => {
  const maya = await createTestHousehold(server);
  const samPage = await openRegisteredDevice(await createTestMember(maya));
  await letDogOut(maya, maya.dogs.Biscuit.id);

  await pressNotificationButton(samPage, 'Biscuit is out', 'Bring in');

  await expect.poll(() => listOutingStates(maya)).toEqual(['manual']);
});

test('"Still out" on a banner postpones the auto-return', async ({
  server,
  openRegisteredDevice,
  advanceClock,
}) => {
  const maya = await createTestHousehold(server);
  await letDogOut(maya, maya.dogs.Biscuit.id);
  const page = await openRegisteredDevice(maya);
  await advanceClock(25);

  const acknowledgement = page.waitForResponse('**/extend');
  await pressNotificationButton(page, 'Still out?', 'Still out');
  await acknowledgement;
  await advanceClock(10);

  expect(await listOutingStates(maya)).toEqual(['open']);
});

test('"Let out" on "All clear" lets the waiting dog out', async ({
  server,
  openRegisteredDevice,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openRegisteredDevice(maya);
  await startWaiting(page, 'Biscuit');
  await bringDogIn(ada, ada.dogs.Rex.id);

  await pressNotificationButton(page, 'All clear', 'Let out');

  await expect.poll(() => listOutingStates(maya)).toEqual(['open']);
});

test('after 10 minutes of waiting, "Check again" reopens the conflict sheet', async ({
  server,
  openRegisteredDevice,
  advanceClock,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openRegisteredDevice(maya);
  await startWaiting(page, 'Biscuit');
  await advanceClock(10);

  await pressNotificationButton(page, 'Still waiting?', 'Check again');

  await expect(page.getByRole('button', { name: 'Go anyway' })).toBeVisible();
});

test('"Let out" on a plan reminder opens the conflict sheet from another tab', async ({
  server,
  openRegisteredDevice,
  advanceClock,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await createTestPlan(maya, 'Biscuit', { startTime: '08:00' });
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openRegisteredDevice(maya);
  await page.getByRole('tab', { name: 'Household' }).click();
  await advanceClock(13);

  await pressNotificationButton(page, 'Biscuit goes out', 'Let out');

  await expect(page.getByRole('button', { name: 'Go anyway' })).toBeVisible();
  expect(await listOutingStates(maya)).toEqual([]);
});

test('two dogs go out and come back in three presses, opening the app included', async ({
  server,
  openDevice,
}) => {
  const maya = await createTestHousehold(server, { dogNames: ['Biscuit', 'Olive'] });

  const page = await openDevice(maya);
  await pressButtons(page, 'Let both out');
  await page.clock.fastForward(1_000);
  await updateDeviceSettings(page, { isTrayOpen: true });
  await pressNotificationButton(page, 'Biscuit and Olive are outside', 'Bring both in');

  await expect.poll(() => listOutingStates(maya)).toEqual(['manual', 'manual']);
});

test('a nearby alert leaves the tray when the dog comes in', async ({
  server,
  openRegisteredDevice,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  const page = await openRegisteredDevice(maya);
  await updateDeviceSettings(page, { isTrayOpen: true });
  await letDogOut(ada, ada.dogs.Rex.id);
  await expect(getNotification(page, 'Rex is out nearby')).toBeVisible();

  await bringDogIn(ada, ada.dogs.Rex.id);

  await expect(page.getByText('No notifications')).toBeVisible();
});

test('pressing the banner of a message opens its thread', async ({
  server,
  openRegisteredDevice,
}) => {
  const { maya, ada, circle } = await createLinkedNeighbors(server);
  const page = await openRegisteredDevice(maya);
  await ada.api.createMessage(circle.id, { text: 'The gate is open' });

  await getNotification(page, 'Ada').getByText('The gate is open').click();

  await expect(page.getByRole('button', { name: 'Thanks!' })).toBeVisible();
  await expect(page.getByText('The gate is open')).toBeVisible();
});

test('allowing notifications from the explainer registers the device', async ({
  server,
  openDevice,
}) => {
  const maya = await createTestHousehold(server);
  const page = await openDevice(maya, { settings: { notifications: 'undetermined' } });
  page.on('dialog', dialog => dialog.accept());
  await pressButtons(page, 'Turn on');
  expect(await isPushEnabled(maya)).toBe(false);

  await pressButtons(page, 'Turn on notifications');

  await expect.poll(() => isPushEnabled(maya)).toBe(true);
});

test('the denied banner clears once notifications are allowed in the settings', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(await createTestHousehold(server), {
    settings: { notifications: 'denied' },
  });
  const banner = page.getByText('nearby alerts will not arrive');
  await expect(banner).toBeVisible();

  await updateDeviceSettings(page, { notifications: 'granted' });

  await expect(banner).toBeHidden();
});
