import type { NeighborPlanDetails, OwnPlanDetails } from '../redux/selectors/planDetails';
import { MINUTE_MS } from './duration';
import { compareStarts, getIntersection } from './intervals';
import { hasIntersection, type Occurrence } from './planOccurrences';
import type { Interval } from './timeZone';

/** A shorter occurrence is drawn this long, which the timeline scales to a full touch target. */
export const MIN_BLOCK_DURATION_MS = 15 * MINUTE_MS;
/** An entry that starts this long after an overflow block opens a new one, which ends any chain. */
const OVERFLOW_WINDOW_MS = 30 * MINUTE_MS;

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
  /** Highest conflict level first. */
  entries: TimelineEntry[];
}

/** Two lanes, each of disjoint blocks sorted by startMs. */
export interface ColumnLayout {
  /** Each holds the dogs of one household that have identical times. */
  planBlocks: TimelineBlock[];
  /** Each holds the entries that are planned during it and have no plan block. */
  overflowBlocks: TimelineBlock[];
}

export function isNeighborEntry(entry: TimelineEntry): entry is NeighborEntry {
  return 'householdName' in entry.plan.dog;
}

/** Sorts by conflict level, highest first, then by startMs. */
function compareEntries(first: TimelineEntry, second: TimelineEntry): number {
  return (
    CONFLICT_RANKS[first.conflictLevel] - CONFLICT_RANKS[second.conflictLevel] ||
    compareStarts(first, second)
  );
}

function getDrawnExtent(entry: TimelineEntry, day: Interval): Interval {
  const { startMs, endMs } = getIntersection(entry, day);
  return { startMs, endMs: Math.max(endMs, startMs + MIN_BLOCK_DURATION_MS) };
}

function canShareBlock(first: TimelineEntry, second: TimelineEntry): boolean {
  return (
    first.startMs === second.startMs &&
    first.endMs === second.endMs &&
    first.plan.householdId === second.plan.householdId
  );
}

function groupOverflow(sortedEntries: TimelineEntry[], day: Interval): TimelineBlock[] {
  const blocks: TimelineBlock[] = [];
  for (const entry of sortedEntries) {
    const { startMs, endMs } = getDrawnExtent(entry, day);
    const last = blocks.at(-1);
    if (!last || startMs >= last.endMs) {
      blocks.push({ startMs, endMs, entries: [entry] });
    } else if (startMs < last.startMs + OVERFLOW_WINDOW_MS) {
      last.entries.push(entry);
      last.endMs = Math.max(last.endMs, endMs);
    } else {
      const continuingEntries = last.entries.filter(other => other.endMs > startMs);
      blocks.push({
        startMs,
        endMs: Math.max(last.endMs, endMs),
        entries: [...continuingEntries, entry],
      });
      last.endMs = startMs;
    }
  }
  blocks.forEach(block => block.entries.sort(compareEntries));
  return blocks;
}

/** Gives plan blocks to conflicting dogs first. */
export function layOutColumn(entries: TimelineEntry[], day: Interval): ColumnLayout {
  const planBlocks: TimelineBlock[] = [];
  const overflowEntries: TimelineEntry[] = [];
  for (const entry of [...entries].sort(compareEntries)) {
    const extent = getDrawnExtent(entry, day);
    const occupyingBlock = planBlocks.find(block => hasIntersection(block, extent));
    if (!occupyingBlock) {
      planBlocks.push({ entries: [entry], ...extent });
    } else if (canShareBlock(occupyingBlock.entries[0], entry)) {
      occupyingBlock.entries.push(entry);
    } else {
      overflowEntries.push(entry);
    }
  }
  return {
    planBlocks: planBlocks.sort(compareStarts),
    overflowBlocks: groupOverflow(overflowEntries.sort(compareStarts), day),
  };
}
