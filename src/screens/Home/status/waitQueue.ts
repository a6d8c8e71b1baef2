import type { NeighborDogDetails } from '../../../redux/selectors/circles';
import type { Dog, WaitRequest } from '../../../types/api';

export interface WaitQueue {
  /** Own and neighbors' requests, oldest first. */
  waitRequests: WaitRequest[];
  neighborDogsById: Partial<Record<string, NeighborDogDetails>>;
}

export interface NeighborTurn {
  /** The own dogs that would overlap with neighborDogs. */
  ownDogs: Dog[];
  neighborDogs: NeighborDogDetails[];
  /** Undefined until the server has started the turn. */
  turnEndsAt?: number;
}

/** An own dog's request that has not expired. */
export interface Wait extends Pick<WaitRequest, 'expiresAt' | 'turnEndsAt' | 'clearedBy'> {
  dog: Dog;
  blockingDogs: NeighborDogDetails[];
  precedingDogs: NeighborDogDetails[];
  isClear: boolean;
}

function getTurnEndMs({ turnEndsAt }: WaitRequest): number {
  return turnEndsAt ? Date.parse(turnEndsAt) : 0;
}

function listCurrentRequests({ waitRequests }: WaitQueue, now: number): WaitRequest[] {
  return waitRequests.filter(request => Date.parse(request.expiresAt) > now);
}

function getNeighborDogs({ neighborDogsById }: WaitQueue, dogIds: string[]): NeighborDogDetails[] {
  return dogIds.flatMap(id => neighborDogsById[id] ?? []);
}

function canOverlap({ neighborDogsById }: WaitQueue, request: WaitRequest, ownDog: Dog): boolean {
  return neighborDogsById[request.dogId]?.overlapDogIds.includes(ownDog.id) ?? false;
}

/**
 * Finds the neighbors' dogs that hold a turn and would overlap with any of insideDogs. A request
 * that only insideDogs block counts too: their bring-in starts its turn at the next sync.
 */
export function findNeighborTurn(
  queue: WaitQueue,
  insideDogs: Dog[],
  now: number,
): NeighborTurn | undefined {
  const isUnblocked = ({ blockingDogIds }: WaitRequest) =>
    blockingDogIds.length > 0 && blockingDogIds.every(id => insideDogs.some(dog => dog.id === id));
  const requests = listCurrentRequests(queue, now).filter(
    request =>
      (getTurnEndMs(request) > now || isUnblocked(request)) &&
      insideDogs.some(dog => canOverlap(queue, request, dog)),
  );
  if (requests.length === 0) {
    return undefined;
  }
  const turnEndsAt = Math.max(...requests.map(getTurnEndMs));
  return {
    ownDogs: insideDogs.filter(dog => requests.some(request => canOverlap(queue, request, dog))),
    neighborDogs: getNeighborDogs(
      queue,
      requests.map(request => request.dogId),
    ),
    turnEndsAt: turnEndsAt > now ? turnEndsAt : undefined,
  };
}

/**
 * Finds the neighbors' dogs that wait for any of outDogs. A request that holds a turn counts too:
 * the let-out of an overlapping dog blocks it at the next sync.
 */
export function findNeighborWait(
  queue: WaitQueue,
  outDogs: Dog[],
  now: number,
): { ownDogs: Dog[]; neighborDogs: NeighborDogDetails[] } | undefined {
  const isBlockedBy = (request: WaitRequest, dog: Dog) =>
    request.blockingDogIds.includes(dog.id) ||
    (getTurnEndMs(request) > now && canOverlap(queue, request, dog));
  const requests = listCurrentRequests(queue, now).filter(request =>
    outDogs.some(dog => isBlockedBy(request, dog)),
  );
  const ownDogs = outDogs.filter(dog => requests.some(request => isBlockedBy(request, dog)));
  const neighborDogs = getNeighborDogs(
    queue,
    requests.map(request => request.dogId),
  );
  return neighborDogs.length > 0 ? { ownDogs, neighborDogs } : undefined;
}

/** Lists the current requests of ownDogs, oldest first. */
export function listWaits(queue: WaitQueue, ownDogs: Dog[], now: number): Wait[] {
  return listCurrentRequests(queue, now).flatMap(request => {
    const dog = ownDogs.find(({ id }) => id === request.dogId);
    if (!dog) {
      return [];
    }
    const blockingDogs = getNeighborDogs(queue, request.blockingDogIds);
    const precedingDogs = getNeighborDogs(queue, request.precedingDogIds);
    return {
      dog,
      blockingDogs,
      precedingDogs,
      isClear: blockingDogs.length === 0 && precedingDogs.length === 0,
      turnEndsAt: getTurnEndMs(request) > now ? request.turnEndsAt : undefined,
      expiresAt: request.expiresAt,
      clearedBy: request.clearedBy,
    };
  });
}

/** Lists once each dog that blocks any of waits or, when none does, each dog that precedes one. */
export function listAwaitedDogs(waits: Wait[]): NeighborDogDetails[] {
  const blockingDogs = waits.flatMap(wait => wait.blockingDogs);
  const dogs = blockingDogs.length > 0 ? blockingDogs : waits.flatMap(wait => wait.precedingDogs);
  return Array.from(new Map(dogs.map(dog => [dog.id, dog])).values());
}
