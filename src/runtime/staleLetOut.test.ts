import { advanceClock, createTestRuntime } from '../../test/createTestRuntime';
import { createProblemResponse } from '../../test/fakes/fakeServer';
import { createInsideState, createOwnOutState, getInstant } from '../../test/fixtures/records';
import { selectOwnDogState } from '../redux/selectors/dogStates';
import { selectNextNotice, selectQueueEntries } from '../redux/selectors/queue';
import { extendOutings, letDogsOut } from '../redux/thunks/stateChanges';
import type { DogState } from '../types/api';

const BISCUIT_STATE = 'POST /dogs/biscuit/state';

/** Presses "Let out" and, 25 minutes later, "Still out" while offline. The server holds dogState. */
async function queueStaleLetOutAndExtension(dogState: DogState) {
  const fixture = await createTestRuntime({
    isOffline: true,
    responses: { [BISCUIT_STATE]: createProblemResponse(409, 'state_conflict', { dogState }) },
  });
  const { store } = fixture;
  store.dispatch(letDogsOut(['biscuit']));
  await advanceClock(25 * 60_000);
  const outingId = selectOwnDogState(store.getState(), 'biscuit')!.outingId!;
  store.dispatch(extendOutings([{ dogId: 'biscuit', outingId }]));
  return fixture;
}

test('applies the extension of a stale let-out to the outing that another member started', async () => {
  const dogState = createOwnOutState({ outingId: 'sams-outing' });
  const { server, setOffline } = await queueStaleLetOutAndExtension(dogState);
  const route = 'POST /outings/sams-outing/extend';
  server.setResponse(route, { body: dogState });

  await setOffline(false);

  expect(server.getWrites()).toMatchObject([
    { route: BISCUIT_STATE },
    { route, body: { at: getInstant(25) } },
  ]);
});

test('drops the extension of a stale let-out without a notice when the dog is inside', async () => {
  const { store, server, setOffline } = await queueStaleLetOutAndExtension(createInsideState());

  await setOffline(false);

  expect(server.getWrites()).toMatchObject([{ route: BISCUIT_STATE }]);
  expect(selectQueueEntries(store.getState())).toEqual([]);
  expect(selectNextNotice(store.getState())).toBeUndefined();
});
