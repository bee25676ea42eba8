import isNil from 'lodash/isNil';
import { FEVER_STATUS, LOW_ANC_STATUS, MOOD_LABELS } from '../../config/labels';
import { formatNumber } from '../format/numbers';
import { joinDetails } from '../format/text';
import { addDays } from '../time/dates';
import { toLocalDate } from '../time/timeZones';
import {
  COUNT_FIELDS,
  COUNT_NAMES,
  formatCountInBothUnits,
  isLowAnc,
} from '../tracking/bloodCounts';
import { formatTemperatureInBothUnits } from '../tracking/temperature';

export const MOOD_DAY_COUNT = 14;
const MAXIMUM_MOOD_COUNT = 20;

/** Returns the section of the fevers that the banner shows, or no section without `fevers`. */
export function buildFeverSections({ fevers, temperatureUnit }, format) {
  const rows = fevers.map(({ temperatureC, at, by, note }) => ({
    title: isNil(temperatureC)
      ? 'No temperature entered'
      : formatTemperatureInBothUnits(temperatureC, temperatureUnit),
    flag: FEVER_STATUS,
    notes: [
      `${format.formatInstant(at)} by ${format.getCaregiverName(by)}`,
      note,
    ],
  }));
  return rows.length > 0 ? [{ title: 'Recent fever', rows }] : [];
}

function buildCountRow(bloodCount, name, { countUnits, drawnAtNote }) {
  const value = bloodCount[name];
  const isAnc = name === 'anc';
  return {
    title: COUNT_FIELDS[name].label,
    flag: isAnc && isLowAnc(value) ? LOW_ANC_STATUS : null,
    lines: [formatCountInBothUnits(value, name, countUnits[name])],
    notes: [
      joinDetails([
        drawnAtNote,
        isAnc && bloodCount.isAncCalculated && 'Calculated',
      ]),
    ],
  };
}

/** Returns the most recent set of counts. If it has no ANC, the last ANC is added with its date. */
export function buildCountSection(
  { latestBloodCount, latestAncCount, countUnits },
  format,
) {
  const section = {
    title: 'Most recent blood counts',
    emptyText: 'No blood counts entered.',
    rows: [],
  };
  if (!latestBloodCount) {
    return section;
  }
  const rows = COUNT_NAMES.filter(name => !isNil(latestBloodCount[name])).map(
    name => buildCountRow(latestBloodCount, name, { countUnits }),
  );
  if (!isNil(latestBloodCount.neutrophilPct)) {
    rows.push({
      title: 'Neutrophils',
      lines: [`${formatNumber(latestBloodCount.neutrophilPct)}%`],
    });
  }
  if (latestAncCount && latestAncCount.id !== latestBloodCount.id) {
    const drawnAtNote = `From an earlier set, drawn ${format.formatDate(latestAncCount.drawnAt)}`;
    rows.push(
      buildCountRow(latestAncCount, 'anc', { countUnits, drawnAtNote }),
    );
  }
  return {
    ...section,
    detail: `Drawn ${format.formatDate(latestBloodCount.drawnAt)}`,
    rows,
  };
}

/** Returns the moods of the last 14 days, newest first. `moodEntries` are in ascending order. */
export function buildMoodSection({ moodEntries, patient }, format) {
  const firstDate = addDays(format.today, 1 - MOOD_DAY_COUNT);
  const rows = moodEntries
    .filter(({ at }) => toLocalDate(at, patient.timeZone) >= firstDate)
    .slice(-MAXIMUM_MOOD_COUNT)
    .reverse()
    .map(({ score, at, by, note }) => ({
      title: `${MOOD_LABELS[score]} (${score} of 5)`,
      lines: [note],
      notes: [`${format.formatInstant(at)} by ${format.getCaregiverName(by)}`],
    }));
  return {
    title: 'Recent moods',
    detail: `Last ${MOOD_DAY_COUNT} days`,
    emptyText: `No moods in the last ${MOOD_DAY_COUNT} days.`,
    rows,
  };
}
