import { WAIT_REQUEST_DURATION_MIN } from '../../../constants/durations';
import type { ConnectionStatus } from '../../../redux/slices/connectionSlice';
import type { Dog } from '../../../types/api';
import {
  createNeighborPhrase,
  createOwnPhrase,
  createUncountedPhrase,
  getNames,
} from '../../../utils/dogPhrases';
import { formatCount } from '../../../utils/text';
import { formatNeighborTurn, type Description, type FormatInstant } from './describeStatus';
import type { NeighborTurn } from './waitQueue';

export interface PromptStatus {
  connectionStatus: ConnectionStatus;
  ownDogs: Dog[];
  /** The ownDogs that have a conflict. */
  blockedDogs: Dog[];
  /** The conflicting dogs that are out now. */
  conflictNames: string[];
  /** The conflicting dogs that were out when the prompt opened. */
  initialConflictNames: string[];
  expectedReturnMin?: number;
  neighborTurn?: NeighborTurn;
}

/** Words the conflict sheet. */
export function describePrompt(status: PromptStatus, formatInstant: FormatInstant): Description {
  if (status.conflictNames.length === 0) {
    // The snapshot does not say whether a neighbor’s outing ended by a bring-in or an auto-return.
    return {
      title: `${createNeighborPhrase(status.initialConflictNames).withVerb} marked inside`,
      message: formatClearedMessage(status, formatInstant),
    };
  }
  const neighborDogs = createNeighborPhrase(status.conflictNames);
  if (status.connectionStatus === 'online') {
    return {
      title: `${neighborDogs.withVerb} outside right now`,
      message: formatConflictMessage(status),
    };
  }
  return {
    title: `${neighborDogs.text} may still be outside`,
    message:
      status.connectionStatus === 'offline'
        ? `You’re offline, so we can’t check. We can still remind you in ${WAIT_REQUEST_DURATION_MIN} minutes.`
        : 'We’re checking for the latest.',
  };
}

function formatConflictMessage({ ownDogs, blockedDogs, expectedReturnMin }: PromptStatus): string {
  const advice = expectedReturnMin
    ? `Usually back inside in about ${formatCount(expectedReturnMin, 'minute')}.`
    : 'A short wait keeps things calm.';
  return blockedDogs.length < ownDogs.length
    ? `${advice} This only concerns ${createOwnPhrase(getNames(blockedDogs)).text}.`
    : advice;
}

function formatClearedMessage(status: PromptStatus, formatInstant: FormatInstant): string {
  if (status.connectionStatus !== 'online') {
    return 'That may have changed since the last update.';
  }
  if (status.neighborTurn) {
    const { text } = createNeighborPhrase(getNames(status.neighborTurn.neighborDogs));
    return formatNeighborTurn(text, status.neighborTurn, formatInstant);
  }
  return `It looks clear for ${createUncountedPhrase(getNames(status.ownDogs)).text} now.`;
}
