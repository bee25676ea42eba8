import { createSlice } from '@reduxjs/toolkit';
import pull from 'lodash/pull';
import { cacheRecovered, patientRemoved, stateRestored } from './sharedActions';

function resetPatient(state, { payload }) {
  delete state.hasUnloadedHistory[payload.patientId];
  pull(state.behindPatientIds, payload.patientId);
}

/**
 * The connection, the time of the last complete sync, the patients whose pull is delayed, and the
 * progress of loading from storage. `connection` is online, offline, or failing if the server
 * answers the poll with an error.
 */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    connection: 'online',
    lastSyncedAt: null,
    behindPatientIds: [],
    hasUnloadedHistory: {},
  },
  reducers: {
    connectionChanged(state, { payload: connection }) {
      state.connection = connection;
    },
    syncCompleted(state, { payload: syncedAt }) {
      state.lastSyncedAt = syncedAt;
    },
    pullDelayed(state, { payload: patientId }) {
      if (!state.behindPatientIds.includes(patientId)) {
        state.behindPatientIds.push(patientId);
      }
    },
    pullFinished(state, { payload: patientId }) {
      pull(state.behindPatientIds, patientId);
    },
    historyProgressed(state, { payload }) {
      state.hasUnloadedHistory[payload.patientId] = payload.hasUnloadedHistory;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => {
        state.lastSyncedAt = payload.lastSyncedAt ?? null;
        state.behindPatientIds = Object.values(payload.patients?.byId ?? {})
          .filter(({ cursor, headRevision }) => cursor < headRevision)
          .map(({ id }) => id);
      })
      .addCase(patientRemoved, resetPatient)
      .addCase(cacheRecovered, resetPatient),
});

export const {
  connectionChanged,
  syncCompleted,
  pullDelayed,
  pullFinished,
  historyProgressed,
} = syncSlice.actions;
