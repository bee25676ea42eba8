import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import { formatClockTime } from '../format/dateFormats';
import { formatDose } from '../format/doseFormats';
import { formatList } from '../format/text';
import { hasDosesOn, listAsNeededSchedules } from '../medications/schedules';
import { hasChangedField } from './changedFields';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Lists `{time, doseAmount, doseUnit}` of the doses on the day of `dose` that are of its kind. */
function listPlannedDoses(schedules, { scheduledDate, scheduledTime }) {
  if (!scheduledTime) {
    return listAsNeededSchedules(schedules, scheduledDate);
  }
  const doses = schedules
    .filter(schedule => hasDosesOn(schedule, scheduledDate))
    .flatMap(({ times, doseAmount, doseUnit }) =>
      times.map(time => ({ time, doseAmount, doseUnit })),
    );
  return sortBy(doses, 'time');
}

const hasSameAmount = (dose, other) =>
  dose.doseAmount === other.doseAmount && dose.doseUnit === other.doseUnit;

function isPlanned(schedules, dose) {
  return listPlannedDoses(schedules, dose).some(
    planned =>
      planned.time === (dose.scheduledTime ?? undefined) &&
      hasSameAmount(planned, dose),
  );
}

/** Returns whether `dose` is in the new schedules of `event` and not in the former ones. */
function isResultOf({ formerValues, newValues }, dose) {
  return (
    isPlanned(newValues.schedules, dose) &&
    !isPlanned(formerValues.schedules, dose)
  );
}

/**
 * Returns `{event, formerSchedules}` if unseen events gave `dose` its amount or time, else null. The
 * former schedules are those that the user last knew, and `event` is the latest change of the dose.
 *
 * @param {object} options
 * @param {object} options.dose A dose or as-needed dose, with `scheduledDate` set.
 * @param {Schemas['ActivityEvent'][]} options.events The medication's unseen events, newest first.
 * @param {object[]} options.loggedDoses The user's logs of the medication, with `scheduledDate`
 *   set. A log with an event's new amount or time shows that the user knows of that event. A log
 *   under the former schedule, as from an offline phone, does not.
 */
export function findDoseChange({ dose, events, loggedDoses }) {
  const unknownEvents = takeWhile(
    events.filter(event => hasChangedField(event, 'schedules')),
    event =>
      !loggedDoses.some(
        log => log.loggedAt >= event.at && isResultOf(event, log),
      ),
  );
  const event = unknownEvents.find(candidate => isResultOf(candidate, dose));
  const formerSchedules = unknownEvents.at(-1)?.formerValues.schedules;
  return event && !isPlanned(formerSchedules, dose)
    ? { event, formerSchedules }
    : null;
}

/** Returns "Was 50 mg", "Was at 8:00 AM" or "Was 50 mg at 8:00 AM" for a result of `findDoseChange`. */
export function describeFormerDose({ event, formerSchedules }, dose, context) {
  const formerDoses = listPlannedDoses(formerSchedules, dose);
  const formatAmount = ({ doseAmount, doseUnit }) =>
    formatDose(doseAmount, doseUnit);
  const sameTimeDose = formerDoses.find(
    ({ time }) => time === (dose.scheduledTime ?? undefined),
  );
  if (sameTimeDose) {
    return `Was ${formatAmount(sameTimeDose)}`;
  }
  const newTimes = listPlannedDoses(event.newValues.schedules, dose).map(
    ({ time }) => time,
  );
  const movedDoses = formerDoses.filter(({ time }) => !newTimes.includes(time));
  if (movedDoses.length === 0) {
    return 'Was not planned';
  }
  const texts = movedDoses.map(moved => {
    const time = `at ${formatClockTime(moved.time, context)}`;
    return hasSameAmount(moved, dose) ? time : `${formatAmount(moved)} ${time}`;
  });
  return `Was ${formatList(texts)}`;
}
