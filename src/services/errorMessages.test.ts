import { ApiError } from './ApiError';
import { getErrorMessage } from './errorMessages';

test.each([
  [null, 'No connection, try again'],
  [{ code: 'incorrect_code' }, 'Incorrect code'],
  [{ code: 'circle_limit' }, 'A household can be in up to 5 circles. Leave one first.'],
  [
    { code: 'invalid_input', errors: [{ field: 'email' }] },
    'Check the e-mail address and try again.',
  ],
  [{ code: 'added_by_a_newer_server' }, 'Something went wrong. Please try again.'],
])('maps problem %j to its sentence', (problem, expectedMessage) => {
  expect(getErrorMessage(new ApiError(problem))).toBe(expectedMessage);
});

test.each([
  [1, '1 second'],
  [60, '1 minute'],
  [61, '2 minutes'],
  [7_200, '2 hours'],
  [90_000, '2 days'],
])('names the rate limit and rounds a Retry-After of %i up to %s', (seconds, expectedDelay) => {
  const error = new ApiError({ code: 'message_rate_limit' }, seconds * 1000);

  expect(getErrorMessage(error)).toBe(
    `You can send 20 messages a minute. Try again in ${expectedDelay}.`,
  );
});

test('hides the message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
