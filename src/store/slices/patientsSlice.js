import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { cacheRecovered, patientRemoved, stateRestored } from './sharedActions';

// `cacheId` names one local copy of a patient's records. `isComplete` is set once a pull has
// reached the head, and `cursor` is the revision up to which that copy is complete. A copy that
// `needsRecovery` is downloaded again, after an upgrade or because it `predatesRestore`. It
// `isMissingFromBackup` if the user has had no access since that restore.

/** The user's patients with their sync positions, and the invitations that the user received. */
export const patientsSlice = createSlice({
  name: 'patients',
  initialState: {
    byId: {},
    currentPatientId: null,
    invitations: [],
    databaseEpoch: null,
    minimumAppVersion: 1,
  },
  reducers: {
    patientUpserted(state, { payload: { id, role, headRevision, cacheId } }) {
      state.byId[id] ??= { id, cacheId, cursor: 0, isComplete: false };
      Object.assign(state.byId[id], { role, headRevision });
      delete state.byId[id].isMissingFromBackup;
    },
    pollReceived(state, { payload }) {
      const { invitations, databaseEpoch, minimumAppVersion } = payload;
      if (!isEqual(original(state).invitations, invitations)) {
        state.invitations = invitations;
      }
      Object.assign(state, { databaseEpoch, minimumAppVersion });
    },
    restoreDetected(state) {
      for (const patient of Object.values(state.byId)) {
        patient.needsRecovery = true;
        patient.predatesRestore = true;
      }
    },
    patientMissed(state, { payload: patientId }) {
      state.byId[patientId].isMissingFromBackup = true;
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
      .addCase(cacheRecovered, (state, { payload }) => {
        const { patientId: id, cacheId, cursor } = payload;
        const { role, headRevision } = state.byId[id];
        state.byId[id] = {
          id,
          role,
          headRevision,
          cacheId,
          cursor,
          isComplete: true,
        };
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
  restoreDetected,
  patientMissed,
  invitationAnswered,
  cursorMoved,
  cacheDamaged,
  patientOpened,
} = patientsSlice.actions;
