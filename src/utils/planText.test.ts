import { describeTiming, formatTimeRange, formatTimeZone, summarizeDogNames } from './planText';

const createPlans = names => names.map(name => ({ dog: { id: name, name } }));

test.each([
  ['08:10', '08:25', true, '8:10–8:25'],
  ['08:10', '08:25', false, '8:10–8:25\u00a0AM'],
  ['11:50', '12:10', false, '11:50\u00a0AM–12:10\u00a0PM'],
])('formats %s to %s with uses24HourClock %s', (startTime, endTime, uses24HourClock, expected) => {
  expect(formatTimeRange(startTime, endTime, uses24HourClock)).toBe(expected);
});

test('wraps the end of a plan at midnight', () => {
  const timing = { startTime: '23:50', durationMin: 30, repeat: 'none', date: '2027-01-08' };

  expect(describeTiming(timing, true)).toBe('23:50–0:20 on Fri, Jan 8');
});

test('names a time zone after its city', () => {
  expect(formatTimeZone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
});

test('names a dog with several plans once', () => {
  expect(summarizeDogNames(createPlans(['Rex', 'Pip', 'Rex']))).toBe('Rex and Pip');
});

test('counts the dogs of a long list', () => {
  expect(summarizeDogNames(createPlans(['Rex', 'Pip', 'Luna', 'Moose']))).toBe(
    'Rex, Pip and 2 more',
  );
});
