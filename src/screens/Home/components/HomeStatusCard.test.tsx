import { fireEvent, screen } from '@testing-library/react-native';
import { createNeighborWithDog, NO_CONFLICT } from '../../../../test/fixtures/neighbors';
import {
  createDog,
  createNeighborOutState,
  createOwnOutState,
  createPlan,
  createWaitRequest,
  getInstant,
} from '../../../../test/fixtures/records';
import { createSnapshot } from '../../../../test/fixtures/snapshot';
import { renderScreen } from '../../../../test/renderScreen';
import { selectQueueEntries } from '../../../redux/selectors/queue';
import { MINUTE_MS } from '../../../utils/duration';
import { HomeStatusCard } from './HomeStatusCard';

const WAITING_FOR_REX = {
  dogStates: [createNeighborOutState()],
  waitRequests: [createWaitRequest()],
};
const rexRequest = createWaitRequest({
  dogId: 'rex',
  householdId: 'okafors',
  blockingDogIds: ['biscuit'],
});
const REX_HAS_TURN = {
  waitRequests: [{ ...rexRequest, blockingDogIds: [], turnEndsAt: getInstant(2) }],
};
const threeDogs = ['biscuit', 'olive', 'pip'].map(id => createDog({ id }));

function renderCard(overrides = {}, options = {}) {
  return renderScreen(HomeStatusCard, { snapshot: createSnapshot(overrides), ...options });
}

test('replaces "All clear" with the time of the last update when offline', async () => {
  const { setOffline } = await renderCard();

  await setOffline(true);

  expect(screen.getByText('Last updated 7:42')).toBeOnTheScreen();
  expect(screen.queryByText('All clear')).toBeNull();
});

test('keeps "All clear" when one poll fails', async () => {
  const { server, advanceClock } = await renderCard();
  server.setResponseOnce('GET /sync', { status: 503 });

  await advanceClock(6_000);

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('stops showing the expected return once it has passed', async () => {
  const { advanceClock } = await renderCard({
    dogStates: [createNeighborOutState({ expectedReturnAt: getInstant(1) })],
  });
  expect(screen.getByText(/Usually back inside in about 1 min/)).toBeOnTheScreen();

  await advanceClock(MINUTE_MS);

  expect(screen.getByText('Best for Biscuit to wait.')).toBeOnTheScreen();
});

describe('look-ahead', () => {
  test('warns 10 minutes before a conflicting plan', async () => {
    const { advanceClock } = await renderCard({
      plans: [createPlan({ dogId: 'rex', householdId: 'okafors', startTime: '07:53' })],
    });
    expect(screen.getByText('All clear')).toBeOnTheScreen();

    await advanceClock(MINUTE_MS);

    expect(screen.getByText('Rex goes out soon')).toBeOnTheScreen();
  });

  test('ignores the plan of a dog without a conflict', async () => {
    await renderCard({
      neighbors: [createNeighborWithDog('Moose', NO_CONFLICT)],
      plans: [createPlan({ dogId: 'moose', householdId: 'moose-household', startTime: '07:45' })],
    });

    expect(screen.getByText('It’s a good time to go out.')).toBeOnTheScreen();
  });
});

describe('group buttons', () => {
  const bothOut = [
    createOwnOutState(),
    createOwnOutState({ dogId: 'olive', outingId: 'outing-2' }),
  ];

  test.each([
    ['Let both out', 'letOut', ['biscuit', 'olive'], {}],
    ['Bring both in', 'bringIn', ['biscuit', 'olive'], { dogStates: bothOut }],
    ['Let all out', 'letOut', ['biscuit', 'olive', 'pip'], { dogs: threeDogs }],
    ['Bring all in', 'bringIn', ['biscuit', 'olive'], { dogs: threeDogs, dogStates: bothOut }],
  ])('"%s" queues %s for %j', async (name, kind, dogIds, overrides) => {
    const { store } = await renderCard(overrides);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(selectQueueEntries(store.getState())).toMatchObject(
      dogIds.map(dogId => ({ kind, dogId })),
    );
  });

  test('are absent with one dog', async () => {
    await renderCard({ dogs: [createDog()] });

    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('the advice of an amber card', () => {
  const REX_IS_OUT = { dogStates: [createNeighborOutState()] };

  test('replaces "Let both out"', async () => {
    await renderCard(REX_IS_OUT);

    expect(screen.getByRole('button')).toHaveTextContent('Wait and remind me');
  });

  test('adds no button with one dog', async () => {
    await renderCard({ ...REX_IS_OUT, dogs: [createDog()] });

    expect(screen.queryByRole('button')).toBeNull();
  });

  test('queues a wait request only for the dog with a conflict', async () => {
    const { store } = await renderCard(REX_IS_OUT);

    fireEvent.press(screen.getByText('Wait and remind me'));

    expect(selectQueueEntries(store.getState())).toMatchObject([
      { kind: 'startWaiting', dogId: 'biscuit' },
    ]);
  });

  test("waits behind a neighbor's turn before the server has answered", async () => {
    await renderCard(REX_HAS_TURN);

    fireEvent.press(screen.getByText('Wait and remind me'));

    expect(screen.getByText(/Biscuit is after Rex/)).toBeOnTheScreen();
  });

  test('addresses a message to the household whose plan starts soon', async () => {
    const { getCurrentRoute } = await renderCard({
      plans: [createPlan({ dogId: 'rex', householdId: 'okafors', startTime: '07:45' })],
    });

    fireEvent.press(screen.getByRole('button', { name: 'Message them' }));

    expect(getCurrentRoute().params).toEqual({ toHouseholdId: 'okafors' });
  });

  test('brings in the dog that a neighbor waits for', async () => {
    const { store } = await renderCard({
      dogs: threeDogs,
      dogStates: [createOwnOutState()],
      waitRequests: [rexRequest],
    });

    fireEvent.press(screen.getByRole('button', { name: 'Bring in' }));

    expect(selectQueueEntries(store.getState())).toMatchObject([
      { kind: 'bringIn', dogId: 'biscuit' },
    ]);
  });
});

describe('waiting', () => {
  test('"Ask them" addresses the household of the blocking dog', async () => {
    const { getCurrentRoute } = await renderCard(WAITING_FOR_REX);

    fireEvent.press(screen.getByRole('button', { name: 'Ask them' }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Messages',
      params: { toHouseholdId: 'okafors' },
    });
  });

  test('"Stop waiting" returns to the conflict', async () => {
    await renderCard(WAITING_FOR_REX);

    fireEvent.press(screen.getByRole('button', { name: 'Stop waiting' }));

    expect(screen.getByText('Rex is out')).toBeOnTheScreen();
  });

  test('"Let out" lets out the dog that has the turn', async () => {
    const { store } = await renderCard({
      waitRequests: [createWaitRequest({ blockingDogIds: [], turnEndsAt: getInstant(2) })],
    });

    fireEvent.press(screen.getByRole('button', { name: 'Let out' }));

    expect(selectQueueEntries(store.getState())).toMatchObject([
      { kind: 'letOut', dogId: 'biscuit' },
    ]);
  });

  test('says "probably inside" after an auto-return', async () => {
    await renderCard({
      waitRequests: [createWaitRequest({ blockingDogIds: [], clearedBy: 'auto' })],
    });

    expect(screen.getByText(/probably inside/)).toBeOnTheScreen();
  });

  test('stays visible offline', async () => {
    await renderCard(WAITING_FOR_REX, { isOffline: true });

    expect(
      screen.getByText('Biscuit is waiting. You’re offline, so check back at 7:52.'),
    ).toBeOnTheScreen();
  });

  test('keeps both buttons when the connection drops', async () => {
    const { setOffline } = await renderCard(WAITING_FOR_REX);

    await setOffline(true);

    expect(screen.getAllByRole('button')).toHaveLength(2);
  });

  test('expires offline', async () => {
    const { advanceClock } = await renderCard(WAITING_FOR_REX, { isOffline: true });

    await advanceClock(10 * MINUTE_MS);

    expect(screen.queryByText(/waiting/)).toBeNull();
  });
});
