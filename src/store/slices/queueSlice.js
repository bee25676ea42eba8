import { createSlice, original } from '@reduxjs/toolkit';
import { capRevisionFields } from '../../domain/records/lostWrites';
import {
  cacheRecovered,
  lostWritesChecked,
  patientRemoved,
  stateRestored,
} from './sharedActions';

// After a restore, the revisions above the backup's are issued again, and the user may have a new id.
function rebaseMutation(mutation, { patientId, backupRevision, userId }) {
  const baseRevision =
    mutation.baseRevision && Math.min(mutation.baseRevision, backupRevision);
  return mutation.patientId === patientId
    ? {
        ...mutation,
        baseRevision,
        userId,
        fields: capRevisionFields(mutation.fields, backupRevision),
      }
    : mutation;
}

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
      .addCase(cacheRecovered, (state, { payload }) => [
        ...payload.mutations,
        ...original(state).map(mutation => rebaseMutation(mutation, payload)),
      ])
      .addCase(lostWritesChecked, (state, { payload }) => {
        state.unshift(...payload.mutations);
      })
      .addCase(patientRemoved, (state, { payload }) =>
        state.filter(mutation => mutation.patientId !== payload.patientId),
      ),
});

export const { mutationQueued, mutationsSettled } = queueSlice.actions;
