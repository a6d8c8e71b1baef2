import { screen } from '@testing-library/react-native';
import { createProblemResponse, type FakeResponse } from '../../../test/fakes/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressControl } from '../../../test/userActions';
import { sessionExpired } from '../../redux/slices/sessionSlice';
import type { ProblemCode } from '../../types/api';
import { SignInScreen } from './SignInScreen';

async function renderFilledForm(responses: Record<string, FakeResponse> = {}) {
  const fixture = await renderScreen(SignInScreen, { isSignedIn: false, responses });
  await fillField('E-mail', 'maya@example.com ');
  await fillField('Password', 'yardlight');
  return fixture;
}

function createRateLimitResponse(code: ProblemCode, retryAfterSeconds: number) {
  return {
    ...createProblemResponse(429, code),
    headers: { 'retry-after': `${retryAfterSeconds}` },
  };
}

test.each([
  ['Incorrect e-mail or password', createProblemResponse(401, 'incorrect_credentials')],
  [
    'Too many sign-in attempts. Try again in 10 minutes.',
    createRateLimitResponse('sign_in_rate_limit', 600),
  ],
])('shows "%s" inline', async (expectedMessage, response) => {
  await renderFilledForm({ 'POST /auth/login': response });

  await pressControl('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps the values when the server is unreachable', async () => {
  await renderFilledForm();

  await pressControl('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('No connection, try again');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('yardlight');
});

test('requires only the address for a code request', async () => {
  await renderScreen(SignInScreen, { isSignedIn: false });

  await pressControl('E-mail me a code');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your e-mail address');
});

test.each([
  ['E-mail me a code', 'signIn'],
  ['Forgot it?', 'resetPassword'],
])('"%s" opens EmailCode with purpose %s', async (label, purpose) => {
  const { getCurrentRoute } = await renderFilledForm({ 'POST /auth/code/request': {} });

  await pressControl(label);

  expect(getCurrentRoute()).toMatchObject({
    name: 'EmailCode',
    params: { email: 'maya@example.com', purpose },
  });
});

test('opens EmailCode when a code was sent within the last minute', async () => {
  const { getCurrentRoute } = await renderFilledForm({
    'POST /auth/code/request': createRateLimitResponse('code_rate_limit', 42),
  });

  await pressControl('E-mail me a code');

  expect(getCurrentRoute()).toMatchObject({ name: 'EmailCode', params: { resendDelayMs: 42_000 } });
});

test('shows the wait after the daily limit of codes', async () => {
  await renderFilledForm({
    'POST /auth/code/request': createRateLimitResponse('code_rate_limit', 7200),
  });

  await pressControl('E-mail me a code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 2 hours/);
});

test('explains an expired session and fills in its address', async () => {
  await renderScreen(SignInScreen, { actions: [sessionExpired()] });

  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('maya@example.com');
});
