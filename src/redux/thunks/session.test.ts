import { advanceClock, createTestRuntime, SESSION_TOKEN } from '../../../test/createTestRuntime';
import { createDeferred, createProblemResponse } from '../../../test/fakes/fakeServer';
import { createOwnOutState, createUser } from '../../../test/fixtures/records';
import { createNewUserSnapshot, createSnapshot } from '../../../test/fixtures/snapshot';
import { selectHasSnapshot, selectIsOnline } from '../selectors/connection';
import { selectAppearance, selectPendingInvitation } from '../selectors/preferences';
import { selectQueueEntries } from '../selectors/queue';
import { selectPasswordPrompt, selectSessionStatus } from '../selectors/session';
import {
  appearanceChanged,
  invitationReceived,
  messageDraftChanged,
} from '../slices/preferencesSlice';
import { deleteAccount, signInWithCode, signInWithPassword, signOut, signUp } from './session';
import { letDogsOut } from './stateChanges';

const BISCUIT_STATE = 'POST /dogs/biscuit/state';
const LOG_OUT = 'POST /auth/logout';
const UNAUTHENTICATED = createProblemResponse(401, 'unauthenticated');
const CREDENTIALS = { email: 'maya@example.com', password: 'correct horse' };

async function signInAs({ store, server }, userId) {
  server.setResponse('POST /auth/login', { body: { token: 'new-token', userId } });
  await store.dispatch(signInWithPassword(CREDENTIALS));
  await advanceClock();
}

async function expireSessionWithQueue() {
  const fixture = await createTestRuntime({
    responses: { [BISCUIT_STATE]: { body: createOwnOutState() } },
  });
  fixture.server.setResponseOnce(BISCUIT_STATE, UNAUTHENTICATED);
  fixture.store.dispatch(letDogsOut(['biscuit']));
  await advanceClock();
  return fixture;
}

function serializeLocalData({ store, platform }) {
  return JSON.stringify([store.getState(), ...platform.storage.items.values()]);
}

describe('sign-in', () => {
  test('keeps the token in the token store only', async () => {
    const fixture = await createTestRuntime({ isSignedIn: false });

    await signInAs(fixture, 'maya');

    expect(await fixture.platform.tokenStore.getToken()).toBe('new-token');
    expect(serializeLocalData(fixture)).not.toContain('new-token');
  });

  test('keeps a pending invitation through a restart and a sign-up', async () => {
    const invitation = { kind: 'circle', code: 'K7MQ4XPD' };
    const responses = { 'POST /auth/signup': { body: { token: 'new-token', userId: 'maya' } } };
    const fixture = await createTestRuntime({ isSignedIn: false, responses });
    fixture.store.dispatch(invitationReceived(invitation));

    const { store } = await fixture.restartRuntime();
    await store.dispatch(signUp(CREDENTIALS));

    expect(selectPendingInvitation(store.getState())).toEqual(invitation);
  });

  test.each([
    ['signIn', false, null],
    ['signIn', true, 'revoked'],
    ['resetPassword', false, 'reset'],
  ])(
    'a code for %s with passwordRevoked %s sets the prompt to %s',
    async (purpose, passwordRevoked, expected) => {
      const responses = {
        'POST /auth/code/verify': { body: { token: 'new-token', userId: 'maya', passwordRevoked } },
      };
      const { store } = await createTestRuntime({ isSignedIn: false, responses });

      await store.dispatch(signInWithCode({ email: CREDENTIALS.email, code: '123456' }, purpose));

      expect(selectPasswordPrompt(store.getState())).toBe(expected);
    },
  );
});

describe('401', () => {
  test('expires the session and pauses the queue', async () => {
    const { store, server } = await expireSessionWithQueue();

    await advanceClock(120_000);

    expect(selectSessionStatus(store.getState())).toBe('expired');
    expect(selectQueueEntries(store.getState())).toHaveLength(1);
    expect(server.getWrites()).toHaveLength(1);
  });

  test('resumes the queue when the same user signs in', async () => {
    const fixture = await expireSessionWithQueue();

    await signInAs(fixture, 'maya');

    expect(fixture.server.getRequests(BISCUIT_STATE)[1].token).toBe('new-token');
  });

  test('discards the cache and the queue when another user signs in', async () => {
    const fixture = await expireSessionWithQueue();
    fixture.server.setResponse('GET /sync', createDeferred().promise);

    await signInAs(fixture, 'jo');

    expect(serializeLocalData(fixture)).not.toMatch(/biscuit|maya/i);
    expect(fixture.server.getRequests(BISCUIT_STATE)).toHaveLength(1);
  });

  test('is ignored when it answers a request of an earlier session', async () => {
    const fixture = await createTestRuntime({ responses: { [LOG_OUT]: UNAUTHENTICATED } });
    fixture.server.setSnapshot(createNewUserSnapshot({ user: createUser({ id: 'jo' }) }));

    await signInAs(fixture, 'jo');

    expect(fixture.server.getRequests(LOG_OUT)).toMatchObject([{ token: SESSION_TOKEN }]);
    expect(selectSessionStatus(fixture.store.getState())).toBe('signedIn');
    expect(await fixture.platform.tokenStore.getToken()).toBe('new-token');
  });
});

describe('keychain', () => {
  async function restartWithLockedKeychain() {
    const fixture = await createTestRuntime();
    fixture.store.dispatch(letDogsOut(['biscuit']));
    const getToken = jest
      .spyOn(fixture.platform.tokenStore, 'getToken')
      .mockRejectedValue(new Error('locked'));
    const { store } = await fixture.restartRuntime();
    return { store, getToken };
  }

  test('a rejected read keeps the session, the cache and the queue', async () => {
    const { store } = await restartWithLockedKeychain();

    expect(selectSessionStatus(store.getState())).toBe('signedIn');
    expect(selectHasSnapshot(store.getState())).toBe(true);
    expect(selectQueueEntries(store.getState())).toHaveLength(1);
  });

  test('sync resumes once a read succeeds', async () => {
    const { store, getToken } = await restartWithLockedKeychain();

    getToken.mockRestore();
    await advanceClock(5_000);

    expect(selectIsOnline(store.getState())).toBe(true);
  });
});

describe('sign-out', () => {
  test('clears the cache, the queue and the drafts while offline', async () => {
    const fixture = await createTestRuntime({ isOffline: true });
    fixture.store.dispatch(letDogsOut(['biscuit']));
    fixture.store.dispatch(messageDraftChanged({ draftKey: 'alder-street', text: 'Hello' }));

    await fixture.store.dispatch(signOut());

    expect(serializeLocalData(fixture)).not.toMatch(/biscuit|maya|hello/i);
  });

  test('keeps the appearance', async () => {
    const { store } = await createTestRuntime();
    store.dispatch(appearanceChanged('dark'));

    await store.dispatch(signOut());

    expect(selectAppearance(store.getState())).toBe('dark');
  });

  test('revokes the session and removes the token', async () => {
    const { store, server, platform } = await createTestRuntime({ responses: { [LOG_OUT]: {} } });

    await store.dispatch(signOut());
    await advanceClock();

    expect(server.getRequests(LOG_OUT)).toMatchObject([{ token: SESSION_TOKEN }]);
    expect(await platform.tokenStore.getToken()).toBeNull();
  });

  test('revokes the session when the network returns, also after a restart', async () => {
    const fixture = await createTestRuntime({ responses: { [LOG_OUT]: {} }, isOffline: true });
    await fixture.store.dispatch(signOut());
    const { store } = await fixture.restartRuntime();

    await fixture.setOffline(false);

    expect(fixture.server.getRequests(LOG_OUT)).toMatchObject([{ token: SESSION_TOKEN }]);
    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });

  test('discards the sync response that was in flight', async () => {
    const { store, server } = await createTestRuntime();
    const response = createDeferred();
    server.setResponseOnce('GET /sync', response.promise);
    await advanceClock(5_000);

    await store.dispatch(signOut());
    response.resolve({ body: { cursor: 'cursor-2', ...createSnapshot() } });
    await advanceClock();

    expect(selectHasSnapshot(store.getState())).toBe(false);
  });

  test('removes the user id from crash reports', async () => {
    const crashReporter = { setUserId: jest.fn(), reportError: jest.fn() };
    const { store } = await createTestRuntime({ platform: { crashReporter } });

    await store.dispatch(signOut());

    expect(crashReporter.setUserId.mock.calls).toEqual([['maya'], [null]]);
  });

  test('follows the deletion of the account', async () => {
    const { store } = await createTestRuntime({ responses: { 'DELETE /me': {} } });

    await store.dispatch(deleteAccount());

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });
});
