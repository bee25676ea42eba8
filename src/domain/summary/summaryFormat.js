import { formatShortDate, formatTime } from '../format/dateFormats';
import { getCaregiverName } from '../team/careTeam';
import { toLocalDate } from '../time/timeZones';

/**
 * Returns a summary's formatters. Dates are absolute, because a printed "Today" is wrong a day later.
 * @param {import('./buildSummary').SummaryContext} context
 */
export function createSummaryFormat({
  patient: { timeZone },
  memberships,
  now,
  uses24HourClock,
}) {
  const today = toLocalDate(now, timeZone);
  const formatDate = date => formatShortDate(date, today);
  const formatInstant = instant =>
    `${formatDate(toLocalDate(instant, timeZone))}, ${formatTime(instant, { timeZone, uses24HourClock })}`;
  return {
    today,
    timeZone,
    uses24HourClock,
    formatDate,
    formatInstant,
    formatAuthoredInstant: (instant, userId) =>
      `${formatInstant(instant)} by ${getCaregiverName(memberships, userId)}`,
  };
}

/** Returns `section` with `lines` and `notes` in every row, without their blank texts. */
export function removeBlankText(section) {
  const rows = section.rows?.map(({ lines = [], notes = [], ...row }) => ({
    ...row,
    lines: lines.filter(Boolean),
    notes: notes.filter(Boolean),
  }));
  return { ...section, rows };
}
