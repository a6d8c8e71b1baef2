import { createNotificationRuntime } from '../../test/createNotificationRuntime';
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
import { readRecord } from '../platform/storedRecords';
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
import { selectIsSignedIn } from '../redux/selectors/session';
import { letDogsOut } from '../redux/thunks/stateChanges';
import { MINUTE_MS, SECOND_MS } from '../utils/duration';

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

  test('every stored value has the format version', async () => {
    const { platform, sendPush } = await createNotificationRuntime();

    await sendPush();

    const versions = [...platform.storage.items.values()].map(text => JSON.parse(text).version);
    expect(new Set(versions)).toEqual(new Set([1]));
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

  test('refetches a cache that storage cannot read', async () => {
    const { platform, restartRuntime } = await createTestRuntime();
    const { getItem } = platform.storage;
    platform.storage.getItem = key =>
      key === 'yardlight.profiles' ? Promise.reject(new Error('Row too big')) : getItem(key);

    const { store } = await restartRuntime();

    expect(selectDogs(store.getState())).toHaveLength(2);
  });
});

describe('storage that is unreadable for a minute after the launch', () => {
  async function restartWithUnreadableStorage({ platform, restartRuntime }) {
    const getItem = jest.spyOn(platform.storage, 'getItem').mockRejectedValue(new Error('EIO'));
    const { store } = await restartRuntime();
    await advanceClock(MINUTE_MS);
    getItem.mockRestore();
    await advanceClock(SECOND_MS);
    return store;
  }

  test('keeps the session and its token', async () => {
    const fixture = await createTestRuntime();

    const store = await restartWithUnreadableStorage(fixture);

    expect(selectIsSignedIn(store.getState())).toBe(true);
    expect(fixture.server.getRequests('POST /auth/logout')).toEqual([]);
  });

  test('keeps the queue', async () => {
    const store = await restartWithUnreadableStorage(await createRuntimeWithQueue());

    expect(selectQueueEntries(store.getState())).toHaveLength(1);
  });

  test('keeps the cache', async () => {
    const store = await restartWithUnreadableStorage(await createTestRuntime({ isOffline: true }));

    expect(selectDogs(store.getState())).toHaveLength(2);
  });

  test('cancels no reminder', async () => {
    const fixture = await createNotificationRuntime({ dogStates: [createOwnOutState()] });
    const cancelScheduled = jest.spyOn(fixture.notifications, 'cancelScheduled');

    await restartWithUnreadableStorage(fixture);

    expect(cancelScheduled).not.toHaveBeenCalled();
  });
});

// storageVersion1.json is what installed apps hold. If these tests fail, migrate the stored
// records in readRecord; do not edit the file.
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

  test.each([
    ['deviceToken', 'device-token-1'],
    ['handledDeliveryIds', ['delivery-1']],
    ['hasRequestedNotifications', true],
    ['installMarker', true],
  ])('reads the device record %s', async (name, expectedData) => {
    const { platform } = await openVersion1();

    expect(await readRecord(platform.storage, name)).toMatchObject({ data: expectedData });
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
