import { useSyncExternalStore } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectClockOffsetMs } from '../redux/selectors/connection';
import { selectHouseholdTimeZone } from '../redux/selectors/household';
import { SECOND_MS } from '../utils/duration';
import { convertInstantToWallClock } from '../utils/timeZone';

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, 10 * SECOND_MS);
  return () => clearInterval(timer);
}

/** Returns today's date in the household's time zone, and re-renders only when that changes. */
export function useHouseholdDate(): string {
  const timeZone = useAppSelector(selectHouseholdTimeZone);
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  return useSyncExternalStore(
    subscribeToClock,
    () => convertInstantToWallClock(Date.now() + clockOffsetMs, timeZone).date,
  );
}
