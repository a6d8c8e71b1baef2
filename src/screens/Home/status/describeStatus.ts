import { RANGE_LABEL } from '../../../utils/distanceBand';
import {
  createNeighborPhrase,
  createOwnPhrase,
  createUncountedPhrase,
  getNames,
} from '../../../utils/dogPhrases';
import { formatCount } from '../../../utils/text';
import type { PlanStart, Status } from './deriveStatus';
import type { NeighborTurn } from './waitQueue';

export interface Description {
  title: string;
  message: string;
}

export type FormatInstant = (instant: string | number) => string;

type StatusOf<Kind extends Status['kind']> = Extract<Status, { kind: Kind }>;

/** Words the status card. Messages aim at two lines, so that the buttons below stay in position. */
export function describeStatus(status: Status, formatInstant: FormatInstant): Description {
  switch (status.kind) {
    case 'updating':
      return { title: 'Checking who’s out…', message: `${formatLastSync(status, formatInstant)}.` };
    case 'offline':
      return describeOffline(status, formatInstant);
    case 'overlap':
    case 'reverseOverlap':
      return describeOverlap(status);
    case 'neighborWaiting':
      return describeNeighborWaiting(status);
    case 'ownTurn':
      return describeOwnTurn(status, formatInstant);
    case 'waiting':
      return describeWaiting(status, formatInstant);
    case 'conflict':
      return describeConflict(status);
    case 'neighborTurn':
      return {
        title: `${createNeighborPhrase(getNames(status.neighborDogs)).withVerb} next`,
        message: formatNeighborTurn('They', status, formatInstant),
      };
    case 'noNeighborInRange':
      return status.hasNeighbor
        ? {
            title: 'No neighbors in range',
            message: `Everyone in your circles lives over ${RANGE_LABEL} away.`,
          }
        : {
            title: 'No neighbors yet',
            message: 'Once you share a circle, you’ll see here when it’s clear.',
          };
    case 'planSoon':
      return {
        title: `${status.plan.dog.name} goes out soon`,
        message: `Planned for ${formatInstant(status.plan.startMs)}. Best to be inside by then.`,
      };
    case 'calmOuting':
      return {
        title: `${createOwnPhrase(getNames(status.ownDogs)).withVerb} out`,
        message: status.plan
          ? `All calm. ${formatPlan(status.plan, formatInstant)}`
          : 'All calm, and nobody is waiting for you.',
      };
    case 'clear':
      return { title: 'All clear', message: formatClearMessage(status, formatInstant) };
  }
}

export function formatNeighborTurn(
  subject: string,
  { turnEndsAt }: NeighborTurn,
  formatInstant: FormatInstant,
): string {
  const period = turnEndsAt ? `until ${formatInstant(turnEndsAt)}` : 'now';
  return `${subject} waited, so it’s their turn ${period}.`;
}

function formatLastSync(
  { lastSync }: StatusOf<'updating' | 'offline'>,
  formatInstant: FormatInstant,
): string {
  if (!lastSync) {
    return 'Not updated yet';
  }
  return lastSync.ageDays > 0
    ? `Last updated ${formatCount(lastSync.ageDays, 'day')} ago`
    : `Last updated ${formatInstant(lastSync.syncedAt)}`;
}

function formatPlan({ dog, startMs }: PlanStart, formatInstant: FormatInstant): string {
  return `${dog.name} plans to go out at ${formatInstant(startMs)}.`;
}

function formatClearMessage(status: StatusOf<'clear'>, formatInstant: FormatInstant): string {
  if (status.plan) {
    return formatPlan(status.plan, formatInstant);
  }
  return status.hasNearbyDog ? 'No trigger dogs are out nearby.' : 'It’s a good time to go out.';
}

function describeOffline(status: StatusOf<'offline'>, formatInstant: FormatInstant): Description {
  const title = formatLastSync(status, formatInstant);
  if (!status.wait) {
    return { title, message: 'You’re offline, so we can’t tell who is out. Your taps are saved.' };
  }
  const ownDogs = createOwnPhrase(getNames(status.wait.ownDogs));
  const time = formatInstant(status.wait.expiresAt);
  return {
    title,
    message: `${ownDogs.withVerb} waiting. You’re offline, so check back at ${time}.`,
  };
}

function describeOverlap(status: StatusOf<'overlap' | 'reverseOverlap'>): Description {
  const { text, isPlural } = createUncountedPhrase(getNames(status.ownDogs));
  return {
    title: `${createNeighborPhrase(status.neighborDogNames).withVerb} out too`,
    message:
      status.kind === 'overlap'
        ? `Bringing ${text} in would help keep things calm.`
        : `Keep an ear out in case ${text} ${isPlural ? 'bark' : 'barks'}.`,
  };
}

function describeNeighborWaiting(status: StatusOf<'neighborWaiting'>): Description {
  const [{ householdId, householdName }] = status.neighborDogs;
  const isOneHousehold = status.neighborDogs.every(dog => dog.householdId === householdId);
  const recipients = isOneHousehold ? householdName : 'Your neighbors';
  return {
    title: `${createNeighborPhrase(getNames(status.neighborDogs)).withVerb} waiting`,
    message: `${recipients} will hear as soon as ${createUncountedPhrase(getNames(status.ownDogs)).withVerb} in.`,
  };
}

function describeOwnTurn(status: StatusOf<'ownTurn'>, formatInstant: FormatInstant): Description {
  const ownDogs = createOwnPhrase(getNames(status.ownDogs));
  const title = status.isOtherDogBlocked ? `All clear for ${ownDogs.text}` : 'All clear';
  if (status.isUnconfirmed) {
    return { title, message: 'The other dog is probably inside, but nobody confirmed it.' };
  }
  const message = status.turnEndsAt
    ? `Thanks for waiting. It’s your turn until ${formatInstant(status.turnEndsAt)}.`
    : `Thanks for waiting. ${ownDogs.text} can go out now.`;
  return { title, message };
}

function describeWaiting(status: StatusOf<'waiting'>, formatInstant: FormatInstant): Description {
  const ownDogs = createOwnPhrase(getNames(status.ownDogs));
  const fallback = `or check back at ${formatInstant(status.expiresAt)}`;
  if (status.precedingDogs.length > 0) {
    const precedingDogs = createNeighborPhrase(getNames(status.precedingDogs));
    return {
      title: `${status.precedingDogs[0].name} is next`,
      message: `${ownDogs.withVerb} after ${precedingDogs.text}. We’ll tell you when, ${fallback}.`,
    };
  }
  const blockingDogs = createNeighborPhrase(getNames(status.blockingDogs));
  return {
    title: `${ownDogs.withVerb} next`,
    message: `We’ll tell you as soon as ${blockingDogs.withVerb} inside, ${fallback}.`,
  };
}

function describeConflict(status: StatusOf<'conflict'>): Description {
  const title = `${createNeighborPhrase(status.neighborDogNames).withVerb} out`;
  const sentences: string[] = [];
  if (status.expectedReturnMin) {
    sentences.push(`Usually back inside in about ${status.expectedReturnMin} min.`);
  }
  if (!status.concernsAllDogs) {
    sentences.push(`Best for ${createOwnPhrase(getNames(status.ownDogs)).text} to wait.`);
  }
  return { title, message: sentences.join(' ') || 'A short wait keeps things calm.' };
}
