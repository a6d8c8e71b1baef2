import { createSlice } from '@reduxjs/toolkit';
import { getOnboardingStep } from '../../utils/onboardingStep';
import { stateRestored } from '../storedState';
import { syncSucceeded } from './connectionSlice';

/** The snapshot cannot tell an interrupted circle step from a skipped one, so the device records it. */
export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { isInProgress: false },
  reducers: {
    circleStepSkipped(state) {
      state.isInProgress = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.isInProgress = payload.isOnboarding ?? false;
      })
      .addCase(syncSucceeded, (state, { payload }) => {
        const profiles = payload.snapshot?.profiles;
        if (profiles) {
          state.isInProgress = getOnboardingStep(profiles, state.isInProgress) !== null;
        }
      });
  },
});

export const { circleStepSkipped } = onboardingSlice.actions;
