import isEqual from 'lodash/isEqual';
import validationCases from '../../../rule-cases/recordValidation.json';
import validRecords from '../../../rule-cases/validRecords.json';
import {
  createPatientDeletionFormSchema,
  createPatientFormSchema,
  toPatientFormValues,
} from '../patient';

// 9 PM on January 10 in New York.
const context = {
  now: '2027-01-11T02:00:00.000Z',
  timeZone: 'America/New_York',
};
const validPatient = validRecords.patient;

function parseForm(values) {
  return createPatientFormSchema(context).safeParse({
    ...toPatientFormValues(validPatient, context),
    ...values,
  });
}

describe('createPatientFormSchema', () => {
  // The form may repair a record that the server rejects, but never outputs it unchanged.
  test.each(
    validationCases.filter(({ entityType }) => entityType === 'patient'),
  )('$title', ({ fields, isValid }) => {
    const patient = { ...validPatient, ...fields };
    const { data } = parseForm(toPatientFormValues(patient, context));
    expect(isEqual(data, patient)).toBe(isValid);
  });

  test('appends allergyDraft to allergies', () => {
    expect(parseForm({ allergyDraft: ' latex ' }).data.allergies).toEqual([
      'penicillin',
      'latex',
    ]);
  });

  test('ignores an allergyDraft that differs only in letter case', () => {
    expect(parseForm({ allergyDraft: 'Penicillin' }).data.allergies).toEqual([
      'penicillin',
    ]);
  });

  test('counts allergyDraft toward the allergy limit', () => {
    const allergies = Array.from(
      { length: 50 },
      (_, index) => `allergy ${index}`,
    );
    const { error } = parseForm({ allergies, allergyDraft: 'latex' });
    expect(error.issues[0].path).toEqual(['allergyDraft']);
  });

  test.each([
    ['2027-01-10', true],
    ['2027-01-11', false],
  ])(
    'dateOfBirth %s has success %s by the local date',
    (dateOfBirth, expectedSuccess) => {
      expect(parseForm({ dateOfBirth }).success).toBe(expectedSuccess);
    },
  );
});

describe('createPatientDeletionFormSchema', () => {
  test.each([
    ["D'Andre", true],
    [' d’andre ', true],
    ['', false],
    ['Andre', false],
  ])('typedName %j has success %s', (typedName, expectedSuccess) => {
    const schema = createPatientDeletionFormSchema("D'Andre");
    expect(schema.safeParse({ typedName }).success).toBe(expectedSuccess);
  });
});
