import { useMemo } from 'react';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppSelector } from '../../redux/hooks';
import { selectHouseholdTimeZone } from '../../redux/selectors/household';
import type { Interval } from '../../utils/intervals';
import { formatTimeRange } from '../../utils/planText';
import { formatWallClockTime } from '../../utils/timeFormat';
import { convertInstantToWallClock } from '../../utils/timeZone';

/** Returns formatters for the household's time zone and the phone's 12 or 24 hour setting. */
export function useTimelineFormat() {
  const timeZone = useAppSelector(selectHouseholdTimeZone);
  const uses24HourClock = usePlatform().locale.uses24HourClock();
  return useMemo(() => {
    const getTime = (instantMs: number) => convertInstantToWallClock(instantMs, timeZone).time;
    const formatTime = (instantMs: number) =>
      formatWallClockTime(getTime(instantMs), uses24HourClock);
    return {
      formatTime,
      /** Omits AM and PM, for text beside the time axis. */
      formatShortTime: (instantMs: number) => formatTime(instantMs).split(/\s/)[0],
      formatInterval: ({ startMs, endMs }: Interval) =>
        formatTimeRange(getTime(startMs), getTime(endMs), uses24HourClock),
    };
  }, [timeZone, uses24HourClock]);
}
