import { useMemo } from 'react';
import { formatInstant, formatWallClockTime } from '../utils/timeFormat';
import { usePlatform } from './usePlatform';

interface TimeFormatter {
  /** Formats an RFC 3339 instant or epoch milliseconds in the device's time zone. */
  formatInstant(instant: string | number): string;
  /** Formats HH:mm. */
  formatWallClockTime(time: string): string;
}

/** Returns formatters that follow the phone's 12 or 24 hour setting. */
export function useFormatTime(): TimeFormatter {
  const uses24HourClock = usePlatform().locale.uses24HourClock();
  return useMemo(
    () => ({
      formatInstant: instant => formatInstant(instant, uses24HourClock),
      formatWallClockTime: time => formatWallClockTime(time, uses24HourClock),
    }),
    [uses24HourClock],
  );
}
