import { fireEvent, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { createUser } from '../../../test/fixtures/records';
import { createSnapshot } from '../../../test/fixtures/snapshot';
import { renderScreen } from '../../../test/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

const VALID_FIELDS = { 'Current password': 'old password', 'New password': 'new password' };

async function submitFields(fields, { response = {}, snapshot } = {}) {
  const fixture = await renderScreen(ChangePasswordScreen, {
    snapshot,
    responses: { 'PUT /me/password': response },
  });
  Object.entries(fields).forEach(([label, text]) =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
  fireEvent.press(screen.getByText('Save password'));
  await fixture.advanceClock();
  return fixture;
}

test('sends the current and the new password', async () => {
  const { server } = await submitFields(VALID_FIELDS);

  expect(server.getWrites()[0].body).toEqual({
    currentPassword: 'old password',
    newPassword: 'new password',
  });
});

test('goes back after saving', async () => {
  const { getCurrentRoute } = await submitFields(VALID_FIELDS);

  expect(getCurrentRoute().name).toBe('Previous');
});

test('needs no current password for an account without one', async () => {
  const snapshot = createSnapshot({ user: createUser({ hasPassword: false }) });

  const { server } = await submitFields({ 'New password': 'new password' }, { snapshot });

  expect(server.getWrites()[0].body).toEqual({ newPassword: 'new password' });
});

test('rejects a new password under 8 characters', async () => {
  await submitFields({ ...VALID_FIELDS, 'New password': 'short' });

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('reports an incorrect current password once', async () => {
  await submitFields(VALID_FIELDS, { response: createProblemResponse(403, 'incorrect_password') });

  expect(screen.getAllByText('That isn’t your current password.')).toHaveLength(1);
});

test('shows the time of the last sync while offline', async () => {
  await renderScreen(ChangePasswordScreen, { isOffline: true });

  expect(screen.getByText(/Last updated 7:42/)).toBeOnTheScreen();
});
