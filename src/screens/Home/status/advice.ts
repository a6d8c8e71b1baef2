import type { Status } from './deriveStatus';

/** What an amber status recommends instead of a let-out. */
export type Advice =
  | { kind: 'wait'; dogIds: string[] }
  | { kind: 'ask'; householdId: string }
  | { kind: 'bringIn'; dogIds: string[] };

/** Returns undefined when status does not advise against a let-out. */
export function getAdvice(status: Status): Advice | undefined {
  switch (status.kind) {
    case 'conflict':
    case 'neighborTurn':
      return { kind: 'wait', dogIds: status.ownDogs.map(dog => dog.id) };
    case 'planSoon':
      return { kind: 'ask', householdId: status.plan.dog.householdId };
    case 'overlap':
    case 'reverseOverlap':
    case 'neighborWaiting':
      return { kind: 'bringIn', dogIds: status.ownDogs.map(dog => dog.id) };
    default:
      return undefined;
  }
}
