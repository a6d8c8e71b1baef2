import { useEffect, useState } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectClockOffsetMs, selectIsForeground } from '../redux/selectors/connection';

/** Returns server time in epoch milliseconds, and re-renders the caller every intervalMs. */
export function useNow(intervalMs: number): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const isForeground = useAppSelector(selectIsForeground);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const updateTime = () => setDeviceTime(Date.now());
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);

  return deviceTime + clockOffsetMs;
}
