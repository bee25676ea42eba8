import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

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
 * Lists the records of the current admission, earliest first.
 * @param {Schemas['HospitalStay'][]} hospitalStays
 */
export function listOpenStays(hospitalStays) {
  return sortBy(
    hospitalStays.filter(stay => !getStayEnd(stay, hospitalStays)),
    ['startsAt', 'id'],
  );
}
