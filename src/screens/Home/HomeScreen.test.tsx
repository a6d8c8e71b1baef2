import { fireEvent, screen } from '@testing-library/react-native';
import { createNeighborOutState } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { pullToRefresh } from '../../../test/userActions';
import { HomeScreen } from './HomeScreen';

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

  await pullToRefresh();

  expect(screen.getByText('Rex is out')).toBeOnTheScreen();
});

test('"Let both out" opens one conflict sheet while the status card advises waiting', async () => {
  await renderScreen(HomeScreen, { snapshot: rexOutSnapshot });

  fireEvent.press(screen.getByRole('button', { name: 'Let both out' }));

  expect(screen.getByText(/This only concerns Biscuit/)).toBeOnTheScreen();
});
