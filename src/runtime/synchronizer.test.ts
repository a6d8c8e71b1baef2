import { advanceClock, createTestRuntime } from '../../test/createTestRuntime';
import { createDeferred, createProblemResponse } from '../../test/fakes/fakeServer';
import {
  createDog,
  createMessage,
  createNeighborOutState,
  createPlan,
  NOW,
} from '../../test/fixtures/records';
import { createSnapshot } from '../../test/fixtures/snapshot';
import { selectCircles, selectNeighbors } from '../redux/selectors/circles';
import { selectConnectionStatus, selectLastSyncedAt } from '../redux/selectors/connection';
import { selectNearbyDogs } from '../redux/selectors/dogStates';
import { selectDogs } from '../redux/selectors/household';
import { selectCircleMessages } from '../redux/selectors/messages';
import { selectPlans } from '../redux/selectors/plans';
import { foregroundChanged } from '../redux/slices/connectionSlice';

const SYNC = 'GET /sync';

describe('polling', () => {
  test('sends the last cursor every 5 seconds in the foreground', async () => {
    const { server } = await createTestRuntime();

    await advanceClock(10_000);

    expect(server.getRequests(SYNC).map(request => request.query.since)).toEqual([
      undefined,
      'cursor-1',
      'cursor-1',
    ]);
  });

  test('stops in the background', async () => {
    const { store, server } = await createTestRuntime();

    store.dispatch(foregroundChanged(false));
    await advanceClock(60_000);

    expect(server.getRequests(SYNC)).toHaveLength(1);
  });

  test('leaves the state object unchanged after a 204', async () => {
    const { store } = await createTestRuntime();
    const previousState = store.getState();

    await advanceClock(5_000);

    expect(store.getState()).toBe(previousState);
  });

  test('does not repeat a refused sync before the next poll', async () => {
    const { server } = await createTestRuntime();
    server.setResponse(SYNC, createProblemResponse(404, 'not_found'));

    await advanceClock(9_000);

    expect(server.getRequests(SYNC)).toHaveLength(2);
  });
});

describe('responses', () => {
  test('replaces the returned sections and keeps the others', async () => {
    const { store, publishSnapshot } = await createTestRuntime({
      snapshot: createSnapshot({ plans: [createPlan()] }),
    });

    await publishSnapshot({ plans: [] });

    expect(selectPlans(store.getState())).toEqual([]);
    expect(selectDogs(store.getState())).toHaveLength(2);
  });

  test('starts one more sync for all the signals that arrive during a sync', async () => {
    const { server } = await createTestRuntime();
    const response = createDeferred();
    server.setResponseOnce(SYNC, response.promise);
    await advanceClock(5_000);

    server.getLatestSocket().emitFrame({ type: 'sync' });
    server.getLatestSocket().emitFrame({ type: 'sync' });
    await advanceClock();
    expect(server.getRequests(SYNC)).toHaveLength(2);

    response.resolve({});
    await advanceClock();
    expect(server.getRequests(SYNC)).toHaveLength(3);
  });

  test('discards a response requested before an acknowledged write, and syncs again', async () => {
    const { runtime, store, server } = await createTestRuntime({
      responses: { 'DELETE /plans/plan-1': {} },
    });
    const staleResponse = createDeferred();
    server.setResponseOnce(SYNC, staleResponse.promise);
    await advanceClock(5_000);

    await runtime.api.deletePlan('plan-1');
    staleResponse.resolve({ body: { cursor: 'stale', plans: [createPlan()] } });
    await advanceClock();

    expect(selectPlans(store.getState())).toEqual([]);
    expect(server.getRequests(SYNC)[2].query.since).toBe('cursor-1');
  });

  test('syncs at once after an acknowledged write', async () => {
    const { runtime, server } = await createTestRuntime({
      responses: { 'PATCH /dogs/biscuit': { body: createDog() } },
    });

    await runtime.api.updateDog('biscuit', { name: 'Biscuit' });
    await advanceClock();

    expect(server.getRequests(SYNC)).toHaveLength(2);
  });

  test('shows a change missed while the socket was down, along with a later message', async () => {
    const { store, server } = await createTestRuntime();
    server.getLatestSocket().emitClose();
    server.setSnapshot(
      createSnapshot({ dogStates: [createNeighborOutState()], messages: [createMessage()] }),
    );

    server.getLatestSocket().emitFrame({ type: 'ready' });
    await advanceClock();

    expect(selectNearbyDogs(store.getState())).toMatchObject([{ dogName: 'Rex' }]);
    expect(selectCircleMessages(store.getState(), 'alder-street')).toHaveLength(1);
  });
});

describe('connection status', () => {
  test('is updating from the return to the foreground until a sync succeeds', async () => {
    const { store, publishSnapshot } = await createTestRuntime();
    store.dispatch(foregroundChanged(false));
    await publishSnapshot(createSnapshot());

    store.dispatch(foregroundChanged(true));
    expect(selectConnectionStatus(store.getState())).toBe('updating');

    await advanceClock();
    expect(selectConnectionStatus(store.getState())).toBe('online');
  });

  test('is offline once a sync has taken 10 seconds', async () => {
    const { store, server } = await createTestRuntime();
    server.setResponse(SYNC, createDeferred().promise);

    await advanceClock(5_000 + 9_999);
    expect(selectConnectionStatus(store.getState())).toBe('online');

    await advanceClock(1);
    expect(selectConnectionStatus(store.getState())).toBe('offline');
  });

  test('is offline as soon as a poll and its retry have failed', async () => {
    const { store, server } = await createTestRuntime();
    server.setReachable(false);

    await advanceClock(5_000);

    expect(selectConnectionStatus(store.getState())).toBe('offline');
  });

  test('is offline as soon as the device loses its network', async () => {
    const { store, setOffline } = await createTestRuntime();

    await setOffline(true);

    expect(selectConnectionStatus(store.getState())).toBe('offline');
  });

  test('keeps the time of the last successful sync while offline', async () => {
    const { store } = await createTestRuntime({ isOffline: true });

    await advanceClock(180_000);

    expect(selectLastSyncedAt(store.getState())).toBe(NOW);
  });
});

describe('403 for a circle', () => {
  const responses = {
    'GET /circles/alder-street/messages': createProblemResponse(403, 'forbidden'),
  };

  test('clears the circle, its households, plans and messages without a sync', async () => {
    const snapshot = createSnapshot({
      dogStates: [createNeighborOutState()],
      plans: [createPlan({ dogId: 'rex', householdId: 'okafors' })],
      messages: [createMessage()],
    });
    const { runtime, store, server } = await createTestRuntime({ snapshot, responses });
    server.setResponse(SYNC, createDeferred().promise);

    await expect(runtime.api.listMessages('alder-street')).rejects.toThrow('forbidden');

    const state = store.getState();
    expect(selectCircles(state)).toEqual([]);
    expect(selectNeighbors(state)).toEqual([]);
    expect(selectNearbyDogs(state)).toEqual([]);
    expect(state.snapshot).toMatchObject({ plans: [], messages: [] });
  });

  test('restores the circle when the household is still a member', async () => {
    const { runtime, store } = await createTestRuntime({ responses });

    await expect(runtime.api.listMessages('alder-street')).rejects.toThrow('forbidden');
    await advanceClock();

    expect(selectCircles(store.getState())).toHaveLength(1);
  });
});
