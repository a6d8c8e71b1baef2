import { HOUR_MS } from './duration';
import { convertInstantToWallClock, convertWallClockToInstant, getDayInterval } from './timeZone';

test('converts a wall-clock time with the offset of its own date', () => {
  const instants = ['2027-01-08', '2027-07-08'].map(date =>
    convertWallClockToInstant({ date, time: '08:00' }, 'America/New_York'),
  );

  expect(instants).toEqual([Date.parse('2027-01-08T13:00Z'), Date.parse('2027-07-08T12:00Z')]);
});

test('moves a time that daylight saving skips forward', () => {
  const instant = convertWallClockToInstant({ date: '2027-03-28', time: '02:30' }, 'Europe/Berlin');

  expect(convertInstantToWallClock(instant, 'Europe/Berlin').time).toBe('03:30');
});

test('resolves a repeated time to its first occurrence', () => {
  const instant = convertWallClockToInstant({ date: '2027-10-31', time: '02:30' }, 'Europe/Berlin');

  expect(instant).toBe(Date.parse('2027-10-31T02:30+02:00'));
});

test.each([
  ['2027-01-08T07:59:59.999Z', 'America/Los_Angeles', '2027-01-07', '23:59'],
  ['2027-01-08T08:00:00.000Z', 'America/Los_Angeles', '2027-01-08', '00:00'],
  ['2027-01-08T18:20:30.000Z', 'Asia/Kathmandu', '2027-01-09', '00:05'],
])('converts %s in %s to %s %s', (instant, timeZone, date, time) => {
  expect(convertInstantToWallClock(Date.parse(instant), timeZone)).toEqual({ date, time });
});

test.each([
  ['2027-01-08', 'Europe/Berlin', 24],
  ['2027-03-28', 'Europe/Berlin', 23],
  ['2027-10-31', 'Europe/Berlin', 25],
  ['2027-09-05', 'America/Santiago', 23],
])('%s in %s lasts %i hours', (date, timeZone, expectedHours) => {
  const { startMs, endMs } = getDayInterval(date, timeZone);

  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});
