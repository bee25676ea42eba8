import {
  formatClockTime,
  formatDay,
  formatDuration,
  formatTime,
} from '../format/dateFormats';
import { formatDose } from '../format/doseFormats';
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
export function formatNameAndAmount({ medicationName, doseAmount, doseUnit }) {
  return `${medicationName} ${formatDose(doseAmount, doseUnit)}`;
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

/** Returns "at 8:04 AM", "yesterday at 8:04 AM" or "on Fri, Jan 8 at 8:04 AM". */
export function formatTimePhrase(instant, context) {
  const date = toLocalDate(instant, context.timeZone);
  const time = `at ${formatTime(instant, context)}`;
  if (date === context.today) {
    return time;
  }
  const day = formatDay(date, context.today);
  const isRelativeDay = !/\d/.test(day);
  return `${isRelativeDay ? day.toLowerCase() : `on ${day}`} ${time}`;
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

function describeDoseWarning(warning, dose, context) {
  const name = dose.medicationName;
  switch (warning.type) {
    case 'recentDose':
      return {
        title: `${name} was given recently`,
        message: describeAdministration(warning.doseLog, context),
      };
    case 'held': {
      const { by, startsAt, note } = warning.hold;
      const when = formatTimePhrase(startsAt, context);
      const noteText = note ? ` Note: “${note}”` : '';
      return {
        title: `${name} is on hold`,
        message: `${context.getCaregiverName(by)} set a hold that began ${when}.${noteText}`,
      };
    }
    case 'stopped':
      return {
        title: `${name} was stopped`,
        message: `It was stopped ${formatTimePhrase(warning.stoppedAt, context)}.`,
      };
    default:
      return {
        title: `This dose is ${formatDuration(warning.minuteCount)} early`,
        message: `This dose of ${name} is due ${formatTimePhrase(dose.scheduledAt, context)}.`,
      };
  }
}

/**
 * Returns the `{title, message}` of the question for a result of `listDoseWarnings`. `context` also
 * holds `getCaregiverName(userId)`.
 */
export function describeDoseWarnings(warnings, dose, context) {
  const descriptions = warnings.map(warning =>
    describeDoseWarning(warning, dose, context),
  );
  return {
    title: descriptions[0].title,
    message: [
      ...descriptions.map(({ message }) => message),
      'If you already gave this one, log it. If you are unsure, ask your care team.',
    ].join(' '),
  };
}
