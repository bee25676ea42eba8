import {
  TIME_ZONE,
  buildAsNeededMedication,
  buildDoseLog,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import {
  findMethotrexateWarning,
  listSameNameMedications,
} from '../medicationWarnings';

const WEDNESDAY = '2027-01-13';

const buildWeekly = (...weekdays) => ({
  recurrence: { type: 'weekly', weekdays },
});

function findWarning(medication, context) {
  return findMethotrexateWarning({
    medication,
    medications: [],
    doseLogs: [],
    timeZone: TIME_ZONE,
    today: WEDNESDAY,
    ...context,
  });
}

describe('findMethotrexateWarning', () => {
  test('accepts a weekly schedule that was logged on time', () => {
    const medication = buildMedication('Methotrexate', buildWeekly(2));
    const doseLogs = [buildDoseLog(medication, '2027-01-12 08:00')];
    expect(findWarning(medication, { doseLogs })).toBeNull();
  });

  test.each([
    'Methotrexate',
    'MTX 2.5mg',
    'xatmep',
    'Méthotrexate',
    'metotrexate',
  ])('warns about a daily schedule of %s', name => {
    expect(findWarning(buildMedication(name)).dates).toHaveLength(7);
  });

  test('warns about an as-needed schedule', () => {
    expect(findWarning(buildAsNeededMedication('Trexall'))).toEqual({
      type: 'asNeeded',
    });
  });

  test('ignores a route other than oral', () => {
    const medication = { ...buildMedication('Methotrexate'), route: 'IV' };
    expect(findWarning(medication)).toBeNull();
  });

  test('ignores other drugs', () => {
    expect(findWarning(buildMedication('Mercaptopurine'))).toBeNull();
  });

  test('counts two schedules together when the second starts months later', () => {
    const medication = buildMedication(
      'Methotrexate',
      { ...buildWeekly(2), endDate: '2027-06-01' },
      { ...buildWeekly(5), startDate: '2027-06-02' },
    );
    expect(findWarning(medication).dates).toEqual(['2027-06-01', '2027-06-04']);
  });

  test('counts the schedule of another active medication', () => {
    const medications = [buildMedication('Xatmep', buildWeekly(2))];
    const medication = buildMedication('Methotrexate', buildWeekly(5));
    expect(findWarning(medication, { medications })?.type).toBe('closeDays');
  });

  test('counts a log of a deleted medication', () => {
    const doseLogs = [buildDoseLog(buildMedication('MTX'), '2027-01-12 08:00')];
    const medication = buildMedication('Methotrexate', {
      ...buildWeekly(4),
      startDate: WEDNESDAY,
    });
    expect(findWarning(medication, { doseLogs }).dates).toEqual([
      '2027-01-12',
      '2027-01-14',
    ]);
  });
});

describe('listSameNameMedications', () => {
  const findMatch = other =>
    listSameNameMedications({
      medication: buildMedication('Mercaptopurine'),
      medications: [other],
      today: WEDNESDAY,
    })[0];

  test('finds an active medication by its alias', () => {
    expect(findMatch(buildMedication('6-MP')).name).toBe('6-MP');
  });

  test.each([
    ['itself', buildMedication('Mercaptopurine')],
    [
      'one that is intended together',
      {
        ...buildMedication('6-MP'),
        intendedWithMedicationIds: ['mercaptopurine'],
      },
    ],
    ['a stopped one', { ...buildMedication('6-MP'), active: false }],
    ['an ended one', buildMedication('6-MP', { endDate: '2027-01-12' })],
  ])('ignores %s', (_, other) => {
    expect(findMatch(other)).toBeUndefined();
  });
});
