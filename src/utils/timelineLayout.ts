import type { NeighborPlanDetails, OwnPlanDetails } from '../redux/selectors/plans';
import { MINUTE_MS } from './duration';
import {
  compareStarts,
  getIntersection,
  hasIntersection,
  subtractIntervals,
  type Interval,
} from './intervals';
import type { Occurrence } from './planOccurrences';

/** A shorter occurrence is drawn this long, which the timeline scales to a full touch target. */
export const MIN_BLOCK_DURATION_MS = 15 * MINUTE_MS;
/** An entry that starts this long after a block opens a new one, which ends any chain. */
const GROUP_WINDOW_MS = 30 * MINUTE_MS;

/** conflict: the dog conflicts with an own dog. overlap: they are also planned out together. */
export type ConflictLevel = 'overlap' | 'conflict' | 'none';

const CONFLICT_RANKS: Record<ConflictLevel, number> = { overlap: 0, conflict: 1, none: 2 };

export interface TimelineEntry extends Occurrence<OwnPlanDetails | NeighborPlanDetails> {
  conflictLevel: ConflictLevel;
}

export interface NeighborEntry extends TimelineEntry {
  plan: NeighborPlanDetails;
}

/** The interval is the drawn extent, which can differ from the times of the entries. */
export interface TimelineBlock extends Interval {
  /** Every entry that is drawn during the block, highest conflict level first. */
  entries: TimelineEntry[];
}

export function isNeighborEntry(entry: TimelineEntry): entry is NeighborEntry {
  return 'householdName' in entry.plan.dog;
}

/** Compares code units: localeCompare is too slow for thousands of entries. */
function compareDogNames(first: TimelineEntry, second: TimelineEntry): number {
  const [firstName, secondName] = [first.plan.dog.name, second.plan.dog.name];
  return Number(firstName > secondName) - Number(firstName < secondName);
}

/** Sorts by conflict level, highest first, then by startMs, then by dog name. */
function compareEntries(first: TimelineEntry, second: TimelineEntry): number {
  return (
    CONFLICT_RANKS[first.conflictLevel] - CONFLICT_RANKS[second.conflictLevel] ||
    compareStarts(first, second) ||
    compareDogNames(first, second)
  );
}

function getDrawnExtent(entry: TimelineEntry, day: Interval): Interval {
  const { startMs, endMs } = getIntersection(entry, day);
  return { startMs, endMs: Math.max(endMs, startMs + MIN_BLOCK_DURATION_MS) };
}

/** Merges intersecting extents into disjoint intervals, sorted by startMs. */
function groupExtents(extents: Interval[]): Interval[] {
  const groups: Interval[] = [];
  for (const { startMs, endMs } of [...extents].sort(compareStarts)) {
    const last = groups.at(-1);
    if (!last || startMs >= last.endMs) {
      groups.push({ startMs, endMs });
    } else if (startMs < last.startMs + GROUP_WINDOW_MS) {
      last.endMs = Math.max(last.endMs, endMs);
    } else {
      groups.push({ startMs, endMs: Math.max(last.endMs, endMs) });
      last.endMs = startMs;
    }
  }
  return groups;
}

/**
 * Returns disjoint blocks, sorted by startMs. The blocks of conflicting neighbors cover only their
 * own times; the other entries fill the gaps that have room for a block.
 */
export function layOutBlocks(entries: TimelineEntry[], day: Interval): TimelineBlock[] {
  const sortedEntries = [...entries].sort(compareEntries);
  const extents = sortedEntries.map(entry => getDrawnExtent(entry, day));
  const conflictGroups = groupExtents(
    entries
      .filter(entry => entry.conflictLevel !== 'none' && isNeighborEntry(entry))
      .map(entry => getDrawnExtent(entry, day)),
  );
  const otherGroups = groupExtents(
    extents
      .flatMap(extent => subtractIntervals(extent, conflictGroups))
      .filter(({ startMs, endMs }) => endMs - startMs >= MIN_BLOCK_DURATION_MS),
  );
  return [...conflictGroups, ...otherGroups].sort(compareStarts).map(group => ({
    ...group,
    entries: sortedEntries.filter((_, index) => hasIntersection(extents[index], group)),
  }));
}

/** Returns the times of a single entry, or the part of block in which any of several is planned. */
export function getPlannedInterval(block: TimelineBlock): Interval {
  const { entries } = block;
  const interval = {
    startMs: Math.min(...entries.map(entry => entry.startMs)),
    endMs: Math.max(...entries.map(entry => entry.endMs)),
  };
  return entries.length === 1 ? interval : getIntersection(interval, block);
}
