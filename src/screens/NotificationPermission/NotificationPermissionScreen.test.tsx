import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import { renderScreen } from '../../../test/renderScreen';
import { selectNotificationPermission } from '../../redux/selectors/notifications';
import { foregroundChanged } from '../../redux/slices/connectionSlice';
import { NotificationPermissionScreen } from './NotificationPermissionScreen';

function renderExplainer(confirmPermission = () => true) {
  const notifications = createFakeNotifications({ permission: 'undetermined', confirmPermission });
  return renderScreen(NotificationPermissionScreen, { platform: { notifications, os: 'ios' } });
}

test.each([
  ['Turn on notifications', 'granted'],
  ['Turn on notifications', 'denied'],
  ['Not now', 'undetermined'],
])('"%s" goes back with the permission %s', async (name, expectedPermission) => {
  const { store, advanceClock, getCurrentRoute } = await renderExplainer(
    () => expectedPermission !== 'denied',
  );

  fireEvent.press(screen.getByRole('button', { name }));
  await advanceClock();

  expect(selectNotificationPermission(store.getState())).toBe(expectedPermission);
  expect(getCurrentRoute().name).toBe('Previous');
});

test('goes back without waiting for a pending sync', async () => {
  const { store, server, advanceClock, getCurrentRoute } = await renderExplainer();
  server.setResponse('GET /sync', new Promise(() => {}));
  act(() => {
    store.dispatch(foregroundChanged(false));
    store.dispatch(foregroundChanged(true));
  });

  fireEvent.press(screen.getByRole('button', { name: 'Turn on notifications' }));
  await advanceClock();

  expect(getCurrentRoute().name).toBe('Previous');
});

test('shows an error when the prompt fails', async () => {
  const { advanceClock } = await renderExplainer(() => {
    throw new Error('no current activity');
  });

  fireEvent.press(screen.getByRole('button', { name: 'Turn on notifications' }));
  await advanceClock();

  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

test('states the limit of nearby alerts on an iPhone', async () => {
  await renderExplainer();

  expect(screen.getByText(/only while Yardlight is open/)).toBeOnTheScreen();
});
