import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { DOSE_RESULTS, describeTotals } from '../doses/doseResults';
import { formatDayRanges } from '../format/dateRanges';
import { joinDetails } from '../format/text';
import { describeDeparture } from '../medications/departureDescriptions';
import { toLocalDate } from '../time/timeZones';

const DOSE_DEPARTURE_LABELS = {
  unlogged: DOSE_RESULTS.unlogged.label,
  skipped: DOSE_RESULTS.skipped.label,
  vomited: DOSE_RESULTS.vomited.label,
  partial: DOSE_RESULTS.partial.label,
  repeated: 'Logged more than once',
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

function buildStayRow(stay, format) {
  const date = toLocalDate(stay.startsAt, format.timeZone);
  const { title, detail, note } = describeDeparture(
    { type: 'hospitalStay', date, record: stay },
    format,
  );
  return { title, lines: [detail], notes: [note] };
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
    ]
      .filter(Boolean)
      .map(note => `• ${note}`),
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
    .map(stay => buildStayRow(stay, format));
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
