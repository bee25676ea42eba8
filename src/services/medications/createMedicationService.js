import { createPubchemClient } from '../../api/pubchem';
import { LIMITS } from '../../config/limits';
import { UserFacingError } from '../../domain/errors';
import {
  isLatestScheduleAsNeeded,
  planScheduleEdit,
} from '../../domain/medications/medicationEdits';
import { listCurrentHolds } from '../../domain/medications/medications';
import { toLocalDate } from '../../domain/time/timeZones';
import {
  selectRecord,
  selectRecords,
  selectRecordsInRange,
} from '../../store/selectors';

function toScheduleFields(schedules) {
  if (schedules.length > LIMITS.scheduleCount) {
    throw new UserFacingError(
      'This medication has been changed too many times. Stop it and add it again.',
    );
  }
  return { schedules, asNeeded: isLatestScheduleAsNeeded(schedules) };
}

/** Creates the service that saves medications and their holds. Each method resolves once saved locally. */
export function createMedicationService({ adapters, store, records }) {
  const { clock, httpAdapter } = adapters;
  const pubchem = createPubchemClient(httpAdapter);

  const getRecord = (patientId, entityType, id) =>
    selectRecord(store.getState(), patientId, entityType, id);
  const getRecords = (patientId, entityType) =>
    selectRecords(store.getState(), patientId, entityType);
  const updateFields = (record, fields) =>
    records.updateRecord({ entityType: 'medication', record, fields });

  /** Never rejects: a medication works the same without a CID. */
  async function attachPubchemCid({ patientId, id, name }) {
    const pubchemCid = await pubchem.findCid(name);
    const medication = getRecord(patientId, 'medication', id);
    if (pubchemCid && medication?.name === name) {
      await updateFields(medication, { pubchemCid }).catch(() => {});
    }
  }

  function getEditedScheduleFields(baseMedication, schedules) {
    const { patientId, id } = baseMedication;
    const { timeZone } = getRecord(patientId, 'patient', patientId);
    const today = toLocalDate(clock.getNow(), timeZone);
    const doseLogs = selectRecordsInRange(
      store.getState(),
      patientId,
      'doseLog',
      today,
      today,
    );
    const plan = planScheduleEdit({
      medication: getRecord(patientId, 'medication', id),
      baseMedication,
      schedules,
      doseLogs,
      timeZone,
      today,
    });
    return plan ? toScheduleFields(plan.schedules) : {};
  }

  /** Creates a medication from the form's `{name, route, instructions, schedules}`. */
  async function createMedication({ patientId, id, fields }) {
    await records.createRecord({
      patientId,
      entityType: 'medication',
      id,
      fields: {
        active: true,
        ...fields,
        ...toScheduleFields(fields.schedules),
        pubchemCid: null,
      },
    });
    attachPubchemCid({ patientId, id, name: fields.name });
  }

  /**
   * Saves the form's `fields` over `medication`, the record as it was when the form opened. Any
   * `schedules` replace the stored ones from today on, and restart a stopped medication.
   */
  async function updateMedication({ medication, fields }) {
    const { patientId, id } = medication;
    const { schedules, ...details } = fields;
    const isRenamed = details.name !== medication.name;
    await updateFields(medication, {
      ...details,
      ...(isRenamed && { pubchemCid: null }),
      ...(schedules.length > 0 && {
        ...getEditedScheduleFields(medication, schedules),
        active: true,
        stoppedAt: null,
      }),
    });
    if (isRenamed) {
      attachPubchemCid({ patientId, id, name: details.name });
    }
  }

  /** Stops `medication` from `stoppedAt`, by default now. */
  function stopMedication({ medication, stoppedAt = clock.getNow() }) {
    return updateFields(medication, { active: false, stoppedAt });
  }

  /** Reverts a stop that was just made, as if it had not happened. */
  async function undoStop({ patientId, medicationId }) {
    const medication = getRecord(patientId, 'medication', medicationId);
    if (medication) {
      await updateFields(medication, { active: true, stoppedAt: null });
    }
  }

  /** Creates a hold from `{startsAt, endsAt, note?}` and resolves to its id. */
  function holdMedication({ patientId, medicationId, fields }) {
    return records.createRecord({
      patientId,
      entityType: 'medicationHold',
      fields: { ...fields, medicationId },
    });
  }

  /** Deletes a hold, so that its doses are due again. */
  async function cancelHold({ patientId, holdId }) {
    const record = getRecord(patientId, 'medicationHold', holdId);
    if (record) {
      await records.deleteRecord({ entityType: 'medicationHold', record });
    }
  }

  /** Ends every current hold now. Doses that they covered stay held, and later holds stay planned. */
  async function resumeMedication({ patientId, medicationId }) {
    const now = clock.getNow();
    const medicationHolds = getRecords(patientId, 'medicationHold');
    const holds = listCurrentHolds({ medicationId, medicationHolds, now });
    for (const record of holds) {
      await records.updateRecord({
        entityType: 'medicationHold',
        record,
        fields: { endsAt: now },
      });
    }
  }

  /** Deletes `medication` with its holds and photos. Its dose logs stay. */
  async function deleteMedication(medication) {
    // The medication goes first: without its holds, held doses would be due.
    await records.deleteRecord({
      entityType: 'medication',
      record: medication,
    });
    for (const entityType of ['medicationHold', 'medicationPhoto']) {
      for (const record of getRecords(medication.patientId, entityType)) {
        if (record.medicationId === medication.id) {
          await records.deleteRecord({ entityType, record });
        }
      }
    }
  }

  return {
    createMedication,
    updateMedication,
    stopMedication,
    undoStop,
    holdMedication,
    cancelHold,
    resumeMedication,
    deleteMedication,
  };
}
