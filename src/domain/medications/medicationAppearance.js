import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { MEDICATION_ROUTES } from '../../config/labels';
import { MEDICATION_TONES } from '../../config/theme';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const UNIT_ICONS = {
  mL: 'bottle-tonic-plus',
  drop: 'eyedropper',
  puff: 'spray',
  patch: 'bandage',
  packet: 'package-variant-closed',
  application: 'lotion-outline',
};
// The form follows from these routes whatever the unit is: 2 mL by injection is a syringe.
const FORM_ROUTES = ['IV', 'injection'];

/**
 * Returns the icon of the medication's form: a tablet, a liquid, an injection, a cream and so on.
 * @param {Schemas['Medication']} medication
 */
export function getMedicationIcon({ route, schedules }) {
  const routeIcon = MEDICATION_ROUTES[route].icon;
  return FORM_ROUTES.includes(route)
    ? routeIcon
    : (UNIT_ICONS[schedules.at(-1)?.doseUnit] ?? routeIcon);
}

/** A medication without a stored `toneIndex` derives one from its id, which all phones share. */
function getToneIndex({ id, toneIndex }) {
  return (
    toneIndex ??
    sumBy([...id], character => character.charCodeAt(0)) %
      MEDICATION_TONES.length
  );
}

/**
 * Returns the key of `TONES` that identifies `medication`.
 * @param {Schemas['Medication']} medication
 */
export function getMedicationTone(medication) {
  return MEDICATION_TONES[getToneIndex(medication)];
}

/**
 * Returns the `toneIndex` for a new medication: the least used among the active `medications`.
 * @param {Schemas['Medication'][]} medications
 */
export function chooseToneIndex(medications) {
  const counts = countBy(
    medications.filter(({ active }) => active),
    getToneIndex,
  );
  return minBy(range(MEDICATION_TONES.length), index => counts[index] ?? 0);
}
