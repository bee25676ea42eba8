import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { cacheReplaced, patientRemoved, stateRestored } from './sharedActions';

// `cacheId` names one local copy of a patient's records. `isComplete` is set once a pull has
// reached the head, and `cursor` is the revision up to which that copy is complete.
function createEmptyCache(cacheId) {
  return { cacheId, cursor: 0, isComplete: false };
}

/** The user's patients with their sync positions, and the invitations that the user received. */
export const patientsSlice = createSlice({
  name: 'patients',
  initialState: {
    byId: {},
    currentPatientId: null,
    invitations: [],
    databaseEpoch: null,
  },
  reducers: {
    patientUpserted(state, { payload: { id, role, headRevision, cacheId } }) {
      state.byId[id] ??= { id, ...createEmptyCache(cacheId) };
      Object.assign(state.byId[id], { role, headRevision });
    },
    pollReceived(state, { payload: { invitations, databaseEpoch } }) {
      if (!isEqual(original(state).invitations, invitations)) {
        state.invitations = invitations;
      }
      state.databaseEpoch = databaseEpoch;
    },
    invitationAnswered(state, { payload: invitationId }) {
      state.invitations = state.invitations.filter(
        invitation => invitation.id !== invitationId,
      );
    },
    cursorMoved(state, { payload: { patientId, cursor, hasMore } }) {
      const patient = state.byId[patientId];
      patient.cursor = cursor;
      patient.isComplete ||= !hasMore;
    },
    cacheDamaged(state, { payload: { patientId, isRecentDataLost } }) {
      const patient = state.byId[patientId];
      patient.cursor = 0;
      patient.isComplete &&= !isRecentDataLost;
    },
    patientOpened(state, { payload: patientId }) {
      state.currentPatientId = patientId;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, { payload }) => payload.patients ?? state)
      .addCase(cacheReplaced, (state, { payload: { patientId, cacheId } }) => {
        Object.assign(state.byId[patientId], createEmptyCache(cacheId));
      })
      .addCase(patientRemoved, (state, { payload: { patientId } }) => {
        delete state.byId[patientId];
        if (state.currentPatientId === patientId) {
          state.currentPatientId = null;
        }
      }),
});

export const {
  patientUpserted,
  pollReceived,
  invitationAnswered,
  cursorMoved,
  cacheDamaged,
  patientOpened,
} = patientsSlice.actions;
