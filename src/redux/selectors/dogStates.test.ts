import { createTestRuntime } from '../../../test/createTestRuntime';
import { createNeighborWithDog, NO_CONFLICT } from '../../../test/fixtures/neighbors';
import { createNeighbor, createNeighborOutState } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { letDogsOut } from '../thunks/stateChanges';
import { selectNeighbors } from './circles';
import {
  selectConflicts,
  selectNearbyDogs,
  selectOwnDogState,
  selectOwnDogStates,
} from './dogStates';
import { selectWaitRequests } from './waitRequests';

function createOutSnapshot(neighbors, outDogIds) {
  return createSnapshot({
    neighbors,
    dogStates: outDogIds.map(dogId => createNeighborOutState({ dogId })),
  });
}

test('lists the dogs that are out within 500 m by band, then name', async () => {
  const neighbors = [
    createNeighborWithDog('Abby', NO_CONFLICT, '300to500'),
    createNeighborWithDog('Zed', NO_CONFLICT, 'under100'),
    createNeighborWithDog('Moose', NO_CONFLICT, 'under100'),
    createNeighborWithDog('Luna', NO_CONFLICT, 'under100'),
    createNeighborWithDog('Pip', NO_CONFLICT, 'over500'),
  ];
  const { store } = await createTestRuntime({
    snapshot: createOutSnapshot(neighbors, ['abby', 'zed', 'moose', 'pip']),
  });

  expect(selectNearbyDogs(store.getState()).map(dog => dog.dogName)).toEqual([
    'Moose',
    'Zed',
    'Abby',
  ]);
});

test.each([
  ['neighbors', selectNeighbors],
  ['own dog states', selectOwnDogStates],
  ['wait requests', selectWaitRequests],
  ['conflicts', state => selectConflicts(state, ['biscuit'])],
  ['another nearby dog', state => selectNearbyDogs(state).at(-1)],
])(
  'keeps the identity of %s when one of 250 households lets a dog out',
  async (_name, selector) => {
    const neighbors = [
      createNeighbor(),
      ...Array.from({ length: 249 }, (_, index) =>
        createNeighborWithDog(`Dog ${index}`, NO_CONFLICT, 'under100'),
      ),
    ];
    const { store, publishSnapshot } = await createTestRuntime({
      snapshot: createOutSnapshot(neighbors, ['rex']),
    });
    const previousResult = selector(store.getState());

    await publishSnapshot(createOutSnapshot(neighbors, ['rex', 'dog 7']));

    expect(selectNearbyDogs(store.getState())).toHaveLength(2);
    expect(selector(store.getState())).toBe(previousResult);
  },
);

test('keeps the identity of one own dog state when another dog is let out', async () => {
  const { store } = await createTestRuntime();
  const previousState = selectOwnDogState(store.getState(), 'olive');

  store.dispatch(letDogsOut(['biscuit']));

  expect(selectOwnDogState(store.getState(), 'olive')).toBe(previousState);
});
