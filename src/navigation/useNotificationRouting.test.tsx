import { act, render, screen } from '@testing-library/react-native';
import { advanceClock, createTestRuntime } from '../../test/createTestRuntime';
import { createDeferred } from '../../test/fakes/fakeServer';
import { createAppNotification } from '../../test/fixtures/notifications';
import { createSnapshot } from '../../test/fixtures/snapshot';
import { App } from '../App';
import { notificationPressed } from '../redux/slices/notificationsSlice';

async function pressNotification(store, type) {
  await act(async () => {
    store.dispatch(notificationPressed(createAppNotification({ type, circleId: 'alder-street' })));
    await advanceClock();
  });
}

async function mountApp(runtime) {
  render(<App runtime={runtime} />);
  await act(() => advanceClock());
}

function getSelectedTab(name) {
  return screen.getByRole('tab', { name, selected: true });
}

test('a press before the first render opens its screen', async () => {
  const { runtime, store } = await createTestRuntime();
  await pressNotification(store, 'memberJoined');

  await mountApp(runtime);

  expect(getSelectedTab('Household')).toBeOnTheScreen();
});

test('a press waits for the first snapshot', async () => {
  const response = createDeferred();
  const { runtime, store } = await createTestRuntime({
    responses: { 'GET /sync': response.promise },
  });
  await mountApp(runtime);
  await pressNotification(store, 'message');

  response.resolve({ body: { ...createSnapshot(), cursor: 'cursor-1' } });
  await act(() => advanceClock());

  expect(screen.getByText('Thanks!')).toBeOnTheScreen();
});

test('a report opens the reports of its circle', async () => {
  const { runtime, store, server } = await createTestRuntime();
  await mountApp(runtime);

  await pressNotification(store, 'report');
  await act(() => advanceClock());

  expect(server.getRequests('GET /circles/alder-street/reports')).not.toEqual([]);
});

test('a notification about a dog returns to Home from a pushed screen', async () => {
  const { runtime, store } = await createTestRuntime();
  await mountApp(runtime);
  await pressNotification(store, 'message');

  await pressNotification(store, 'stillOut');

  expect(getSelectedTab('Home')).toBeOnTheScreen();
  expect(screen.queryByText('Thanks!', { includeHiddenElements: true })).toBeNull();
});
