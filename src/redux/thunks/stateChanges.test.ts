import { advanceClock, createTestRuntime } from '../../../test/createTestRuntime';
import { createDeferred, createProblemResponse } from '../../../test/fakes/fakeServer';
import {
  createConflict,
  createNeighborOutState,
  createOwnOutState,
  getInstant,
  NOW,
} from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { selectOwnDogState } from '../selectors/dogStates';
import { selectConflictPrompt, selectQueueEntries } from '../selectors/queue';
import {
  bringDogsIn,
  endOutings,
  extendOutings,
  letDogsOut,
  overrideConflicts,
} from './stateChanges';

const BISCUIT_STATE = 'POST /dogs/biscuit/state';
const BISCUIT_OUTING = { dogId: 'biscuit', outingId: 'outing-1' };
const OVERLAP_RESPONSE = createProblemResponse(409, 'overlap', { conflicts: [createConflict()] });
const rexOutSnapshot = createSnapshot({ dogStates: [createNeighborOutState()] });
const biscuitOutSnapshot = createSnapshot({ dogStates: [createOwnOutState()] });

describe('let-out', () => {
  test('shows the dog as out and pending before any response', async () => {
    const { store } = await createTestRuntime();

    store.dispatch(letDogsOut(['biscuit']));

    expect(selectOwnDogState(store.getState(), 'biscuit')).toMatchObject({
      state: 'out',
      stateChangedAt: getInstant(),
      stateChangedBy: 'maya',
      autoReturnAt: getInstant(30),
      isPending: true,
    });
  });

  test('skips a dog that is already out', async () => {
    const { store } = await createTestRuntime({ snapshot: biscuitOutSnapshot });

    store.dispatch(letDogsOut(['biscuit', 'olive']));

    expect(selectQueueEntries(store.getState())).toMatchObject([{ dogId: 'olive' }]);
  });

  test('opens one prompt for several dogs and queues nothing, also offline', async () => {
    const { store } = await createTestRuntime({ snapshot: rexOutSnapshot, isOffline: true });

    expect(store.dispatch(letDogsOut(['biscuit', 'olive']))).toBe('conflict');

    expect(selectConflictPrompt(store.getState())).toMatchObject({
      dogIds: ['biscuit', 'olive'],
      conflicts: [createConflict()],
    });
    expect(selectQueueEntries(store.getState())).toEqual([]);
  });

  test('opens no prompt for a dog outside conflictingDogIds', async () => {
    const { store } = await createTestRuntime({ snapshot: rexOutSnapshot });

    expect(store.dispatch(letDogsOut(['olive']))).toBe('queued');
  });

  test('acknowledges the listed dogs when the prompt is overridden', async () => {
    const { store, server } = await createTestRuntime({ snapshot: rexOutSnapshot });
    store.dispatch(letDogsOut(['biscuit']));

    store.dispatch(overrideConflicts());
    await advanceClock();

    expect(server.getWrites()).toMatchObject([
      { body: { target: 'out', acknowledgedDogIds: ['rex'] } },
    ]);
    expect(selectConflictPrompt(store.getState())).toBeNull();
  });
});

describe('409 overlap', () => {
  test('withdraws the whole press and opens one prompt', async () => {
    const { store } = await createTestRuntime({ responses: { [BISCUIT_STATE]: OVERLAP_RESPONSE } });

    store.dispatch(letDogsOut(['biscuit', 'olive']));
    await advanceClock();

    expect(selectQueueEntries(store.getState())).toEqual([]);
    expect(selectConflictPrompt(store.getState())).toEqual({
      dogIds: ['biscuit', 'olive'],
      conflicts: [createConflict()],
    });
  });

  test('opens no prompt when the dog has been brought in meanwhile', async () => {
    const response = createDeferred();
    const { store } = await createTestRuntime({ responses: { [BISCUIT_STATE]: response.promise } });
    store.dispatch(letDogsOut(['biscuit']));
    await advanceClock(2_000);
    store.dispatch(bringDogsIn(['biscuit']));

    response.resolve(OVERLAP_RESPONSE);
    await advanceClock();

    expect(selectConflictPrompt(store.getState())).toBeNull();
    expect(selectQueueEntries(store.getState())).toEqual([]);
  });
});

describe('bring-in', () => {
  test.each([
    [599, 'ignored'],
    [600, 'queued'],
    [-3_600_000, 'queued'],
  ])('a press %i ms after the let-out is %s', async (delayMs, expectedResult) => {
    const { store } = await createTestRuntime();
    store.dispatch(letDogsOut(['biscuit']));

    jest.setSystemTime(NOW + delayMs);

    expect(store.dispatch(bringDogsIn(['biscuit']))).toBe(expectedResult);
  });

  test('names the outing of a let-out that is still queued', async () => {
    const { store } = await createTestRuntime({ isOffline: true });
    store.dispatch(letDogsOut(['biscuit']));
    await advanceClock(1_000);

    store.dispatch(bringDogsIn(['biscuit']));

    const [letOut, bringIn] = selectQueueEntries(store.getState());
    expect(bringIn).toMatchObject({ kind: 'bringIn', outingId: letOut.outingId });
  });

  test('shows the dog as inside and pending while offline', async () => {
    const { store } = await createTestRuntime({ snapshot: biscuitOutSnapshot, isOffline: true });

    store.dispatch(bringDogsIn(['biscuit']));

    expect(selectOwnDogState(store.getState(), 'biscuit')).toMatchObject({
      state: 'inside',
      isPending: true,
    });
  });

  test('does not hide an outing that started after the press', async () => {
    const { store, publishSnapshot } = await createTestRuntime({ snapshot: biscuitOutSnapshot });
    store.dispatch(bringDogsIn(['biscuit']));
    const laterOuting = createOwnOutState({ outingId: 'outing-2', stateChangedAt: getInstant(1) });

    await publishSnapshot(createSnapshot({ dogStates: [laterOuting] }));

    expect(selectOwnDogState(store.getState(), 'biscuit')).toMatchObject(laterOuting);
  });

  test('is ignored while signed out', async () => {
    const { store } = await createTestRuntime({ isSignedIn: false });

    expect(store.dispatch(endOutings([BISCUIT_OUTING]))).toBe('ignored');
  });
});

describe('extension', () => {
  test.each([
    [22, 45, 45],
    [50, 30, 50],
  ])(
    'a deadline in %i min with a period of %i min moves to %i min',
    async (deadlineMin, autoReturnMin, expectedMin) => {
      const dogState = createOwnOutState({ autoReturnAt: getInstant(deadlineMin), autoReturnMin });
      const { store } = await createTestRuntime({
        snapshot: createSnapshot({ dogStates: [dogState] }),
      });

      store.dispatch(extendOutings([BISCUIT_OUTING]));

      expect(selectOwnDogState(store.getState(), 'biscuit').autoReturnAt).toBe(
        getInstant(expectedMin),
      );
    },
  );

  test('carries the time of the press when replayed', async () => {
    const { store, server, setOffline } = await createTestRuntime({
      snapshot: biscuitOutSnapshot,
      isOffline: true,
    });
    store.dispatch(extendOutings([BISCUIT_OUTING]));
    await advanceClock(60_000);

    await setOffline(false);

    expect(server.getRequests('POST /outings/outing-1/extend')[0].body).toEqual({
      at: getInstant(),
      sentAt: getInstant(1),
    });
  });
});
