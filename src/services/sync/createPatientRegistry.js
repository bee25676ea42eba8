import { v4 as createUuid } from 'uuid';
import { isMembershipError } from '../../api/ApiError';
import {
  selectPatientSyncState,
  selectPendingMutations,
} from '../../store/selectors';
import { noticeAdded } from '../../store/slices/noticesSlice';
import { patientUpserted } from '../../store/slices/patientsSlice';
import { patientRemoved } from '../../store/slices/sharedActions';

/** Adds patients to this phone and removes them from it. */
export function createPatientRegistry({
  store,
  persistence,
  credentials,
  requestGuard,
  runCleanups,
}) {
  // Patients that the user is leaving or deleting, whose removal needs no notice.
  const departingPatientIds = new Set();

  /** Adds or updates a patient from `{id, role, headRevision}`. */
  function upsertPatient(summary) {
    const known = selectPatientSyncState(store.getState(), summary.id);
    const cacheId = known?.cacheId ?? createUuid();
    store.dispatch(patientUpserted({ ...summary, cacheId }));
  }

  /** Runs the request by which the user creates or joins a patient, then adds the patient. */
  async function joinPatient(sendRequest) {
    const token = credentials.getToken();
    const summary = await sendRequest();
    await persistence.applyThenSave(() => {
      if (token === credentials.getToken()) {
        // A 403 in flight predates this membership.
        requestGuard.invalidate();
        upsertPatient(summary);
      }
    });
    return summary;
  }

  function discardPatient(patientId) {
    const state = store.getState();
    const unsentCount = selectPendingMutations(state).filter(
      mutation => mutation.patientId === patientId,
    ).length;
    if (!selectPatientSyncState(state, patientId) && unsentCount === 0) {
      return;
    }
    requestGuard.invalidate();
    store.dispatch(patientRemoved({ patientId }));
    if (!departingPatientIds.has(patientId)) {
      store.dispatch(
        noticeAdded({ id: createUuid(), type: 'patientRemoved', unsentCount }),
      );
    }
  }

  /** Deletes all of a patient's data, unless the response that reported the removal is stale. */
  async function removePatient(patientId, applyResponse) {
    await applyResponse(() => discardPatient(patientId));
    await runCleanups();
  }

  /** Runs the request by which the user leaves or deletes a patient, then removes the patient. */
  async function departFromPatient(patientId, sendRequest) {
    departingPatientIds.add(patientId);
    try {
      await sendRequest().catch(error => {
        // An earlier attempt succeeded, but its response was lost.
        if (!isMembershipError(error)) {
          throw error;
        }
      });
      await removePatient(patientId, requestGuard.beginRequest());
    } finally {
      departingPatientIds.delete(patientId);
    }
  }

  return { upsertPatient, joinPatient, removePatient, departFromPatient };
}
