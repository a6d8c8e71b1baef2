import type { Repeat } from '../types/api';
import { formatShortDate } from './calendarDate';
import type { PlanTiming } from './planOccurrences';
import { joinNames } from './text';
import { formatWallClockTime } from './timeFormat';
import { formatTimeOfDay, parseTimeOfDay } from './timeOfDay';

const MAX_LISTED_NAMES = 3;

export const REPEAT_LABELS: Record<Repeat, string> = {
  none: 'Just once',
  daily: 'Daily',
  weekdays: 'Weekdays',
};

/** Formats two HH:mm values: "8:10–8:25", "8:10–8:25 AM", "11:50 AM–12:10 PM". */
export function formatTimeRange(
  startTime: string,
  endTime: string,
  uses24HourClock: boolean,
): string {
  const [startText, endText] = [startTime, endTime].map(time =>
    formatWallClockTime(time, uses24HourClock),
  );
  const [startDigits, startPeriod] = startText.split(/\s/);
  const [, endPeriod] = endText.split(/\s/);
  return `${startPeriod === endPeriod ? startDigits : startText}–${endText}`;
}

/** "every day", "on weekdays", "on Fri, Jan 8" */
export function describeDays({ repeat, date }: Pick<PlanTiming, 'repeat' | 'date'>): string {
  if (date) {
    return `on ${formatShortDate(date)}`;
  }
  return repeat === 'daily' ? 'every day' : 'on weekdays';
}

/** "8:10–8:25 every day", in the plan's own time zone. */
export function describeTiming(timing: PlanTiming, uses24HourClock: boolean): string {
  const endTime = formatTimeOfDay(parseTimeOfDay(timing.startTime) + timing.durationMin);
  return `${formatTimeRange(timing.startTime, endTime, uses24HourClock)} ${describeDays(timing)}`;
}

/** Formats an IANA name: "Los Angeles time". */
export function formatTimeZone(timeZone: string): string {
  return `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}

/** Lists each dog once, in the order of its first plan. */
export function listPlannedDogs<DogPlan extends { dog: { id: string } }>(
  plans: DogPlan[],
): DogPlan['dog'][] {
  return [...new Map(plans.map(({ dog }) => [dog.id, dog])).values()];
}

/** Names each dog once: "Rex and Pip", "Rex, Pip and 4 more". */
export function summarizeDogNames(plans: { dog: { id: string; name: string } }[]): string {
  const names = listPlannedDogs(plans).map(dog => dog.name);
  if (names.length <= MAX_LISTED_NAMES) {
    return joinNames(names);
  }
  const listedNames = names.slice(0, MAX_LISTED_NAMES - 1);
  return joinNames([...listedNames, `${names.length - listedNames.length} more`]);
}
