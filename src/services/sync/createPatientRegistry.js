import { v4 as createUuid, v5 as hashUuid } from 'uuid';
import { isMembershipError } from '../../api/ApiError';
import {
  selectNotices,
  selectPatientSyncState,
  selectPendingMutations,
} from '../../store/selectors';
import { selectUnsentLoss } from '../../store/selectors/unsentSelectors';
import { noticeAdded, noticeDismissed } from '../../store/slices/noticesSlice';
import { patientUpserted } from '../../store/slices/patientsSlice';
import { patientRemoved } from '../../store/slices/sharedActions';

// A hash, because a phone keeps nothing of a removed patient, not even its id.
function getRemovalNoticeId(patientId) {
  return hashUuid(patientId, hashUuid.URL);
}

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

  // What the removal discarded is still lost, so that part of the notice stays.
  function withdrawRemovalNotice(patientId) {
    const noticeId = getRemovalNoticeId(patientId);
    const notice = selectNotices(store.getState()).find(
      ({ id }) => id === noticeId,
    );
    if (notice) {
      store.dispatch(noticeDismissed(noticeId));
    }
    if (notice?.unsentCount > 0) {
      store.dispatch(
        noticeAdded({ ...notice, id: createUuid(), type: 'unsentLost' }),
      );
    }
  }

  /** Adds or updates a patient from `{id, role, headRevision}`. */
  function upsertPatient(summary) {
    const known = selectPatientSyncState(store.getState(), summary.id);
    if (!known) {
      withdrawRemovalNotice(summary.id);
    }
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
    const unsentLoss = selectUnsentLoss(state, patientId);
    const hasQueuedMutations = selectPendingMutations(state).some(
      mutation => mutation.patientId === patientId,
    );
    if (!selectPatientSyncState(state, patientId) && !hasQueuedMutations) {
      return;
    }
    requestGuard.invalidate();
    store.dispatch(patientRemoved({ patientId }));
    if (!departingPatientIds.has(patientId)) {
      store.dispatch(
        noticeAdded({
          id: getRemovalNoticeId(patientId),
          type: 'patientRemoved',
          ...unsentLoss,
        }),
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
