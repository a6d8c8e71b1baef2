import { createOuting } from '../../test/fixtures/activity';
import { getInstant } from '../../test/fixtures/records';
import {
  formatOutingDuration,
  formatOverlapShare,
  getOverlapTrend,
  groupOutingsByDay,
} from './activity';

describe('getOverlapTrend', () => {
  test.each([
    [3, 8, '5 fewer overlaps'],
    [4, 3, '1 more overlap'],
    [2, 2, 'Overlaps unchanged'],
    [0, 0, 'Still no overlaps'],
  ])('labels %i overlaps after %i as "%s"', (overlappedCount, previousCount, expectedLabel) => {
    const trend = getOverlapTrend(
      { calmCount: 5, overlappedCount },
      { calmCount: 5, overlappedCount: previousCount },
    );

    expect(trend.label).toBe(expectedLabel);
  });

  test('returns null when the previous week has no outings', () => {
    expect(
      getOverlapTrend({ calmCount: 5, overlappedCount: 2 }, { calmCount: 0, overlappedCount: 0 }),
    ).toBeNull();
  });

  test('returns null when the current week has no outings', () => {
    expect(
      getOverlapTrend({ calmCount: 0, overlappedCount: 0 }, { calmCount: 5, overlappedCount: 2 }),
    ).toBeNull();
  });
});

test.each([
  [3, 3, 'All 3 overlaps'],
  [2, 2, 'Both overlaps'],
  [3, 5, '3 of 5 overlaps'],
])('formatOverlapShare(%i, %i) is "%s"', (clusterCount, totalCount, expected) => {
  expect(formatOverlapShare(clusterCount, totalCount)).toBe(expected);
});

describe('groupOutingsByDay', () => {
  test('splits at midnight in the given time zone', () => {
    const outings = [
      createOuting({ startedAt: '2027-01-07T08:00:00Z' }),
      createOuting({ startedAt: '2027-01-07T07:59:00Z' }),
    ];

    const days = groupOutingsByDay(outings, 'America/Los_Angeles');

    expect(days.map(day => day.date)).toEqual(['2027-01-07', '2027-01-06']);
  });

  test('omits a mis-press', () => {
    expect(groupOutingsByDay([createOuting({ misPress: true })], 'UTC')).toEqual([]);
  });
});

test('formatOutingDuration does not round a short outing to 0 min', () => {
  expect(
    formatOutingDuration(createOuting({ startedAt: getInstant(), endedAt: getInstant(0.5) })),
  ).toBe('under 1 min');
});
