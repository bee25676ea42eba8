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

const CONTEXT = {
  mode: 'edit',
  today: '2026-12-31',
  timeZone: 'America/New_York',
  uses24HourClock: false,
};

const listCases = entityType =>
  validationCases.filter(row => row.entityType === entityType);

function parseMedication(medication, draftChanges, changes) {
  const values = toMedicationFormValues(medication, CONTEXT);
  return createMedicationFormSchema({ ...CONTEXT, medication }).safeParse({
    ...values,
    ...changes,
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
      startDate: '2026-12-30',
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

describe('the label’s limits', () => {
  const parseLimits = (frequency, changes) =>
    parseMedication(buildMedication('Oxycodone'), { frequency }, changes);

  test.each([
    ['6', 360],
    ['1,5', 90],
    ['', null],
  ])('%j hours are %s minutes', (minimumIntervalHours, expectedMinutes) => {
    const { data } = parseLimits('asNeeded', { minimumIntervalHours });
    expect(data.minimumIntervalMinutes).toBe(expectedMinutes);
  });

  test.each([
    ['minimumIntervalHours', '0'],
    ['minimumIntervalHours', '169'],
    ['minimumIntervalHours', '4-6'],
    ['maximumDailyDoseCount', '0'],
    ['maximumDailyDoseCount', '2.5'],
  ])('%s refuses %j', (name, text) => {
    expect(
      Object.keys(getMessages(parseLimits('asNeeded', { [name]: text }))),
    ).toEqual([name]);
  });

  test('are cleared for a medication that is not as-needed', () => {
    const { data } = parseLimits('daily', { maximumDailyDoseCount: '4' });
    expect(data.maximumDailyDoseCount).toBeNull();
  });
});

test('a corrected firstDate after the last day is refused', () => {
  const medication = buildMedication('Senna', {
    startDate: '2026-12-01',
    endDate: '2027-01-05',
  });
  const result = parseMedication(medication, {}, { firstDate: '2027-01-06' });
  expect(getMessages(result).firstDate).toMatch(/ends on Jan 5/);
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
