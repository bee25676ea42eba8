import {
  isSameMedicationName,
  suggestMedicationNames,
} from '../medicationNames';

test.each([
  ['Mercaptopurine', ' mercaptopurine ', true],
  ['6-MP', 'Purixan 20 mg/mL', true],
  ['Bactrim', 'sulfamethoxazole/trimethoprim', true],
  ['Benadryl', 'diphenhydramine', true],
  ['Methotrexate2.5mg', 'MTX', true],
  ['Magic mouthwash', 'magic  Mouthwash', true],
  ['Prednisone', 'Prednisolone', false],
  ['PEG 3350', 'PEG-asparaginase', false],
  ['Amoxicillin', 'Amoxicillin-clavulanate', false],
  ['Парацетамол', 'Ибупрофен', false],
])('isSameMedicationName(%j, %j) is %s', (name, otherName, isSame) => {
  expect(isSameMedicationName(name, otherName)).toBe(isSame);
});

describe('suggestMedicationNames', () => {
  test('lists generic names that start with the query', () => {
    expect(suggestMedicationNames('predni')).toEqual([
      { name: 'Prednisolone', alias: null },
      { name: 'Prednisone', alias: null },
    ]);
  });

  test('names the alias that matched', () => {
    expect(suggestMedicationNames('zofr')).toEqual([
      { name: 'Ondansetron', alias: 'Zofran' },
    ]);
  });

  test.each(['m', 'metotrexate', '(['])('lists nothing for %j', query => {
    expect(suggestMedicationNames(query)).toEqual([]);
  });
});
