import { screen } from '@testing-library/react-native';
import { createNeighborWithDog, NO_CONFLICT } from '../../../test/fixtures/neighbors';
import { createNeighborOutState, createOwnOutState } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { HomeScreen } from './HomeScreen';

const mockRenderedTexts = new Set();

// Every part of Home renders a Text, so a Profiler around each Text records which parts re-render.
jest.mock('../../components/Text/Text', () => {
  const { Children, Profiler } = require('react');
  const { Text } = jest.requireActual('../../components/Text/Text');
  const getProfilerId = children =>
    Children.toArray(children)
      .map(child => (child.type ? `<${child.type.name}>` : child))
      .join('');
  return {
    Text: props => (
      <Profiler id={getProfilerId(props.children)} onRender={id => mockRenderedTexts.add(id)}>
        <Text {...props} />
      </Profiler>
    ),
  };
});

const neighbors = Array.from({ length: 250 }, (_, index) =>
  createNeighborWithDog(`Dog${String(index).padStart(3, '0')}`, index === 249 ? {} : NO_CONFLICT),
);

/** Biscuit and Dog001 to Dog100 are out. Only Dog249 has a conflict. */
function createLargeSnapshot(...furtherOutDogIds) {
  const outDogIds = [...neighbors.slice(1, 101).map(({ dogs }) => dogs[0].id), ...furtherOutDogIds];
  return createSnapshot({
    neighbors,
    dogStates: [createOwnOutState(), ...outDogIds.map(dogId => createNeighborOutState({ dogId }))],
  });
}

async function renderLargeHome() {
  const fixture = await renderScreen(HomeScreen, { snapshot: createLargeSnapshot() });
  mockRenderedTexts.clear();
  return fixture;
}

test('mounts 5 rows for 100 nearby dogs', async () => {
  await renderLargeHome();

  expect(screen.getAllByText(/^Dog\d+$/)).toHaveLength(5);
});

test('a minute of ticks and idle polls re-renders only timers', async () => {
  const { advanceClock } = await renderLargeHome();

  await advanceClock(60_000);

  expect(mockRenderedTexts).toEqual(
    new Set(['9:00', 'Inside · <ElapsedTime>', '<OutingDuration>']),
  );
});

test('a change beyond the mounted rows re-renders only the count', async () => {
  const { publishSnapshot } = await renderLargeHome();

  await publishSnapshot(createLargeSnapshot('dog200'));

  expect(mockRenderedTexts).toEqual(new Set(['Show more (96)']));
});

test('a dog without a conflict renders only its row and the count', async () => {
  const { publishSnapshot } = await renderLargeHome();

  await publishSnapshot(createLargeSnapshot('dog000'));

  expect(mockRenderedTexts).toEqual(
    new Set(['Dog000', 'Dog000 House · 100–300\u00a0m', '<OutingDuration>', 'Show more (96)']),
  );
});

test('a conflicting dog also re-renders the status card, and no dog card', async () => {
  const { publishSnapshot } = await renderLargeHome();

  await publishSnapshot(createLargeSnapshot('dog249'));

  expect(mockRenderedTexts).toEqual(
    new Set([
      'Dog249 is out too',
      'Bringing Biscuit in would help keep things calm.',
      'Dog249',
      'May bark',
      'Dog249 House · 100–300\u00a0m',
      '<OutingDuration>',
      'Show more (96)',
    ]),
  );
});
