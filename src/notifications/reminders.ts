import { createSelector } from '@reduxjs/toolkit';
import { REMINDER_LEAD_TIME_MIN, WAIT_REQUEST_DURATION_MIN } from '../constants/durations';
import type { AppNotification } from '../platform/notificationTypes';
import type { RootState } from '../redux/rootReducer';
import { selectClockOffsetMs } from '../redux/selectors/connection';
import { selectOwnDogState } from '../redux/selectors/dogStates';
import { selectActiveDogs, selectUser } from '../redux/selectors/household';
import { selectOwnPlanDetails, type OwnPlanDetails } from '../redux/selectors/plans';
import { selectOwnWaitRequests } from '../redux/selectors/waitRequests';
import type { Dog, WaitRequest } from '../types/api';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../utils/duration';
import { expandOccurrences, type Occurrence } from '../utils/planOccurrences';
import { joinNames } from '../utils/text';
import { formatInstant, formatWallClockTime } from '../utils/timeFormat';
import type { NotificationCategory } from './categories';

const LEAD_TIME_MS = REMINDER_LEAD_TIME_MIN * MINUTE_MS;
const PLAN_HORIZON_DAY_COUNT = 30;
/** Covers the error of the clock offset, so that a reminder is due when its push arrives. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/** Times are server time, until deriveReminders converts them. */
type Reminder = Omit<AppNotification, 'eventKey' | 'source'> & { expiresAt: number };

interface OpenOuting {
  dog: Dog;
  outingId: string;
  startedAt: number;
  autoReturnAt: number;
}

function listOpenOutings(state: RootState): OpenOuting[] {
  return selectActiveDogs(state).flatMap(dog => {
    const dogState = selectOwnDogState(state, dog.id);
    if (!dogState?.outingId || !dogState.autoReturnAt) {
      return [];
    }
    return {
      dog,
      outingId: dogState.outingId,
      startedAt: Date.parse(dogState.stateChangedAt),
      autoReturnAt: Date.parse(dogState.autoReturnAt),
    };
  });
}

function getStatusCategory(dogCount: number): NotificationCategory {
  if (dogCount === 1) {
    return 'oneDogOut';
  }
  return dogCount === 2 ? 'twoDogsOut' : 'manyDogsOut';
}

function createOutingStatus(outings: OpenOuting[], uses24HourClock: boolean): Reminder {
  const names = joinNames(outings.map(({ dog }) => dog.name));
  const startedAt = Math.min(...outings.map(outing => outing.startedAt));
  return {
    id: 'outing-status',
    type: 'outingStatus',
    title: `${names} ${outings.length === 1 ? 'is' : 'are'} outside`,
    body: `Since ${formatInstant(startedAt, uses24HourClock)}`,
    isSilent: true,
    displayAt: startedAt,
    expiresAt: Math.max(...outings.map(outing => outing.autoReturnAt)),
    category: getStatusCategory(outings.length),
    outings: outings.map(({ dog, outingId }) => ({ dogId: dog.id, outingId })),
  };
}

function createStillOutReminder(outing: OpenOuting, uses24HourClock: boolean): Reminder {
  const { dog, outingId, autoReturnAt } = outing;
  return {
    id: `still-out:${outingId}`,
    type: 'stillOut',
    title: 'Still out?',
    body: `${dog.name} will be marked inside at ${formatInstant(autoReturnAt, uses24HourClock)}.`,
    isSilent: false,
    displayAt: autoReturnAt - LEAD_TIME_MS,
    expiresAt: autoReturnAt,
    category: 'stillOut',
    outings: [{ dogId: dog.id, outingId }],
  };
}

/** "All clear" once the server has given the request its turn, otherwise its expiry. */
function createWaitReminder(request: WaitRequest, dog: Dog): Reminder {
  const { turnEndsAt, clearedBy, precedingDogIds } = request;
  const requestExpiresAt = Date.parse(request.expiresAt);
  const sharedFields = { id: `wait:${dog.id}`, dogId: dog.id };
  const hasTurn = turnEndsAt !== undefined;
  const isClearAfterTurn = clearedBy !== undefined && precedingDogIds.length === 0;
  if (hasTurn || isClearAfterTurn) {
    return {
      ...sharedFields,
      type: 'allClear',
      title: 'All clear',
      body:
        clearedBy === 'auto'
          ? `The other dog is probably inside, but nobody confirmed it. Have a look before ${dog.name} goes out.`
          : `It’s ${dog.name}’s turn. Thanks for waiting!`,
      isSilent: !hasTurn,
      displayAt: Date.parse(request.createdAt),
      expiresAt: requestExpiresAt,
      category: 'letOut',
    };
  }
  return {
    ...sharedFields,
    type: 'waitExpired',
    title: 'Still waiting?',
    body: `${dog.name} has waited ${WAIT_REQUEST_DURATION_MIN} minutes. See who is out now.`,
    isSilent: false,
    displayAt: requestExpiresAt,
    expiresAt: requestExpiresAt + 30 * MINUTE_MS,
    category: 'waitExpired',
  };
}

function listWaitReminders(state: RootState): Reminder[] {
  return selectActiveDogs(state).flatMap(dog => {
    const request = selectOwnWaitRequests(state).find(({ dogId }) => dogId === dog.id);
    return request ? createWaitReminder(request, dog) : [];
  });
}

// Keyed by day, so that plans are expanded again only when they or the date change.
const selectOwnOccurrences = createSelector(
  [selectOwnPlanDetails, (_state: RootState, dayIndex: number) => dayIndex],
  (plans, dayIndex) =>
    expandOccurrences(plans, {
      startMs: dayIndex * DAY_MS,
      endMs: (dayIndex + PLAN_HORIZON_DAY_COUNT) * DAY_MS,
    }),
);

/** Leaves out the occurrences that have ended, and the due ones whose dog has already gone out. */
function listPendingOccurrences(state: RootState, serverNow: number) {
  return selectOwnOccurrences(state, Math.floor(serverNow / DAY_MS)).filter(occurrence => {
    const remindAt = occurrence.startMs - LEAD_TIME_MS;
    if (remindAt > serverNow) {
      return true;
    }
    const dogState = selectOwnDogState(state, occurrence.plan.dogId);
    const hasStayedInside =
      dogState?.state === 'inside' && Date.parse(dogState.stateChangedAt) < remindAt;
    return occurrence.endMs > serverNow && hasStayedInside;
  });
}

function createPlanReminder(
  { plan, date, startMs, endMs }: Occurrence<OwnPlanDetails>,
  serverNow: number,
  uses24HourClock: boolean,
): Reminder {
  return {
    id: `plan:${plan.id}:${date}`,
    type: 'planReminder',
    title: `${plan.dog.name} goes out at ${formatWallClockTime(plan.startTime, uses24HourClock)}`,
    body: `Planned for ${plan.durationMin} minutes.`,
    // A device that learns of an occurrence after its start has nothing left to announce.
    isSilent: serverNow >= startMs,
    displayAt: startMs - LEAD_TIME_MS,
    expiresAt: endMs,
    category: 'letOut',
    dogId: plan.dogId,
  };
}

interface ReminderOptions {
  /** Device time in epoch milliseconds. */
  now: number;
  uses24HourClock: boolean;
}

/** Returns the reminders that are due or ahead, soonest first and in device time. */
export function deriveReminders(
  state: RootState,
  { now, uses24HourClock }: ReminderOptions,
): AppNotification[] {
  const clockOffsetMs = selectClockOffsetMs(state);
  const serverNow = now + clockOffsetMs;
  const outings = listOpenOutings(state).filter(outing => outing.autoReturnAt > serverNow);
  const occurrences = selectUser(state)?.notifyPlans
    ? listPendingOccurrences(state, serverNow)
    : [];
  return [
    ...(outings.length > 0 ? [createOutingStatus(outings, uses24HourClock)] : []),
    ...outings.map(outing => createStillOutReminder(outing, uses24HourClock)),
    ...listWaitReminders(state).filter(reminder => reminder.expiresAt > serverNow),
    ...occurrences.map(occurrence => createPlanReminder(occurrence, serverNow, uses24HourClock)),
  ]
    .sort((first, second) => first.displayAt - second.displayAt)
    .map(reminder => ({
      ...reminder,
      source: 'device',
      eventKey: `${reminder.id}@${reminder.displayAt}`,
      displayAt: reminder.displayAt - clockOffsetMs,
      expiresAt: reminder.expiresAt - clockOffsetMs,
    }));
}

export function isDue(notification: AppNotification, now: number): boolean {
  return notification.displayAt <= now + CLOCK_TOLERANCE_MS;
}
