import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Conflict, DogState, WaitRequest } from '../../types/api';
import type { QueueEntry } from '../queueEntry';
import { stateRestored } from '../storedState';
import { syncSucceeded } from './connectionSlice';

interface ConflictPrompt {
  /** The own dogs whose let-out awaits the user's choice. */
  dogIds: string[];
  /** The conflicts that opened the prompt. */
  conflicts: Conflict[];
}

export interface Acknowledgement {
  entry: QueueEntry;
  cursorAtSend: string | null;
  /** The server answered state_conflict, so entry changed nothing. */
  isStale?: boolean;
  dogState?: DogState;
  waitRequest?: WaitRequest;
}

interface StateChangeQueueState {
  entries: QueueEntry[];
  /** Device time of each dog's last let-out, bring-in or extension, keyed by dogId. */
  lastPressedAt: Partial<Record<string, number>>;
  conflictPrompt: ConflictPrompt | null;
  /** The conflicts of a 409 overlap, until the next sync adds them to the snapshot. */
  unsyncedConflicts: Conflict[];
}

const initialState: StateChangeQueueState = {
  entries: [],
  lastPressedAt: {},
  conflictPrompt: null,
  unsyncedConflicts: [],
};

function removeEntry(
  state: StateChangeQueueState,
  { payload }: { payload: { entry: QueueEntry } },
) {
  state.entries = state.entries.filter(({ id }) => id !== payload.entry.id);
}

/** Points the extensions of an outing that was never created at the dog's open one, or removes them. */
function retargetExtensions(
  entries: QueueEntry[],
  staleOutingId: string,
  openOutingId: string | undefined,
): QueueEntry[] {
  return entries.flatMap(entry => {
    if (entry.kind !== 'extendOuting' || entry.outingId !== staleOutingId) {
      return [entry];
    }
    return openOutingId ? [{ ...entry, outingId: openOutingId }] : [];
  });
}

/** Keeps the identity of an empty array, so that an idle poll changes nothing. */
function clearUnsyncedConflicts(state: StateChangeQueueState) {
  state.unsyncedConflicts.length = 0;
}

function mergePrompts(first: ConflictPrompt | null, second: ConflictPrompt): ConflictPrompt {
  const dogIds = new Set([...(first?.dogIds ?? []), ...second.dogIds]);
  const conflicts = [...(first?.conflicts ?? []), ...second.conflicts];
  const conflictsByDogId = new Map(conflicts.map(conflict => [conflict.dogId, conflict]));
  return { dogIds: Array.from(dogIds), conflicts: Array.from(conflictsByDogId.values()) };
}

export const stateChangeQueueSlice = createSlice({
  name: 'stateChangeQueue',
  initialState,
  reducers: {
    entriesEnqueued(state, { payload: entries }: PayloadAction<QueueEntry[]>) {
      for (const entry of entries) {
        state.entries.push(entry);
        if ('outingId' in entry) {
          state.lastPressedAt[entry.dogId] = entry.pressedAt;
        }
      }
    },
    entryAcknowledged(state, action: PayloadAction<Acknowledgement>) {
      const { entry, isStale, dogState } = action.payload;
      removeEntry(state, action);
      if (isStale && entry.kind === 'letOut') {
        state.entries = retargetExtensions(state.entries, entry.outingId, dogState?.outingId);
      }
    },
    entryDropped(state, action: PayloadAction<{ entry: QueueEntry; noticeText?: string }>) {
      removeEntry(state, action);
    },
    /** Withdraws the unsent outings of the refused entry's press, so that they share one prompt. */
    overlapReported(
      state,
      { payload }: PayloadAction<{ entry: QueueEntry; conflicts: Conflict[] }>,
    ) {
      for (const letOut of [...state.entries]) {
        if (letOut.kind !== 'letOut' || letOut.pressedAt !== payload.entry.pressedAt) {
          continue;
        }
        const isSameOuting = (entry: QueueEntry) =>
          'outingId' in entry && entry.outingId === letOut.outingId;
        const isBackInside = state.entries.some(
          entry => entry.kind === 'bringIn' && isSameOuting(entry),
        );
        state.entries = state.entries.filter(entry => !isSameOuting(entry));
        if (!isBackInside) {
          const prompt = { dogIds: [letOut.dogId], conflicts: payload.conflicts };
          state.conflictPrompt = mergePrompts(state.conflictPrompt, prompt);
          state.unsyncedConflicts = [...state.conflictPrompt.conflicts];
        }
      }
    },
    conflictPromptOpened(state, action: PayloadAction<ConflictPrompt>) {
      state.conflictPrompt = action.payload;
      clearUnsyncedConflicts(state);
    },
    conflictPromptDismissed(state) {
      state.conflictPrompt = null;
      clearUnsyncedConflicts(state);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.entries = payload.stateChangeQueue ?? [];
      })
      .addCase(syncSucceeded, clearUnsyncedConflicts);
  },
});

export const {
  entriesEnqueued,
  entryAcknowledged,
  entryDropped,
  overlapReported,
  conflictPromptOpened,
  conflictPromptDismissed,
} = stateChangeQueueSlice.actions;
