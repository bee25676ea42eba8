import { describeDeparture } from '../medications/departureDescriptions';
import { listAdmissions } from '../team/hospitalStays';
import { toLocalDate } from '../time/timeZones';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {Schemas['HospitalStay']} stay */
function buildStayRow(stay, format) {
  const date = toLocalDate(stay.startsAt, format.timeZone);
  const { title, detail, note } = describeDeparture(
    { type: 'hospitalStay', date, record: stay },
    format,
  );
  return { title, lines: [detail], notes: [note] };
}

/**
 * Returns the section "Hospital stays" for the admissions that last beyond the instant `fromTime`,
 * or no section if there is none.
 * @param {Schemas['HospitalStay'][]} hospitalStays
 */
export function buildStaySections(hospitalStays, fromTime, format) {
  const rows = listAdmissions(hospitalStays)
    .filter(({ endsAt }) => !endsAt || endsAt > fromTime)
    .map(stay => buildStayRow(stay, format));
  const detail = 'Doses there may not be logged';
  return rows.length > 0 ? [{ title: 'Hospital stays', detail, rows }] : [];
}
