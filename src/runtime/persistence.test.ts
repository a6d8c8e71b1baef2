import { advanceClock, createTestRuntime } from '../../test/createTestRuntime';
import { createMemoryStorage, createMemoryTokenStore } from '../../test/fakes/fakePlatform';
import {
  createNeighborOutState,
  createOwnOutState,
  createWaitRequest,
  NOW,
} from '../../test/fixtures/records';
import { createSnapshot } from '../../test/fixtures/snapshot';
import storageVersion1 from '../../test/fixtures/storageVersion1.json';
import { selectConnectionStatus, selectLastSyncedAt } from '../redux/selectors/connection';
import { selectNearbyDogs, selectOwnDogState } from '../redux/selectors/dogStates';
import { selectDogs } from '../redux/selectors/household';
import {
  selectCircleMessages,
  selectMessageDraft,
  selectTotalUnreadCount,
} from '../redux/selectors/messages';
import { selectPlans } from '../redux/selectors/plans';
import { selectAppearance } from '../redux/selectors/preferences';
import { selectQueueEntries } from '../redux/selectors/queue';
import { letDogsOut } from '../redux/thunks/stateChanges';

async function createRuntimeWithQueue() {
  const fixture = await createTestRuntime();
  fixture.store.dispatch(letDogsOut(['biscuit']));
  await advanceClock();
  return fixture;
}

test('opens from the cache without a network', async () => {
  const { restartRuntime } = await createTestRuntime({ isOffline: true });

  const state = (await restartRuntime()).store.getState();

  expect(selectDogs(state)).toHaveLength(2);
  expect(selectConnectionStatus(state)).toBe('offline');
  expect(selectLastSyncedAt(state)).toBe(NOW);
});

describe('writes', () => {
  const getWrittenKeys = setItem => setItem.mock.calls.map(([key]) => key);

  test('a minute of idle polls writes only the time of the last sync', async () => {
    const { platform } = await createTestRuntime();
    const setItem = jest.spyOn(platform.storage, 'setItem');

    await advanceClock(60_000);

    expect(getWrittenKeys(setItem)).toEqual(['yardlight.lastSyncedAt']);
  });

  test('a sync writes only the section that changed', async () => {
    const { platform, publishSnapshot } = await createTestRuntime();
    const setItem = jest.spyOn(platform.storage, 'setItem');

    await publishSnapshot(createSnapshot({ dogStates: [createNeighborOutState()] }));

    expect(getWrittenKeys(setItem)).toEqual(['yardlight.dogStatus']);
  });
});

describe('unreadable records', () => {
  test.each([
    ['truncated JSON', '{"version":1,"da'],
    ['an unknown version', '{"version":99,"userId":"maya","data":7}'],
  ])('refetches a cache with %s and keeps the queue', async (_name, text) => {
    const { platform, restartRuntime } = await createRuntimeWithQueue();
    await platform.storage.setItem('yardlight.profiles', text);

    const { store } = await restartRuntime();

    expect(selectOwnDogState(store.getState(), 'biscuit')).toMatchObject({
      state: 'out',
      isPending: true,
    });
  });

  test('keeps the queue for its owner when the session record is corrupt', async () => {
    const { platform, restartRuntime } = await createRuntimeWithQueue();
    await platform.storage.setItem('yardlight.session', '{');

    const state = (await restartRuntime()).store.getState();

    expect(state.session).toMatchObject({ status: 'expired', userId: 'maya' });
    expect(selectQueueEntries(state)).toHaveLength(1);
  });

  test('does not overwrite the queue after a temporary read failure', async () => {
    const { platform, restartRuntime } = await createRuntimeWithQueue();
    const getItem = jest.spyOn(platform.storage, 'getItem').mockRejectedValue(new Error('EIO'));
    await restartRuntime();
    getItem.mockRestore();

    const { store } = await restartRuntime();

    expect(selectQueueEntries(store.getState())).toHaveLength(1);
  });
});

// storageVersion1.json is what installed apps hold. If these tests fail, migrate the stored
// records in persistence.ts; do not edit the file.
describe('format version 1', () => {
  function openVersion1(responses = {}) {
    const items = Object.entries(storageVersion1).map(([key, record]) => [
      key,
      JSON.stringify(record),
    ]);
    return createTestRuntime({
      isSignedIn: false,
      platform: {
        storage: createMemoryStorage(Object.fromEntries(items)),
        tokenStore: createMemoryTokenStore('token'),
      },
      responses: { 'GET /sync': { status: 503 }, ...responses },
    });
  }

  test('restores every section of the cache', async () => {
    const state = (await openVersion1()).store.getState();

    expect(selectNearbyDogs(state)).toMatchObject([{ dogName: 'Rex' }]);
    expect(selectPlans(state)).toMatchObject([{ startTime: '08:00' }]);
    expect(selectCircleMessages(state, 'alder-street')).toHaveLength(1);
  });

  test('restores the preferences', async () => {
    const state = (await openVersion1()).store.getState();

    expect(selectAppearance(state)).toBe('dark');
    expect(selectMessageDraft(state, 'alder-street')).toBe('Good morning');
    expect(selectTotalUnreadCount(state)).toBe(0);
  });

  test('sends every kind of queue entry', async () => {
    const { server } = await openVersion1({
      'PUT /dogs/biscuit/wait-request': { body: createWaitRequest() },
      'DELETE /dogs/biscuit/wait-request': {},
      'POST /dogs/biscuit/state': { body: createOwnOutState() },
      'POST /outings/outing-1/extend': { body: createOwnOutState() },
    });

    expect(server.getWrites()).toMatchObject([
      { route: 'PUT /dogs/biscuit/wait-request' },
      { route: 'DELETE /dogs/biscuit/wait-request' },
      {
        body: {
          target: 'out',
          outingId: 'outing-1',
          at: '2027-01-08T07:39:00.000Z',
          acknowledgedDogIds: ['rex'],
        },
      },
      { route: 'POST /outings/outing-1/extend' },
      { body: { target: 'inside', outingId: 'outing-1' } },
    ]);
  });
});
