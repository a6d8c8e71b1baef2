import type { Plan } from '../types/api';
import { addDays, isWeekday } from './calendarDate';
import { DAY_MS, MINUTE_MS } from './duration';
import { compareStarts, hasIntersection, type Interval } from './intervals';
import { formatTimeOfDay, MINUTES_PER_DAY, parseTimeOfDay } from './timeOfDay';
import { convertInstantToWallClock, convertWallClockToInstant, getDayInterval } from './timeZone';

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
  /** The first wall-clock minute with a new UTC offset, or MINUTES_PER_DAY without one. */
  clockChangeMinute: number;
}

/** Intl calls are slow, so a binary search for each day replaces a conversion for each plan. */
function findClockChangeMinute(date: string, day: Interval, timeZone: string): number {
  if (day.endMs - day.startMs === DAY_MS) {
    return MINUTES_PER_DAY;
  }
  let low = 0;
  let high = MINUTES_PER_DAY;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const instantMs = convertWallClockToInstant({ date, time: formatTimeOfDay(middle) }, timeZone);
    if (instantMs === day.startMs + middle * MINUTE_MS) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Includes the day before range, whose occurrences can cross midnight into it. */
function listCalendarDays(range: Interval, timeZone: string): CalendarDay[] {
  const firstDate = addDays(convertInstantToWallClock(range.startMs, timeZone).date, -1);
  const lastDate = convertInstantToWallClock(range.endMs - 1, timeZone).date;
  const days: CalendarDay[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    const interval = getDayInterval(date, timeZone);
    const clockChangeMinute = findClockChangeMinute(date, interval, timeZone);
    days.push({ date, isWeekday: isWeekday(date), clockChangeMinute, ...interval });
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
  const minute = parseTimeOfDay(plan.startTime);
  const midnightMs = minute < day.clockChangeMinute ? day.startMs : day.endMs - DAY_MS;
  return midnightMs + minute * MINUTE_MS;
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
  return occurrences.filter(occurrence => hasIntersection(occurrence, range)).sort(compareStarts);
}
