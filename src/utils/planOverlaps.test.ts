import fc from 'fast-check';
import { createNeighborPlanDetails } from '../../test/fixtures/planDetails';
import { NOW } from '../../test/fixtures/records';
import { addDays } from './calendarDate';
import { DAY_MS, MINUTE_MS } from './duration';
import { hasIntersection, padInterval } from './intervals';
import { expandOccurrences } from './planOccurrences';
import { findNearestClearTimes, findOverlappingPlans } from './planOverlaps';
import { formatTimeOfDay, parseTimeOfDay } from './timeOfDay';

const SATURDAY = '2027-01-09';

function createDraft(overrides = {}) {
  return {
    dogIds: ['biscuit'],
    startTime: '08:00',
    durationMin: 20,
    repeat: 'daily',
    timeZone: 'UTC',
    ...overrides,
  };
}

function hasOverlap(draftOverrides, planOverrides = {}) {
  const plans = [createNeighborPlanDetails(planOverrides)];
  return findOverlappingPlans(createDraft(draftOverrides), plans, NOW).length > 0;
}

function findClearTimes(draftOverrides, ...planOverrides) {
  const plans = planOverrides.map(overrides => createNeighborPlanDetails(overrides));
  return findNearestClearTimes(createDraft(draftOverrides), plans, NOW);
}

describe('findOverlappingPlans', () => {
  test('returns a repeating plan once', () => {
    const plans = [createNeighborPlanDetails()];

    expect(findOverlappingPlans(createDraft(), plans, NOW)).toEqual(plans);
  });

  test('ignores a dog whose conflictingDogIds holds no dog of the draft', () => {
    expect(hasOverlap({ dogIds: ['olive'] })).toBe(false);
  });

  test('checks every dog of the draft', () => {
    expect(hasOverlap({ dogIds: ['olive', 'biscuit'] })).toBe(true);
  });

  test('finds a one-time plan months ahead', () => {
    expect(hasOverlap({}, { repeat: 'none', date: '2027-06-01' })).toBe(true);
  });

  test('ignores a one-time plan that has ended', () => {
    expect(hasOverlap({}, { repeat: 'none', date: '2027-01-07' })).toBe(false);
  });

  test('ignores a weekend plan for a weekdays draft', () => {
    expect(hasOverlap({ repeat: 'weekdays' }, { repeat: 'none', date: SATURDAY })).toBe(false);
  });

  test('compares instants when the households have different time zones', () => {
    expect(hasOverlap({}, { startTime: '09:10', timeZone: 'Europe/Madrid' })).toBe(true);
  });

  test.each([
    ['00:10', true],
    ['00:20', false],
  ])("Saturday at %s overlaps Friday's plan from 23:50 to 00:20: %s", (startTime, expected) => {
    const latePlan = { repeat: 'weekdays', startTime: '23:50', durationMin: 30 };

    expect(hasOverlap({ repeat: 'none', date: SATURDAY, startTime }, latePlan)).toBe(expected);
  });
});

describe('findNearestClearTimes', () => {
  test('leaves 5 minutes before and after the conflicting plan', () => {
    expect(findClearTimes({}, {})).toEqual(['07:30', '07:45', '08:30']);
  });

  test('skips a time that is taken on one of the days', () => {
    const saturdayPlan = { repeat: 'none', date: SATURDAY, startTime: '07:15', durationMin: 45 };

    expect(findClearTimes({}, {}, saturdayPlan)).toEqual(['08:30', '08:45', '09:00']);
  });

  test('skips the times that have passed for a one-time draft', () => {
    expect(findClearTimes({ repeat: 'none', date: '2027-01-08' }, {})).toEqual([
      '07:45',
      '08:30',
      '08:45',
    ]);
  });

  test('skips a time that a one-time plan takes months ahead', () => {
    const junePlan = { repeat: 'none', date: '2027-06-01', startTime: '07:15', durationMin: 45 };

    expect(findClearTimes({}, {}, junePlan)).toEqual(['08:30', '08:45', '09:00']);
  });

  test('moves a daily draft across midnight when that is nearest', () => {
    const latePlan = { startTime: '23:00', durationMin: 60 };

    expect(findClearTimes({ startTime: '23:55' }, latePlan)).toEqual(['00:05', '00:20', '00:35']);
  });

  test('returns nothing when the whole day is taken', () => {
    const hourlyPlans = Array.from({ length: 24 }, (_, hour) => ({
      startTime: formatTimeOfDay(hour * 60),
      durationMin: 45,
    }));

    expect(findClearTimes({}, ...hourlyPlans)).toEqual([]);
  });
});

describe('against a full expansion of 30 days', () => {
  const parameters = { seed: 20270108, numRuns: 100 };
  // Start times lie around midnight, where they are likely to meet and to cross dates.
  const timingArbitrary = fc
    .record({
      startTime: fc.integer({ min: 22.5 * 60, max: 25.5 * 60 }).map(formatTimeOfDay),
      durationMin: fc.integer({ min: 5, max: 60 }),
      repeat: fc.constantFrom('none', 'daily', 'weekdays'),
      date: fc.nat(20).map(dayCount => addDays(SATURDAY, dayCount)),
      timeZone: fc.constantFrom('UTC', 'Europe/Madrid'),
    })
    .map(timing => ({ ...timing, date: timing.repeat === 'none' ? timing.date : undefined }));
  const draftArbitrary = timingArbitrary.map(createDraft);
  const plansArbitrary = fc.array(timingArbitrary.map(createNeighborPlanDetails), { maxLength: 6 });

  function findByExpansion(draft, plans, gapMs) {
    const range = { startMs: NOW, endMs: NOW + 30 * DAY_MS };
    const draftIntervals = expandOccurrences([draft], range).map(occurrence =>
      padInterval(occurrence, gapMs),
    );
    const occurrences = expandOccurrences(plans, range).filter(occurrence =>
      draftIntervals.some(interval => hasIntersection(interval, occurrence)),
    );
    return new Set(occurrences.map(({ plan }) => plan));
  }

  test('findOverlappingPlans returns the same plans', () => {
    fc.assert(
      fc.property(draftArbitrary, plansArbitrary, (draft, plans) => {
        expect(new Set(findOverlappingPlans(draft, plans, NOW))).toEqual(
          findByExpansion(draft, plans, 0),
        );
      }),
      parameters,
    );
  });

  test('no clear time is nearer than the nearest one offered', () => {
    const weekdaysDraftArbitrary = draftArbitrary.filter(draft => draft.repeat === 'weekdays');
    fc.assert(
      fc.property(weekdaysDraftArbitrary, plansArbitrary, (draft, plans) => {
        const getShift = time => Math.abs(parseTimeOfDay(time) - parseTimeOfDay(draft.startTime));
        const offeredShift = Math.min(...findNearestClearTimes(draft, plans, NOW).map(getShift));

        const nearerClearTimes = Array.from({ length: 288 }, (_, index) =>
          formatTimeOfDay(index * 5),
        )
          .filter(startTime => getShift(startTime) < offeredShift)
          .filter(
            startTime => findByExpansion({ ...draft, startTime }, plans, 5 * MINUTE_MS).size === 0,
          );

        expect(nearerClearTimes).toEqual([]);
      }),
      parameters,
    );
  });

  test('every clear time keeps 5 minutes from every plan', () => {
    fc.assert(
      fc.property(draftArbitrary, plansArbitrary, fc.nat(2), (draft, plans, index) => {
        const startTime = findNearestClearTimes(draft, plans, NOW)[index];

        expect(findByExpansion({ ...draft, startTime }, plans, 5 * MINUTE_MS).size).toBe(0);
      }),
      parameters,
    );
  });
});
