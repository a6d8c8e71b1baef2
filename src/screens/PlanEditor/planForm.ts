import type { RootStackParamList } from '../../navigation/types';
import type { Dog, Plan, Repeat } from '../../types/api';
import { INPUT_LIMITS } from '../../types/limits.generated';
import { addDays } from '../../utils/calendarDate';
import { hasStartPassed } from '../../utils/planOverlaps';
import { formatTimeOfDay, MINUTES_PER_DAY, parseTimeOfDay } from '../../utils/timeOfDay';
import type { WallClock } from '../../utils/timeZone';

const DEFAULT_START_TIME = '08:00';
const DEFAULT_DURATION_MIN = 15;
const DURATION_STEP_MIN = 5;
const MAX_DAYS_AHEAD = 365;
const START_STEP_MIN = 15;
/** Leaves time to fill in the form before the default start passes. */
const MIN_START_DELAY_MIN = 10;

export interface PlanFormValues {
  dogIds: string[];
  startTime: string;
  durationMin: number;
  repeat: Repeat;
  /** Kept while the plan repeats, but saved only when repeat is none. */
  date: string;
}

export type TimingFields = Pick<Plan, 'startTime' | 'durationMin' | 'repeat' | 'date'>;

export function getTimingFields({
  startTime,
  durationMin,
  repeat,
  date,
}: Omit<PlanFormValues, 'dogIds'>): TimingFields {
  return { startTime, durationMin, repeat, date: repeat === 'none' ? date : undefined };
}

function getDefaultStart(date: string | undefined, now: WallClock): WallClock {
  if (date && date > now.date) {
    return { date, time: DEFAULT_START_TIME };
  }
  const minute =
    Math.ceil((parseTimeOfDay(now.time) + MIN_START_DELAY_MIN) / START_STEP_MIN) * START_STEP_MIN;
  return {
    date: addDays(now.date, Math.floor(minute / MINUTES_PER_DAY)),
    time: formatTimeOfDay(minute),
  };
}

/** A plan that is started from a date is one-time by default, and any other is daily. */
export function getNewPlanValues(
  params: RootStackParamList['PlanEditor'],
  dogs: Dog[],
  now: WallClock,
): PlanFormValues {
  const start = getDefaultStart(params?.date, now);
  return {
    dogIds: [params?.dogId ?? dogs[0].id],
    startTime: params?.startTime ?? start.time,
    durationMin: params?.durationMin ?? DEFAULT_DURATION_MIN,
    repeat: params?.date ? 'none' : 'daily',
    date: start.date,
  };
}

export function getPlanValues(
  { dogId, startTime, durationMin, repeat, date }: Plan,
  today: string,
): PlanFormValues {
  return { dogIds: [dogId], startTime, durationMin, repeat, date: date ?? today };
}

/** Returns an error message. A start that has passed is valid only if savedPlan already has it. */
export function validateStart(
  timing: TimingFields,
  savedPlan: Plan | undefined,
  now: WallClock,
): string | undefined {
  if (timing.date && timing.date > addDays(now.date, MAX_DAYS_AHEAD)) {
    return 'Choose a date within the next year.';
  }
  const isUnchanged = timing.date === savedPlan?.date && timing.startTime === savedPlan?.startTime;
  return hasStartPassed(timing, now) && !isUnchanged
    ? 'That time has already passed. Choose a later start or another date.'
    : undefined;
}

/** Returns the allowed durations in steps of 5 minutes, and initialMin if it lies between two. */
export function listDurations(initialMin: number): number[] {
  const { minimum, maximum } = INPUT_LIMITS.CreatePlanRequest.durationMin;
  return Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index).filter(
    durationMin => durationMin % DURATION_STEP_MIN === 0 || durationMin === initialMin,
  );
}
