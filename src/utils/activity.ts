import type { Outing, OutingCounts } from '../types/api';
import { formatDuration, MINUTE_MS } from './duration';
import { formatCount } from './text';
import { convertInstantToWallClock } from './timeZone';

export interface OutingDay {
  /** YYYY-MM-DD */
  date: string;
  outings: Outing[];
}

export interface OverlapTrend {
  direction: 'down' | 'up' | 'flat';
  label: string;
}

export function countOutings({ calmCount, overlappedCount }: OutingCounts): number {
  return calmCount + overlappedCount;
}

/** Returns null unless both weeks have outings to compare. */
export function getOverlapTrend(
  week: OutingCounts,
  previousWeek: OutingCounts,
): OverlapTrend | null {
  if (countOutings(week) === 0 || countOutings(previousWeek) === 0) {
    return null;
  }
  const difference = week.overlappedCount - previousWeek.overlappedCount;
  if (difference < 0) {
    return { direction: 'down', label: formatCount(-difference, 'fewer overlap') };
  }
  if (difference > 0) {
    return { direction: 'up', label: formatCount(difference, 'more overlap') };
  }
  return {
    direction: 'flat',
    label: week.overlappedCount === 0 ? 'Still no overlaps' : 'Overlaps unchanged',
  };
}

/** Names the overlaps of one cluster among all of the week's: "All 3 overlaps", "3 of 5 overlaps". */
export function formatOverlapShare(clusterCount: number, totalCount: number): string {
  if (clusterCount < totalCount) {
    return `${clusterCount} of ${totalCount} overlaps`;
  }
  return clusterCount === 2 ? 'Both overlaps' : `All ${clusterCount} overlaps`;
}

export function formatOutingDuration({ startedAt, endedAt }: Outing): string {
  if (!endedAt) {
    return 'out now';
  }
  const durationMs = Date.parse(endedAt) - Date.parse(startedAt);
  return durationMs < MINUTE_MS ? 'under 1 min' : formatDuration(durationMs);
}

/** Groups by the start date in timeZone, keeps the order, and leaves out accidental presses. */
export function groupOutingsByDay(outings: Outing[], timeZone: string): OutingDay[] {
  const days = new Map<string, OutingDay>();
  for (const outing of outings) {
    if (!outing.misPress) {
      const { date } = convertInstantToWallClock(Date.parse(outing.startedAt), timeZone);
      const day = days.get(date) ?? { date, outings: [] };
      day.outings.push(outing);
      days.set(date, day);
    }
  }
  return [...days.values()];
}
