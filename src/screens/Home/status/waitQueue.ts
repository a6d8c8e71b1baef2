import type { NeighborDogDetails } from '../../../redux/selectors/circles';
import type { Dog, WaitRequest } from '../../../types/api';

export interface WaitQueue {
  /** Own and neighbors' requests, oldest first. */
  waitRequests: WaitRequest[];
  neighborDogsById: Partial<Record<string, NeighborDogDetails>>;
}

export interface NeighborTurn {
  neighborDogs: NeighborDogDetails[];
  turnEndsAt: number;
}

/** An own dog's request that has not expired. */
interface Wait extends Pick<WaitRequest, 'expiresAt' | 'turnEndsAt' | 'clearedBy'> {
  dog: Dog;
  blockingDogs: NeighborDogDetails[];
  precedingDogs: NeighborDogDetails[];
  isClear: boolean;
}

function getTurnEndMs({ turnEndsAt }: WaitRequest): number {
  return turnEndsAt ? Date.parse(turnEndsAt) : 0;
}

/** Finds the neighbors' dogs that hold a turn and would overlap with any of ownDogs. */
export function findNeighborTurn(
  { waitRequests, neighborDogsById }: WaitQueue,
  ownDogs: Dog[],
  now: number,
): NeighborTurn | undefined {
  const requests = waitRequests.filter(
    request =>
      getTurnEndMs(request) > now &&
      ownDogs.some(dog => neighborDogsById[request.dogId]?.overlapDogIds.includes(dog.id)),
  );
  if (requests.length === 0) {
    return undefined;
  }
  return {
    neighborDogs: requests.flatMap(({ dogId }) => neighborDogsById[dogId] ?? []),
    turnEndsAt: Math.max(...requests.map(getTurnEndMs)),
  };
}

/** Lists the current requests of ownDogs, oldest first. */
export function listWaits(queue: WaitQueue, ownDogs: Dog[], now: number): Wait[] {
  const getDogs = (dogIds: string[]) => dogIds.flatMap(id => queue.neighborDogsById[id] ?? []);

  return queue.waitRequests.flatMap(request => {
    const dog = ownDogs.find(({ id }) => id === request.dogId);
    if (!dog || Date.parse(request.expiresAt) <= now) {
      return [];
    }
    const blockingDogs = getDogs(request.blockingDogIds);
    const precedingDogs = getDogs(request.precedingDogIds);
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
