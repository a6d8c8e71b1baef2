import { screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressControl } from '../../../test/userActions';
import { SignUpScreen } from './SignUpScreen';

const OPTIONS = { isSignedIn: false, params: { email: 'maya@example.com' } };

test('rejects a short password without a request', async () => {
  const { server } = await renderScreen(SignUpScreen, OPTIONS);
  await fillField('Password', 'short');

  await pressControl('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
  expect(server.getWrites()).toEqual([]);
});

test('passes a taken address to SignIn', async () => {
  const responses = { 'POST /auth/signup': createProblemResponse(409, 'email_taken') };
  const { getCurrentRoute } = await renderScreen(SignUpScreen, { ...OPTIONS, responses });
  await fillField('Password', 'yardlight');
  await pressControl('Create account');

  await pressControl('Go to sign in');

  expect(getCurrentRoute()).toMatchObject({ name: 'SignIn', params: OPTIONS.params });
});
