import { INPUT_LIMITS } from '../types/limits.generated';
import {
  createInviteCodeRules,
  createLengthRules,
  EMAIL_RULES,
  NEW_PASSWORD_RULES,
} from './formRules';

test.each([
  ['   ', 'Enter a name'],
  [' M ', 'Use at least 2 characters'],
  [` ${'🐕'.repeat(30)} `, true],
  ['a'.repeat(31), 'Use at most 30 characters'],
])('counts the code points of display name %j after trimming', (value, expectedResult) => {
  expect(createLengthRules(INPUT_LIMITS.UpdateUserRequest.displayName).validate(value)).toBe(
    expectedResult,
  );
});

test('accepts an empty value without a minLength', () => {
  expect(createLengthRules(INPUT_LIMITS.CreateDogRequest.notes).validate('')).toBe(true);
});

test.each([
  [' Maya@Example.com ', true],
  ['', 'Enter your e-mail address'],
  ['maya@example', 'Enter an e-mail address like name@example.com'],
])('validates e-mail address %j', (value, expectedResult) => {
  expect(EMAIL_RULES.validate(value)).toBe(expectedResult);
});

test.each([
  ['🐕'.repeat(7), false],
  ['🐕'.repeat(18), true],
  ['é'.repeat(37), false],
])('limits password %j to between 8 characters and 72 bytes', (value, isValid) => {
  expect(NEW_PASSWORD_RULES.validate(value) === true).toBe(isValid);
});

test.each([
  ['r4t-9wb', true],
  ['R4T', 'A household code has 6 characters'],
  ['K7MQ 4XPD', 'That looks like a circle code. A household code has 6 characters.'],
])('validates household code %j', (value, expectedResult) => {
  expect(createInviteCodeRules('household').validate(value)).toBe(expectedResult);
});
