import { createAction } from '@reduxjs/toolkit';
import type { DogStatus, Message, Plan, Profiles } from '../types/api';
import type { QueueEntry } from './queueEntry';
import type { PreferencesState } from './slices/preferencesSlice';
import type { SessionState } from './slices/sessionSlice';

/** The state that survives a restart. Each property is stored under a key of its own. */
export interface StoredState {
  session: SessionState;
  stateChangeQueue: QueueEntry[];
  preferences: PreferencesState;
  isOnboarding: boolean;
  profiles: Profiles | null;
  dogStatus: DogStatus | null;
  plans: Plan[];
  messages: Message[];
  lastSyncedAt: number | null;
  clockOffsetMs: number;
}

/** A property is absent when its record is missing or unreadable. */
export const stateRestored = createAction<Partial<StoredState>>('storage/stateRestored');
