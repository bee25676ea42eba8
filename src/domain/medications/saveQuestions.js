import uniq from 'lodash/uniq';
import { formatList } from '../format/text';
import { describeCurrentSchedules } from './scheduleDescriptions';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

// Each question is `{title, message}`. `formatters` is the result of `useFormatters`.

/** Describes a result of `findMethotrexateWarning`. */
export function describeMethotrexateWarning(
  { type, dates },
  { formatShortDate },
) {
  return type === 'asNeeded'
    ? {
        title: 'Methotrexate as needed?',
        message: 'This would let it be given by mouth on any day.',
      }
    : {
        title: 'Methotrexate on more than one day a week?',
        message: `It would be given by mouth on ${dates.length} days in one week: ${formatList(dates.map(formatShortDate))}.`,
      };
}

/** Describes a result of `findEarlyCycleWarning`. */
export function describeEarlyCycleWarning(
  { lastDates, nextDate, cycleDayCount },
  name,
  { formatShortDate },
) {
  const period = uniq([lastDates[0], lastDates.at(-1)])
    .map(formatShortDate)
    .join(' to ');
  return {
    title: `${name} again so soon?`,
    message: `It was last planned or given ${period}. This adds doses from ${formatShortDate(nextDate)}, within the same ${cycleDayCount} days.`,
  };
}

/** Asks whether the entered medication is intended together with `other`, of the same drug. */
export function describeSameName(other, formatters) {
  return {
    title: `${other.name} is already on the list`,
    message: `It is entered as ${describeCurrentSchedules(other, formatters)}. If you save both, both are due, and giving them together at their planned times raises no warning.`,
    confirmLabel: 'Both are intended, save',
  };
}

/**
 * Names the schedules that a concurrent edit gave `medication`.
 * @param {Schemas['Medication']} medication
 */
export function describeConcurrentEdit(medication, formatters) {
  return {
    title: 'The schedule changed while you were editing',
    message: `It is now ${describeCurrentSchedules(medication, formatters) || 'ended'}. Saving replaces that with what you entered.`,
  };
}
