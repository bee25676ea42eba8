import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { joinDetails } from '../format/text';
import { addMinutes } from '../time/dates';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * Returns the exclusive end of `stay`, or undefined while it is open. Two offline phones can each
 * record one admission, so a stay without `endsAt` ends with the first stay that ends after its start.
 */
function getStayEnd(stay, hospitalStays) {
  return (
    stay.endsAt ??
    min(
      hospitalStays
        .map(({ endsAt }) => endsAt)
        .filter(endsAt => endsAt > stay.startsAt),
    )
  );
}

/**
 * Returns whether a stay covers `instant`.
 * @param {Schemas['HospitalStay'][]} hospitalStays
 */
export function isInHospitalAt(hospitalStays, instant) {
  return hospitalStays.some(stay => {
    const endsAt = getStayEnd(stay, hospitalStays);
    return stay.startsAt <= instant && (!endsAt || instant < endsAt);
  });
}

/**
 * Lists one stay for each admission, earliest first, with its actual end. Records that overlap are
 * merged into the first, with all their notes, and listed as its `stays`.
 * @param {Schemas['HospitalStay'][]} hospitalStays
 * @returns {(Schemas['HospitalStay'] & {stays: Schemas['HospitalStay'][]})[]}
 */
export function listAdmissions(hospitalStays) {
  const groups = [];
  for (const stay of sortBy(hospitalStays, ['startsAt', 'id'])) {
    const endsAt = getStayEnd(stay, hospitalStays) ?? null;
    const group = groups.at(-1);
    if (group && (!group.endsAt || stay.startsAt < group.endsAt)) {
      group.stays.push(stay);
      group.endsAt = max([group.endsAt, endsAt]) ?? null;
    } else {
      groups.push({ stays: [stay], endsAt });
    }
  }
  return groups.map(({ stays, endsAt }) => ({
    ...stays[0],
    endsAt,
    note: joinDetails(uniq(stays.map(({ note }) => note))) || null,
    stays,
  }));
}

/** Returns the result of `listAdmissions` that the record `stayId` belongs to, if any. */
export function findAdmission(hospitalStays, stayId) {
  return listAdmissions(hospitalStays).find(({ stays }) =>
    stays.some(({ id }) => id === stayId),
  );
}

/**
 * Lists the records of the current admission, earliest first.
 * @param {Schemas['HospitalStay'][]} hospitalStays
 */
export function listOpenStays(hospitalStays) {
  return sortBy(
    hospitalStays.filter(stay => !getStayEnd(stay, hospitalStays)),
    ['startsAt', 'id'],
  );
}

/**
 * Returns the `endsAt` with which the family's first dose is the one at `firstDoseAt`. It is as
 * early as that allows, so that a dose added after the discharge is not taken for the hospital's.
 * @param {{firstDoseAt: string, doseTimes: string[], now: string}} discharge `doseTimes` are the
 *   instants of the stay's unlogged doses.
 */
export function getDischargeEnd({ firstDoseAt, doseTimes, now }) {
  const lastHospitalDoseAt = max(doseTimes.filter(time => time < firstDoseAt));
  const earliestEnd = max([
    now,
    lastHospitalDoseAt && addMinutes(lastHospitalDoseAt, 1),
  ]);
  return min([firstDoseAt, earliestEnd]);
}
