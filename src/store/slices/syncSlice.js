import { createSlice } from '@reduxjs/toolkit';
import { cacheReplaced, patientRemoved, stateRestored } from './sharedActions';

function forgetHistory(state, { payload }) {
  delete state.hasUnloadedHistory[payload.patientId];
}

/** Connectivity, the time of the last complete sync, and the progress of loading from storage. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { isOnline: true, lastSyncedAt: null, hasUnloadedHistory: {} },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    syncCompleted(state, { payload: syncedAt }) {
      state.lastSyncedAt = syncedAt;
    },
    historyProgressed(state, { payload }) {
      state.hasUnloadedHistory[payload.patientId] = payload.hasUnloadedHistory;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.lastSyncedAt = payload.lastSyncedAt ?? null;
      })
      .addCase(patientRemoved, forgetHistory)
      .addCase(cacheReplaced, forgetHistory),
});

export const { connectivityChanged, syncCompleted, historyProgressed } =
  syncSlice.actions;
