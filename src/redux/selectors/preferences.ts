import type { RootState } from '../rootReducer';

export const selectAppearance = (state: RootState) => state.preferences.device.appearance;

export const selectPendingInvitation = (state: RootState) =>
  state.preferences.device.pendingInvitation;
