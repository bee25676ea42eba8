import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { formatTime } from '../format/dateFormats';
import { formatList } from '../format/text';
import { countMinutesBetween } from '../time/dates';
import { listAdministrations } from './doseLogs';
import { countDoseResults, formatResultCount } from './doseResults';
import { isAwaitingLog } from './doses';

/**
 * @typedef {object} DoseGroup
 * @property {string} scheduledAt
 * @property {import('./doses').Dose[]} doses
 */

const MAXIMUM_OPEN_DOSE_COUNT = 4;
const NEAR_MINUTES = 3 * 60;

/** Returns whether a dose's or a group's `scheduledAt` is within 3 hours of `now`. */
export function isNearTime({ scheduledAt }, now) {
  return Math.abs(countMinutesBetween(now, scheduledAt)) <= NEAR_MINUTES;
}

/** Returns the `DoseGroup`s of `doses`, in their order. */
export function groupDosesByTime(doses) {
  return Object.entries(groupBy(doses, 'scheduledAt')).map(
    ([scheduledAt, groupDoses]) => ({ scheduledAt, doses: groupDoses }),
  );
}

/**
 * Splits the groups of `doses` into `openGroups`, nearest to `now` first, and `foldedGroups`, in time
 * order. A group with an unlogged dose is open if it is the nearest, is within 3 hours, or its day
 * has at most four unlogged doses. The one at `requestedTime` counts as the nearest.
 */
export function arrangeDoseGroups(doses, { now, requestedTime }) {
  const groups = groupDosesByTime(doses);
  const countsByDate = countBy(doses.filter(isAwaitingLog), 'scheduledDate');
  const getDistance = ({ scheduledAt }) =>
    Math.abs(countMinutesBetween(now, scheduledAt));
  const openGroups = sortBy(
    groups.filter(group => group.doses.some(isAwaitingLog)),
    [group => group.scheduledAt !== requestedTime, getDistance],
  ).filter(
    (group, index) =>
      index === 0 ||
      isNearTime(group, now) ||
      countsByDate[group.doses[0].scheduledDate] <= MAXIMUM_OPEN_DOSE_COUNT,
  );
  return {
    openGroups,
    foldedGroups: groups.filter(group => !openGroups.includes(group)),
  };
}

/** Returns "3 given" or "1 given, 2 late" for a group's `doses`. */
export function describeGroupStatus(doses) {
  return Object.entries(countDoseResults(doses))
    .filter(([, count]) => count > 0)
    .map(([result, count]) =>
      result === 'unlogged'
        ? `${count} late`
        : formatResultCount(result, count),
    )
    .join(', ');
}

/**
 * Returns "By Dana, 7:34 AM to 8:11 AM" once all `doses` are given, else their medications' names.
 * `context` is `{timeZone, uses24HourClock, getCaregiverName}`.
 */
export function describeGroupDoses(doses, context) {
  if (doses.some(dose => dose.status !== 'given')) {
    return uniq(doses.map(dose => dose.medicationName)).join(', ');
  }
  const logs = listAdministrations(doses.flatMap(dose => dose.doseLogs));
  const names = uniq(logs.map(log => context.getCaregiverName(log.loggedBy)));
  const times = [logs[0], logs.at(-1)].map(log =>
    formatTime(log.givenAt, context),
  );
  return `By ${formatList(names)}, ${uniq(times).join(' to ')}`;
}
