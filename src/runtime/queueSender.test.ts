import { advanceClock, createTestRuntime } from '../../test/createTestRuntime';
import { createDeferred, createProblemResponse } from '../../test/fakes/fakeServer';
import { createInsideState, createOwnOutState, getInstant, NOW } from '../../test/fixtures/records';
import { createSnapshot } from '../../test/fixtures/snapshot';
import { selectOwnDogState } from '../redux/selectors/dogStates';
import { selectNextNotice, selectQueueEntries } from '../redux/selectors/queue';
import { bringDogsIn, endOutings, letDogsOut } from '../redux/thunks/stateChanges';
import { drainQueue, refreshSnapshot } from '../redux/thunks/sync';
import { MAX_BACKOFF_MS } from '../utils/backoff';

const BISCUIT_STATE = 'POST /dogs/biscuit/state';
const OLIVE_STATE = 'POST /dogs/olive/state';
const responses = {
  [BISCUIT_STATE]: { body: createOwnOutState() },
  [OLIVE_STATE]: { body: createOwnOutState({ dogId: 'olive', outingId: 'outing-2' }) },
};

/** Lets out Olive at 07:42 and Biscuit at 07:43 while offline. Returns at 07:44. */
async function queueOfflineLetOuts() {
  const fixture = await createTestRuntime({ responses, isOffline: true });
  for (const dogId of ['olive', 'biscuit']) {
    fixture.store.dispatch(letDogsOut([dogId]));
    await advanceClock(60_000);
  }
  return fixture;
}

describe('sending', () => {
  test('persists an entry before sending it', async () => {
    const { store, server, platform } = await createTestRuntime({ responses });
    const storageWrite = createDeferred();
    jest.spyOn(platform.storage, 'setItem').mockReturnValueOnce(storageWrite.promise);

    store.dispatch(letDogsOut(['biscuit']));
    await advanceClock();
    expect(server.getWrites()).toHaveLength(0);

    storageWrite.resolve();
    await advanceClock();
    expect(server.getWrites()).toHaveLength(1);
  });

  test('still sends an entry when storage is full', async () => {
    const { store, server, platform } = await createTestRuntime({ responses });
    jest.spyOn(platform.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    store.dispatch(letDogsOut(['biscuit']));
    await advanceClock();

    expect(server.getWrites()).toHaveLength(1);
  });

  test('replays in order, with the time of each press and of the attempt', async () => {
    const { server, setOffline } = await queueOfflineLetOuts();

    await setOffline(false);

    expect(server.getWrites()).toMatchObject([
      { route: OLIVE_STATE, body: { at: getInstant(0), sentAt: getInstant(2) } },
      { route: BISCUIT_STATE, body: { at: getInstant(1), sentAt: getInstant(2) } },
    ]);
  });

  test('shifts at and sentAt by the clock offset', async () => {
    const { store, server } = await createTestRuntime({ responses });
    server.setResponse('GET /sync', { headers: { date: new Date(NOW + 59_000).toUTCString() } });
    await store.dispatch(refreshSnapshot());

    store.dispatch(letDogsOut(['biscuit']));
    await advanceClock();

    expect(server.getWrites()[0].body).toMatchObject({ at: getInstant(1), sentAt: getInstant(1) });
  });

  test('sends the stored queue after a restart', async () => {
    const { server, restartRuntime } = await queueOfflineLetOuts();
    server.setReachable(true);

    const { store } = await restartRuntime();

    expect(server.getWrites()).toHaveLength(2);
    expect(selectQueueEntries(store.getState())).toEqual([]);
  });

  test('ends an outing that the cache does not hold, from a background cold start', async () => {
    const { server, restartRuntime } = await createTestRuntime({ responses });
    const { store } = await restartRuntime({ isForeground: false });

    store.dispatch(endOutings([{ dogId: 'biscuit', outingId: 'outing-9' }]));
    await store.dispatch(drainQueue());

    expect(server.getWrites()).toMatchObject([
      { body: { expected: 'out', target: 'inside', outingId: 'outing-9' } },
    ]);
  });
});

describe('acknowledgement', () => {
  test('never shows the previous state between the response and the next sync', async () => {
    const { store } = await createTestRuntime({ responses });
    store.dispatch(letDogsOut(['biscuit']));
    const displayedStates = new Set();
    store.subscribe(() =>
      displayedStates.add(selectOwnDogState(store.getState(), 'biscuit').state),
    );

    await advanceClock();

    expect([...displayedStates]).toEqual(['out']);
    expect(selectOwnDogState(store.getState(), 'biscuit').isPending).toBe(false);
  });

  test('converges when a delayed response is older than the last sync', async () => {
    const response = createDeferred();
    const { store, publishSnapshot } = await createTestRuntime({
      responses: { [BISCUIT_STATE]: response.promise },
    });
    store.dispatch(letDogsOut(['biscuit']));
    await advanceClock();
    await publishSnapshot(
      createSnapshot({ dogStates: [createInsideState({ stateChangedBy: 'sam' })] }),
    );

    response.resolve({ body: createOwnOutState() });
    await advanceClock();

    expect(selectOwnDogState(store.getState(), 'biscuit').state).toBe('inside');
  });

  test('shows the current state and no notice after state_conflict', async () => {
    const dogState = createInsideState({ stateChangedBy: 'sam' });
    const { store } = await createTestRuntime({
      snapshot: createSnapshot({ dogStates: [createOwnOutState()] }),
      responses: { [BISCUIT_STATE]: createProblemResponse(409, 'state_conflict', { dogState }) },
    });

    store.dispatch(bringDogsIn(['biscuit']));
    await advanceClock();

    expect(selectOwnDogState(store.getState(), 'biscuit')).toEqual({
      ...dogState,
      isPending: false,
    });
    expect(selectNextNotice(store.getState())).toBeUndefined();
  });
});

describe('failures', () => {
  test('drops a rejected entry with a notice and sends the next one', async () => {
    const { store, server, setOffline } = await queueOfflineLetOuts();
    server.setResponse(OLIVE_STATE, createProblemResponse(409, 'dog_archived'));

    await setOffline(false);

    expect(selectNextNotice(store.getState()).text).toBe(
      '“Let out” for Olive wasn’t saved. This dog has been archived.',
    );
    expect(server.getRequests(BISCUIT_STATE)).toMatchObject([{ body: { at: getInstant(1) } }]);
  });

  test.each([
    ['408', createProblemResponse(408, 'request_timeout')],
    ['429', createProblemResponse(429, 'write_rate_limit')],
    ['503', { status: 503 }],
    ['507', createProblemResponse(507, 'storage_full')],
    ['404 from a proxy', { status: 404, body: 'page not found' }],
    ['200 from a captive portal', { status: 200, body: '<html>Sign in to Wi-Fi</html>' }],
  ])('keeps both entries and retries in order after a %s', async (_name, response) => {
    const { server, setOffline } = await queueOfflineLetOuts();
    server.setResponseOnce(OLIVE_STATE, response);

    await setOffline(false);
    await advanceClock(MAX_BACKOFF_MS);

    expect(server.getWrites().map(request => request.route)).toEqual([
      OLIVE_STATE,
      OLIVE_STATE,
      BISCUIT_STATE,
    ]);
  });

  test('repeats the outingId after a timeout', async () => {
    const { store, server } = await createTestRuntime({ responses });
    server.setResponseOnce(BISCUIT_STATE, createDeferred().promise);

    store.dispatch(letDogsOut(['biscuit']));
    await advanceClock(11_000);

    const [firstAttempt, secondAttempt] = server.getWrites();
    expect(firstAttempt.body.outingId).toMatch(/^[0-9a-f-]{36}$/);
    expect(secondAttempt.body.outingId).toBe(firstAttempt.body.outingId);
  });

  test('waits for Retry-After before retrying', async () => {
    const { store, server } = await createTestRuntime({ responses });
    server.setResponseOnce(BISCUIT_STATE, {
      ...createProblemResponse(429, 'write_rate_limit'),
      headers: { 'retry-after': '45' },
    });

    store.dispatch(letDogsOut(['biscuit']));
    await advanceClock(44_000);
    expect(server.getWrites()).toHaveLength(1);

    await advanceClock(1_000);
    expect(server.getWrites()).toHaveLength(2);
  });

  test('resolves drainQueue while offline and keeps the entries', async () => {
    const { store } = await queueOfflineLetOuts();

    await store.dispatch(drainQueue());

    expect(selectQueueEntries(store.getState())).toHaveLength(2);
  });
});
