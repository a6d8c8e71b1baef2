import { hasIntersection } from './intervals';
import { expandOccurrences } from './planOccurrences';
import { getDayInterval } from './timeZone';

function createTiming(overrides = {}) {
  return { startTime: '08:00', durationMin: 20, repeat: 'daily', timeZone: 'UTC', ...overrides };
}

function expandDates(timing, firstDate, lastDate = firstDate) {
  return expandOccurrences([timing], {
    startMs: getDayInterval(firstDate, timing.timeZone).startMs,
    endMs: getDayInterval(lastDate, timing.timeZone).endMs,
  });
}

const getDates = occurrences => occurrences.map(({ date }) => date);
const getStarts = occurrences => occurrences.map(({ startMs }) => new Date(startMs).toISOString());

test('expands a daily plan on weekends too', () => {
  const occurrences = expandDates(createTiming(), '2027-01-08', '2027-01-10');

  expect(getDates(occurrences)).toEqual(['2027-01-08', '2027-01-09', '2027-01-10']);
});

test('skips Saturday and Sunday for a weekdays plan', () => {
  const occurrences = expandDates(createTiming({ repeat: 'weekdays' }), '2027-01-08', '2027-01-11');

  expect(getDates(occurrences)).toEqual(['2027-01-08', '2027-01-11']);
});

test('expands a one-time plan on its date only', () => {
  const timing = createTiming({ repeat: 'none', date: '2027-01-09' });

  expect(getDates(expandDates(timing, '2027-01-08', '2027-01-11'))).toEqual(['2027-01-09']);
});

test('expands a one-time plan without a date to nothing', () => {
  expect(expandDates(createTiming({ repeat: 'none' }), '2027-01-08', '2027-01-11')).toEqual([]);
});

test('keeps the wall-clock time across a clock change', () => {
  const timing = createTiming({ startTime: '06:30', timeZone: 'Europe/Berlin' });

  expect(getStarts(expandDates(timing, '2027-10-30', '2027-10-31'))).toEqual([
    '2027-10-30T04:30:00.000Z',
    '2027-10-31T05:30:00.000Z',
  ]);
});

test('moves a skipped start time forward', () => {
  const timing = createTiming({ startTime: '02:30', timeZone: 'Europe/Berlin' });

  expect(getStarts(expandDates(timing, '2027-03-28'))).toEqual(['2027-03-28T01:30:00.000Z']);
});

test('expands a repeated start time once, at its first occurrence', () => {
  const timing = createTiming({ startTime: '02:30', timeZone: 'Europe/Berlin' });

  expect(getStarts(expandDates(timing, '2027-10-31'))).toEqual(['2027-10-31T00:30:00.000Z']);
});

test('expands each plan in its own time zone', () => {
  const timings = ['America/Chicago', 'America/New_York'].map(timeZone =>
    createTiming({ timeZone }),
  );

  expect(getStarts(expandOccurrences(timings, getDayInterval('2027-01-08', 'UTC')))).toEqual([
    '2027-01-08T13:00:00.000Z',
    '2027-01-08T14:00:00.000Z',
  ]);
});

describe('a weekdays plan at 23:50 for 30 minutes', () => {
  const saturday = '2027-01-09';
  const lateTiming = createTiming({ repeat: 'weekdays', startTime: '23:50', durationMin: 30 });

  test('continues from Friday until 00:20 on Saturday', () => {
    expect(expandDates(lateTiming, saturday)).toMatchObject([
      { date: '2027-01-08', endMs: Date.parse('2027-01-09T00:20Z') },
    ]);
  });

  test('does not continue from Sunday into Monday', () => {
    expect(getDates(expandDates(lateTiming, '2027-01-11'))).toEqual(['2027-01-11']);
  });

  test.each([
    ['00:10', true],
    ['00:20', false],
  ])('intersects a Saturday plan at %s: %s', (startTime, expected) => {
    const [lateOccurrence] = expandDates(lateTiming, saturday);
    const [occurrence] = expandDates(
      createTiming({ repeat: 'none', date: saturday, startTime }),
      saturday,
    );

    expect(hasIntersection(lateOccurrence, occurrence)).toBe(expected);
  });
});
