import { padTwoDigits } from './duration';

export const MINUTES_PER_DAY = 24 * 60;

/** Converts HH:mm to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes since midnight to HH:mm, wrapping at 24:00. */
export function formatTimeOfDay(minutes: number): string {
  return [Math.floor(minutes / 60) % 24, minutes % 60].map(padTwoDigits).join(':');
}
