import omit from 'lodash/omit';
import * as patientsApi from '../../api/patientsApi';
import { getWritableFields } from '../../domain/records/writableFields';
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

  /** Creates a patient that the backup lacks again, which sends the user's records of it again. */
  async function recreatePatient(patient) {
    const fields = getWritableFields('patient', omit(patient, 'role'));
    await createPatient({ ...fields, id: patient.id });
    await sync.syncNow();
  }

  /** Deletes this phone's copy of a patient that the backup lacks. */
  function discardCopy(patientId) {
    return patientRegistry.departFromPatient(patientId, async () => {});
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

  return {
    createPatient,
    recreatePatient,
    discardCopy,
    deletePatient,
    openPatient,
  };
}
