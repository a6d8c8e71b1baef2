import { act, screen } from '@testing-library/react-native';
import { createDeferred, createProblemResponse } from '../../../../test/fakes/fakeServer';
import { createNeighborWithDog } from '../../../../test/fixtures/neighbors';
import {
  createConflict,
  createNeighbor,
  createNeighborOutState,
  createOwnOutState,
  createWaitRequest,
  getInstant,
} from '../../../../test/fixtures/records';
import { createSnapshot } from '../../../../test/fixtures/snapshot';
import { renderScreen } from '../../../../test/renderScreen';
import { pressButtons } from '../../../../test/userActions';
import { selectConflictPrompt, selectQueueEntries } from '../../../redux/selectors/queue';
import { letDogsOut } from '../../../redux/thunks/stateChanges';
import { ConflictSheet } from './ConflictSheet';

const neighbors = [createNeighbor(), createNeighborWithDog('Luna')];
const rexOut = createNeighborOutState({ expectedReturnAt: getInstant(4) });
const twoConflictsSnapshot = createSnapshot({
  neighbors,
  dogStates: [rexOut, createNeighborOutState({ dogId: 'luna' })],
});
const lunaTurnSnapshot = createSnapshot({
  neighbors,
  waitRequests: [
    createWaitRequest({ dogId: 'luna', blockingDogIds: [], turnEndsAt: getInstant(2) }),
  ],
});

async function openSheet({ dogIds = ['biscuit'], ...options } = {}) {
  const snapshot = createSnapshot({ dogStates: [rexOut] });
  const fixture = await renderScreen(ConflictSheet, { snapshot, ...options });
  act(() => {
    fixture.store.dispatch(letDogsOut(dogIds));
  });
  return { ...fixture, getEntries: () => selectQueueEntries(fixture.store.getState()) };
}

test('names the conflicting dog and its expected return', async () => {
  await openSheet();

  expect(screen.getByText('Rex is outside right now')).toBeOnTheScreen();
  expect(screen.getByText('Usually back inside in about 4 minutes.')).toBeOnTheScreen();
});

test('opens with a warning haptic', async () => {
  const triggerFeedback = jest.fn();

  await openSheet({ platform: { haptics: { triggerFeedback } } });

  expect(triggerFeedback.mock.calls).toEqual([['warning']]);
});

test('says which of several dogs has the conflict', async () => {
  await openSheet({ dogIds: ['biscuit', 'olive'] });

  expect(screen.getByText(/This only concerns Biscuit\./)).toBeOnTheScreen();
});

test('"Wait and remind me" queues a wait request', async () => {
  const { getEntries } = await openSheet();

  pressButtons('Wait and remind me');

  expect(getEntries()).toMatchObject([{ kind: 'startWaiting', dogId: 'biscuit' }]);
});

describe('"Ask them"', () => {
  test('closes the sheet and addresses the only household', async () => {
    const { getCurrentRoute, store } = await openSheet();

    pressButtons('Ask them');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Messages',
      params: { toHouseholdId: 'okafors' },
    });
    expect(selectConflictPrompt(store.getState())).toBeNull();
  });

  test('addresses the chosen one of several households', async () => {
    const { getCurrentRoute } = await openSheet({ snapshot: twoConflictsSnapshot });

    pressButtons('Ask them');
    pressButtons(/Luna House/);

    expect(getCurrentRoute().params).toEqual({ toHouseholdId: 'luna-household' });
  });

  test('is disabled offline', async () => {
    await openSheet({ isOffline: true });

    expect(screen.getByRole('button', { name: 'Ask them' })).toBeDisabled();
  });
});

test('does not claim offline that the dog is out right now', async () => {
  await openSheet({ isOffline: true });

  expect(screen.getByText('Rex may still be outside')).toBeOnTheScreen();
});

describe('while open', () => {
  test('offers "Let out" once the dog is inside', async () => {
    const { publishSnapshot, getEntries } = await openSheet();
    await publishSnapshot(createSnapshot());
    expect(screen.getByText('Rex is marked inside')).toBeOnTheScreen();

    pressButtons('Let out');

    expect(getEntries()).toMatchObject([{ kind: 'letOut', acknowledgedDogIds: [] }]);
  });

  test('keeps the row of a dog that has come in', async () => {
    const { publishSnapshot } = await openSheet();

    await publishSnapshot(createSnapshot());

    expect(screen.getByText('Rex')).toBeOnTheScreen();
    expect(screen.getByText('Inside')).toBeOnTheScreen();
  });

  test('offers to wait for a neighbor who gets the turn', async () => {
    const { publishSnapshot, getEntries } = await openSheet({ dogIds: ['biscuit', 'olive'] });
    await publishSnapshot(lunaTurnSnapshot);

    pressButtons('Wait and remind me');

    expect(getEntries()).toMatchObject([{ kind: 'startWaiting', dogId: 'biscuit' }]);
  });

  test('says when the turn goes to a neighbor who waited', async () => {
    const { publishSnapshot } = await openSheet();

    await publishSnapshot(lunaTurnSnapshot);

    expect(screen.getByText('Luna waited, so it’s their turn until 7:44.')).toBeOnTheScreen();
  });

  test('"Go anyway" also acknowledges a dog that has joined the list', async () => {
    const { publishSnapshot, getEntries } = await openSheet();
    await publishSnapshot(twoConflictsSnapshot);

    pressButtons('Go anyway');

    expect(getEntries()).toMatchObject([{ acknowledgedDogIds: ['rex', 'luna'] }]);
  });

  test('closes when another member lets the dog out', async () => {
    const { publishSnapshot, store } = await openSheet();

    await publishSnapshot(createSnapshot({ dogStates: [rexOut, createOwnOutState()] }));

    expect(selectConflictPrompt(store.getState())).toBeNull();
  });
});

describe('after a 409 overlap', () => {
  const options = {
    snapshot: createSnapshot(),
    responses: {
      'POST /dogs/biscuit/state': createProblemResponse(409, 'overlap', {
        conflicts: [createConflict()],
      }),
    },
  };

  test('lists a conflict that the snapshot does not hold yet', async () => {
    const { server, advanceClock } = await openSheet(options);
    server.setResponse('GET /sync', createDeferred().promise);

    await advanceClock();

    expect(screen.getByText('Rex is outside right now')).toBeOnTheScreen();
  });

  test('drops that conflict when the next sync does not hold it', async () => {
    const { advanceClock } = await openSheet(options);

    await advanceClock(5_000);

    expect(screen.getByText('Rex is marked inside')).toBeOnTheScreen();
  });
});
