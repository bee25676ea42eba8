import {
  buildMedication,
  buildSchedule,
} from '../../../dev/testing/doseFixtures';
import validationCases from '../../../rule-cases/recordValidation.json';
import validRecords from '../../../rule-cases/validRecords.json';
import {
  createMedicationFormSchema,
  toMedicationFormValues,
} from '../medication';
import {
  createMedicationHoldFormSchema,
  toMedicationHoldFormValues,
} from '../medicationHold';

const CONTEXT = { mode: 'edit', today: '2027-01-01', uses24HourClock: false };

const listCases = entityType =>
  validationCases.filter(row => row.entityType === entityType);

function parseMedication(medication, draftChanges) {
  const values = toMedicationFormValues(medication, CONTEXT);
  return createMedicationFormSchema(CONTEXT).safeParse({
    ...values,
    schedules: values.schedules.map(draft => ({ ...draft, ...draftChanges })),
  });
}

function getMessages({ error }) {
  return Object.fromEntries(
    (error?.issues ?? []).map(issue => [issue.path.join('.'), issue.message]),
  );
}

describe('the medication form', () => {
  test.each(listCases('medication'))('$title', ({ fields, isValid }) => {
    const medication = { ...validRecords.medication, ...fields };
    expect(parseMedication(medication).success).toBe(isValid);
  });

  test('outputs the schedules that it was filled with', () => {
    const { medication } = validRecords;
    expect(parseMedication(medication).data.schedules).toEqual(
      medication.schedules,
    );
  });

  test('requires a name, a dose, a unit and a frequency, none of which has a default', () => {
    const context = { ...CONTEXT, mode: 'create' };
    const result = createMedicationFormSchema(context).safeParse(
      toMedicationFormValues(undefined, context),
    );
    expect(getMessages(result)).toEqual({
      name: 'Enter the medication’s name.',
      'schedules.0.doseAmount': 'Enter the dose.',
      'schedules.0.doseUnit': 'Choose a unit.',
      'schedules.0.frequency': 'Choose how often it is given.',
    });
  });

  test.each([
    ['mg', true],
    ['units', false],
  ])('"1.200" %s has validity %s', (doseUnit, isValid) => {
    const draftChanges = { doseAmount: '1.200', doseUnit };
    expect(
      parseMedication(buildMedication('Heparin'), draftChanges).success,
    ).toBe(isValid);
  });

  test('drops the times of a draft that became as-needed', () => {
    const { data } = parseMedication(buildMedication('Senna'), {
      frequency: 'asNeeded',
    });
    expect(data.schedules).toEqual([
      buildSchedule({ times: [], recurrence: null }),
    ]);
  });

  test('rejects a start date in the past in an edit', () => {
    const result = parseMedication(buildMedication('Senna'), {
      startDate: '2026-12-31',
    });
    expect(getMessages(result)['schedules.0.startDate']).toMatch(/Past days/);
  });

  test('rejects dates that contain none of the chosen weekdays', () => {
    const medication = buildMedication('Senna', {
      endDate: '2027-01-03',
      recurrence: { type: 'weekly', weekdays: [2] },
    });
    expect(getMessages(parseMedication(medication))).toEqual({
      'schedules.0.endDate': 'No dose falls between these dates.',
    });
  });

  test('names the day on which two cycles first meet, years ahead', () => {
    const buildCycle = (anchorDate, cycleDayCount) => ({
      recurrence: {
        type: 'cycle',
        anchorDate,
        activeDayCount: 1,
        cycleDayCount,
      },
    });
    const medication = buildMedication(
      'Senna',
      buildCycle('2027-01-01', 28),
      buildCycle('2027-01-02', 29),
    );
    expect(
      getMessages(parseMedication(medication))['schedules.1.times'],
    ).toMatch('Feb 23, 2029 at 8:00 AM');
  });

  test('rejects two as-needed schedules for the same days', () => {
    const asNeeded = { times: [], recurrence: null };
    const medication = buildMedication('Senna', asNeeded, asNeeded);
    expect(Object.keys(getMessages(parseMedication(medication)))).toEqual([
      'schedules.1.frequency',
    ]);
  });
});

describe('the hold form', () => {
  test.each(listCases('medicationHold'))('$title', ({ fields, isValid }) => {
    const hold = { ...validRecords.medicationHold, ...fields };
    const values = toMedicationHoldFormValues(hold, { now: hold.startsAt });
    expect(createMedicationHoldFormSchema().safeParse(values).success).toBe(
      isValid,
    );
  });
});
