import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { formatDuration } from '../format/dateFormats';
import { formatCount } from '../format/text';
import {
  describeAdministration,
  formatDayPhrase,
  formatTimePhrase,
} from './doseDescriptions';
import { sortDoseLogs } from './doseLogs';
import { sortBySeverity } from './doseWarnings';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

// `context` is `{today, timeZone, uses24HourClock, getCaregiverName}` throughout.

/** The labels that mark a log in the history, by the type of its `listSuspensionWarnings`. */
export const SUSPENSION_LABELS = {
  held: 'Given during a hold',
  heldDose: 'Given despite a hold',
  stopped: 'Given after the stop',
};

function describeHold({ by, startsAt, endsAt, note }, context) {
  const start = formatTimePhrase(startsAt, context);
  const end = endsAt ? ` and ending ${formatTimePhrase(endsAt, context)}` : '';
  const reason = note ? ` Note: “${note}”` : '';
  return `${context.getCaregiverName(by)} set a hold starting ${start}${end}.${reason}`;
}

/**
 * Returns the texts of one warning about `doseLog`: the title of its question, the title of its
 * alert, and the `fact` that the logs conflict with.
 */
function getTexts(warning, { medicationName: name, scheduledAt }, context) {
  const { limit } = warning;
  switch (warning.type) {
    case 'held':
      return {
        question: `${name} is on hold`,
        alert: `${name} was given during a hold`,
        fact: describeHold(warning.hold, context),
      };
    case 'heldDose':
      return {
        question: `This dose of ${name} is on hold`,
        alert: `${name} was given despite a hold`,
        fact: describeHold(warning.hold, context),
      };
    case 'stopped':
      return {
        question: `${name} was stopped`,
        alert: `${name} was given after it was stopped`,
        fact: `It was stopped ${formatTimePhrase(warning.causeId, context)}.`,
      };
    case 'sameDose':
      return { question: 'This dose is already logged' };
    case 'dailyMaximum':
      return {
        question: `This makes ${warning.doseLogs.length} doses in 24 hours`,
        alert: `${name} was logged ${warning.doseLogs.length} times in 24 hours`,
        fact: `The label says at most ${limit} in 24 hours.`,
      };
    case 'interval':
      return {
        question: `${name} was given recently`,
        alert: `Doses of ${name} were logged close together`,
        fact: limit && `The label says ${formatDuration(limit)} apart.`,
      };
    case 'plannedCount': {
      const day = formatDayPhrase(warning.causeId, context);
      return {
        question:
          warning.doseLogs.length > 1
            ? `${name} was already given ${day}`
            : `No dose of ${name} is planned ${day}`,
        alert:
          limit > 0
            ? `${name} was logged more often than planned`
            : `${name} was given on a day without a dose`,
        fact: `The schedule has ${limit > 0 ? formatCount(limit, 'dose') : 'no dose'} ${day}.`,
      };
    }
    case 'backdated':
      return {
        question: `This time is ${formatDuration(warning.minuteCount)} back`,
        fact: `The dose would be logged as given ${formatTimePhrase(warning.causeId, context)}.`,
      };
    default:
      return {
        question: `This dose is ${formatDuration(warning.minuteCount)} ${warning.type}`,
        fact: `This dose of ${name} ${warning.type === 'early' ? 'is' : 'was'} due ${formatTimePhrase(scheduledAt, context)}.`,
      };
  }
}

function describeWarnings(warnings, subject, context) {
  const texts = sortBySeverity(warnings).map(warning =>
    getTexts(warning, subject, context),
  );
  const doseLogs = uniqBy(
    warnings.flatMap(warning => warning.doseLogs ?? []),
    'id',
  );
  return {
    ...texts[0],
    facts: uniq(texts.map(({ fact }) => fact).filter(Boolean)),
    doseLogs: sortDoseLogs(doseLogs),
  };
}

/**
 * Returns the `{title, lines}` that state the `warnings` of the unsaved `doseLog`.
 * @param {Schemas['DoseLog']} doseLog
 */
export function describeLogWarnings(warnings, doseLog, context) {
  const { question, facts, doseLogs } = describeWarnings(
    warnings,
    doseLog,
    context,
  );
  const administrations = doseLogs
    .filter(({ id }) => id !== doseLog.id)
    .map(log => describeAdministration(log, context));
  return { title: question, lines: [...administrations, ...facts] };
}

/** Returns the `{title, lines}` of a result of `listDoseAlerts`. It names every log involved. */
export function describeDoseAlert({ warnings }, context) {
  const { alert, facts, doseLogs } = describeWarnings(
    warnings,
    warnings.at(-1).doseLogs.at(-1),
    context,
  );
  const administrations = doseLogs.map(log =>
    describeAdministration(log, context),
  );
  return { title: alert, lines: [...administrations, ...facts] };
}
