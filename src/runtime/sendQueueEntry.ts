import type { UnknownAction } from '@reduxjs/toolkit';
import { WAIT_REQUEST_DURATION_MS, type QueueEntry } from '../redux/queueEntry';
import type { RootState } from '../redux/rootReducer';
import { selectClockOffsetMs } from '../redux/selectors/connection';
import { selectDog } from '../redux/selectors/household';
import {
  entryAcknowledged,
  entryDropped,
  overlapReported,
  type Acknowledgement,
} from '../redux/slices/stateChangeQueueSlice';
import type { Api } from '../services/api';
import { isPermanentError } from '../services/ApiError';
import { getErrorMessage } from '../services/errorMessages';
import { toServerInstant } from '../utils/clockOffset';

const BUTTON_LABELS: Record<QueueEntry['kind'], string> = {
  letOut: 'Let out',
  bringIn: 'Bring in',
  extendOuting: 'Still out',
  startWaiting: 'Wait and remind me',
  stopWaiting: 'Stop waiting',
};

async function callOperation(
  api: Api,
  entry: QueueEntry,
  clockOffsetMs: number,
): Promise<Pick<Acknowledgement, 'dogState' | 'waitRequest'>> {
  // The server corrects only a skew over 30 seconds. A smaller one would make the timer jump.
  const times = {
    at: toServerInstant(entry.pressedAt, clockOffsetMs),
    sentAt: toServerInstant(Date.now(), clockOffsetMs),
  };
  switch (entry.kind) {
    case 'letOut':
      return {
        dogState: await api.changeDogState(entry.dogId, {
          ...times,
          expected: 'inside',
          target: 'out',
          outingId: entry.outingId,
          acknowledgedDogIds: entry.acknowledgedDogIds,
        }),
      };
    case 'bringIn':
      return {
        dogState: await api.changeDogState(entry.dogId, {
          ...times,
          expected: 'out',
          target: 'inside',
          outingId: entry.outingId,
        }),
      };
    case 'extendOuting':
      return { dogState: await api.extendOuting(entry.outingId, times) };
    case 'startWaiting':
      return { waitRequest: await api.createWaitRequest(entry.dogId) };
    case 'stopWaiting':
      await api.deleteWaitRequest(entry.dogId);
      return {};
  }
}

/** Sends entry and returns the action that dequeues it. Rejects when entry must stay queued. */
export async function sendQueueEntry(
  api: Api,
  entry: QueueEntry,
  state: RootState,
): Promise<UnknownAction> {
  if (entry.kind === 'startWaiting' && Date.now() >= entry.pressedAt + WAIT_REQUEST_DURATION_MS) {
    return entryDropped({ entry });
  }
  const cursorAtSend = state.snapshot.cursor;
  try {
    const result = await callOperation(api, entry, selectClockOffsetMs(state));
    return entryAcknowledged({ entry, cursorAtSend, ...result });
  } catch (error) {
    if (!isPermanentError(error) || error.code === 'unauthenticated') {
      throw error;
    }
    const { code, dogState, conflicts } = error.problem;
    if (code === 'state_conflict') {
      return entryAcknowledged({ entry, cursorAtSend, isStale: true, dogState });
    }
    if (code === 'overlap' && conflicts && entry.kind === 'letOut') {
      return overlapReported({ entry, conflicts });
    }
    const dogName = selectDog(state, entry.dogId)?.name ?? 'your dog';
    const summary = `“${BUTTON_LABELS[entry.kind]}” for ${dogName} wasn’t saved.`;
    return entryDropped({ entry, noticeText: `${summary} ${getErrorMessage(error)}` });
  }
}
