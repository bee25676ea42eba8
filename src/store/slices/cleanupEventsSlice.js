import { createSlice } from '@reduxjs/toolkit';
import { accountCleared, patientRemoved, stateRestored } from './sharedActions';

/**
 * Lifecycle events that tell features to delete their own data. They are persisted until their
 * listeners have run, so that a crash leaves no photo or calendar event behind.
 */
export const cleanupEventsSlice = createSlice({
  name: 'cleanupEvents',
  initialState: [],
  reducers: {
    cleanupEventHandled: state => state.slice(1),
  },
  extraReducers: builder =>
    builder
      .addCase(
        stateRestored,
        (state, { payload }) => payload.cleanupEvents ?? state,
      )
      .addCase(patientRemoved, (state, { payload }) => {
        state.push({ eventName: 'patientRemoved', payload });
      })
      .addCase(accountCleared, (state, { payload }) => {
        state.push({ eventName: 'signOut', payload });
      }),
});

export const { cleanupEventHandled } = cleanupEventsSlice.actions;
