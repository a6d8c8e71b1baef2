import { formatHistoryDate } from './calendarDate';

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-06', 'Wednesday, Jan 6'],
  ['2026-12-31', 'Thu, Dec 31, 2026'],
])('formatHistoryDate formats %s as "%s"', (date, expected) => {
  expect(formatHistoryDate(date, '2027-01-08')).toBe(expected);
});
