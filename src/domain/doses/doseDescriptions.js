import { formatClockTime, formatDay, formatTime } from '../format/dateFormats';
import { formatDoseAmount } from '../format/doseFormats';
import { toLocalDate } from '../time/timeZones';
import { getLogTime } from './doseLogs';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

// `context` is `{today, timeZone, uses24HourClock}` throughout.

export const DOSE_STATUSES = {
  due: { label: 'Due', icon: 'clock-outline', tone: 'neutral' },
  late: { label: 'Late', icon: 'clock-alert-outline', tone: 'warning' },
  held: { label: 'On hold', icon: 'pause', tone: 'info' },
  inHospital: { label: 'In hospital', icon: 'hospital-building', tone: 'info' },
  untracked: { label: 'Not tracked', icon: 'minus', tone: 'neutral' },
  given: { label: 'Given', icon: 'check-bold', tone: 'primary' },
  skipped: { label: 'Skipped', icon: 'debug-step-over', tone: 'neutral' },
};

export const ADMINISTRATION_OUTCOME_LABELS = {
  partial: 'Only part taken',
  vomited: 'Vomited',
};

/** Returns "Dexamethasone 3 mg" for a dose or a log. */
export function formatNameAndAmount(dose) {
  return `${dose.medicationName} ${formatDoseAmount(dose)}`;
}

/** Returns "twice" or "3 times" for a `count` above 1. */
export function formatRepetitionCount(count) {
  return count === 2 ? 'twice' : `${count} times`;
}

/** Returns the dose's clock time; for an as-needed dose, when it was given. */
export function formatDoseTime({ scheduledTime, scheduledAt }, context) {
  return scheduledTime
    ? formatClockTime(scheduledTime, context)
    : formatTime(scheduledAt, context);
}

/** Returns "8:00 AM" for a dose of today, else "Yesterday, 8:00 AM". */
export function formatDoseDayAndTime(dose, context) {
  const time = formatDoseTime(dose, context);
  return dose.scheduledDate === context.today
    ? time
    : `${formatDay(dose.scheduledDate, context.today)}, ${time}`;
}

/** Returns "Dexamethasone 3 mg, 8:00 AM", which names a dose in labels and messages. */
export function describeDose(dose, context) {
  return `${formatNameAndAmount(dose)}, ${formatDoseDayAndTime(dose, context)}`;
}

/** Returns "today", "yesterday" or "on Fri, Jan 8". */
export function formatDayPhrase(date, { today }) {
  const day = formatDay(date, today);
  const isRelativeDay = !/\d/.test(day);
  return isRelativeDay ? day.toLowerCase() : `on ${day}`;
}

/** Returns "at 8:04 AM", "yesterday at 8:04 AM" or "on Fri, Jan 8 at 8:04 AM". */
export function formatTimePhrase(instant, context) {
  const date = toLocalDate(instant, context.timeZone);
  const time = `at ${formatTime(instant, context)}`;
  return date === context.today
    ? time
    : `${formatDayPhrase(date, context)} ${time}`;
}

/**
 * Returns "Given 8:04 AM by Dana" or "Skipped by Dana". A day other than the dose's is named.
 * @param {Schemas['DoseLog']} doseLog
 */
export function describeDoseLog(doseLog, caregiverName, context) {
  if (doseLog.status === 'skipped') {
    return `Skipped by ${caregiverName}`;
  }
  const givenAt = getLogTime(doseLog);
  const date = toLocalDate(givenAt, context.timeZone);
  const time = formatTime(givenAt, context);
  const isOnScheduledDate = date === (doseLog.scheduledDate ?? date);
  const when = isOnScheduledDate
    ? time
    : `${formatDay(date, context.today)}, ${time}`;
  return `Given ${when} by ${caregiverName}`;
}

/**
 * Returns "Dana gave Ondansetron 4 mg at 8:04 AM." `context` also holds `getCaregiverName(userId)`.
 * @param {Schemas['DoseLog']} doseLog
 */
export function describeAdministration(doseLog, context) {
  const caregiverName = context.getCaregiverName(doseLog.loggedBy);
  const when = formatTimePhrase(doseLog.givenAt, context);
  return `${caregiverName} gave ${formatNameAndAmount(doseLog)} ${when}.`;
}
