import type { Plan } from '../types/api';
import { addDays, isWeekday } from './calendarDate';
import { DAY_MS, MINUTE_MS } from './duration';
import { parseTimeOfDay } from './timeOfDay';
import {
  convertInstantToWallClock,
  convertWallClockToInstant,
  getDayInterval,
  type Interval,
} from './timeZone';

/** The fields that determine when a plan occurs. timeZone is that of the plan's household. */
export interface PlanTiming extends Pick<Plan, 'startTime' | 'durationMin' | 'repeat' | 'date'> {
  timeZone: string;
}

export interface Occurrence<TimedPlan = PlanTiming> extends Interval {
  plan: TimedPlan;
  /** The start date in the plan's time zone. */
  date: string;
}

interface CalendarDay extends Interval {
  date: string;
  isWeekday: boolean;
}

/** Intervals that only touch do not intersect. */
export function hasIntersection(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** Includes the day before range, whose occurrences can cross midnight into it. */
function listCalendarDays(range: Interval, timeZone: string): CalendarDay[] {
  const firstDate = addDays(convertInstantToWallClock(range.startMs, timeZone).date, -1);
  const lastDate = convertInstantToWallClock(range.endMs - 1, timeZone).date;
  const days: CalendarDay[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    days.push({ date, isWeekday: isWeekday(date), ...getDayInterval(date, timeZone) });
  }
  return days;
}

function isPlannedOn(plan: PlanTiming, day: CalendarDay): boolean {
  switch (plan.repeat) {
    case 'none':
      return plan.date === day.date;
    case 'weekdays':
      return day.isWeekday;
    case 'daily':
      return true;
  }
}

function getStartMs(plan: PlanTiming, day: CalendarDay): number {
  // Intl calls dominate the cost, and only a day with a clock change needs them for each plan.
  return day.endMs - day.startMs === DAY_MS
    ? day.startMs + parseTimeOfDay(plan.startTime) * MINUTE_MS
    : convertWallClockToInstant({ date: day.date, time: plan.startTime }, plan.timeZone);
}

/** Returns every occurrence that intersects range, unclipped and sorted by startMs. */
export function expandOccurrences<TimedPlan extends PlanTiming>(
  plans: readonly TimedPlan[],
  range: Interval,
): Occurrence<TimedPlan>[] {
  const daysByTimeZone: Record<string, CalendarDay[]> = {};
  const occurrences: Occurrence<TimedPlan>[] = [];
  for (const plan of plans) {
    daysByTimeZone[plan.timeZone] ??= listCalendarDays(range, plan.timeZone);
    for (const day of daysByTimeZone[plan.timeZone]) {
      if (isPlannedOn(plan, day)) {
        const startMs = getStartMs(plan, day);
        const endMs = startMs + plan.durationMin * MINUTE_MS;
        occurrences.push({ plan, date: day.date, startMs, endMs });
      }
    }
  }
  return occurrences
    .filter(occurrence => hasIntersection(occurrence, range))
    .sort((first, second) => first.startMs - second.startMs);
}
