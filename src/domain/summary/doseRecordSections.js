import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { DOSE_RESULTS, describeTotals } from '../doses/doseResults';
import { formatDayRanges, formatMonthAndDay } from '../format/dateRanges';
import { formatList, joinDetails } from '../format/text';
import { toLocalDate } from '../time/timeZones';

const DOSE_DEPARTURE_LABELS = {
  unlogged: DOSE_RESULTS.unlogged.label,
  skipped: DOSE_RESULTS.skipped.label,
  vomited: DOSE_RESULTS.vomited.label,
  partial: DOSE_RESULTS.partial.label,
  repeated: 'Logged more than once',
};

function describeInterval({ startsAt, endsAt }, format) {
  const start = format.formatInstantDate(startsAt);
  return endsAt
    ? uniq([start, format.formatInstantDate(endsAt)]).join(' to ')
    : `${start}, no end date`;
}

function describeDepartures(departures, format) {
  const departuresByType = groupBy(sortBy(departures, 'at'), 'type');
  const { amountChange = [], hold = [], hospitalStay = [] } = departuresByType;
  return [
    ...Object.entries(DOSE_DEPARTURE_LABELS).map(([type, label]) => {
      const dates = departuresByType[type]?.map(({ date }) => date);
      return dates && `${label} (${dates.length}): ${formatDayRanges(dates)}`;
    }),
    ...amountChange.map(
      ({ date, amounts, previousAmounts }) =>
        `From ${formatMonthAndDay(date)}: ${formatList(amounts)}, was ${formatList(previousAmounts)}`,
    ),
    ...hold.map(({ record }) =>
      joinDetails([
        `On hold: ${describeInterval(record, format)}`,
        record.note,
      ]),
    ),
    ...hospitalStay.map(
      ({ record }) => `In hospital: ${describeInterval(record, format)}`,
    ),
  ];
}

function buildHistoryRow(history, format) {
  const { name, medication, isAsNeeded, days, totals, departures } = history;
  return {
    title: name,
    flag: medication ? null : { label: 'Deleted', tone: 'neutral' },
    lines: [describeTotals(totals)],
    notes: [
      isAsNeeded && `As needed, on ${formatDayRanges(Object.keys(days))}`,
      ...describeDepartures(departures, format),
    ],
  };
}

/** Returns the section "Doses" for `medicationHistories`, and "Hospital stays" if the period has any. */
export function buildDoseRecordSections(
  { medicationHistories, hospitalStays, period, patient: { timeZone } },
  format,
) {
  const stayRows = sortBy(hospitalStays, 'startsAt')
    .filter(
      ({ endsAt }) =>
        !endsAt || toLocalDate(endsAt, timeZone) >= period.fromDate,
    )
    .map(stay => ({
      title: describeInterval(stay, format),
      lines: [stay.note ?? 'In hospital'],
    }));
  return [
    {
      title: 'Doses',
      detail: 'As logged by the family',
      emptyText: 'No doses in this period.',
      rows: medicationHistories.map(history =>
        buildHistoryRow(history, format),
      ),
    },
    ...(stayRows.length > 0
      ? [{ title: 'Hospital stays', rows: stayRows }]
      : []),
  ];
}
