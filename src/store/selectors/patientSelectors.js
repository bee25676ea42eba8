import { weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { selectRecord } from './recordSelectors';

const addRole = weakMapMemoize((record, role) => ({ ...record, role }));

const sortPatients = weakMapMemoize((...patients) =>
  sortBy(patients, patient => patient.name.toLowerCase(), 'id'),
);

const listProgress = weakMapMemoize((...syncStates) =>
  syncStates.map(({ id, cursor, headRevision }) => ({
    id,
    progress: Math.min(1, cursor / Math.max(1, headRevision)),
  })),
);

/** Selects `{id, role, headRevision, cacheId, cursor, isComplete}`, or undefined. */
export function selectPatientSyncState(state, patientId) {
  return state.patients.byId[patientId];
}

/** Selects the sync state of every patient on this phone. */
export function selectPatientSyncStates(state) {
  return Object.values(state.patients.byId);
}

// An incomplete copy stays hidden, because it would show given doses as due.
function selectCompletePatient(state, patientId) {
  const syncState = selectPatientSyncState(state, patientId);
  const record =
    syncState?.isComplete &&
    selectRecord(state, patientId, 'patient', patientId);
  return record ? addRole(record, syncState.role) : null;
}

/** Selects the completely pulled patients, each with the user's `role`, ordered by name. */
export function selectPatients(state) {
  return sortPatients(
    ...selectPatientSyncStates(state)
      .map(({ id }) => selectCompletePatient(state, id))
      .filter(Boolean),
  );
}

/** Selects `{id, progress}` for each patient whose first pull is not complete. */
export function selectLoadingPatients(state) {
  return listProgress(
    ...selectPatientSyncStates(state).filter(({ isComplete }) => !isComplete),
  );
}

/** Selects whether the server has ever listed this user's patients to this phone. */
export function selectHasLoadedPatients(state) {
  return state.patients.databaseEpoch !== null;
}

/** Selects the open patient, or null. */
export function selectCurrentPatient(state) {
  return selectCompletePatient(state, state.patients.currentPatientId);
}

/** Selects whether all of the patient's records, however old, are in the store. */
export function selectIsHistoryLoaded(state, patientId) {
  return (
    Boolean(selectPatientSyncState(state, patientId)?.isComplete) &&
    !state.sync.hasUnloadedHistory[patientId]
  );
}

/** Selects the pending invitations that the user received. */
export function selectInvitations(state) {
  return state.patients.invitations;
}
