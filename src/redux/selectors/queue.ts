import type { RootState } from '../rootReducer';

export const selectQueueEntries = (state: RootState) => state.stateChangeQueue.entries;
export const selectConflictPrompt = (state: RootState) => state.stateChangeQueue.conflictPrompt;
export const selectNextNotice = (state: RootState) => state.notices.at(0);
