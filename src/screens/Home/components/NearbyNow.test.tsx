import { fireEvent, screen } from '@testing-library/react-native';
import { createNeighborWithDog, NO_CONFLICT } from '../../../../test/fixtures/neighbors';
import { createNeighbor, createNeighborOutState } from '../../../../test/fixtures/records';
import { createSnapshot } from '../../../../test/fixtures/snapshot';
import { renderScreen } from '../../../../test/renderScreen';
import { MINUTE_MS } from '../../../utils/duration';
import { NearbyNow } from './NearbyNow';

function renderWithDogsOut(neighbors, options = {}) {
  const dogStates = neighbors.map(({ dogs }) => createNeighborOutState({ dogId: dogs[0].id }));
  return renderScreen(NearbyNow, {
    snapshot: createSnapshot({ neighbors, dogStates }),
    ...options,
  });
}

test('lists a dog with its household, distance band and minutes out', async () => {
  await renderWithDogsOut([createNeighbor()]);

  expect(screen.getByText('Rex')).toBeOnTheScreen();
  expect(screen.getByText('The Okafors · under 100 m')).toBeOnTheScreen();
  expect(screen.getByText('6 min')).toBeOnTheScreen();
});

test.each([
  ['an own trigger link', ['Biscuit reacts'], createNeighbor()],
  ['any other conflict', ['May bark'], createNeighborWithDog('Luna')],
  ['a dog without a conflict', [], createNeighborWithDog('Moose', NO_CONFLICT)],
])('labels %s with %j', async (_name, expectedLabels, neighbor) => {
  await renderWithDogsOut([neighbor]);

  expect(screen.queryAllByText(/reacts|May bark/).map(text => text.props.children)).toEqual(
    expectedLabels,
  );
});

test('says that it is quiet when no dog is out', async () => {
  await renderScreen(NearbyNow);

  expect(screen.getByText('All quiet')).toBeOnTheScreen();
});

test('suggests an invitation when every neighbor is over 500 m away', async () => {
  const { getCurrentRoute } = await renderWithDogsOut([
    createNeighbor({ distanceBand: 'over500' }),
  ]);

  fireEvent.press(screen.getByText('Invite your neighbors'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Circle' } });
});

test('stays as of the last sync while offline', async () => {
  const { advanceClock } = await renderWithDogsOut([createNeighbor()], { isOffline: true });

  await advanceClock(3 * MINUTE_MS);

  expect(screen.getByText('as of 7:42')).toBeOnTheScreen();
  expect(screen.getByText('6 min')).toBeOnTheScreen();
});

describe('a long list', () => {
  const neighbors = Array.from({ length: 30 }, (_, index) =>
    createNeighborWithDog(`Dog${index}`, NO_CONFLICT),
  );

  test('shows a conflicting dog while collapsed', async () => {
    await renderWithDogsOut([...neighbors, createNeighborWithDog('Ziggy')]);

    expect(screen.getByText('Ziggy')).toBeOnTheScreen();
  });

  test('grows by 20 rows', async () => {
    await renderWithDogsOut(neighbors);

    fireEvent.press(screen.getByText('Show more (25)'));

    expect(screen.getAllByText(/^Dog\d+$/)).toHaveLength(25);
  });

  test('collapses again', async () => {
    await renderWithDogsOut(neighbors);
    fireEvent.press(screen.getByText('Show more (25)'));

    fireEvent.press(screen.getByText('Show fewer'));

    expect(screen.getAllByText(/^Dog\d+$/)).toHaveLength(5);
  });
});
