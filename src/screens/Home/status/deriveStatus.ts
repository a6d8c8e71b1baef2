import type { NeighborDogDetails } from '../../../redux/selectors/circles';
import { findConflicts, type NearbyDog } from '../../../redux/selectors/dogStates';
import type { ConnectionStatus } from '../../../redux/slices/connectionSlice';
import type { Conflict, Dog } from '../../../types/api';
import { DAY_MS, MINUTE_MS } from '../../../utils/duration';
import {
  findNeighborTurn,
  findNeighborWait,
  listWaits,
  type NeighborTurn,
  type WaitQueue,
} from './waitQueue';

const PLAN_WARNING_MS = 10 * MINUTE_MS;
/** A plan counts this long past its start, when its dog is most likely to go out. */
const PLAN_GRACE_PERIOD_MS = 2 * MINUTE_MS;
/** Within this range, a time of day is unambiguous without a date. */
export const PLAN_LOOKAHEAD_MS = DAY_MS / 2;

export interface PlanStart {
  dog: NeighborDogDetails;
  startMs: number;
}

interface StatusInput extends WaitQueue {
  connectionStatus: ConnectionStatus;
  lastSyncedAt: number | null;
  insideDogs: Dog[];
  outDogs: Dog[];
  nearbyDogs: NearbyDog[];
  hasNeighbor: boolean;
  hasNeighborInRange: boolean;
  /** Of conflicting dogs, sorted by startMs. */
  planStarts: PlanStart[];
}

interface LastSync {
  syncedAt: number;
  ageDays: number;
}

/** In a reverseOverlap only the neighbor's dog has a conflict, so the let-out gave no warning. */
type OverlapKind = 'overlap' | 'reverseOverlap';

/** In every variant, ownDogs are the household's dogs that the status concerns. */
export type Status =
  | { kind: 'updating'; lastSync?: LastSync }
  | { kind: 'offline'; lastSync?: LastSync; wait?: { ownDogs: Dog[]; expiresAt: string } }
  | { kind: OverlapKind; ownDogs: Dog[]; neighborDogNames: string[] }
  | { kind: 'neighborWaiting'; ownDogs: Dog[]; neighborDogs: NeighborDogDetails[] }
  | {
      kind: 'ownTurn';
      ownDogs: Dog[];
      turnEndsAt?: string;
      isUnconfirmed: boolean;
      isOtherDogBlocked: boolean;
    }
  | {
      kind: 'waiting';
      ownDogs: Dog[];
      blockingDogs: NeighborDogDetails[];
      precedingDogs: NeighborDogDetails[];
      expiresAt: string;
    }
  | {
      kind: 'conflict';
      ownDogs: Dog[];
      concernsAllDogs: boolean;
      neighborDogNames: string[];
      expectedReturnMin?: number;
    }
  | ({ kind: 'neighborTurn' } & NeighborTurn)
  | { kind: 'noNeighborInRange'; hasNeighbor: boolean }
  | { kind: 'planSoon'; plan: PlanStart }
  | { kind: 'calmOuting'; ownDogs: Dog[]; plan?: PlanStart }
  | { kind: 'clear'; hasNearbyDog: boolean; plan?: PlanStart };

/** Answers "can my dog go out now?" with the first status that applies. now is server time. */
export function deriveStatus(input: StatusInput, now: number): Status {
  return (
    findStaleStatus(input, now) ??
    findOverlapStatus(input, 'overlap') ??
    findNeighborWaitingStatus(input, now) ??
    // A turn lasts 2 minutes, so it precedes the wait of another own dog.
    findOwnTurnStatus(input, now) ??
    findWaitingStatus(input, now) ??
    findConflictStatus(input, now) ??
    findNeighborTurnStatus(input, now) ??
    findOverlapStatus(input, 'reverseOverlap') ??
    getConflictFreeStatus(input, now)
  );
}

/** Returns the minutes until the last of conflicts is usually back, if each has an estimate ahead. */
export function computeExpectedReturnMin(conflicts: Conflict[], now: number): number | undefined {
  const remainingMs = conflicts.map(({ expectedReturnAt }) =>
    expectedReturnAt ? Date.parse(expectedReturnAt) - now : 0,
  );
  return remainingMs.length > 0 && remainingMs.every(durationMs => durationMs > 0)
    ? Math.max(1, Math.round(Math.max(...remainingMs) / MINUTE_MS))
    : undefined;
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return Array.from(new Set(items));
}

function findStaleStatus(input: StatusInput, now: number): Status | undefined {
  const { connectionStatus, lastSyncedAt: syncedAt } = input;
  if (connectionStatus === 'online') {
    return undefined;
  }
  const lastSync =
    syncedAt === null ? undefined : { syncedAt, ageDays: Math.floor((now - syncedAt) / DAY_MS) };
  if (connectionStatus === 'updating') {
    return { kind: 'updating', lastSync };
  }
  const waits = listWaits(input, input.insideDogs, now);
  const ownDogs = waits.map(({ dog }) => dog);
  const wait = waits.length > 0 ? { ownDogs, expiresAt: waits[0].expiresAt } : undefined;
  return { kind: 'offline', lastSync, wait };
}

function findOverlapStatus(
  { outDogs, nearbyDogs }: StatusInput,
  kind: OverlapKind,
): Status | undefined {
  const getOwnDogIds = (dog: NearbyDog) =>
    kind === 'overlap' ? dog.conflictingDogIds : dog.overlapDogIds;
  const neighborDogs = nearbyDogs.filter(nearbyDog =>
    outDogs.some(dog => getOwnDogIds(nearbyDog).includes(dog.id)),
  );
  if (neighborDogs.length === 0) {
    return undefined;
  }
  const ownDogIds = neighborDogs.flatMap(getOwnDogIds);
  return {
    kind,
    ownDogs: outDogs.filter(dog => ownDogIds.includes(dog.id)),
    neighborDogNames: neighborDogs.map(dog => dog.dogName),
  };
}

function findNeighborWaitingStatus(input: StatusInput, now: number): Status | undefined {
  const wait = findNeighborWait(input, input.outDogs, now);
  return wait && { kind: 'neighborWaiting', ...wait };
}

function findOwnTurnStatus(input: StatusInput, now: number): Status | undefined {
  const waits = listWaits(input, input.insideDogs, now);
  const clearWaits = waits.filter(wait => wait.isClear);
  if (clearWaits.length === 0) {
    return undefined;
  }
  return {
    kind: 'ownTurn',
    ownDogs: clearWaits.map(wait => wait.dog),
    turnEndsAt: clearWaits[0].turnEndsAt,
    isUnconfirmed: clearWaits.some(wait => wait.clearedBy === 'auto'),
    isOtherDogBlocked:
      clearWaits.length < waits.length || findConflictStatus(input, now) !== undefined,
  };
}

function findWaitingStatus(input: StatusInput, now: number): Status | undefined {
  const waits = listWaits(input, input.insideDogs, now);
  if (waits.length === 0) {
    return undefined;
  }
  return {
    kind: 'waiting',
    ownDogs: waits.map(wait => wait.dog),
    blockingDogs: removeDuplicates(waits.flatMap(wait => wait.blockingDogs)),
    precedingDogs: removeDuplicates(waits.flatMap(wait => wait.precedingDogs)),
    expiresAt: waits[0].expiresAt,
  };
}

function findConflictStatus(input: StatusInput, now: number): Status | undefined {
  const { insideDogs, outDogs, nearbyDogs } = input;
  const insideDogIds = insideDogs.map(dog => dog.id);
  const conflicts = findConflicts(nearbyDogs, insideDogIds);
  if (conflicts.length === 0) {
    return undefined;
  }
  const ownDogs = insideDogs.filter(dog => findConflicts(conflicts, [dog.id]).length > 0);
  return {
    kind: 'conflict',
    ownDogs,
    concernsAllDogs: ownDogs.length === insideDogs.length + outDogs.length,
    neighborDogNames: conflicts.map(conflict => conflict.dogName),
    expectedReturnMin: computeExpectedReturnMin(conflicts, now),
  };
}

function findNeighborTurnStatus(input: StatusInput, now: number): Status | undefined {
  const turn = findNeighborTurn(input, input.insideDogs, now);
  return turn && { kind: 'neighborTurn', ...turn };
}

function getConflictFreeStatus(input: StatusInput, now: number): Status {
  if (!input.hasNeighborInRange) {
    return { kind: 'noNeighborInRange', hasNeighbor: input.hasNeighbor };
  }
  const plan = input.planStarts.find(
    ({ startMs }) => startMs > now - PLAN_GRACE_PERIOD_MS && startMs <= now + PLAN_LOOKAHEAD_MS,
  );
  if (plan && plan.startMs - now <= PLAN_WARNING_MS) {
    return { kind: 'planSoon', plan };
  }
  if (input.outDogs.length > 0) {
    return { kind: 'calmOuting', ownDogs: input.outDogs, plan };
  }
  return { kind: 'clear', hasNearbyDog: input.nearbyDogs.length > 0, plan };
}
