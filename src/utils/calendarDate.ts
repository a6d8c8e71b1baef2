import dayjs from 'dayjs';

// A date is a YYYY-MM-DD string without a time zone, so dates compare as strings.
const DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns 0 for Monday through 6 for Sunday. */
function getDayOfWeekIndex(date: string): number {
  return (dayjs(date).day() + 6) % 7;
}

export function isWeekday(date: string): boolean {
  return getDayOfWeekIndex(date) < 5;
}

/** Returns Monday through Sunday of the week of date. */
export function listWeekDates(date: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - getDayOfWeekIndex(date)));
}

/** Returns the first date of the month that is monthOffset months from date. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return dayjs(date).startOf('month').add(monthOffset, 'month').format(DATE_FORMAT);
}

/** "Friday, January 8" */
export function formatLongDate(date: string): string {
  return dayjs(date).format('dddd, MMMM D');
}

/** "Fri, Jan 8" */
export function formatShortDate(date: string): string {
  return dayjs(date).format('ddd, MMM D');
}

export function formatHistoryDate(date: string, today: string): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addDays(today, -1)) {
    return 'Yesterday';
  }
  return dayjs(date).format(dayjs(date).isSame(today, 'year') ? 'dddd, MMM D' : 'ddd, MMM D, YYYY');
}
