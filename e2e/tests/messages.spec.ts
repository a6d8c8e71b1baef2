import { createLinkedNeighbors, createThreeHouseholds, letDogOut } from '../support/accounts';
import { pressButtons } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openCircle, openMessages } from '../support/navigation';

test('acceptance 9: 281 characters disable sending and show 281/280', async ({
  server,
  openDevice,
}) => {
  const { maya } = await createLinkedNeighbors(server);
  const page = await openMessages(await openDevice(maya));
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await page.getByRole('textbox').fill('a'.repeat(280));
  await expect(sendButton).toBeEnabled();

  await page.getByRole('textbox').press('a');

  await expect(page.getByText('281/280')).toBeVisible();
  await expect(sendButton).toBeDisabled();
});

test('a direct message reaches its household and not a third', async ({ server, openDevice }) => {
  const { maya, ada, jo, circle } = await createThreeHouseholds(server);
  const mayaPage = await openMessages(await openDevice(maya));
  const adaPage = await openMessages(await openDevice(ada));
  const joPage = await openMessages(await openDevice(jo));

  await mayaPage.getByRole('textbox').fill('Your gate is open');
  await pressButtons(mayaPage, 'To: Everyone');
  await mayaPage.getByRole('radio', { name: 'The Okafors' }).click();
  await pressButtons(mayaPage, 'Send');

  await expect(
    adaPage.getByRole('button', { name: /Your gate is open.*only to you/ }),
  ).toBeVisible();
  // The later message proves that the third device has synced past the direct one.
  await ada.api.createMessage(circle.id, { text: 'Good morning' });
  await expect(joPage.getByRole('button', { name: 'Ada: Good morning' })).toBeVisible();
  await expect(joPage.getByText('Your gate is open')).toBeHidden();
});

test('a message whose response was lost leaves no draft to send again', async ({
  server,
  openDevice,
}) => {
  const { maya } = await createLinkedNeighbors(server);
  const page = await openMessages(await openDevice(maya));
  await page.route('**/circles/*/messages', async route => {
    await route.fetch();
    await route.abort();
  });

  await pressButtons(page, 'Thanks!', 'Send');

  await expect(page.getByRole('button', { name: 'You: Thanks!' })).toBeVisible();
  await expect(page.getByRole('textbox')).toBeEmpty();
});

test('the organizer deletes a direct message that its recipient reported', async ({
  server,
  openDevice,
}) => {
  const { maya, ada, jo, circle } = await createThreeHouseholds(server);
  await jo.api.createMessage(circle.id, { text: 'Unkind words', toHouseholdId: ada.household.id });
  const adaPage = await openMessages(await openDevice(ada));
  await pressButtons(adaPage, /^Jo: Unkind words/, 'Report to the organizer');
  await expect(adaPage.getByText('The organizer will see this private message')).toBeVisible();
  await pressButtons(adaPage, 'Report message');
  await expect(adaPage.getByRole('button', { name: /Unkind words.*Reported/ })).toBeVisible();

  const mayaPage = await openCircle(await openDevice(maya));
  await pressButtons(mayaPage, 'Review');
  await expect(mayaPage.getByText('Unkind words')).toBeVisible();
  await pressButtons(mayaPage, 'Delete', 'Delete message');

  await expect(mayaPage.getByText('Nothing to review')).toBeVisible();
  await expect(adaPage.getByText('No messages yet')).toBeVisible();
});

test('a message on an older page disappears when it is hidden', async ({ server, openDevice }) => {
  const { maya, ada, jo, circle } = await createThreeHouseholds(server);
  const senders = [ada, jo, maya];
  for (let index = 0; index < 54; index++) {
    await senders[index % senders.length].api.createMessage(circle.id, { text: `Number ${index}` });
  }
  const page = await openMessages(await openDevice(maya));
  const oldestMessage = page.getByRole('button', { name: 'Ada: Number 0,' });
  await page.getByText('Number 53').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(oldestMessage).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [100], timeout: 30_000 });

  await oldestMessage.click();
  await pressButtons(page, 'Hide for me', 'Hide message');

  await expect(page.getByText('Number 0', { exact: true })).toBeHidden();
  await expect(page.getByText('Number 1', { exact: true })).toBeVisible();
});

test('reading the thread clears the unread count', async ({ server, openDevice }) => {
  const { maya, ada, circle } = await createLinkedNeighbors(server);
  await ada.api.createMessage(circle.id, { text: 'Good morning' });
  const page = await openDevice(maya);

  await pressButtons(page, 'Messages, 1 unread', 'Back');

  await expect(page.getByRole('button', { name: 'Messages', exact: true })).toBeVisible();
});

test('"Ask them" addresses the household whose dog is out', async ({ server, openDevice }) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await letDogOut(ada, ada.dogs.Rex.id);
  const page = await openDevice(maya);

  await page.getByText('Let out', { exact: true }).click();
  await pressButtons(page, /^Ask them/, 'Could you wait 10 minutes?', 'Send');

  await expect(
    page.getByRole('button', { name: 'You: Could you wait 10 minutes?, Only The Okafors' }),
  ).toBeVisible();
});
