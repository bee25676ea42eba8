import { previewTimeZoneChange } from '../timeZoneChange';

const schedule = {
  doseAmount: 3,
  doseUnit: 'mg',
  times: ['08:00', '20:00'],
  startDate: '2027-01-10',
  recurrence: { type: 'daily' },
};
const medication = {
  id: 'dexamethasone',
  name: 'Dexamethasone',
  active: true,
  schedules: [schedule],
};

// At 9:41 AM in New York.
function previewChange(overrides) {
  return previewTimeZoneChange({
    medications: [medication],
    medicationHolds: [],
    doseLogs: [],
    timeZone: 'America/New_York',
    nextTimeZone: 'America/Chicago',
    now: '2027-01-10T14:41:00.000Z',
    ...overrides,
  });
}

function listStatusChanges({ doses }) {
  return doses.map(
    ({ before, after }) =>
      `${before.scheduledDate} ${before.scheduledTime} ${before.status} ${after.status}`,
  );
}

test('reports the shift of the next dose', () => {
  const { doses } = previewChange({ now: '2027-01-10T18:00:00.000Z' });
  expect(doses).toMatchObject([
    { before: { scheduledTime: '20:00' }, shiftMinutes: 60 },
  ]);
});

test('lists a late dose that becomes due, and the next dose', () => {
  expect(listStatusChanges(previewChange())).toEqual([
    '2027-01-10 08:00 late due',
    '2027-01-10 20:00 due due',
  ]);
});

test('lists a later dose that leaves a hold', () => {
  const hold = {
    medicationId: medication.id,
    startsAt: '2027-01-15T05:00:00.000Z',
    endsAt: '2027-01-16T01:30:00.000Z',
  };
  expect(
    listStatusChanges(previewChange({ medicationHolds: [hold] })),
  ).toContain('2027-01-15 20:00 held due');
});

test('lists only holds that have not ended', () => {
  const hold = {
    medicationId: medication.id,
    startsAt: '2027-01-01T05:00:00.000Z',
  };
  const medicationHolds = [
    { ...hold, id: 'ended', endsAt: '2027-01-02T05:00:00.000Z' },
    { ...hold, id: 'open', endsAt: null },
  ];
  expect(previewChange({ medicationHolds }).holds).toMatchObject([
    { id: 'open', medicationName: 'Dexamethasone' },
  ]);
});
