import omit from 'lodash/omit';
import * as patientsApi from '../../api/patientsApi';
import { getMovedHoldPeriod } from '../../domain/medications/wholeDayHolds';
import { getWritableFields } from '../../domain/records/writableFields';
import { selectRecords } from '../../store/selectors';
import { selectTimeZone } from '../../store/selectors/doseSelectors';
import { patientOpened } from '../../store/slices/patientsSlice';

/** Creates the service that adds, edits, opens and deletes patients. */
export function createPatientService({
  adapters: { clock },
  store,
  apiClient,
  persistence,
  patientRegistry,
  records,
  sync,
}) {
  /** Resolves when the patient is in the store. After a failure, repeat it with the same `id`. */
  async function createPatient(patient) {
    const { id } = await patientRegistry.joinPatient(() =>
      patientsApi.createPatient(apiClient, patient),
    );
    await sync.pullPatient(id);
  }

  /** Saves an edit of `record`. A new time zone also moves the whole-day holds, to keep their days. */
  async function updatePatient(record, fields) {
    const entityType = 'patient';
    const nextTimeZone = fields.timeZone;
    const timeZone = selectTimeZone(store.getState(), record.id);
    if ([record.timeZone, timeZone].includes(nextTimeZone)) {
      await records.updateRecord({ entityType, record, fields });
      return;
    }
    const timeZoneChange = { at: clock.getNow(), formerTimeZone: timeZone };
    const holds = selectRecords(store.getState(), record.id, 'medicationHold');
    await records.updateRecord({
      entityType,
      record,
      fields: { ...fields, timeZoneChange },
    });
    for (const hold of holds) {
      await records.updateRecord({
        entityType: 'medicationHold',
        record: hold,
        fields: getMovedHoldPeriod(hold, { timeZone, nextTimeZone }),
        prerequisiteId: record.id,
      });
    }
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
    updatePatient,
    recreatePatient,
    discardCopy,
    deletePatient,
    openPatient,
  };
}
