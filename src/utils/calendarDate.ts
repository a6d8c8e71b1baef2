import dayjs from 'dayjs';

// A date is a YYYY-MM-DD string without a time zone, so dates compare as strings.
const DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getDayOfWeekIndex(date: string): number {
  return (dayjs(date).day() + 6) % 7;
}

export function isWeekday(date: string): boolean {
  return getDayOfWeekIndex(date) < 5;
}
