import { buildMedication } from '../../../../dev/testing/doseFixtures';
import { MEDICATION_TONES } from '../../../config/theme';
import {
  chooseToneIndex,
  getMedicationIcon,
  getMedicationTone,
} from '../medicationAppearance';

test.each([
  ['oral', 'mg', 'pill'],
  ['oral', 'mL', 'bottle-tonic-plus'],
  ['injection', 'mL', 'needle'],
  ['topical', 'units', 'lotion-outline'],
])('route %s with unit %s has the icon %s', (route, doseUnit, expected) => {
  const medication = { ...buildMedication('Drug', { doseUnit }), route };

  expect(getMedicationIcon(medication)).toBe(expected);
});

test('six medications that are added in turn get six tones', () => {
  const medications = [];
  MEDICATION_TONES.forEach(id => {
    const toneIndex = chooseToneIndex(medications);
    medications.push({ id, active: true, toneIndex });
  });

  expect(medications.map(getMedicationTone)).toEqual(MEDICATION_TONES);
});

test('a new medication avoids the tone of one without a stored toneIndex', () => {
  // The character code of "f" is a multiple of 6, so this id derives the first tone.
  const earlier = { id: 'f', active: true };

  const toneIndex = chooseToneIndex([earlier]);

  expect(getMedicationTone({ toneIndex })).not.toBe(getMedicationTone(earlier));
});
