import type { NeighborPlanDetails } from '../redux/selectors/plans';
import { DAY_MS, MINUTE_MS } from './duration';
import { hasIntersection, mergeIntervals, padInterval, type Interval } from './intervals';
import { expandOccurrences, type PlanTiming } from './planOccurrences';
import { formatTimeOfDay, MINUTES_PER_DAY, parseTimeOfDay } from './timeOfDay';
import { convertInstantToWallClock, getDayInterval, type WallClock } from './timeZone';

const CLEAR_TIME_COUNT = 3;
const CLEAR_GAP_MS = 5 * MINUTE_MS;
const CANDIDATE_STEP_MIN = 5;
/** Without a minimum spacing, the three nearest times are usually 5 minutes apart: one choice. */
const CLEAR_TIME_SPACING_MIN = 15;
/** Every repeat rule has a period of a week; the extra day covers occurrences at the edges. */
const REPEAT_HORIZON_MS = 8 * DAY_MS;

/** A saved or unsaved plan for one or more own dogs. */
export interface PlanDraft extends PlanTiming {
  dogIds: string[];
}

/** Plans that conflict with a draft, and a range that holds every way in which they can meet it. */
interface SearchWindow {
  plans: NeighborPlanDetails[];
  range: Interval;
}

function listSearchWindows(
  draft: PlanDraft,
  neighborPlans: NeighborPlanDetails[],
  nowMs: number,
): SearchWindow[] {
  const plans = neighborPlans.filter(({ dog }) =>
    dog.conflictingDogIds.some(dogId => draft.dogIds.includes(dogId)),
  );
  const getRangeAround = (date: string) =>
    padInterval(getDayInterval(date, draft.timeZone), DAY_MS);
  if (draft.date) {
    return [{ plans, range: getRangeAround(draft.date) }];
  }
  // A repeating draft meets the repeating plans within a week, and a one-time plan on its date.
  return [...new Set(plans.map(plan => plan.date))].flatMap(date => {
    const { startMs, endMs } = date
      ? getRangeAround(date)
      : { startMs: nowMs, endMs: nowMs + REPEAT_HORIZON_MS };
    const range = { startMs: Math.max(startMs, nowMs), endMs };
    return endMs > nowMs ? { plans: plans.filter(plan => plan.date === date), range } : [];
  });
}

/** Returns the plans of conflicting dogs that intersect draft on any day on which it occurs. */
export function findOverlappingPlans(
  draft: PlanDraft,
  neighborPlans: NeighborPlanDetails[],
  nowMs: number,
): NeighborPlanDetails[] {
  const occurrences = listSearchWindows(draft, neighborPlans, nowMs).flatMap(({ plans, range }) => {
    const draftOccurrences = expandOccurrences([draft], range);
    return expandOccurrences(plans, range).filter(occurrence =>
      draftOccurrences.some(draftOccurrence => hasIntersection(draftOccurrence, occurrence)),
    );
  });
  return [...new Set(occurrences.map(({ plan }) => plan))];
}

/** Reports whether timing is one-time and starts before the current minute. */
export function hasStartPassed(
  { date, startTime }: Pick<PlanTiming, 'date' | 'startTime'>,
  now: WallClock,
): boolean {
  return date !== undefined && `${date} ${startTime}` < `${now.date} ${now.time}`;
}

function listClearStartTimes(
  draft: PlanDraft,
  neighborPlans: NeighborPlanDetails[],
  nowMs: number,
): string[] {
  const now = convertInstantToWallClock(nowMs, draft.timeZone);
  const candidates = new Set(
    Array.from({ length: MINUTES_PER_DAY / CANDIDATE_STEP_MIN }, (_, index) => ({
      ...draft,
      startTime: formatTimeOfDay(index * CANDIDATE_STEP_MIN),
    })).filter(candidate => !hasStartPassed(candidate, now)),
  );
  for (const { plans, range } of listSearchWindows(draft, neighborPlans, nowMs)) {
    const blockedIntervals = mergeIntervals(
      expandOccurrences(plans, range).map(occurrence => padInterval(occurrence, CLEAR_GAP_MS)),
    );
    for (const occurrence of expandOccurrences([...candidates], range)) {
      if (blockedIntervals.some(interval => hasIntersection(interval, occurrence))) {
        candidates.delete(occurrence.plan);
      }
    }
  }
  return [...candidates].map(({ startTime }) => startTime);
}

/** Only a daily plan keeps its days when its start moves across midnight. */
function computeShiftMin({ startTime, repeat }: PlanDraft, targetMinute: number): number {
  const shiftMin = Math.abs(targetMinute - parseTimeOfDay(startTime));
  return repeat === 'daily' ? Math.min(shiftMin, MINUTES_PER_DAY - shiftMin) : shiftMin;
}

/**
 * Returns up to 3 HH:mm values nearest to draft.startTime, in ascending order. On every day on
 * which draft occurs, each leaves 5 minutes to the plans of all conflicting dogs.
 */
export function findNearestClearTimes(
  draft: PlanDraft,
  neighborPlans: NeighborPlanDetails[],
  nowMs: number,
): string[] {
  const nearestFirst = listClearStartTimes(draft, neighborPlans, nowMs)
    .map(parseTimeOfDay)
    .sort((first, second) => computeShiftMin(draft, first) - computeShiftMin(draft, second));
  const spacedMinutes: number[] = [];
  for (const minute of nearestFirst) {
    if (spacedMinutes.every(other => Math.abs(other - minute) >= CLEAR_TIME_SPACING_MIN)) {
      spacedMinutes.push(minute);
    }
  }
  return spacedMinutes.slice(0, CLEAR_TIME_COUNT).map(formatTimeOfDay).sort();
}
