import { buildSchedule } from '../../../../dev/testing/doseFixtures';
import { describeFormerDose, findDoseChange } from '../doseChanges';

const CHANGED_AT = '2027-01-10T15:00:00.000Z';
const dose = {
  scheduledDate: '2027-01-10',
  scheduledTime: '08:00',
  doseAmount: 3,
  doseUnit: 'mg',
};

function buildEvent(formerOverrides, newOverrides = {}) {
  return {
    at: CHANGED_AT,
    formerValues: { schedules: [buildSchedule(formerOverrides)] },
    newValues: { schedules: [buildSchedule(newOverrides)] },
  };
}

function describeChange(options) {
  const parameters = { dose, loggedDoses: [], ...options };
  const change = findDoseChange(parameters);
  return change && describeFormerDose(change, parameters.dose, {});
}

test.each([
  [{ doseAmount: 6 }, 'Was 6 mg'],
  [{ times: ['20:00'] }, 'Was at 8:00 PM'],
  [{ times: ['20:00'], doseAmount: 6 }, 'Was 6 mg at 8:00 PM'],
  [{ recurrence: { type: 'weekly', weekdays: [2] } }, 'Was not planned'],
  [{ times: ['08:00', '20:00'] }, null],
])(
  'a dose whose former schedule had %j reads %s',
  (formerOverrides, expectedText) => {
    expect(describeChange({ events: [buildEvent(formerOverrides)] })).toBe(
      expectedText,
    );
  },
);

test('an as-needed dose names its former amount', () => {
  const asNeeded = { times: [], recurrence: null };
  expect(
    describeChange({
      dose: { ...dose, scheduledTime: undefined },
      events: [buildEvent({ ...asNeeded, doseAmount: 6 }, asNeeded)],
    }),
  ).toBe('Was 6 mg');
});

test('two unseen changes name the value before both', () => {
  const events = [
    buildEvent({ doseAmount: 5 }),
    buildEvent({ doseAmount: 6 }, { doseAmount: 5 }),
  ];
  expect(describeChange({ events })).toBe('Was 6 mg');
});

test('a reverted change is no change', () => {
  const events = [
    buildEvent({ doseAmount: 5 }),
    buildEvent({}, { doseAmount: 5 }),
  ];
  expect(describeChange({ events })).toBeNull();
});

describe('a later log by the user', () => {
  const events = [buildEvent({ doseAmount: 6 })];
  const log = { ...dose, loggedAt: '2027-01-10T16:00:00.000Z' };

  test('with the new amount ends the note', () => {
    expect(describeChange({ events, loggedDoses: [log] })).toBeNull();
  });

  test('with the former amount keeps the note', () => {
    expect(
      describeChange({ events, loggedDoses: [{ ...log, doseAmount: 6 }] }),
    ).toBe('Was 6 mg');
  });
});
