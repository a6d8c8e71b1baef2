import { screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { createCircle, createNeighbor } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressControl } from '../../../test/userActions';
import { selectSelectedCircle } from '../../redux/selectors/circles';
import { AddCircleScreen } from './AddCircleScreen';

const NEW_CIRCLE = createCircle({ id: 'birch-lane', name: 'Birch Lane' });

async function joinFullCircle() {
  const responses = { 'POST /circles/join': createProblemResponse(409, 'circle_full') };
  await renderScreen(AddCircleScreen, { params: { mode: 'join' }, responses });
  await fillField('Circle code', 'BCDF 2345');
  await pressControl('Join circle');
}

test('selects the circle that it creates', async () => {
  const { store } = await renderScreen(AddCircleScreen, {
    params: { mode: 'create' },
    snapshot: createSnapshot({ circles: [createCircle(), NEW_CIRCLE] }),
    responses: { 'POST /circles': { body: NEW_CIRCLE } },
  });
  await fillField('Circle name', 'Birch Lane');

  await pressControl('Create circle');

  expect(selectSelectedCircle(store.getState())).toEqual(NEW_CIRCLE);
});

test.each([
  ['TriggerSetup', 'dogs in range', {}],
  ['Tabs', 'no own dogs', { dogs: [] }],
  ['Tabs', 'no dogs in range', { neighbors: [createNeighbor({ distanceBand: 'over500' })] }],
])('opens %s after a join with %s', async (expectedRouteName, _description, overrides) => {
  const { server, getCurrentRoute } = await renderScreen(AddCircleScreen, {
    params: { mode: 'join' },
    snapshot: createSnapshot({ circles: [], neighbors: [] }),
    responses: { 'POST /circles/join': { body: NEW_CIRCLE } },
  });
  server.setSnapshot(createSnapshot(overrides));
  await fillField('Circle code', 'bcdf-2345');

  await pressControl('Join circle');

  expect(getCurrentRoute()?.name).toBe(expectedRouteName);
});

test('replaces a pasted invitation with its code', async () => {
  await renderScreen(AddCircleScreen, { params: { mode: 'join' } });

  await fillField('Circle code', 'Hi neighbor! Open https://yardlight.test/join/circle/BCDF2345');

  expect(screen.getByLabelText('Circle code')).toHaveDisplayValue('BCDF 2345');
});

test('recognizes a pasted household invitation', async () => {
  await renderScreen(AddCircleScreen, { params: { mode: 'join' } });
  await fillField('Circle code', 'https://yardlight.test/join/household/GHJ678');

  await pressControl('Join circle');

  expect(screen.getByRole('alert')).toHaveTextContent(/looks like a household code/);
});

test('keeps the code when the circle is full', async () => {
  await joinFullCircle();

  expect(screen.getByRole('alert')).toHaveTextContent(/That circle is full/);
  expect(screen.getByLabelText('Circle code')).toHaveDisplayValue('BCDF 2345');
});

test('clears the error when the code is edited', async () => {
  await joinFullCircle();

  await fillField('Circle code', 'BCDF');

  expect(screen.queryByText(/That circle is full/)).not.toBeOnTheScreen();
});

test('ignores an invalid code after switching to creation', async () => {
  const { server } = await renderScreen(AddCircleScreen, { params: { mode: 'join' } });
  await pressControl('Join circle');
  await pressControl(/Create a circle/, 'radio');
  await fillField('Circle name', 'Birch Lane');

  await pressControl('Create circle');

  expect(server.getRequests('POST /circles')).toMatchObject([{ body: { name: 'Birch Lane' } }]);
});

test('asks before discarding a typed name', async () => {
  await renderScreen(AddCircleScreen, { params: { mode: 'create' } });
  await fillField('Circle name', 'Birch Lane');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
