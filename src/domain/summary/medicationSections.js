import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { MEDICATION_ROUTES } from '../../config/labels';
import { listAdministrations } from '../doses/doseLogs';
import { DOSE_RESULTS } from '../doses/doseResults';
import { formatDayRanges } from '../format/dateRanges';
import { describeSchedule, formatDose } from '../format/doseFormats';
import { formatCount, joinDetails } from '../format/text';
import {
  getMedicationStatus,
  listCurrentSchedules,
  listOpenHolds,
} from '../medications/medications';
import { getScheduleVersions } from '../medications/scheduleVersions';
import { MINUTES_PER_DAY, addMinutes } from '../time/dates';
import { toLocalDate } from '../time/timeZones';
import { buildStaySections } from './staySections';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {import('./buildSummary').SummaryRecords} SummaryRecords */

/** How far back a medication's last dose is searched. */
export const LAST_DOSE_DAY_COUNT = 90;

const RECENT_DAY_COUNT = 7;

const OUTCOME_LABELS = {
  vomited: DOSE_RESULTS.vomited.label,
  partial: DOSE_RESULTS.partial.label,
};
const STATUS_FLAGS = {
  held: { label: 'On hold', tone: 'info', icon: 'pause-circle-outline' },
  ended: { label: 'Ended', tone: 'neutral' },
  stopped: { label: 'Stopped', tone: 'neutral' },
  deleted: { label: 'Deleted', tone: 'neutral' },
};

function getRecentCutoff(now) {
  return addMinutes(now, -RECENT_DAY_COUNT * MINUTES_PER_DAY);
}

function isRecent({ givenAt }, now) {
  return givenAt > getRecentCutoff(now);
}

/** @param {Schemas['Schedule']} schedule */
function describeScheduleWithDates(schedule, format) {
  const { startDate, endDate, recurrence } = schedule;
  return joinDetails([
    describeSchedule(schedule, format),
    recurrence?.type === 'cycle' &&
      `cycle counted from ${format.formatDate(recurrence.anchorDate)}`,
    startDate > format.today && `from ${format.formatDate(startDate)}`,
    endDate && `until ${format.formatDate(endDate)}`,
  ]);
}

/** @param {Schemas['Medication']} medication */
function listScheduleLines(medication, format) {
  const describeEach = record =>
    listCurrentSchedules(record, format.today).map(schedule =>
      describeScheduleWithDates(schedule, format),
    );
  const versions = getScheduleVersions(medication, format.today);
  if (!versions) {
    return describeEach(medication);
  }
  return [
    `Not settled: entered in ${versions.length} versions. Check the label.`,
    ...versions.map(
      (version, index) =>
        `${index === 0 ? 'Either' : 'or'} ${describeEach(version).join('; ') || 'no more doses'}`,
    ),
  ];
}

/** @param {Schemas['MedicationHold']} hold */
function describeHold({ startsAt, endsAt, note }, format) {
  const end = endsAt
    ? ` until ${format.formatInstant(endsAt)}`
    : ', no end date';
  return joinDetails([
    `Hold from ${format.formatInstant(startsAt)}${end}`,
    note,
  ]);
}

/** @param {Schemas['DoseLog']} doseLog */
function describeAdministration(doseLog, format) {
  const { doseAmount, doseUnit, givenAt, loggedBy } = doseLog;
  const outcome = OUTCOME_LABELS[doseLog.administrationOutcome];
  const text = `${formatDose(doseAmount, doseUnit)}, ${format.formatAuthoredInstant(givenAt, loggedBy)}`;
  return outcome ? `${text} (${outcome.toLowerCase()})` : text;
}

function describeLastDose(doseLog, format) {
  return doseLog
    ? `Last given: ${describeAdministration(doseLog, format)}`
    : `Not logged as given in the last ${LAST_DOSE_DAY_COUNT} days`;
}

/** @param {Schemas['Medication'] | undefined} medication */
function getStatus(medication, { medicationHolds, patient, now }) {
  if (!medication) {
    return 'deleted';
  }
  const { timeZone } = patient;
  return getMedicationStatus({ medication, medicationHolds, timeZone, now });
}

/**
 * @param {Schemas['Medication']} medication
 * @param {Schemas['DoseLog'] | undefined} lastDoseLog
 */
function buildCurrentRow(medication, lastDoseLog, records, format) {
  const { medicationHolds, now } = records;
  const holds = listOpenHolds({
    medicationId: medication.id,
    medicationHolds,
    now,
  });
  return {
    title: medication.name,
    flag: STATUS_FLAGS[getStatus(medication, records)],
    lines: listScheduleLines(medication, format),
    notes: [
      joinDetails([
        medication.route !== 'other' &&
          MEDICATION_ROUTES[medication.route].label,
        medication.instructions,
      ]),
      ...holds.map(hold => describeHold(hold, format)),
      // A recent dose is in the next section.
      !(lastDoseLog && isRecent(lastDoseLog, now)) &&
        describeLastDose(lastDoseLog, format),
    ],
  };
}

/**
 * Returns "10 doses of 3 mg: Jan 4 to Jan 9" for each amount among ascending `doseLogs`.
 * @param {Schemas['DoseLog'][]} doseLogs
 */
function describeAmounts(doseLogs, format) {
  const logsByAmount = groupBy(doseLogs, ({ doseAmount, doseUnit }) =>
    formatDose(doseAmount, doseUnit),
  );
  return Object.entries(logsByAmount).map(([amount, logs]) => {
    const dates = logs.map(({ givenAt }) =>
      toLocalDate(givenAt, format.timeZone),
    );
    return `${formatCount(logs.length, 'dose')} of ${amount}: ${formatDayRanges(dates)}`;
  });
}

/** @param {Schemas['DoseLog'][]} doseLogs */
function describeOutcomes(doseLogs, format) {
  return Object.entries(OUTCOME_LABELS).map(([outcome, label]) => {
    const times = doseLogs
      .filter(({ administrationOutcome }) => administrationOutcome === outcome)
      .map(({ givenAt }) => format.formatInstant(givenAt));
    return times.length > 0 && `${label}: ${times.join('; ')}`;
  });
}

/** @param {Schemas['DoseLog'][]} doseLogs */
function buildGivenRow(doseLogs, records, format) {
  const { medicationId, medicationName, givenAt, loggedBy } = doseLogs.at(-1);
  const medication = records.medications.find(({ id }) => id === medicationId);
  return {
    title: medication?.name ?? medicationName,
    flag: STATUS_FLAGS[getStatus(medication, records)],
    lines: [
      ...describeAmounts(doseLogs, format),
      ...describeOutcomes(doseLogs, format),
    ],
    notes: [`Last: ${format.formatAuthoredInstant(givenAt, loggedBy)}`],
    details: doseLogs
      .map(doseLog => describeAdministration(doseLog, format))
      .reverse(),
  };
}

/**
 * Returns the sections "Current medications", by name, and "Given in the last 7 days", the most
 * recently given first, then the hospital stays of those days. The second section includes ended,
 * stopped and deleted medications.
 * @param {SummaryRecords} records
 */
export function buildMedicationSections(records, format) {
  const administrations = listAdministrations(records.doseLogs);
  const lastDoseLogs = keyBy(administrations, 'medicationId');
  const currentMedications = records.medications.filter(medication =>
    ['active', 'held'].includes(getStatus(medication, records)),
  );
  const recentLogsByMedication = groupBy(
    administrations.filter(doseLog => isRecent(doseLog, records.now)),
    'medicationId',
  );
  return [
    {
      title: 'Current medications',
      emptyText: 'No current medications.',
      rows: sortBy(currentMedications, ({ name }) => name.toLowerCase()).map(
        medication =>
          buildCurrentRow(
            medication,
            lastDoseLogs[medication.id],
            records,
            format,
          ),
      ),
    },
    {
      title: `Given in the last ${RECENT_DAY_COUNT} days`,
      emptyText: 'No doses logged as given.',
      rows: sortBy(recentLogsByMedication, doseLogs => doseLogs.at(-1).givenAt)
        .reverse()
        .map(doseLogs => buildGivenRow(doseLogs, records, format)),
    },
    ...buildStaySections(
      records.hospitalStays,
      getRecentCutoff(records.now),
      format,
    ),
  ];
}
