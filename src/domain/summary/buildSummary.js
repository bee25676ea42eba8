import compact from 'lodash/compact';
import {
  formatDate,
  formatShortDate,
  formatTime,
  formatTimeZone,
} from '../format/dateFormats';
import { getCaregiverName } from '../team/careTeam';
import { formatAge } from '../team/people';
import { toLocalDate } from '../time/timeZones';
import { buildMedicationSections } from './medicationSections';
import { buildTeamSections } from './teamSections';
import {
  buildCountSection,
  buildFeverSections,
  buildMoodSection,
} from './trackingSections';

/**
 * @typedef {object} SummaryRow
 * @property {string} title
 * @property {?{label: string, tone: string, icon?: string}} [flag]
 * @property {string[]} lines The row's main text.
 * @property {string[]} notes Its secondary text.
 * @property {string} [phone]
 */

// Dates are absolute, because a printed "Today" is wrong on the next day.
function createFormat({
  patient: { timeZone },
  memberships,
  now,
  uses24HourClock,
}) {
  const today = toLocalDate(now, timeZone);
  return {
    today,
    uses24HourClock,
    formatDate: date => formatShortDate(date, today),
    formatInstant: instant =>
      `${formatShortDate(toLocalDate(instant, timeZone), today)}, ${formatTime(instant, { timeZone, uses24HourClock })}`,
    getCaregiverName: userId => getCaregiverName(memberships, userId),
  };
}

function removeBlankText(section) {
  const rows = section.rows.map(row => ({
    ...row,
    lines: compact(row.lines),
    notes: compact(row.notes),
  }));
  return { ...section, rows };
}

/** Returns the text of the Summary screen and of the PDF, so that the two cannot differ. */
export function buildSummary(records) {
  const { patient, now, uses24HourClock } = records;
  const { timeZone, dateOfBirth } = patient;
  const format = createFormat(records);
  return {
    name: patient.name,
    date: format.today,
    birthText: `Born ${formatDate(dateOfBirth, 'MMMM D, YYYY')} (${formatAge(dateOfBirth, format.today)})`,
    diagnosis: patient.diagnosis,
    allergies: patient.allergies,
    timeText: `${formatDate(format.today)}, ${formatTime(now, { timeZone, uses24HourClock })} (${formatTimeZone(timeZone)})`,
    sections: [
      ...buildFeverSections(records, format),
      buildCountSection(records, format),
      ...buildMedicationSections(records, format),
      ...buildTeamSections(records),
      buildMoodSection(records, format),
    ].map(removeBlankText),
  };
}
