import { formatCode, normalizeCode } from './codes';

test.each(['k7mq 4xpd', ' K7MQ-4XPD\n', 'K7MQ\u20134XPD', 'K7MQ\u00a04XPD\u200b'])(
  'normalizes %j',
  input => {
    expect(normalizeCode(input)).toBe('K7MQ4XPD');
  },
);

test.each([
  ['K7MQ4XPD', 'K7MQ 4XPD'],
  ['R4T9WB', 'R4T 9WB'],
])('groups %s as %s', (code, expectedText) => {
  expect(formatCode(code)).toBe(expectedText);
});
