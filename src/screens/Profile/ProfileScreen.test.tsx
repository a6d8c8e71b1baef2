import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/fixtures/records';
import { renderScreen } from '../../../test/renderScreen';
import { ProfileScreen } from './ProfileScreen';

async function submitName(displayName, options) {
  const fixture = await renderScreen(ProfileScreen, {
    responses: { 'PATCH /me': { body: createUser() } },
    ...options,
  });
  fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
  fireEvent.press(screen.getByText('Save'));
  await fixture.advanceClock();
  return fixture;
}

test('sends the trimmed display name', async () => {
  const { server } = await submitName(' Maya L ');

  expect(server.getWrites()[0].body).toEqual({ displayName: 'Maya L' });
});

test('goes back after saving', async () => {
  const { getCurrentRoute } = await submitName('Maya L');

  expect(getCurrentRoute().name).toBe('Previous');
});

test('rejects a one-character name', async () => {
  await submitName('M');

  expect(screen.getByText('Use at least 2 characters')).toBeOnTheScreen();
});

test('keeps the name after a failed save', async () => {
  await submitName('Maya L', { isOffline: true });

  expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Maya L');
});

test('shows the time of the last sync while offline', async () => {
  await renderScreen(ProfileScreen, { isOffline: true });

  expect(screen.getByText(/Last updated 7:42/)).toBeOnTheScreen();
});
