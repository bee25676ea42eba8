import countBy from 'lodash/countBy';
import mapValues from 'lodash/mapValues';
import { DOSE_STATUSES } from './doseDescriptions';

/**
 * What became of a dose, as `StatusChip` props, in the order of a total. Unlike a status, a result
 * separates vomited and partial doses from given ones.
 */
export const DOSE_RESULTS = {
  given: { label: 'Given', icon: 'check', tone: 'primary' },
  partial: { label: 'Partly given', icon: 'circle-half-full', tone: 'warning' },
  vomited: { label: 'Vomited', icon: 'emoticon-sick-outline', tone: 'warning' },
  skipped: DOSE_STATUSES.skipped,
  unlogged: { label: 'Not logged', icon: 'exclamation-thick', tone: 'warning' },
  held: DOSE_STATUSES.held,
  inHospital: { label: 'In hospital', icon: 'hospital-building', tone: 'info' },
  due: DOSE_STATUSES.due,
  untracked: { label: 'Not tracked', icon: 'minus', tone: 'neutral' },
};

/** Returns the key of `DOSE_RESULTS` for `dose`. */
export function getDoseResult({ status, doseLogs }) {
  const outcome = ['vomited', 'partial'].find(candidate =>
    doseLogs.some(log => log.administrationOutcome === candidate),
  );
  return outcome ?? (status === 'late' ? 'unlogged' : status);
}

/** Returns the number of `doses` for each key of `DOSE_RESULTS`. */
export function countDoseResults(doses) {
  const counts = countBy(doses, getDoseResult);
  return mapValues(DOSE_RESULTS, (_, result) => counts[result] ?? 0);
}

/** Lists the results in `totals` that have doses, leaving out due and untracked ones. */
export function listPastResults(totals) {
  return Object.keys(DOSE_RESULTS).filter(
    result => totals[result] > 0 && result !== 'due' && result !== 'untracked',
  );
}

/** Returns "3 given" or "1 not logged". */
export function formatResultCount(result, count) {
  return `${count} ${DOSE_RESULTS[result].label.toLowerCase()}`;
}

/** Returns "18 given, 1 vomited, 7 on hold" for a result of `countDoseResults`. */
export function describeTotals(totals) {
  return listPastResults(totals)
    .map(result => formatResultCount(result, totals[result]))
    .join(', ');
}
