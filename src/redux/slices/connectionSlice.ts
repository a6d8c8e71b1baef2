import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Snapshot } from '../../types/api';
import { estimateClockOffset, type ClockSample } from '../../utils/clockOffset';
import { MINUTE_MS } from '../../utils/duration';
import { stateRestored } from '../storedState';

/**
 * The snapshot is stale unless the status is online. updating means that no sync has finished
 * since the launch, the return to the foreground or the return of the network.
 */
export type ConnectionStatus = 'updating' | 'online' | 'offline';

interface ConnectionState {
  status: ConnectionStatus;
  hasNetwork: boolean;
  isForeground: boolean;
  /** Server time in epoch milliseconds, truncated to the minute so that idle polls change nothing. */
  lastSyncedAt: number | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  status: 'updating',
  hasNetwork: true,
  isForeground: false,
  lastSyncedAt: null,
  clockOffsetMs: 0,
};

export function getStaleStatus(hasNetwork: boolean): ConnectionStatus {
  return hasNetwork ? 'updating' : 'offline';
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload: hasNetwork }: PayloadAction<boolean>) {
      if (state.hasNetwork !== hasNetwork) {
        state.hasNetwork = hasNetwork;
        state.status = getStaleStatus(hasNetwork);
      }
    },
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      if (state.isForeground !== isForeground) {
        state.isForeground = isForeground;
        state.status = getStaleStatus(state.hasNetwork);
      }
    },
    clockSampled(state, action: PayloadAction<ClockSample>) {
      state.clockOffsetMs = estimateClockOffset(state.clockOffsetMs, action.payload);
    },
    /** snapshot is absent after a 204. receivedAt is device time. */
    syncSucceeded(state, action: PayloadAction<{ snapshot?: Snapshot; receivedAt: number }>) {
      const serverTime = action.payload.receivedAt + state.clockOffsetMs;
      state.status = 'online';
      state.lastSyncedAt = serverTime - (serverTime % MINUTE_MS);
    },
    syncFailed(state) {
      state.status = 'offline';
    },
  },
  extraReducers: builder => {
    builder.addCase(stateRestored, (state, { payload }) => {
      state.lastSyncedAt = payload.lastSyncedAt ?? null;
      state.clockOffsetMs = payload.clockOffsetMs ?? 0;
    });
  },
});

export const { networkChanged, foregroundChanged, clockSampled, syncSucceeded, syncFailed } =
  connectionSlice.actions;
