import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createDeferred } from '../../../test/fakes/fakeServer';
import { createNeighborOutState, createOwnOutState } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { foregroundChanged } from '../../redux/slices/connectionSlice';
import { HomeScreen } from './HomeScreen';

const BISCUIT_STATE = 'POST /dogs/biscuit/state';
const rexOutSnapshot = createSnapshot({ dogStates: [createNeighborOutState()] });

test('greets the user by name', async () => {
  await renderScreen(HomeScreen);

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Maya' })).toBeOnTheScreen();
});

test('opens the dog editor from the empty state', async () => {
  const { getCurrentRoute } = await renderScreen(HomeScreen, {
    snapshot: createSnapshot({ dogs: [] }),
  });
  expect(screen.getByText('No dogs yet – add your first dog')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Add a dog' }));

  expect(getCurrentRoute().name).toBe('DogEditor');
});

test('offers a circle instead of "All clear" to a household without one', async () => {
  await renderScreen(HomeScreen, { snapshot: createSnapshot({ circles: [], neighbors: [] }) });

  expect(screen.getByText('Join or create a neighbor circle')).toBeOnTheScreen();
  expect(screen.getByText('No neighbors yet')).toBeOnTheScreen();
});

test('syncs on pull to refresh', async () => {
  const { server } = await renderScreen(HomeScreen);
  server.setSnapshot(rexOutSnapshot);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(screen.getByText('Rex is out')).toBeOnTheScreen();
});

describe('without dog states', () => {
  const snapshot = { profiles: createSnapshot().profiles };

  test('shows a skeleton', async () => {
    await renderScreen(HomeScreen, { snapshot });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('loads after "Try again"', async () => {
    const { server, advanceClock } = await renderScreen(HomeScreen, { snapshot, isOffline: true });
    server.setReachable(true);
    server.setSnapshot(createSnapshot());

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceClock();

    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });
});

describe('letOutDogIds', () => {
  const params = { letOutDogIds: ['biscuit'] };
  const responses = { [BISCUIT_STATE]: { body: createOwnOutState() } };

  async function setParamsWhileUpdating(snapshot) {
    const fixture = await renderScreen(HomeScreen, { snapshot, responses });
    const syncResponse = createDeferred();
    fixture.server.setResponseOnce('GET /sync', syncResponse.promise);
    act(() => {
      fixture.store.dispatch(foregroundChanged(false));
      fixture.store.dispatch(foregroundChanged(true));
      fixture.navigation.setParams(params);
    });
    await fixture.advanceClock();
    return { ...fixture, syncResponse };
  }

  test('lets the dogs out once', async () => {
    const { server, advanceClock, publishSnapshot } = await renderScreen(HomeScreen, {
      params,
      responses,
    });

    await advanceClock(5_000);
    await publishSnapshot(createSnapshot());

    expect(server.getRequests(BISCUIT_STATE)).toHaveLength(1);
  });

  test('opens the conflict sheet when there is a conflict', async () => {
    await renderScreen(HomeScreen, { params, snapshot: rexOutSnapshot });

    expect(screen.getByText('Rex is outside right now')).toBeOnTheScreen();
  });

  test('does not wait for the sync when the cache has no conflict', async () => {
    const { server } = await setParamsWhileUpdating(createSnapshot());

    expect(server.getRequests(BISCUIT_STATE)).toHaveLength(1);
  });

  test('lets the dog out when the sync in flight ends a cached conflict', async () => {
    const { server, syncResponse, advanceClock } = await setParamsWhileUpdating(rexOutSnapshot);

    syncResponse.resolve({ body: { ...createSnapshot(), cursor: 'next' } });
    await advanceClock();
    await advanceClock();

    expect(server.getRequests(BISCUIT_STATE)).toHaveLength(1);
  });
});
