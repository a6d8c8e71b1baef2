import { screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressControl } from '../../../test/userActions';
import { selectPasswordPrompt } from '../../redux/selectors/session';
import { signedIn, type PasswordPrompt } from '../../redux/slices/sessionSlice';
import { NewPasswordScreen } from './NewPasswordScreen';

function renderPrompt(passwordPrompt: PasswordPrompt, response = {}) {
  return renderScreen(NewPasswordScreen, {
    actions: [signedIn({ userId: 'maya', passwordPrompt })],
    responses: { 'PUT /me/password': response },
  });
}

test('dismisses the prompt after saving', async () => {
  const { store } = await renderPrompt('reset');
  await fillField('New password', 'new password');

  await pressControl('Save password');

  expect(selectPasswordPrompt(store.getState())).toBeNull();
});

test('dismisses the prompt on "Not now"', async () => {
  const { store } = await renderPrompt('revoked');

  await pressControl('Not now');

  expect(selectPasswordPrompt(store.getState())).toBeNull();
});

test('explains a revoked password', async () => {
  await renderPrompt('revoked');

  expect(screen.getByText(/we cleared the old password/)).toBeOnTheScreen();
});

test('explains an expired reset window', async () => {
  await renderPrompt('reset', createProblemResponse(403, 'incorrect_password'));
  await fillField('New password', 'new password');

  await pressControl('Save password');

  expect(screen.getByRole('alert')).toHaveTextContent(/too long since you entered your code/);
});
