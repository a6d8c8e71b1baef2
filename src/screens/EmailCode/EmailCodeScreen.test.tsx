import { screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/fakes/fakeServer';
import { renderScreen } from '../../../test/renderScreen';
import { fillField, pressControl } from '../../../test/userActions';
import { selectIsSignedIn } from '../../redux/selectors/session';
import { EmailCodeScreen } from './EmailCodeScreen';

const CODE_FIELD = '6-digit code';
const VERIFY_ROUTE = 'POST /auth/code/verify';

function renderEmailCode(responses = {}) {
  const params = { email: 'maya@example.com', purpose: 'signIn', resendDelayMs: 3_000 };
  return renderScreen(EmailCodeScreen, { isSignedIn: false, params, responses });
}

test.each(['123456', '123 456', '123-456'])('submits %j without a press', async text => {
  const { server } = await renderEmailCode();

  await fillField(CODE_FIELD, text);

  expect(server.getRequests(VERIFY_ROUTE)).toMatchObject([{ body: { code: '123456' } }]);
});

test('clears an incorrect code for the next attempt', async () => {
  await renderEmailCode({ [VERIFY_ROUTE]: createProblemResponse(401, 'incorrect_code') });

  await fillField(CODE_FIELD, '123456');

  expect(screen.getByRole('alert')).toHaveTextContent('Incorrect code');
  expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue('');
});

test('retries the same code after a connection failure', async () => {
  const { server, store } = await renderEmailCode();
  await fillField(CODE_FIELD, '123456');
  server.setResponse(VERIFY_ROUTE, { body: { token: 'token', userId: 'maya' } });

  await pressControl('Continue');

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('counts down to the next code request', async () => {
  const { advanceClock } = await renderEmailCode();

  await advanceClock(1_000);

  expect(screen.getByRole('button', { name: 'Send a new code in 0:02' })).toBeDisabled();
});

test('restarts the countdown after sending a new code', async () => {
  const { advanceClock } = await renderEmailCode({ 'POST /auth/code/request': {} });
  await advanceClock(3_000);

  await pressControl('Send a new code');

  expect(screen.getByRole('button', { name: 'Send a new code in 1:00' })).toBeDisabled();
});
