import { formatDuration, formatTimer } from './duration';

test.each([
  [-5_000, '0:00'],
  [999, '0:00'],
  [504_000, '8:24'],
  [3_725_000, '1:02:05'],
])('formatTimer formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});

test.each([
  [-90_000, '0 min'],
  [3_599_999, '59 min'],
  [9.5 * 3_600_000, '9 h'],
  [72 * 3_600_000, '3 d'],
])('formatDuration formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
