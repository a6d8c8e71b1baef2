import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { DogStatus, Message, Plan, Profiles } from '../../types/api';
import { shareStructure } from '../../utils/structuralSharing';
import { stateRestored } from '../storedState';
import { syncSucceeded } from './connectionSlice';
import { entryAcknowledged, type Acknowledgement } from './stateChangeQueueSlice';

interface SnapshotState {
  /** Not persisted: each launch fetches every section, which repairs a partly written cache. */
  cursor: string | null;
  profiles: Profiles | null;
  dogStatus: DogStatus | null;
  plans: Plan[];
  messages: Message[];
}

const initialState: SnapshotState = {
  cursor: null,
  profiles: null,
  dogStatus: null,
  plans: [],
  messages: [],
};

function applyAcknowledgement(
  dogStatus: DogStatus,
  { entry, dogState, waitRequest }: Acknowledgement,
) {
  if (dogState) {
    dogStatus.dogStates[entry.dogId] = dogState;
  }
  if (waitRequest || entry.kind === 'stopWaiting' || dogState?.state === 'out') {
    dogStatus.waitRequests = dogStatus.waitRequests.filter(({ dogId }) => dogId !== entry.dogId);
  }
  if (waitRequest) {
    dogStatus.waitRequests.push(waitRequest);
  }
}

export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState,
  reducers: {
    circleAccessDenied(state, { payload: circleId }: PayloadAction<string>) {
      const { profiles } = state;
      if (!profiles) {
        return;
      }
      profiles.circles = profiles.circles.filter(circle => circle.id !== circleId);
      const visibleHouseholdIds = new Set([
        profiles.household?.id,
        ...profiles.circles.flatMap(circle => circle.householdIds),
      ]);
      profiles.neighbors = profiles.neighbors.filter(({ id }) => visibleHouseholdIds.has(id));
      state.plans = state.plans.filter(plan => visibleHouseholdIds.has(plan.householdId));
      state.messages = state.messages.filter(message => message.circleId !== circleId);
      // A full sync restores the circle if the 403 only concerned the organizer role.
      state.cursor = null;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(stateRestored, (_state, { payload }) => {
        const { profiles = null, dogStatus = null, plans = [], messages = [] } = payload;
        return { cursor: null, profiles, dogStatus, plans, messages };
      })
      .addCase(syncSucceeded, (state, { payload }) => {
        const previous = current(state);
        return shareStructure(previous, { ...previous, ...payload.snapshot });
      })
      .addCase(entryAcknowledged, (state, { payload }) => {
        if (state.dogStatus) {
          applyAcknowledgement(state.dogStatus, payload);
        }
        // A delayed response can be older than a sync that overtook it. Rewinding the cursor
        // makes the next sync return dogStatus again instead of 204.
        if (state.cursor !== null) {
          state.cursor = payload.cursorAtSend;
        }
      });
  },
});

export const { circleAccessDenied } = snapshotSlice.actions;
