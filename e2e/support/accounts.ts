import { randomUUID } from 'node:crypto';
import type { Api } from '../../src/services/api';
import type { Dog } from '../../src/types/api';
import { PASSWORD, TIME_ZONE, type DevServer } from './devServer';

const ORIGIN = { latitude: 45.5231, longitude: -122.6412 };
const METERS_PER_LATITUDE_DEGREE = 111_195;
export const ADA = { displayName: 'Ada', name: 'The Okafors', dogNames: ['Rex'] };

export interface Account {
  email: string;
  token: string;
  userId: string;
  api: Api;
  server: DevServer;
}

export type TestHousehold = Awaited<ReturnType<typeof createTestHousehold>>;

/** Signs in to an existing account, such as a seeded one. */
export async function logInAccount(server: DevServer, email: string): Promise<Account> {
  const session = await server.createClient().logIn({ email, password: PASSWORD });
  return { ...session, email, server, api: server.createClient(session.token) };
}

export async function createTestAccount(server: DevServer, displayName: string): Promise<Account> {
  const email = `${displayName.toLowerCase()}@example.com`;
  const session = await server.createClient().signUp({ email, password: PASSWORD });
  const api = server.createClient(session.token);
  await api.updateUser({ displayName, timeZone: TIME_ZONE });
  return { ...session, email, server, api };
}

/** Returns the admin's account with its household, and its dogs keyed by name. */
export async function createTestHousehold(
  server: DevServer,
  { displayName = 'Maya', name = 'The Lindqvists', dogNames = ['Biscuit'], distanceM = 0 } = {},
) {
  const account = await createTestAccount(server, displayName);
  const household = await account.api.createHousehold({
    name,
    homeLat: ORIGIN.latitude + distanceM / METERS_PER_LATITUDE_DEGREE,
    homeLng: ORIGIN.longitude,
    timeZone: TIME_ZONE,
  });
  const dogs: Record<string, Dog> = {};
  for (const dogName of dogNames) {
    dogs[dogName] = await account.api.createDog({ name: dogName, reactivity: 'medium' });
  }
  return { ...account, household, dogs };
}

export async function createTestMember(admin: TestHousehold, displayName = 'Sam') {
  const account = await createTestAccount(admin.server, displayName);
  await account.api.joinHousehold({ code: admin.household.inviteCode! });
  return account;
}

export async function createTestCircle(organizer: Account, ...neighbors: Account[]) {
  const circle = await organizer.api.createCircle({ name: 'Alder Street' });
  for (const neighbor of neighbors) {
    await neighbor.api.joinCircle({ code: circle.inviteCode! });
  }
  return circle;
}

/** Maya's Biscuit has a trigger link to Ada's Rex. Maya organizes their circle. */
export async function createLinkedNeighbors(
  server: DevServer,
  { distanceM = 50, dogNames = ['Biscuit'] } = {},
) {
  const maya = await createTestHousehold(server, { dogNames });
  const ada = await createTestHousehold(server, { ...ADA, distanceM });
  const circle = await createTestCircle(maya, ada);
  await maya.api.createTriggerLink({ fromDogId: maya.dogs.Biscuit.id, toDogId: ada.dogs.Rex.id });
  return { maya, ada, circle };
}

export async function letDogOut(
  { api, server }: Account,
  dogId: string,
  acknowledgedDogIds: string[] = [],
) {
  const at = (await server.getTime()).toISOString();
  return api.changeDogState(dogId, {
    expected: 'inside',
    target: 'out',
    at,
    outingId: randomUUID(),
    acknowledgedDogIds,
  });
}

export async function bringDogIn({ api, server }: Account, dogId: string) {
  const at = (await server.getTime()).toISOString();
  return api.changeDogState(dogId, { expected: 'out', target: 'inside', at });
}

/** Maya organizes Alder Street. Ada (Rex) joined it before Jo (Moose). There are no trigger links. */
export async function createThreeHouseholds(server: DevServer) {
  const maya = await createTestHousehold(server);
  const ada = await createTestHousehold(server, { ...ADA, distanceM: 50 });
  const jo = await createTestHousehold(server, {
    displayName: 'Jo',
    name: 'Corner House',
    dogNames: ['Moose'],
    distanceM: 400,
  });
  return { maya, ada, jo, circle: await createTestCircle(maya, ada, jo) };
}
