import {
  createLinkedNeighbors,
  createTestHousehold,
  createTestMember,
  letDogOut,
  type Account,
} from '../support/accounts';
import type { DevServer } from '../support/devServer';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/notifications';

const test = baseTest.extend<{ registerDevice(account: Account): Promise<string> }>({
  /** Returns the token that the app registered. */
  async registerDevice({ openRegisteredDevice }, provide) {
    await provide(async account => {
      const page = await openRegisteredDevice(account);
      return page.evaluate(
        () => JSON.parse(localStorage.getItem('1/storage/yardlight.deviceToken')!).data,
      );
    });
  },
});

test.use({ serverOptions: { push: 'fake', startTime: '2027-01-08T23:00:00-08:00' } });

async function listRecipientTokens(server: DevServer, type: string) {
  const pushes = await server.listPushes();
  return pushes.filter(({ payload }) => payload.type === type).map(({ token }) => token);
}

test('acceptance 3: the member who is away is alerted, and the one who pressed is not', async ({
  server,
  openRegisteredDevice,
  registerDevice,
}) => {
  const maya = await createTestHousehold(server);
  const samToken = await registerDevice(await createTestMember(maya));
  const page = await openRegisteredDevice(maya);

  await page.getByRole('button', { name: 'Let out Biscuit' }).click();

  await expect.poll(() => listRecipientTokens(server, 'ownDogOut')).toEqual([samToken]);
});

test('acceptance 10: a removed household no longer receives the alerts of the circle', async ({
  server,
  registerDevice,
}) => {
  const { maya, ada, circle } = await createLinkedNeighbors(server);
  const jo = await createTestHousehold(server, {
    displayName: 'Jo',
    name: 'The Parks',
    dogNames: [],
  });
  await jo.api.joinCircle({ code: circle.inviteCode! });
  await registerDevice(ada);
  const joToken = await registerDevice(jo);

  await maya.api.removeCircleHousehold(circle.id, ada.household.id);
  await letDogOut(maya, maya.dogs.Biscuit.id);
  await maya.api.createMessage(circle.id, { text: 'Biscuit is out' });

  await expect.poll(() => listRecipientTokens(server, 'message')).toEqual([joToken]);
  expect(await listRecipientTokens(server, 'nearbyDogOut')).toEqual([joToken]);
});

test('acceptance 11: at 23:00 only the member without quiet hours is alerted', async ({
  server,
  registerDevice,
}) => {
  const { maya, ada } = await createLinkedNeighbors(server);
  await maya.api.updateUser({ quietStart: '22:00', quietEnd: '07:00' });
  const sam = await createTestMember(maya);
  const mayaToken = await registerDevice(maya);
  const samToken = await registerDevice(sam);

  await letDogOut(ada, ada.dogs.Rex.id);

  // A later alert about her own dog shows that Maya's device is reachable.
  await letDogOut(sam, maya.dogs.Biscuit.id, [ada.dogs.Rex.id]);
  await expect.poll(() => listRecipientTokens(server, 'ownDogOut')).toEqual([mayaToken]);
  expect(await listRecipientTokens(server, 'nearbyDogOut')).toEqual([samToken]);
});
