import { createTestMember, createThreeHouseholds, logInAccount } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressButtons } from '../support/controls';
import { expect, test, updateDeviceSettings } from '../support/fixtures';
import { openCircle, openMessages } from '../support/navigation';

for (const seed of ['street', 'full'] as const) {
  test.describe(`${seed} seed`, () => {
    test.use({ serverOptions: { seed } });

    test('thread and recipients', async ({ server, openDevice }) => {
      const page = await openMessages(
        await openDevice(await logInAccount(server, 'maya@example.com')),
      );
      await captureScreen(page, `messages-${seed}`);
      await pressButtons(page, /^To: /);
      await captureScreen(page, `messages-${seed}-recipients`);
    });
  });
}

test('thread states', async ({ server, openDevice }) => {
  const { maya, ada, jo, circle } = await createThreeHouseholds(server);
  const sam = await createTestMember(jo);
  await sam.api.createMessage(circle.id, { text: 'Goodbye' });
  await sam.api.deleteUser();
  await ada.api.createMessage(circle.id, {
    text: 'Rex needs five more minutes.',
    toHouseholdId: maya.household.id,
  });
  const page = await openMessages(await openDevice(maya));
  await page.getByRole('textbox').fill('No hurry, we can wait. '.repeat(13));
  await captureScreen(page, 'messages-too-long');
  await page.getByRole('textbox').fill('No hurry');
  await pressButtons(page, /^Ada: /);
  await captureScreen(page, 'messages-menu');
  await pressButtons(page, 'Close');
  await ada.api.removeCircleHousehold(circle.id, ada.household.id);
  await expect(page.getByText('Choose a recipient')).toBeVisible();
  await captureScreen(page, 'messages-recipient-left');
});

test('reporting, a failed send and a removal', async ({ server, openDevice }) => {
  const { maya, ada, jo, circle } = await createThreeHouseholds(server);
  await jo.api.createMessage(circle.id, { text: 'Selling a lawn mower, barely used.' });
  const page = await openMessages(await openDevice(ada));
  await pressButtons(page, /^Jo: /, 'Report to the organizer');
  await captureScreen(page, 'messages-report');
  await page.route('**/circles/*/messages', route => route.abort());
  await pressButtons(page, 'Cancel', 'Letting Rex out now', 'Send');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await captureScreen(page, 'messages-send-error');
  await maya.api.removeCircleHousehold(circle.id, ada.household.id);
  await expect(page.getByText('You’re no longer in this circle')).toBeVisible();
  await captureScreen(page, 'messages-removed');
});

test('empty thread while offline', async ({ server, openDevice }) => {
  const { maya } = await createThreeHouseholds(server);
  const page = await openMessages(await openDevice(maya));
  await updateDeviceSettings(page, { airplaneMode: true });
  await captureScreen(page, 'messages-empty-offline');
});

test('reports', async ({ server, openDevice }) => {
  const { maya, ada, jo, circle } = await createThreeHouseholds(server);
  const message = await jo.api.createMessage(circle.id, {
    text: 'Selling a lawn mower, barely used. Best offer by Sunday.',
  });
  await ada.api.reportMessage(message.id);
  const page = await openCircle(await openDevice(maya));
  await expect(page.getByText('1 reported message')).toBeVisible();
  await updateDeviceSettings(page, { airplaneMode: true });
  await pressButtons(page, 'Review');
  await captureScreen(page, 'reports-error');
  await updateDeviceSettings(page, { airplaneMode: false });
  await pressButtons(page, 'Try again');
  await expect(page.getByText(message.text)).toBeVisible();
  await captureScreen(page, 'reports');
  await pressButtons(page, 'Dismiss');
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await captureScreen(page, 'reports-empty');
});

test('reports while loading', async ({ server, openDevice }) => {
  const { maya } = await createThreeHouseholds(server);
  const page = await openCircle(await openDevice(maya));
  await page.route('**/reports', () => {});
  await pressButtons(page, 'Manage circles', 'Reported messages');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'reports-loading');
});
