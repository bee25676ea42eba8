import { createSlice, original } from '@reduxjs/toolkit';
import { patientRemoved, stateRestored } from './sharedActions';

/** The mutations that the server has not answered, oldest first. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    mutationQueued(state, { payload: mutation }) {
      state.push(mutation);
    },
    mutationsSettled: (state, { payload: mutationIds }) =>
      original(state).filter(
        mutation => !mutationIds.includes(mutation.mutationId),
      ),
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => payload.queue ?? state)
      .addCase(patientRemoved, (state, { payload }) =>
        state.filter(mutation => mutation.patientId !== payload.patientId),
      ),
});

export const { mutationQueued, mutationsSettled } = queueSlice.actions;
