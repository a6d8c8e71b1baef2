import {
  createLinkedNeighbors,
  createTestHousehold,
  createTestMember,
  letDogOut,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressButtons } from '../support/controls';
import { expect, updateDeviceSettings } from '../support/fixtures';
import { getNotification, test } from '../support/notifications';

test('notification permission', async ({ server, openDevice }) => {
  const page = await openDevice(await createTestHousehold(server), {
    settings: { notifications: 'undetermined' },
  });
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await captureScreen(page, 'notifications-invitation');

  await pressButtons(page, 'Turn on');
  await captureScreen(page, 'notifications-explainer');

  page.on('dialog', dialog => dialog.dismiss());
  await pressButtons(page, 'Turn on notifications');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'notifications-denied');
});

test('notification tray of the preview', async ({ server, openRegisteredDevice }) => {
  const { maya, ada } = await createLinkedNeighbors(server, { dogNames: ['Biscuit', 'Olive'] });
  const sam = await createTestMember(maya);
  const page = await openRegisteredDevice(maya);
  await updateDeviceSettings(page, { isTrayOpen: true });
  await letDogOut(maya, maya.dogs.Biscuit.id);
  await letDogOut(sam, maya.dogs.Olive.id);
  await ada.api.createWaitRequest(ada.dogs.Rex.id);
  await expect(getNotification(page, 'Rex is waiting')).toBeVisible();
  await captureScreen(page, 'notifications-tray');
});
