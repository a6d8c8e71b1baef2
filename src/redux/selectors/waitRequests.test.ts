import { advanceClock, createTestRuntime } from '../../../test/createTestRuntime';
import {
  createNeighborOutState,
  createOwnOutState,
  createWaitRequest,
} from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { letDogsOut, stopWaiting, waitForConflicts } from '../thunks/stateChanges';
import { selectNextNotice } from './queue';
import { selectOwnWaitRequests } from './waitRequests';

const START_WAITING = 'PUT /dogs/biscuit/wait-request';
const STOP_WAITING = 'DELETE /dogs/biscuit/wait-request';

async function startWaitingOffline() {
  const fixture = await createTestRuntime({
    snapshot: createSnapshot({ dogStates: [createNeighborOutState()] }),
    responses: {
      [START_WAITING]: { body: createWaitRequest({ precedingDogIds: ['luna'] }) },
      [STOP_WAITING]: {},
    },
    isOffline: true,
  });
  fixture.store.dispatch(letDogsOut(['biscuit', 'olive']));
  fixture.store.dispatch(waitForConflicts());
  return fixture;
}

test('shows a 10-minute request at once, only for the dog with a conflict', async () => {
  const { store } = await startWaitingOffline();

  expect(selectOwnWaitRequests(store.getState())).toEqual([createWaitRequest()]);
});

test('replaces the local request with the acknowledged one', async () => {
  const { store, setOffline } = await startWaitingOffline();

  await setOffline(false);

  expect(selectOwnWaitRequests(store.getState())).toMatchObject([{ precedingDogIds: ['luna'] }]);
});

test('removes the request at once when waiting stops', async () => {
  const { store } = await startWaitingOffline();

  store.dispatch(stopWaiting(['biscuit']));

  expect(selectOwnWaitRequests(store.getState())).toEqual([]);
});

test('sends the start and the stop in order with other entries', async () => {
  const { store, server, setOffline } = await startWaitingOffline();
  server.setResponse('POST /dogs/olive/state', { body: createOwnOutState({ dogId: 'olive' }) });
  store.dispatch(letDogsOut(['olive']));
  store.dispatch(stopWaiting(['biscuit']));

  await setOffline(false);

  expect(server.getWrites().map(request => request.route)).toEqual([
    START_WAITING,
    'POST /dogs/olive/state',
    STOP_WAITING,
  ]);
});

test('drops an expired request without sending it and without a notice', async () => {
  const { store, server, setOffline } = await startWaitingOffline();
  await advanceClock(600_000);

  await setOffline(false);

  expect(server.getWrites()).toEqual([]);
  expect(selectOwnWaitRequests(store.getState())).toEqual([]);
  expect(selectNextNotice(store.getState())).toBeUndefined();
});

test('ends the request at once on a let-out', async () => {
  const { store } = await createTestRuntime({
    snapshot: createSnapshot({ waitRequests: [createWaitRequest()] }),
  });

  store.dispatch(letDogsOut(['biscuit']));

  expect(selectOwnWaitRequests(store.getState())).toEqual([]);
});
