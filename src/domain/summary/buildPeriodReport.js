import { SEVERITY_LABELS, SIDE_EFFECT_KINDS } from '../../config/labels';
import { formatDate } from '../format/dateFormats';
import { formatMonthAndDay } from '../format/dateRanges';
import { formatCount } from '../format/text';
import { toInstant } from '../time/timeZones';
import {
  COUNT_FIELDS,
  COUNT_NAMES,
  COUNT_UNITS,
  formatCountValue,
  getCount,
  isLowAnc,
} from '../tracking/bloodCounts';
import { getEntryDate } from '../tracking/entries';
import {
  MINIMUM_TREND_POINT_COUNT,
  listCountPoints,
} from '../tracking/reports';
import { groupSideEffectsByKind } from '../tracking/sideEffects';
import { buildDoseRecordSection } from './doseRecordSection';
import { buildStaySections } from './staySections';
import { createSummaryFormat, removeBlankText } from './summaryFormat';
import { buildTemperatureRow } from './trackingSections';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @typedef {import('./buildSummary').SummaryContext & {
 *   period: {fromDate: string, toDate: string},
 *   medicationHistories: import('../medications/medicationHistory').MedicationHistory[],
 *   bloodCounts: Schemas['BloodCount'][],
 *   sideEffects: Schemas['SideEffect'][],
 * }} PeriodRecords
 */

const toCells = texts => texts.map(text => ({ text }));

/** @param {Schemas['BloodCount']} bloodCount */
function buildCountCell(bloodCount, name, unit) {
  const count = getCount(bloodCount, name);
  const text = count ? formatCountValue(count, unit) : '–';
  return name === 'anc' && isLowAnc(count)
    ? { text: `Low ${text}`, tone: 'warning' }
    : { text };
}

/** @param {PeriodRecords} records */
function buildCountTableSection({ bloodCounts, countUnits, period }) {
  const points = listCountPoints(bloodCounts, 'anc');
  const hasTrend = points.length >= MINIMUM_TREND_POINT_COUNT;
  const labels = COUNT_NAMES.map(name => COUNT_FIELDS[name].shortLabel);
  const units = COUNT_NAMES.map(name => COUNT_UNITS[countUnits[name]].label);
  return {
    title: 'Blood counts',
    emptyText: 'No blood counts in this period.',
    ancTrend: hasTrend ? { points, period, unit: countUnits.anc } : null,
    table: {
      headerRows: [toCells(['Drawn', ...labels]), toCells(['', ...units])],
      rows: bloodCounts.map(bloodCount => [
        { text: formatMonthAndDay(bloodCount.drawnAt) },
        ...COUNT_NAMES.map(name =>
          buildCountCell(bloodCount, name, countUnits[name]),
        ),
      ]),
    },
  };
}

function buildSideEffectRow({ kind, entries }, timeZone) {
  const describeEntry = entry =>
    `${formatMonthAndDay(getEntryDate(entry, timeZone))}${entry.note ? ` (${entry.note})` : ''}`;
  return {
    title: SIDE_EFFECT_KINDS[kind].label,
    lines: [formatCount(entries.length, 'time')],
    notes: Object.entries(SEVERITY_LABELS)
      .reverse()
      .map(([severity, label]) => {
        const texts = entries
          .filter(entry => entry.severity === Number(severity))
          .map(describeEntry);
        return texts.length > 0 && `${label}: ${texts.join(', ')}`;
      }),
  };
}

/** @param {PeriodRecords} records */
function buildSideEffectSections(records, format) {
  const { feverThresholdC, timeZone } = records.patient;
  const groups = groupSideEffectsByKind(records.sideEffects, feverThresholdC);
  const fevers = groups.find(({ kind }) => kind === 'fever')?.entries ?? [];
  return [
    {
      title: 'Fevers',
      detail: fevers.length > 0 ? formatCount(fevers.length, 'time') : '',
      emptyText: 'No fever logged in this period.',
      rows: fevers.map(fever => ({
        ...buildTemperatureRow(fever, records, format),
        flag: null,
      })),
    },
    {
      title: 'Side effects',
      emptyText: 'No side effects logged in this period.',
      rows: groups
        .filter(({ kind }) => kind !== 'fever')
        .map(group => buildSideEffectRow(group, timeZone)),
    },
  ];
}

/**
 * Returns `{title, sections}` of the PDF's second part. The entries of `records` ascend and lie in `period`.
 * @param {PeriodRecords} records
 */
export function buildPeriodReport(records) {
  const { fromDate, toDate } = records.period;
  const format = createSummaryFormat(records);
  const periodStart = toInstant(fromDate, '00:00', format.timeZone);
  const [feverSection, sideEffectSection] = buildSideEffectSections(
    records,
    format,
  );
  return {
    title: `Record of ${formatDate(fromDate)} to ${formatDate(toDate)}`,
    sections: [
      buildDoseRecordSection(records.medicationHistories, format),
      ...buildStaySections(records.hospitalStays, periodStart, format),
      feverSection,
      buildCountTableSection(records),
      sideEffectSection,
    ].map(removeBlankText),
  };
}
