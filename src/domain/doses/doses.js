import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { isWholeDayHold } from '../medications/wholeDayHolds';
import { isInHospitalAt } from '../team/hospitalStays';
import {
  countDaysBetween,
  countMinutesBetween,
  getIsoWeekday,
  listDates,
} from '../time/dates';
import { toInstant } from '../time/timeZones';
import {
  findPrimaryLog,
  getDoseDate,
  getLogTime,
  sortDoseLogs,
} from './doseLogs';
import { matchDoseVersions } from './doseVersions';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** An unlogged dose is late once more than this many minutes have passed. */
export const LATE_AFTER_MINUTES = 60;

/**
 * @typedef {object} Dose
 * @property {string} key The same on every phone; see `getDoseKey`.
 * @property {string} medicationId
 * @property {string} medicationName
 * @property {string} scheduledDate For an as-needed dose, the day on which it was given.
 * @property {?string} scheduledTime Null for an as-needed dose.
 * @property {string} scheduledAt For an as-needed dose, when it was given.
 * @property {number} doseAmount
 * @property {string} doseUnit
 * @property {?import('./doseVersions').DoseVersion[]} versions Non-null for a dose not yet given on which
 *   concurrent edits disagree. `formatDoseAmount` then states every amount.
 * @property {'due'|'late'|'held'|'inHospital'|'untracked'|'given'|'skipped'} status
 * @property {{at: string, formerScheduledAt: string}} [zoneMove] Set on an unlogged dose that a
 *   change of the patient's zone, made `at`, moved into the past.
 * @property {Schemas['DoseLog'][]} doseLogs In time order.
 * @property {boolean} isUnscheduled True for an as-needed log and for one that no schedule yields.
 */

/** Returns the identity of a dose, or of the dose that a log belongs to. */
export function getDoseKey({ id, medicationId, scheduledDate, scheduledTime }) {
  return scheduledTime
    ? `${medicationId}/${scheduledDate}/${scheduledTime}`
    : `${medicationId}/${id}`;
}

/** Returns the route parameters that identify `dose`. An as-needed dose is identified by its log. */
export function getDoseReference(dose) {
  const { medicationId, scheduledDate, scheduledTime, doseLogs } = dose;
  const doseLogId = scheduledTime ? undefined : doseLogs[0].id;
  return { medicationId, scheduledDate, scheduledTime, doseLogId };
}

/**
 * Returns the route parameters of the dose that `doseLog` belongs to.
 * @param {Schemas['DoseLog']} doseLog
 */
export function getLogReference(doseLog, timeZone) {
  return getDoseReference(createLoggedDose({ doseLogs: [doseLog], timeZone }));
}

/** Returns the zero-based day of `date` in a cycle, which repeats in both directions. */
export function getCycleDayIndex({ anchorDate, cycleDayCount }, date) {
  const remainder = countDaysBetween(anchorDate, date) % cycleDayCount;
  return (remainder + cycleDayCount) % cycleDayCount;
}

/** Returns whether `date` matches `recurrence`, ignoring the start of the pattern. */
export function matchesRecurrence(recurrence, date) {
  switch (recurrence?.type) {
    case 'daily':
      return true;
    case 'weekly':
      return recurrence.weekdays.includes(getIsoWeekday(date));
    case 'cycle':
      return getCycleDayIndex(recurrence, date) < recurrence.activeDayCount;
    default:
      return false;
  }
}

/** Returns whether `date` lies between the schedule's start and end dates, inclusive. */
export function isScheduleInForce({ startDate, endDate }, date) {
  return startDate <= date && (!endDate || date <= endDate);
}

/**
 * Lists the dates from `fromDate` to `toDate` on which `schedule` has doses.
 * @param {Schemas['Schedule']} schedule
 */
export function listScheduleDates(schedule, fromDate, toDate) {
  const { startDate, endDate, recurrence } = schedule;
  const firstDate = [fromDate, startDate, recurrence?.anchorDate ?? startDate]
    .sort()
    .at(-1);
  const lastDate = endDate && endDate < toDate ? endDate : toDate;
  return listDates(firstDate, lastDate).filter(date =>
    matchesRecurrence(recurrence, date),
  );
}

function coversInstant(hold, medicationId, instant) {
  return (
    hold.medicationId === medicationId &&
    hold.startsAt <= instant &&
    (!hold.endsAt || instant < hold.endsAt)
  );
}

/**
 * Returns a hold of the medication that covers `instant`, if there is one.
 * @param {Schemas['MedicationHold'][]} medicationHolds
 */
export function findHoldAt(medicationHolds, medicationId, instant) {
  return medicationHolds.find(hold =>
    coversInstant(hold, medicationId, instant),
  );
}

/** Returns whether the dose is due or late. */
export function isAwaitingLog(dose) {
  return dose.status === 'due' || dose.status === 'late';
}

/**
 * Returns the `versions` of the medication's dose at `scheduledDate` and `scheduledTime`.
 * @param {Schemas['Medication']} medication
 */
export function getDoseVersions(medication, { scheduledDate, scheduledTime }) {
  return matchDoseVersions(medication, scheduledTime, schedules =>
    schedules.filter(
      schedule =>
        listScheduleDates(schedule, scheduledDate, scheduledDate).length > 0,
    ),
  );
}

function listOccurrences(medication, { fromDate, toDate, timeZone }) {
  return medication.schedules.flatMap(schedule =>
    listScheduleDates(schedule, fromDate, toDate).flatMap(scheduledDate =>
      schedule.times.map(scheduledTime => ({
        medicationId: medication.id,
        medicationName: medication.name,
        scheduledDate,
        scheduledTime,
        scheduledAt: toInstant(scheduledDate, scheduledTime, timeZone),
        doseAmount: schedule.doseAmount,
        doseUnit: schedule.doseUnit,
        versions: getDoseVersions(medication, { scheduledDate, scheduledTime }),
      })),
    ),
  );
}

/** Returns the `zoneMove` of `occurrence` if `timeZoneChange` moved it from the future to the past. */
function getZoneMove(occurrence, timeZoneChange) {
  const { scheduledDate, scheduledTime, scheduledAt } = occurrence;
  if (!timeZoneChange || scheduledAt > timeZoneChange.at) {
    return undefined;
  }
  const { at, formerTimeZone } = timeZoneChange;
  const formerScheduledAt = toInstant(
    scheduledDate,
    scheduledTime,
    formerTimeZone,
  );
  return formerScheduledAt > at ? { at, formerScheduledAt } : undefined;
}

/**
 * Returns when the family expected `dose`. It differs from `scheduledAt` only after a zone move,
 * which must not carry a dose across a stop, a timed hold or an admission.
 */
export function getExpectedTime({ scheduledAt, zoneMove }) {
  return zoneMove?.formerScheduledAt ?? scheduledAt;
}

function isHeld(occurrence, { medicationHolds, timeZone }) {
  const { medicationId, scheduledAt, zoneMove } = occurrence;
  // A whole-day hold moved with the zone, as the dose did.
  const getInstant = hold =>
    zoneMove && !isWholeDayHold(hold, timeZone)
      ? zoneMove.formerScheduledAt
      : scheduledAt;
  return medicationHolds.some(hold =>
    coversInstant(hold, medicationId, getInstant(hold)),
  );
}

function getUnloggedStatus(
  occurrence,
  medication,
  { medicationHolds, hospitalStays, timeZone, now },
) {
  const expectedAt = getExpectedTime(occurrence);
  if (medication.trackedFrom && expectedAt < medication.trackedFrom) {
    return 'untracked';
  }
  if (isHeld(occurrence, { medicationHolds, timeZone })) {
    return 'held';
  }
  if (isInHospitalAt(hospitalStays, expectedAt)) {
    return 'inHospital';
  }
  const isLate =
    countMinutesBetween(occurrence.scheduledAt, now) > LATE_AFTER_MINUTES;
  return isLate ? 'late' : 'due';
}

function createLoggedDose({ key, doseLogs, occurrence, timeZone }) {
  const log = findPrimaryLog(doseLogs);
  return {
    key,
    medicationId: log.medicationId,
    medicationName: log.medicationName,
    scheduledDate: getDoseDate(log, timeZone),
    scheduledTime: log.scheduledTime ?? null,
    scheduledAt: log.scheduledTime
      ? toInstant(log.scheduledDate, log.scheduledTime, timeZone)
      : getLogTime(log),
    doseAmount: log.doseAmount,
    doseUnit: log.doseUnit,
    // A skip settles no amount.
    versions: (log.status === 'skipped' && occurrence?.versions) || null,
    status: log.status,
    doseLogs: sortDoseLogs(doseLogs),
    isUnscheduled: !occurrence,
  };
}

/**
 * Derives from schedules, holds, stays and logs the doses from `fromDate` to `toDate`, inclusive, in the
 * patient's `timeZone`. Every log of those days is in exactly one dose.
 * @param {object} options
 * @param {Schemas['Medication'][]} options.medications
 * @param {Schemas['MedicationHold'][]} options.medicationHolds
 * @param {Schemas['HospitalStay'][]} [options.hospitalStays]
 * @param {Schemas['DoseLog'][]} options.doseLogs
 * @returns {Dose[]} In time order.
 */
export function generateDoses({
  medications,
  medicationHolds,
  hospitalStays = [],
  doseLogs,
  timeZone,
  timeZoneChange,
  fromDate,
  toDate,
  now,
}) {
  const medicationsById = keyBy(medications, 'id');
  const logsByKey = groupBy(doseLogs, getDoseKey);
  const occurrencesByKey = keyBy(
    medications
      .flatMap(medication =>
        listOccurrences(medication, { fromDate, toDate, timeZone }),
      )
      .map(occurrence => ({
        ...occurrence,
        zoneMove: getZoneMove(occurrence, timeZoneChange),
      })),
    getDoseKey,
  );

  const loggedDoses = Object.entries(logsByKey)
    .map(([key, logs]) =>
      createLoggedDose({
        key,
        doseLogs: logs,
        occurrence: occurrencesByKey[key],
        timeZone,
      }),
    )
    .filter(dose => fromDate <= dose.scheduledDate)
    .filter(dose => dose.scheduledDate <= toDate);

  const unloggedDoses = Object.entries(occurrencesByKey)
    .filter(([key, occurrence]) => {
      const { stoppedAt } = medicationsById[occurrence.medicationId];
      return (
        !logsByKey[key] &&
        (!stoppedAt || getExpectedTime(occurrence) < stoppedAt)
      );
    })
    .map(([key, occurrence]) => ({
      key,
      ...occurrence,
      status: getUnloggedStatus(
        occurrence,
        medicationsById[occurrence.medicationId],
        { medicationHolds, hospitalStays, timeZone, now },
      ),
      doseLogs: [],
      isUnscheduled: false,
    }));

  return sortBy(
    [...loggedDoses, ...unloggedDoses],
    ['scheduledAt', 'medicationName', 'key'],
  );
}
