import * as patientsApi from '../../api/patientsApi';
import { patientOpened } from '../../store/slices/patientsSlice';

/** Creates the service that adds, opens and deletes patients. */
export function createPatientService({
  store,
  apiClient,
  persistence,
  patientRegistry,
  sync,
}) {
  /** Resolves when the patient is in the store. After a failure, repeat it with the same `id`. */
  async function createPatient(patient) {
    const { id } = await patientRegistry.joinPatient(() =>
      patientsApi.createPatient(apiClient, patient),
    );
    await sync.pullPatient(id);
  }

  function deletePatient(patientId) {
    return patientRegistry.departFromPatient(patientId, () =>
      patientsApi.deletePatient(apiClient, patientId),
    );
  }

  /** Sets the current patient synchronously, then saves the choice. */
  async function openPatient(patientId) {
    store.dispatch(patientOpened(patientId));
    await persistence.flush();
  }

  return { createPatient, deletePatient, openPatient };
}
