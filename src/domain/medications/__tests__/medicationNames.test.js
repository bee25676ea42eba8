import {
  isSameMedicationName,
  listRespelledNames,
  suggestMedicationNames,
} from '../medicationNames';

test.each([
  ['Mercaptopurine', ' mercaptopurine ', true],
  ['6-MP', 'Purixan 20 mg/mL', true],
  ['Bactrim', 'sulfamethoxazole/trimethoprim', true],
  ['Benadryl', 'diphenhydramine', true],
  ['Methotrexate2.5mg', 'MTX', true],
  ['Magic mouthwash', 'magic  Mouthwash', true],
  ['mercaptopurin', '6-MP', true],
  ['Prednisone', 'Prednisolone', false],
  ['PEG 3350', 'PEG-asparaginase', false],
  ['Amoxicillin', 'Amoxicillin-clavulanate', false],
  ['Парацетамол', 'Ибупрофен', false],
])('isSameMedicationName(%j, %j) is %s', (name, otherName, isSame) => {
  expect(isSameMedicationName(name, otherName)).toBe(isSame);
});

test.each([
  ['metotrexate', ['Methotrexate']],
  ['mercaptopurin', ['Mercaptopurine']],
  ['Metotrexate 2.5 mg', ['Methotrexate 2.5 mg']],
  ['ondansteron', ['Ondansetron']],
  ['prednislone', ['Prednisolone', 'Prednisone']],
  ['Prednisone', []],
  ['Barrier cream', []],
  ['Magic mouthwash', []],
])('listRespelledNames(%j) is %j', (name, expectedNames) => {
  expect([...listRespelledNames(name)].sort()).toEqual(expectedNames);
});

describe('suggestMedicationNames', () => {
  test('lists a near spelling when no name starts with the query', () => {
    expect(suggestMedicationNames('metotrexate')).toEqual([
      { name: 'Methotrexate', alias: null },
    ]);
  });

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

  test.each(['m', 'zzzzzz', '(['])('lists nothing for %j', query => {
    expect(suggestMedicationNames(query)).toEqual([]);
  });
});
