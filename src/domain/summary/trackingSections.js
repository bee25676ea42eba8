import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import isNil from 'lodash/isNil';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { FEVER_STATUS, LOW_ANC_STATUS, MOOD_LABELS } from '../../config/labels';
import { formatNumber } from '../format/numbers';
import { joinDetails } from '../format/text';
import { addDays, listDates } from '../time/dates';
import { toLocalDate } from '../time/timeZones';
import {
  COUNT_FIELDS,
  COUNT_NAMES,
  formatCountInBothUnits,
  isLowAnc,
} from '../tracking/bloodCounts';
import { isFeverEntry } from '../tracking/fever';
import { formatTemperatureInBothUnits } from '../tracking/temperature';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {import('./buildSummary').SummaryRecords} SummaryRecords */

export const MOOD_DAY_COUNT = 14;
const MAXIMUM_MOOD_COUNT = 20;
export const TEMPERATURE_COUNT = 3;

/**
 * Returns the row of a temperature, or of a fever without one.
 * @param {Schemas['SideEffect']} sideEffect
 */
export function buildTemperatureRow(sideEffect, records, format) {
  const { temperatureC, at, by, note } = sideEffect;
  const { patient, temperatureUnit } = records;
  return {
    title: isNil(temperatureC)
      ? 'Not measured'
      : formatTemperatureInBothUnits(temperatureC, temperatureUnit),
    flag: isFeverEntry(sideEffect, patient.feverThresholdC)
      ? FEVER_STATUS
      : null,
    lines: [format.formatAuthoredInstant(at, by)],
    notes: [note],
  };
}

/**
 * Returns the latest temperatures of any age, with the latest and the highest active fever.
 * @param {SummaryRecords} records
 */
export function buildTemperatureSection(records, format) {
  const { latestTemperatures, activeFevers } = records;
  const entries = unionBy(
    latestTemperatures,
    compact([activeFevers[0], maxBy(activeFevers, 'temperatureC')]),
    'id',
  );
  return {
    title: 'Last temperatures',
    emptyText: 'No temperature entered.',
    rows: orderBy(entries, ['at', 'createdAt'], ['desc', 'desc']).map(entry =>
      buildTemperatureRow(entry, records, format),
    ),
  };
}

/**
 * Returns the row of the latest ANC with its date, or null without one.
 * @param {SummaryRecords} records
 */
export function buildAncRow({ latestCounts: { anc }, countUnits }, format) {
  return (
    anc && {
      title: formatCountInBothUnits(anc, 'anc', countUnits.anc),
      flag: isLowAnc(anc) ? LOW_ANC_STATUS : null,
      lines: [`Drawn ${format.formatDate(anc.drawnAt)}`],
      notes: [],
    }
  );
}

/** @param {Schemas['BloodCount']} bloodCount */
function describeAncSource({ isAncCalculated, neutrophilPct }) {
  return joinDetails([
    !isNil(neutrophilPct) && `Neutrophils ${formatNumber(neutrophilPct)}%`,
    isAncCalculated && 'Calculated',
  ]);
}

/**
 * Returns the latest value of each count. One from an earlier day than the newest has its date.
 * @param {SummaryRecords} records
 */
export function buildCountSection({ latestCounts, countUnits }, format) {
  const names = COUNT_NAMES.filter(name => latestCounts[name]);
  const latestDate = max(names.map(name => latestCounts[name].drawnAt));
  const rows = names.map(name => {
    const count = latestCounts[name];
    const isAnc = name === 'anc';
    return {
      title: COUNT_FIELDS[name].label,
      flag: isAnc && isLowAnc(count) ? LOW_ANC_STATUS : null,
      lines: [formatCountInBothUnits(count, name, countUnits[name])],
      notes: [
        joinDetails([
          count.drawnAt !== latestDate &&
            `Drawn earlier, on ${format.formatDate(count.drawnAt)}`,
          isAnc && describeAncSource(count.record),
        ]),
      ],
    };
  });
  return {
    title: 'Most recent blood counts',
    detail: latestDate && `Drawn ${format.formatDate(latestDate)}`,
    emptyText: 'No blood counts entered.',
    rows,
  };
}

/** @param {Schemas['MoodEntry'][]} moodEntries */
function listMoodDays(moodEntries, dates, timeZone) {
  const entriesByDate = groupBy(moodEntries, ({ at }) =>
    toLocalDate(at, timeZone),
  );
  return dates.map(date => ({
    date,
    score: entriesByDate[date] ? meanBy(entriesByDate[date], 'score') : null,
  }));
}

/**
 * Returns the newest 20 moods of the last 14 days, and each day's mean. `moodEntries` ascend.
 * @param {SummaryRecords} records
 */
export function buildMoodSection({ moodEntries, patient }, format) {
  const { timeZone } = patient;
  const fromDate = addDays(format.today, 1 - MOOD_DAY_COUNT);
  const moods = moodEntries.filter(
    ({ at }) => toLocalDate(at, timeZone) >= fromDate,
  );
  const rows = moods
    .slice(-MAXIMUM_MOOD_COUNT)
    .reverse()
    .map(({ score, at, by, note }) => ({
      title: `${MOOD_LABELS[score]} (${score} of 5)`,
      lines: [format.formatAuthoredInstant(at, by)],
      notes: [note],
    }));
  return {
    title: 'Recent moods',
    detail:
      moods.length > rows.length
        ? `Last ${MOOD_DAY_COUNT} days, latest ${rows.length} of ${moods.length}`
        : `Last ${MOOD_DAY_COUNT} days`,
    emptyText: `No moods in the last ${MOOD_DAY_COUNT} days.`,
    moodDays: listMoodDays(moods, listDates(fromDate, format.today), timeZone),
    rows,
  };
}
