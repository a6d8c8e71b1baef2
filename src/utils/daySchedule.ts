import type { NeighborPlanDetails, OwnPlanDetails } from '../redux/selectors/plans';
import {
  compareStarts,
  containsInstant,
  getIntersection,
  hasIntersection,
  mergeIntervals,
  type Interval,
} from './intervals';
import { expandOccurrences, type Occurrence } from './planOccurrences';
import { layOutBlocks, type ConflictLevel, type TimelineBlock } from './timelineLayout';

/** An own occurrence, and the occurrences of conflicting dogs that intersect it. */
export interface PlanOverlap {
  own: Occurrence<OwnPlanDetails>;
  neighbors: Occurrence<NeighborPlanDetails>[];
}

export interface DaySchedule {
  day: Interval;
  ownBlocks: TimelineBlock[];
  neighborBlocks: TimelineBlock[];
  /** Sorted by the start of the own occurrence. */
  overlaps: PlanOverlap[];
  /** The union of the times at which an own dog and a conflicting dog are both planned out. */
  overlapIntervals: Interval[];
}

/** Sweeps both lists, which must be sorted by startMs. */
function findOverlaps(
  ownOccurrences: Occurrence<OwnPlanDetails>[],
  conflictingOccurrences: Occurrence<NeighborPlanDetails>[],
): PlanOverlap[] {
  let activeOccurrences: Occurrence<NeighborPlanDetails>[] = [];
  let nextIndex = 0;
  return ownOccurrences.flatMap(own => {
    while (
      nextIndex < conflictingOccurrences.length &&
      conflictingOccurrences[nextIndex].startMs < own.endMs
    ) {
      activeOccurrences.push(conflictingOccurrences[nextIndex]);
      nextIndex += 1;
    }
    activeOccurrences = activeOccurrences.filter(({ endMs }) => endMs > own.startMs);
    const neighbors = activeOccurrences.filter(
      neighbor =>
        hasIntersection(own, neighbor) &&
        neighbor.plan.dog.conflictingDogIds.includes(own.plan.dogId),
    );
    return neighbors.length > 0 ? { own, neighbors } : [];
  });
}

/** Expands the plans over day, finds their overlaps and lays out both timeline columns. */
export function buildDaySchedule(
  ownPlans: OwnPlanDetails[],
  neighborPlans: NeighborPlanDetails[],
  day: Interval,
): DaySchedule {
  const ownOccurrences = expandOccurrences(ownPlans, day);
  const neighborOccurrences = expandOccurrences(neighborPlans, day);
  const conflictingOccurrences = neighborOccurrences.filter(
    ({ plan }) => plan.dog.conflictingDogIds.length > 0,
  );
  const overlaps = findOverlaps(ownOccurrences, conflictingOccurrences);

  const conflictLevels = new Map<Occurrence, ConflictLevel>();
  conflictingOccurrences.forEach(occurrence => conflictLevels.set(occurrence, 'conflict'));
  for (const { own, neighbors } of overlaps) {
    [own, ...neighbors].forEach(occurrence => conflictLevels.set(occurrence, 'overlap'));
  }
  const [ownBlocks, neighborBlocks] = [ownOccurrences, neighborOccurrences].map(occurrences =>
    layOutBlocks(
      occurrences.map(occurrence => ({
        conflictLevel: conflictLevels.get(occurrence) ?? 'none',
        ...occurrence,
      })),
      day,
    ),
  );

  const overlapIntervals = mergeIntervals(
    overlaps.flatMap(({ own, neighbors }) =>
      mergeIntervals(neighbors).map(interval => getIntersection(own, interval)),
    ),
  ).map(interval => getIntersection(interval, day));
  return { day, ownBlocks, neighborBlocks, overlaps, overlapIntervals };
}

/** Returns the overlaps that have not ended at nowMs, then those that have ended but will repeat. */
export function listAvoidableOverlaps(overlaps: PlanOverlap[], nowMs: number): PlanOverlap[] {
  const hasEnded = ({ endMs }: Interval) => endMs <= nowMs;
  return overlaps
    .map(({ own, neighbors }) => ({
      own,
      neighbors: neighbors.filter(
        neighbor =>
          !hasEnded(getIntersection(own, neighbor)) ||
          (own.plan.repeat !== 'none' && neighbor.plan.repeat !== 'none'),
      ),
    }))
    .filter(({ neighbors }) => neighbors.length > 0)
    .sort((first, second) => Number(hasEnded(first.own)) - Number(hasEnded(second.own)));
}

/** Returns the blocks of both columns, sorted by startMs. */
export function listBlocks({ ownBlocks, neighborBlocks }: DaySchedule): TimelineBlock[] {
  return [...ownBlocks, ...neighborBlocks].sort(compareStarts);
}

/** Today opens at nowMs, and any other day at its first block, an own one if there is any. */
export function getOpeningInstant(schedule: DaySchedule, nowMs: number): number {
  const { day, ownBlocks } = schedule;
  if (containsInstant(day, nowMs)) {
    return nowMs;
  }
  return (ownBlocks.at(0) ?? listBlocks(schedule).at(0) ?? day).startMs;
}

/** While no block is visible, returns the next one, or the last one when none follows. */
export function findOffscreenBlock(
  sortedBlocks: TimelineBlock[],
  visibleInterval: Interval,
): TimelineBlock | undefined {
  if (sortedBlocks.some(block => hasIntersection(block, visibleInterval))) {
    return undefined;
  }
  return sortedBlocks.find(block => block.startMs >= visibleInterval.endMs) ?? sortedBlocks.at(-1);
}
