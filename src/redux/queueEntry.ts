import { WAIT_REQUEST_DURATION_MIN } from '../constants/durations';
import type { DogState, User } from '../types/api';
import { toServerInstant } from '../utils/clockOffset';
import { MINUTE_MS } from '../utils/duration';

export const WAIT_REQUEST_DURATION_MS = WAIT_REQUEST_DURATION_MIN * MINUTE_MS;

export interface OutingReference {
  dogId: string;
  outingId: string;
}

export type QueuedChange =
  | ({ kind: 'letOut'; acknowledgedDogIds: string[] } & OutingReference)
  | ({ kind: 'bringIn' | 'extendOuting' } & OutingReference)
  | { kind: 'startWaiting' | 'stopWaiting'; dogId: string };

export type QueueEntry = QueuedChange & {
  id: string;
  /** Device time in epoch milliseconds. The entries of one press share it. */
  pressedAt: number;
};

/** Returns the state to display until the server has answered entry. */
export function applyQueueEntry(
  dogState: DogState,
  entry: QueueEntry,
  user: User,
  clockOffsetMs: number,
): DogState {
  const pressedAt = entry.pressedAt + clockOffsetMs;
  const change = {
    dogId: entry.dogId,
    stateChangedAt: toServerInstant(entry.pressedAt, clockOffsetMs),
    stateChangedBy: user.id,
  };
  const autoReturnMin = dogState.autoReturnMin ?? user.autoReturnMin;
  const deadline = pressedAt + autoReturnMin * MINUTE_MS;
  const autoReturnAt = new Date(deadline).toISOString();

  if (entry.kind === 'letOut' && dogState.state === 'inside') {
    return { ...change, state: 'out', outingId: entry.outingId, autoReturnAt, autoReturnMin };
  }
  if (entry.kind === 'bringIn' && dogState.state === 'out') {
    const isLaterOuting =
      dogState.outingId !== entry.outingId && Date.parse(dogState.stateChangedAt) > pressedAt;
    return isLaterOuting ? dogState : { ...change, state: 'inside' };
  }
  if (entry.kind === 'extendOuting' && dogState.outingId === entry.outingId) {
    const hasLaterDeadline = dogState.autoReturnAt && Date.parse(dogState.autoReturnAt) > deadline;
    return hasLaterDeadline ? dogState : { ...dogState, autoReturnAt };
  }
  return dogState;
}
