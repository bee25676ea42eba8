import { findHoldAt } from './doses';
import {
  MINUTES_PER_DAY,
  addMinutes,
  countMinutesBetween,
} from '../time/dates';
import { listAdministrations } from './doseLogs';
import { listShownSchedules } from '../medications/medications';
import { listAsNeededSchedules } from '../medications/schedules';
import { pickAmount } from './doseAmounts';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * Returns a loggable dose of `medication` that has no planned time: as-needed, or an extra dose.
 * @param {Schemas['Medication']} medication
 */
export function createUntimedDose(medication, { today, timeZone }) {
  const [schedule] = [
    ...listAsNeededSchedules(medication.schedules, today),
    ...listShownSchedules(medication, { today, timeZone }),
    ...medication.schedules,
  ];
  return {
    medicationId: medication.id,
    medicationName: medication.name,
    ...pickAmount(schedule),
    doseLogs: [],
  };
}

/**
 * Returns the facts of an as-needed medication at `now`. `doseLogs` are those of its drug, under
 * any record; `recentCount` covers 24 hours. The label's limits are null unless entered.
 * @param {object} options
 * @param {Schemas['Medication']} options.medication
 * @param {Schemas['MedicationHold'][]} options.medicationHolds
 * @param {Schemas['DoseLog'][]} options.doseLogs
 */
export function getAsNeededStatus({
  medication,
  medicationHolds,
  doseLogs,
  now,
}) {
  const givenLogs = listAdministrations(doseLogs);
  const lastLog = givenLogs.at(-1) ?? null;
  const countedFrom = addMinutes(now, -MINUTES_PER_DAY);
  return {
    lastLog,
    elapsedMinutes:
      lastLog && Math.max(0, countMinutesBetween(lastLog.givenAt, now)),
    recentCount: givenLogs.filter(log => log.givenAt > countedFrom).length,
    minimumIntervalMinutes: medication.minimumIntervalMinutes ?? null,
    maximumDailyDoseCount: medication.maximumDailyDoseCount ?? null,
    hold: findHoldAt(medicationHolds, medication.id, now) ?? null,
  };
}
