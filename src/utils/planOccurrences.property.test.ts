import fc from 'fast-check';
import { addDays } from './calendarDate';
import { HOUR_MS, MINUTE_MS } from './duration';
import { hasIntersection } from './intervals';
import { expandOccurrences } from './planOccurrences';
import { formatTimeOfDay, MINUTES_PER_DAY } from './timeOfDay';
import { convertWallClockToInstant } from './timeZone';

const PARAMETERS = { seed: 20270108, numRuns: 150 };

/** Dates with a clock change, among them at midnight and by 30 minutes, and two without one. */
const zonedDateArbitrary = fc.constantFrom(
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/Los_Angeles', '2027-11-07'],
  ['America/Santiago', '2027-04-03'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Asia/Kathmandu', '2027-01-08'],
  ['Pacific/Kiritimati', '2027-12-31'],
);

const scenarioArbitrary = zonedDateArbitrary.chain(([timeZone, date]) =>
  fc.record({
    date: fc.constant(date),
    plans: fc.array(
      fc.record({
        startTime: fc.nat(MINUTES_PER_DAY - 1).map(formatTimeOfDay),
        durationMin: fc.integer({ min: 5, max: 60 }),
        repeat: fc.constantFrom('none', 'daily', 'weekdays'),
        date: fc.constant(date),
        timeZone: fc.constant(timeZone),
      }),
      { minLength: 1, maxLength: 5 },
    ),
    range: fc
      .tuple(fc.integer({ min: -48, max: 24 }), fc.integer({ min: 1, max: 72 }))
      .map(([offsetHours, lengthHours]) => ({
        startMs: Date.parse(date) + offsetHours * HOUR_MS,
        endMs: Date.parse(date) + (offsetHours + lengthHours) * HOUR_MS,
      })),
  }),
);

const intervalArbitrary = fc
  .tuple(fc.nat(40), fc.integer({ min: 1, max: 20 }))
  .map(([startMs, lengthMs]) => ({ startMs, endMs: startMs + lengthMs }));

/** The reference: converts each date within a week of centerDate on its own. */
function expandByBruteForce(plan, centerDate, range) {
  return Array.from({ length: 15 }, (_, index) => addDays(centerDate, index - 7))
    .filter(date => plan.repeat !== 'none' || date === plan.date)
    .filter(date => plan.repeat !== 'weekdays' || ![0, 6].includes(new Date(date).getUTCDay()))
    .map(date => {
      const startMs = convertWallClockToInstant({ date, time: plan.startTime }, plan.timeZone);
      return { plan, date, startMs, endMs: startMs + plan.durationMin * MINUTE_MS };
    })
    .filter(({ startMs, endMs }) => endMs > range.startMs && startMs < range.endMs);
}

function listMilliseconds({ startMs, endMs }) {
  return Array.from({ length: endMs - startMs }, (_, index) => startMs + index);
}

test('expansion equals a date-by-date conversion', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ date, plans, range }) => {
      const expected = plans
        .flatMap(plan => expandByBruteForce(plan, date, range))
        .sort((first, second) => first.startMs - second.startMs);

      expect(expandOccurrences(plans, range)).toEqual(expected);
    }),
    PARAMETERS,
  );
});

test('splitting the range loses no occurrence', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ plans, range }) => {
      const middleMs = (range.startMs + range.endMs) / 2;
      const firstHalf = expandOccurrences(plans, { ...range, endMs: middleMs });
      const secondHalf = expandOccurrences(plans, { ...range, startMs: middleMs });

      expect([...firstHalf, ...secondHalf.filter(({ startMs }) => startMs >= middleMs)]).toEqual(
        expandOccurrences(plans, range),
      );
    }),
    PARAMETERS,
  );
});

test('intervals intersect exactly when they share a millisecond', () => {
  fc.assert(
    fc.property(intervalArbitrary, intervalArbitrary, (first, second) => {
      const secondMilliseconds = listMilliseconds(second);
      const expected = listMilliseconds(first).some(value => secondMilliseconds.includes(value));

      expect(hasIntersection(first, second)).toBe(expected);
    }),
    PARAMETERS,
  );
});
