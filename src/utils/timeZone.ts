import { addDays } from './calendarDate';
import { DAY_MS, MINUTE_MS } from './duration';
import type { Interval } from './intervals';

export interface WallClock {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

/** Parses format() output; formatToParts and timeZoneName are unreliable on Hermes for iOS. */
export function getOffsetMs(instantMs: number, timeZone: string): number {
  const wholeMinuteMs = Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
  const text = getFormatter(timeZone).format(wholeMinuteMs);
  const match = /(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\s*([AP]M)?/.exec(text);
  if (!match) {
    throw new Error(`Unparseable DateTimeFormat output "${text}" for timeZone ${timeZone}`);
  }
  const [month, day, year, hour, minute] = match.slice(1, 6).map(Number);
  const hour24 = match[6] ? (hour % 12) + (match[6] === 'PM' ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hour24, minute) - wholeMinuteMs;
}

/** A skipped time shifts forward; a repeated time resolves to its first occurrence. */
export function convertWallClockToInstant({ date, time }: WallClock, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetsMs = [-DAY_MS, DAY_MS].map(deltaMs => getOffsetMs(wallClockMs + deltaMs, timeZone));
  const validOffsetMs = offsetsMs.find(
    offsetMs => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetsMs[0]);
}

export function convertInstantToWallClock(instantMs: number, timeZone: string): WallClock {
  const text = new Date(instantMs + getOffsetMs(instantMs, timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** The interval is shorter or longer than 24 hours on a date with a clock change. */
export function getDayInterval(date: string, timeZone: string): Interval {
  return {
    startMs: convertWallClockToInstant({ date, time: '00:00' }, timeZone),
    endMs: convertWallClockToInstant({ date: addDays(date, 1), time: '00:00' }, timeZone),
  };
}
