import { createDog, createPlan } from '../../../test/fixtures/records';
import { getNewPlanValues, listDurations, validateStart } from './planForm';

const TODAY = '2027-01-08';
const now = { date: TODAY, time: '07:42' };

test.each([
  ['today', TODAY, '07:42', TODAY, '08:00'],
  ['today, just before midnight', TODAY, '23:55', '2027-01-09', '00:15'],
  ['a past date', '2027-01-04', '12:00', TODAY, '12:15'],
  ['a future date', '2027-01-12', '22:00', '2027-01-12', '08:00'],
])('a new plan for %s starts in the future', (_name, date, time, expectedDate, expectedTime) => {
  expect(getNewPlanValues({ date }, [createDog()], { date: TODAY, time })).toMatchObject({
    date: expectedDate,
    startTime: expectedTime,
  });
});

test('accepts a start in the current minute', () => {
  expect(validateStart({ date: TODAY, startTime: '07:42' }, undefined, now)).toBeUndefined();
});

test('accepts the unchanged start of a plan that has begun', () => {
  const plan = createPlan({ repeat: 'none', date: TODAY, startTime: '07:30' });

  expect(validateStart({ ...plan, durationMin: 45 }, plan, now)).toBeUndefined();
});

test('rejects a date over a year ahead', () => {
  expect(validateStart({ date: '2028-01-09', startTime: '08:00' }, undefined, now)).toBe(
    'Choose a date within the next year.',
  );
});

test('offers 5 to 60 minutes, and an initial duration between two steps', () => {
  expect(listDurations(12)).toEqual([5, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60]);
});
