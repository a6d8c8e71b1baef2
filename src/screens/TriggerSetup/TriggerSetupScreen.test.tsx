import { fireEvent, screen } from '@testing-library/react-native';
import { createNeighborWithDog } from '../../../test/fixtures/neighbors';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { TriggerSetupScreen } from './TriggerSetupScreen';

test('lists the dogs within 500 m, nearest first', async () => {
  const neighbors = [
    createNeighborWithDog('Ace', {}, '300to500'),
    createNeighborWithDog('Zed', {}, 'under100'),
    createNeighborWithDog('Bo', {}, 'over500'),
  ];
  await renderScreen(TriggerSetupScreen, { snapshot: createSnapshot({ neighbors }) });

  const names = screen.getAllByText(/^(Ace|Zed|Bo)$/).map(element => element.props.children);
  expect(names).toEqual(['Zed', 'Ace']);
});

test('creates a link for the dog of the current step', async () => {
  const { server, advanceClock } = await renderScreen(TriggerSetupScreen);
  fireEvent.press(screen.getByText('Next dog'));

  fireEvent.press(screen.getByText('Rex'));
  await advanceClock();

  expect(server.getWrites()).toMatchObject([{ body: { fromDogId: 'olive', toDogId: 'rex' } }]);
});

test('has a single step when dogId is given', async () => {
  await renderScreen(TriggerSetupScreen, { params: { dogId: 'olive' } });

  expect(screen.getByText('Who does Olive react to?')).toBeOnTheScreen();
  expect(screen.getByText('Done')).toBeOnTheScreen();
});

test('goes back on Skip', async () => {
  const { getCurrentRoute } = await renderScreen(TriggerSetupScreen);

  fireEvent.press(screen.getByText('Skip'));

  expect(getCurrentRoute().name).toBe('Previous');
});

test('shows the empty state without a dog in range', async () => {
  await renderScreen(TriggerSetupScreen, { snapshot: createSnapshot({ neighbors: [] }) });

  expect(screen.getByText('No dogs to mark yet')).toBeOnTheScreen();
});
