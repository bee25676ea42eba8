import { formatDate, formatTime, formatTimeZone } from '../format/dateFormats';
import { formatAge } from '../team/people';
import { describeWeight } from '../tracking/weight';
import { buildMedicationSections } from './medicationSections';
import { createSummaryFormat, removeBlankText } from './summaryFormat';
import { buildTeamSections } from './teamSections';
import {
  buildAncRow,
  buildCountSection,
  buildMoodSection,
  buildTemperatureSection,
} from './trackingSections';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} SummaryContext What both parts of the PDF read.
 * @property {Schemas['Patient']} patient
 * @property {Schemas['Membership'][]} memberships
 * @property {Schemas['HospitalStay'][]} hospitalStays
 * @property {string} now
 * @property {boolean} uses24HourClock
 * @property {'C' | 'F'} temperatureUnit
 * @property {Record<string, string>} countUnits
 */

/**
 * @typedef {SummaryContext & {
 *   medications: Schemas['Medication'][],
 *   medicationHolds: Schemas['MedicationHold'][],
 *   providers: Schemas['Provider'][],
 *   doseLogs: Schemas['DoseLog'][],
 *   moodEntries: Schemas['MoodEntry'][],
 *   latestTemperatures: Schemas['SideEffect'][],
 *   activeFevers: Schemas['SideEffect'][],
 *   latestCounts: Record<string, ?object>,
 *   staleSyncTime?: ?string,
 * }} SummaryRecords
 */

/**
 * @typedef {object} SummaryRow
 * @property {string} title
 * @property {?{label: string, tone: string, icon?: string}} [flag]
 * @property {string[]} lines The row's main text.
 * @property {string[]} notes Its secondary text.
 * @property {string} [tone] Colors `lines` in the PDF.
 * @property {string[]} [details] Text that the screen shows on request.
 * @property {string} [phone]
 */

/**
 * @typedef {object} SummarySection
 * @property {string} title
 * @property {string} [detail]
 * @property {string} [emptyText]
 * @property {SummaryRow[]} [rows]
 * @property {{headerRows: object[][], rows: object[][]}} [table] Cells `{text, tone?}` in place of `rows`.
 * @property {{date: string, score: ?number}[]} [moodDays] The data of a mood chart.
 * @property {{points: object[], period: object, unit: string}} [ancTrend] The data of an ANC chart.
 */

/**
 * Returns the text of the Summary screen and of the PDF's first part, so that they cannot differ.
 * @param {SummaryRecords} records
 */
export function buildSummary(records) {
  const { patient, now, uses24HourClock } = records;
  const { timeZone, dateOfBirth } = patient;
  const format = createSummaryFormat(records);
  return {
    name: patient.name,
    date: format.today,
    birthText: `Born ${formatDate(dateOfBirth, 'MMMM D, YYYY')} (${formatAge(dateOfBirth, format.today)})`,
    weightText: describeWeight(patient, format.formatDate),
    diagnosis: patient.diagnosis,
    allergies: patient.allergies,
    timeText: `${formatDate(format.today)}, ${formatTime(now, { timeZone, uses24HourClock })} (${formatTimeZone(timeZone)})`,
    staleText:
      records.staleSyncTime &&
      `This phone was last updated ${format.formatInstant(records.staleSyncTime)}. Other caregivers’ newer entries are missing.`,
    temperatureSection: removeBlankText(
      buildTemperatureSection(records, format),
    ),
    ancRow: buildAncRow(records, format),
    sections: [
      buildCountSection(records, format),
      ...buildMedicationSections(records, format),
      buildMoodSection(records, format),
      ...buildTeamSections(records),
    ].map(removeBlankText),
  };
}
