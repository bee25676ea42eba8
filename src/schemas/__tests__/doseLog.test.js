import validationCases from '../../../rule-cases/recordValidation.json';
import validRecords from '../../../rule-cases/validRecords.json';
import { createDoseLogFormSchema } from '../doseLog';

const NOW = '2027-01-10T14:41:00.000Z';
const LATER = '2027-01-10T14:42:00.000Z';

function parseLog(values, context) {
  return createDoseLogFormSchema({ getNow: () => NOW, ...context }).safeParse({
    givenAt: NOW,
    doseAmount: '3',
    doseUnit: 'mg',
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

  expect(parseLog(fields, { status: doseLog.status, doseLog }).success).toBe(
    isValid,
  );
});

test('a complete dose without a note yields null fields', () => {
  expect(parseLog().data).toEqual({
    givenAt: NOW,
    doseAmount: 3,
    doseUnit: 'mg',
    administrationOutcome: null,
    note: null,
  });
});

test('reads an amount with a decimal comma', () => {
  expect(parseLog({ doseAmount: '2,5' }).data.doseAmount).toBe(2.5);
});

test.each(['', '0', '3 mg'])('rejects the amount "%s"', doseAmount => {
  expect(parseLog({ doseAmount }).error.issues[0].path).toEqual(['doseAmount']);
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
