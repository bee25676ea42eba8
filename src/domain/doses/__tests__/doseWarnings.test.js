import {
  MAINTENANCE_CYCLE,
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
  generateTestDoses,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { addMinutes } from '../../time/dates';
import { isAwaitingLog } from '../doses';
import { getUsualIntervalMinutes, listDoseWarnings } from '../doseWarnings';
import { listAsNeededDoses } from '../homeDoses';

const steroid = buildMedication('Dexamethasone', { times: ['08:00', '20:00'] });

/** Lists the warning types for the medication's dose at `scheduled`, given at `given`. */
function listWarningTypes({
  medication,
  scheduled,
  given = scheduled,
  ...rest
}) {
  const [fromDate, time] = scheduled.split(' ');
  const medications = [medication];
  const dose = medication.asNeeded
    ? listAsNeededDoses(medications, fromDate)[0]
    : generateTestDoses({ medications, fromDate }).find(
        ({ scheduledTime }) => scheduledTime === time,
      );
  return listDoseWarnings({
    dose,
    medication,
    medicationHolds: [],
    doseLogs: [],
    givenAt: parseLocalTime(given),
    ...rest,
  }).map(warning => warning.type);
}

test('the 84-day cycle, logged within an hour of each time, raises no warning', () => {
  const { medications, medicationHolds } = MAINTENANCE_CYCLE;
  const doses = generateTestDoses(MAINTENANCE_CYCLE).filter(isAwaitingLog);
  const doseLogs = [];

  const warnings = doses.flatMap((dose, index) => {
    const givenAt = addMinutes(dose.scheduledAt, [0, 60, -60][index % 3]);
    const medication = medications.find(({ id }) => id === dose.medicationId);
    const context = { dose, medication, medicationHolds, doseLogs, givenAt };
    const doseWarnings = listDoseWarnings(context);
    doseLogs.push({ ...dose, id: dose.key, status: 'given', givenAt });
    return doseWarnings;
  });

  expect(doseLogs).toHaveLength(173);
  expect(warnings).toEqual([]);
});

test.each([
  ['Mercaptopurine', '2027-01-09', '20:00', 24],
  ['Methotrexate', '2027-01-12', '20:00', 7 * 24],
  ['Dexamethasone', '2027-01-04', '08:00', 23.5 * 24],
  ['Dexamethasone', '2027-01-04', '20:00', 12],
  ['Cotrimoxazole', '2027-01-09', '08:00', 5.5 * 24],
])(
  'the usual interval of %s on %s at %s is %d hours',
  (name, scheduledDate, scheduledTime, expectedHours) => {
    const { schedules } = MAINTENANCE_CYCLE.medications.find(
      medication => medication.name === name,
    );

    expect(
      getUsualIntervalMinutes(schedules, { scheduledDate, scheduledTime }),
    ).toBe(expectedHours * 60);
  },
);

test.each([
  ['18:00', []],
  ['17:59', ['early']],
])('a 20:00 dose given at %s has the warnings %j', (time, expectedTypes) => {
  expect(
    listWarningTypes({
      medication: steroid,
      scheduled: '2027-01-10 20:00',
      given: `2027-01-10 ${time}`,
    }),
  ).toEqual(expectedTypes);
});

describe('recentDose', () => {
  const eveningDose = { medication: steroid, scheduled: '2027-01-10 20:00' };

  test('is raised by a late dose just before this one', () => {
    const givenAt = parseLocalTime('2027-01-10 18:30');
    const doseLogs = [buildDoseLog(steroid, '2027-01-10 08:00', { givenAt })];

    expect(listWarningTypes({ ...eveningDose, doseLogs })).toEqual([
      'recentDose',
    ]);
  });

  test('is raised for a late dose after the next one was given', () => {
    expect(
      listWarningTypes({
        medication: steroid,
        scheduled: '2027-01-10 08:00',
        given: '2027-01-10 20:05',
        doseLogs: [buildDoseLog(steroid, '2027-01-10 20:00')],
      }),
    ).toEqual(['recentDose']);
  });

  test('is raised by the same drug entered again under an alias', () => {
    const alias = buildMedication('Decadron');
    const doseLogs = [buildDoseLog(alias, '2027-01-10 20:00')];

    expect(listWarningTypes({ ...eveningDose, doseLogs })).toEqual([
      'recentDose',
    ]);
  });

  test('is not raised by another drug', () => {
    const otherDrug = buildMedication('Famotidine');
    const doseLogs = [buildDoseLog(otherDrug, '2027-01-10 20:00')];

    expect(listWarningTypes({ ...eveningDose, doseLogs })).toEqual([]);
  });

  test('is not raised for a backdated log by the doses that followed it', () => {
    const doseLogs = [buildDoseLog(steroid, '2027-01-11 08:00')];

    expect(listWarningTypes({ ...eveningDose, doseLogs })).toEqual([]);
  });

  test.each([
    ['09:09', ['recentDose']],
    ['09:10', []],
  ])('after an as-needed dose at 09:00, one at %s has %j', (time, expected) => {
    const medication = buildAsNeededMedication('Ondansetron');
    const doseLogs = [buildDoseLog(medication, '2027-01-10 09:00')];
    const scheduled = `2027-01-10 ${time}`;

    expect(listWarningTypes({ medication, scheduled, doseLogs })).toEqual(
      expected,
    );
  });
});

describe('a late dose from before noon', () => {
  const noon = parseLocalTime('2027-01-10 12:00');
  const lateDose = { scheduled: '2027-01-10 08:00', given: '2027-01-10 13:00' };

  test('warns when a hold began at noon', () => {
    const medicationHolds = [{ medicationId: steroid.id, startsAt: noon }];

    expect(
      listWarningTypes({ ...lateDose, medication: steroid, medicationHolds }),
    ).toEqual(['held']);
  });

  test('warns when the medication was stopped at noon', () => {
    const medication = { ...steroid, stoppedAt: noon };

    expect(listWarningTypes({ ...lateDose, medication })).toEqual(['stopped']);
  });
});
