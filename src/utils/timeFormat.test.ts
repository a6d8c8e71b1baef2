import { formatInstant, formatWallClockTime } from './timeFormat';

test.each([
  ['07:05', true, '7:05'],
  ['00:10', false, '12:10\u00a0AM'],
  ['12:00', false, '12:00\u00a0PM'],
  ['23:50', false, '11:50\u00a0PM'],
])('formats %s with uses24HourClock %s as %s', (time, uses24HourClock, expectedText) => {
  expect(formatWallClockTime(time, uses24HourClock)).toBe(expectedText);
});

test('formats an instant in the time zone of the device', () => {
  expect(formatInstant(new Date(2027, 0, 8, 19, 42).toISOString(), false)).toBe('7:42\u00a0PM');
});
