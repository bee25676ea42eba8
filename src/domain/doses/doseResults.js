import countBy from 'lodash/countBy';
import mapValues from 'lodash/mapValues';
import { DOSE_STATUSES } from './doseDescriptions';
import { getDoseOutcome } from './doseLogs';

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
  inHospital: DOSE_STATUSES.inHospital,
  due: DOSE_STATUSES.due,
  untracked: DOSE_STATUSES.untracked,
};

const RESULT_PRIORITY = [
  'vomited',
  'partial',
  'unlogged',
  'skipped',
  'due',
  'given',
  'held',
  'inHospital',
  'untracked',
];

/** Returns the key of `DOSE_RESULTS` for `dose`. */
export function getDoseResult(dose) {
  return (
    getDoseOutcome(dose) ?? (dose.status === 'late' ? 'unlogged' : dose.status)
  );
}

/** Returns the result that stands for several `doses`. Given ones beside missed ones are partial. */
export function getOverallResult(doses) {
  const results = doses.map(getDoseResult);
  const result = RESULT_PRIORITY.find(candidate => results.includes(candidate));
  const isMissed = result === 'unlogged' || result === 'skipped';
  return isMissed && results.includes('given') ? 'partial' : result;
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
