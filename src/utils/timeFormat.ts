import dayjs from 'dayjs';

/** Formats HH:mm as "7:42" or "7:42 AM". It uses no Date, so daylight saving cannot shift it. */
export function formatWallClockTime(time: string, uses24HourClock: boolean): string {
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText);
  return uses24HourClock
    ? `${hour}:${minuteText}`
    : `${hour % 12 || 12}:${minuteText}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats an RFC 3339 instant or epoch milliseconds in the device's time zone. */
export function formatInstant(instant: string | number, uses24HourClock: boolean): string {
  return formatWallClockTime(dayjs(instant).format('HH:mm'), uses24HourClock);
}
