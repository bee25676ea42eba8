import {
  TIME_ZONE,
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { findEarlyCycleWarning } from '../cycleWarnings';
import { planScheduleEdit } from '../medicationEdits';

const buildCycle = (anchorDate, overrides) => ({
  recurrence: {
    type: 'cycle',
    anchorDate,
    activeDayCount: 5,
    cycleDayCount: 28,
  },
  ...overrides,
});
const STORED = buildMedication('Dexamethasone', buildCycle('2027-01-11'));

/** Edits the medication, whose pulse is Feb 8 to 12, on `today`. */
function findWarningOfEdit(today, changes, stored = STORED) {
  const context = { doseLogs: [], timeZone: TIME_ZONE };
  const { schedules } = planScheduleEdit({
    ...context,
    medication: stored,
    fields: buildMedication('Dexamethasone', ...changes),
    now: parseLocalTime(`${today} 07:00`),
  });
  return findEarlyCycleWarning({
    ...context,
    medication: { ...stored, schedules },
    oldSchedules: stored.schedules,
    today,
  });
}

test('names the last pulse when Day 1 moves to three days after it', () => {
  expect(findWarningOfEdit('2027-02-13', [buildCycle('2027-02-15')])).toEqual({
    lastDates: [
      '2027-02-08',
      '2027-02-09',
      '2027-02-10',
      '2027-02-11',
      '2027-02-12',
    ],
    nextDate: '2027-02-15',
    cycleDayCount: 28,
  });
});

test('warns when Day 1 moves into the running pulse', () => {
  expect(
    findWarningOfEdit('2027-02-10', [buildCycle('2027-02-10')]).nextDate,
  ).toBe('2027-02-13');
});

test.each([
  ['a postponed pulse', '2027-02-07', buildCycle('2027-02-15')],
  ['a later next pulse', '2027-02-13', buildCycle('2027-03-10')],
  [
    'a new amount during a pulse',
    '2027-02-10',
    buildCycle('2027-01-11', { doseAmount: 2 }),
  ],
  ['a daily schedule', '2027-02-13', {}],
])('accepts %s', (_, today, change) => {
  expect(findWarningOfEdit(today, [change])).toBeNull();
});

test('counts the logs of a deleted medication of the same drug', () => {
  const warning = findEarlyCycleWarning({
    medication: buildMedication('Decadron', buildCycle('2027-02-15')),
    oldSchedules: [],
    doseLogs: [buildDoseLog(STORED, '2027-02-12 08:00')],
    timeZone: TIME_ZONE,
    today: '2027-02-13',
  });
  expect(warning.lastDates).toEqual(['2027-02-12']);
});

test('accepts a new medication with two pulses in each cycle', () => {
  const warning = findEarlyCycleWarning({
    medication: buildMedication(
      'Dexamethasone',
      buildCycle('2027-02-08'),
      buildCycle('2027-02-22'),
    ),
    oldSchedules: [],
    doseLogs: [],
    timeZone: TIME_ZONE,
    today: '2027-02-13',
  });
  expect(warning).toBeNull();
});
