import validationCases from '../../../rule-cases/recordValidation.json';
import validRecords from '../../../rule-cases/validRecords.json';
import { createDoseLogFormSchema } from '../doseLog';

const NOW = '2027-01-10T14:41:00.000Z';
const LATER = '2027-01-10T14:42:00.000Z';

function parseLog(values, context) {
  return createDoseLogFormSchema({ getNow: () => NOW, ...context }).safeParse({
    givenAt: NOW,
    administrationOutcome: 'complete',
    note: '',
    ...values,
  });
}

// The other fields are copied from the dose, not entered.
const formCases = validationCases.filter(
  ({ entityType, fields }) =>
    entityType === 'doseLog' &&
    ['givenAt', 'administrationOutcome', 'note'].some(name => name in fields),
);

test.each(formCases)('$title, as the server does', ({ fields, isValid }) => {
  const doseLog = { ...validRecords.doseLog, ...fields };

  expect(parseLog(fields, { doseLog }).success).toBe(isValid);
});

test('a complete dose without a note yields null fields', () => {
  expect(parseLog().data).toEqual({
    givenAt: NOW,
    administrationOutcome: null,
    note: null,
  });
});

test('rejects a givenAt in the future', () => {
  expect(parseLog({ givenAt: LATER }).success).toBe(false);
});

test('accepts an unchanged givenAt that is in the future', () => {
  const doseLog = { status: 'given', givenAt: LATER };

  expect(parseLog({ givenAt: LATER }, { doseLog }).success).toBe(true);
});

test('rejects a repeat without a repeatReason', () => {
  const { error } = parseLog({ repeatReason: null }, { isRepeat: true });

  expect(error.issues[0].path).toEqual(['repeatReason']);
});
