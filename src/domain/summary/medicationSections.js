import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { MEDICATION_ROUTES } from '../../config/labels';
import { listAdministrations } from '../doses/doseLogs';
import { describeSchedule, formatDose } from '../format/doseFormats';
import { joinDetails } from '../format/text';
import {
  getMedicationStatus,
  listCurrentSchedules,
  listOpenHolds,
} from '../medications/medications';
import { addMinutes } from '../time/dates';

/** How far back a medication's last dose is searched. */
export const LAST_DOSE_DAY_COUNT = 90;

const OUTCOME_LABELS = { vomited: 'vomited', partial: 'only part of the dose' };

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

function describeHold({ startsAt, endsAt, note }, format) {
  const end = endsAt
    ? ` until ${format.formatInstant(endsAt)}`
    : ', no end date';
  return joinDetails([
    `Hold from ${format.formatInstant(startsAt)}${end}`,
    note,
  ]);
}

function describeAdministration(doseLog, format) {
  const { givenAt, loggedBy, administrationOutcome } = doseLog;
  const outcome = administrationOutcome
    ? ` (${OUTCOME_LABELS[administrationOutcome]})`
    : '';
  return `${format.formatInstant(givenAt)} by ${format.getCaregiverName(loggedBy)}${outcome}`;
}

function describeLastDose(doseLog, format) {
  return doseLog
    ? `Last given: ${formatDose(doseLog.doseAmount, doseLog.doseUnit)}, ${describeAdministration(doseLog, format)}`
    : `Not logged as given in the last ${LAST_DOSE_DAY_COUNT} days`;
}

function buildCurrentMedicationRows(
  { medications, medicationHolds, patient, now },
  administrations,
  format,
) {
  const administrationsByMedication = groupBy(administrations, 'medicationId');
  return sortBy(medications, ({ name }) => name.toLowerCase()).flatMap(
    medication => {
      const status = getMedicationStatus({
        medication,
        medicationHolds,
        timeZone: patient.timeZone,
        now,
      });
      if (status === 'stopped' || status === 'ended') {
        return [];
      }
      const holds = listOpenHolds({
        medicationId: medication.id,
        medicationHolds,
        now,
      });
      return {
        title: medication.name,
        flag:
          status === 'held'
            ? { label: 'On hold', tone: 'info', icon: 'pause-circle-outline' }
            : null,
        lines: listCurrentSchedules(medication, format.today).map(schedule =>
          describeScheduleWithDates(schedule, format),
        ),
        notes: [
          joinDetails([
            medication.route !== 'other' &&
              MEDICATION_ROUTES[medication.route].label,
            medication.instructions,
          ]),
          ...holds.map(hold => describeHold(hold, format)),
          describeLastDose(
            administrationsByMedication[medication.id]?.at(-1),
            format,
          ),
        ],
      };
    },
  );
}

/** Returns the sections "Current medications" and "Given in the last 24 hours". */
export function buildMedicationSections(records, format) {
  const administrations = listAdministrations(records.doseLogs);
  const cutoff = addMinutes(records.now, -24 * 60);
  return [
    {
      title: 'Current medications',
      emptyText: 'No current medications.',
      rows: buildCurrentMedicationRows(records, administrations, format),
    },
    {
      title: 'Given in the last 24 hours',
      emptyText: 'No doses logged as given.',
      rows: administrations
        .filter(doseLog => doseLog.givenAt > cutoff)
        .reverse()
        .map(doseLog => ({
          title: doseLog.medicationName,
          lines: [formatDose(doseLog.doseAmount, doseLog.doseUnit)],
          notes: [describeAdministration(doseLog, format)],
        })),
    },
  ];
}
