import max from 'lodash/max';
import min from 'lodash/min';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { createPubchemClient } from '../../api/pubchem';
import { LIMITS } from '../../config/limits';
import { UserFacingError } from '../../domain/errors';
import { recordReplacedSchedules } from '../../domain/doses/doseAmounts';
import { getDayPeriod } from '../../domain/medications/holds';
import { chooseToneIndex } from '../../domain/medications/medicationAppearance';
import {
  getLatestVersionRevision,
  getScheduleVersions,
} from '../../domain/medications/scheduleVersions';
import {
  getFirstDate,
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

/** Values of the form that `planScheduleEdit` consumes and that are not stored as entered. */
const PLAN_INPUT_NAMES = ['schedules', 'firstDate', 'startsWithNextDose'];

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

  function getTimeContext(patientId) {
    const { timeZone } = getRecord(patientId, 'patient', patientId);
    const now = clock.getNow();
    return { now, timeZone, today: toLocalDate(now, timeZone) };
  }

  /** Returns the fields that store the entered schedules and resolve the versions that the user saw. */
  function getEditedScheduleFields(baseMedication, fields) {
    const { patientId, id } = baseMedication;
    const context = getTimeContext(patientId);
    const { today, timeZone } = context;
    const medication = getRecord(patientId, 'medication', id);
    const plan = planScheduleEdit({
      medication,
      baseMedication,
      fields,
      medicationHolds: getRecords(patientId, 'medicationHold'),
      hospitalStays: getRecords(patientId, 'hospitalStay'),
      doseLogs: selectRecordsInRange(
        store.getState(),
        patientId,
        'doseLog',
        today,
        today,
      ),
      ...context,
    });
    const resolution = {
      resolvedVersionRevision: getLatestVersionRevision(baseMedication),
    };
    if (!plan) {
      return getScheduleVersions(baseMedication, today) ? resolution : {};
    }
    const oldFirstDate = getFirstDate(medication);
    // No unresolved version was in force, so the chosen one also applies to earlier today.
    const replacedMedication = getScheduleVersions(medication, today)
      ? { ...medication, schedules: plan.schedules }
      : medication;
    return {
      ...toScheduleFields(plan.schedules),
      ...resolution,
      replacedSchedules: recordReplacedSchedules(replacedMedication, context),
      // The days that a corrected start date adds have no missed doses.
      ...(getFirstDate(plan) < oldFirstDate && {
        trackedFrom: max([
          medication.trackedFrom,
          getDayPeriod(min([oldFirstDate, today]), timeZone).startsAt,
        ]),
      }),
    };
  }

  /**
   * Creates a medication from the form's `fields`. Its doses are tracked from today, or from now.
   * `holds` are copied to it from the deleted medication that it replaces.
   */
  async function createMedication({ patientId, id, fields, holds = [] }) {
    const { now, today, timeZone } = getTimeContext(patientId);
    // The holds go first, so that no phone shows a held dose as due.
    for (const hold of holds) {
      await holdMedication({
        patientId,
        medicationId: id,
        fields: pick(hold, 'startsAt', 'endsAt', 'note'),
      });
    }
    await records.createRecord({
      patientId,
      entityType: 'medication',
      id,
      fields: {
        active: true,
        ...omit(fields, PLAN_INPUT_NAMES),
        ...toScheduleFields(fields.schedules),
        trackedFrom: fields.startsWithNextDose
          ? now
          : getDayPeriod(today, timeZone).startsAt,
        toneIndex: chooseToneIndex(getRecords(patientId, 'medication')),
        pubchemCid: null,
      },
    });
    attachPubchemCid({ patientId, id, name: fields.name });
  }

  /**
   * Saves the form's `fields` over `medication`, the record as it was when the form opened. Any
   * `schedules` replace the stored ones from today on, and restart a stopped medication. `isResuming`
   * then ends its current holds.
   */
  async function updateMedication({ medication, fields, isResuming }) {
    const { patientId, id } = medication;
    const isRenamed = fields.name !== medication.name;
    await updateFields(medication, {
      ...(isRenamed && { pubchemCid: null }),
      ...(fields.schedules.length > 0 && {
        ...getEditedScheduleFields(medication, fields),
        active: true,
        stoppedAt: null,
      }),
      ...omit(fields, PLAN_INPUT_NAMES),
    });
    if (isResuming) {
      await resumeMedication({ patientId, medicationId: id });
    }
    if (isRenamed) {
      attachPubchemCid({ patientId, id, name: fields.name });
    }
  }

  /** Resolves the versions of `medication` by storing `fields.schedules`, those of one version. */
  function keepVersion({ medication, fields }) {
    return updateFields(medication, {
      ...getEditedScheduleFields(medication, fields),
      ...omit(fields, PLAN_INPUT_NAMES),
    });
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
        // An unsent new amount must reach the other phones before the hold ends.
        prerequisiteId: medicationId,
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
    keepVersion,
    stopMedication,
    undoStop,
    holdMedication,
    cancelHold,
    resumeMedication,
    deleteMedication,
  };
}
