import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import { renderScreen } from '../../../test/renderScreen';
import { foregroundChanged } from '../../redux/slices/connectionSlice';
import { NotificationBanner } from './NotificationBanner';

function renderBanner(permission) {
  return renderScreen(NotificationBanner, {
    platform: { notifications: createFakeNotifications({ permission }) },
  });
}

test('opens the explainer before the first prompt', async () => {
  const { getCurrentRoute } = await renderBanner('undetermined');

  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(getCurrentRoute().name).toBe('NotificationPermission');
});

test('opens the system settings after a refusal', async () => {
  const { platform } = await renderBanner('denied');
  const openAppSettings = jest.spyOn(platform.links, 'openAppSettings');

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(openAppSettings).toHaveBeenCalled();
});

test('clears on return once notifications are allowed', async () => {
  const { platform, store, advanceClock } = await renderBanner('denied');
  expect(screen.getByText(/nearby alerts will not arrive/)).toBeOnTheScreen();

  act(() => {
    store.dispatch(foregroundChanged(false));
    platform.notifications.setPermission('granted');
    store.dispatch(foregroundChanged(true));
  });
  await advanceClock();

  expect(screen.queryByRole('button')).toBeNull();
});
