import { createNeighborPlanDetails, createOwnPlanDetails } from '../../test/fixtures/planDetails';
import { NOW } from '../../test/fixtures/records';
import {
  buildDaySchedule,
  findOffscreenBlock,
  getOpeningInstant,
  listAvoidableOverlaps,
  listBlocks,
} from './daySchedule';
import { DAY_MS } from './duration';
import { getDayInterval } from './timeZone';

const DATE = '2027-01-08';

const parseTime = time => Date.parse(`${DATE}T${time}Z`);
const createInterval = (start, end) => ({ startMs: parseTime(start), endMs: parseTime(end) });

function buildSchedule(ownOverrides, neighborOverrides) {
  return buildDaySchedule(
    ownOverrides.map(overrides => createOwnPlanDetails(overrides)),
    neighborOverrides.map(overrides => createNeighborPlanDetails(overrides)),
    getDayInterval(DATE, 'UTC'),
  );
}

describe('overlapIntervals', () => {
  test('covers the time that conflicting dogs share', () => {
    expect(buildSchedule([{}], [{}]).overlapIntervals).toEqual([createInterval('08:10', '08:20')]);
  });

  test('is empty for dogs without a conflict', () => {
    expect(buildSchedule([{ dogId: 'olive' }], [{}]).overlapIntervals).toEqual([]);
  });

  test('is empty for plans that only touch', () => {
    expect(buildSchedule([{}], [{ startTime: '08:20' }]).overlapIntervals).toEqual([]);
  });

  test('does not extend an overlap to a short own plan inside a long one', () => {
    const schedule = buildSchedule(
      [{ startTime: '07:30', durationMin: 60 }, { startTime: '07:40' }],
      [{}],
    );

    expect(schedule.overlapIntervals).toEqual([createInterval('08:10', '08:25')]);
  });

  test('is clipped to the day at both midnights', () => {
    const latePlan = { startTime: '23:50', durationMin: 30 };

    expect(buildSchedule([latePlan], [latePlan]).overlapIntervals).toEqual([
      createInterval('00:00', '00:20'),
      createInterval('23:50', '24:00'),
    ]);
  });
});

describe('listAvoidableOverlaps', () => {
  test('drops a one-time overlap that has ended', () => {
    const { overlaps } = buildSchedule([{}], [{ repeat: 'none', date: DATE }]);

    expect(listAvoidableOverlaps(overlaps, parseTime('08:20'))).toEqual([]);
  });

  test('puts an ended overlap that repeats after an upcoming one', () => {
    const plans = [{}, { startTime: '18:00' }];
    const overlaps = listAvoidableOverlaps(
      buildSchedule(plans, plans).overlaps,
      parseTime('12:00'),
    );

    expect(overlaps.map(({ own }) => own.plan.startTime)).toEqual(['18:00', '08:00']);
  });
});

describe('getOpeningInstant', () => {
  const schedule = buildSchedule([{ startTime: '17:00' }], [{}]);

  test('opens today at the current time', () => {
    expect(getOpeningInstant(schedule, NOW)).toBe(NOW);
  });

  test('opens another day at the first own plan', () => {
    expect(getOpeningInstant(schedule, NOW - DAY_MS)).toBe(parseTime('17:00'));
  });
});

describe('findOffscreenBlock', () => {
  const blocks = listBlocks(buildSchedule([{}, { startTime: '17:00' }], []));

  test('returns nothing while a block is visible', () => {
    expect(findOffscreenBlock(blocks, createInterval('07:00', '09:00'))).toBeUndefined();
  });

  test('returns the next block', () => {
    expect(findOffscreenBlock(blocks, createInterval('03:00', '05:00'))).toBe(blocks[0]);
  });

  test('returns the last block when none follows', () => {
    expect(findOffscreenBlock(blocks, createInterval('20:00', '22:00'))).toBe(blocks[1]);
  });
});
