import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { DOSE_RESULTS, describeTotals } from '../doses/doseResults';
import { SUSPENSION_LABELS } from '../doses/warningDescriptions';
import { formatDayRanges } from '../format/dateRanges';
import { joinDetails } from '../format/text';
import { describeDeparture } from '../medications/departureDescriptions';

/** @typedef {import('../medications/medicationHistory').MedicationHistory} MedicationHistory */

const DOSE_DEPARTURE_LABELS = {
  unlogged: DOSE_RESULTS.unlogged.label,
  skipped: DOSE_RESULTS.skipped.label,
  vomited: DOSE_RESULTS.vomited.label,
  partial: DOSE_RESULTS.partial.label,
  repeated: 'Logged more than once',
  ...SUSPENSION_LABELS,
};

/** Lists the dates of each kind of dose departure, then each hold, stay and amount change. */
function describeDepartures(departures, format) {
  const [doseDepartures, planDepartures] = partition(departures, 'dose');
  const doseDeparturesByType = groupBy(doseDepartures, 'type');
  return [
    ...Object.entries(DOSE_DEPARTURE_LABELS).map(([type, label]) => {
      const dates = doseDeparturesByType[type]?.map(({ date }) => date);
      return dates && `${label} (${dates.length}): ${formatDayRanges(dates)}`;
    }),
    ...sortBy(planDepartures, 'at').map(departure => {
      const { title, detail, note } = describeDeparture(departure, format);
      return joinDetails([title, detail, note]);
    }),
  ];
}

/** @param {MedicationHistory} history */
function buildHistoryRow(history, format) {
  const { name, medication, isAsNeeded, days, totals, departures } = history;
  return {
    title: name,
    flag: medication ? null : { label: 'Deleted', tone: 'neutral' },
    lines: [describeTotals(totals)],
    notes: [
      isAsNeeded && `As needed, on ${formatDayRanges(Object.keys(days))}`,
      ...describeDepartures(departures, format),
    ]
      .filter(Boolean)
      .map(note => `• ${note}`),
  };
}

/** @param {MedicationHistory[]} medicationHistories */
export function buildDoseRecordSection(medicationHistories, format) {
  return {
    title: 'Doses',
    detail: 'As logged by the family',
    emptyText: 'No doses in this period.',
    rows: medicationHistories.map(history => buildHistoryRow(history, format)),
  };
}
