import { expect, test } from 'vitest';
import { buildCreate, buildUpdate, getOutcome } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

// The fields that the forms of app version 1 queue. Phones may still hold them, so never edit these.

const AT = '2027-01-10T13:00:00.000Z';
const LATER = '2027-01-10T14:00:00.000Z';
const MEDICATION_ID = '3f2b8c1e-5d4a-4c7b-9e6f-1a2b3c4d5e6f';
const SCHEDULE = {
  doseAmount: 2.5,
  doseUnit: 'mg',
  times: ['08:00'],
  startDate: '2027-01-01',
  endDate: null,
  recurrence: { type: 'daily' },
};
const CYCLE = {
  type: 'cycle',
  anchorDate: '2027-01-01',
  activeDayCount: 5,
  cycleDayCount: 28,
};
const DOSE = {
  medicationId: MEDICATION_ID,
  medicationName: 'Dexamethasone',
  doseAmount: 2.5,
  doseUnit: 'mg',
};
const PLANNED_TIME = {
  scheduledDate: '2027-01-10',
  scheduledTime: '08:00',
  scheduledAt: AT,
};

const CREATES = [
  [
    'appointment',
    {
      title: 'Clinic',
      type: 'clinic',
      start: AT,
      end: LATER,
      location: null,
      providerId: null,
      notes: null,
    },
  ],
  [
    'bloodCount',
    {
      drawnAt: '2027-01-10',
      wbc: 2,
      anc: 1,
      neutrophilPct: 50,
      hemoglobin: null,
      platelets: null,
      isAncCalculated: true,
    },
  ],
  ['doseLog', { ...DOSE, ...PLANNED_TIME, status: 'skipped' }],
  [
    'doseLog',
    {
      ...DOSE,
      status: 'given',
      givenAt: AT,
      administrationOutcome: 'vomited',
      note: null,
      isDuplicateConfirmed: true,
      duplicateOfLogId: crypto.randomUUID(),
    },
  ],
  [
    'medication',
    {
      name: 'Dexamethasone',
      route: 'IV',
      instructions: null,
      schedules: [{ ...SCHEDULE, recurrence: CYCLE }],
      asNeeded: false,
      pubchemCid: null,
      active: true,
    },
  ],
  [
    'medicationHold',
    { medicationId: MEDICATION_ID, startsAt: AT, endsAt: LATER },
  ],
  ['medicationPhoto', { medicationId: MEDICATION_ID }],
  ['moodEntry', { score: 3, note: null, at: AT }],
  [
    'provider',
    {
      name: 'Ward',
      specialty: null,
      phone: '555 0100',
      notes: null,
      isOnCall: true,
    },
  ],
  [
    'sideEffect',
    { kind: 'fever', severity: 2, temperatureC: null, note: null, at: AT },
  ],
];

// Version 1 sends only the fields that a group had then.
const UPDATES = [
  [
    'bloodCount',
    { wbc: 2, anc: 0.5, neutrophilPct: null, isAncCalculated: false },
  ],
  ['bloodCount', { platelets: 90 }],
  [
    'medication',
    {
      asNeeded: false,
      schedules: [
        { ...SCHEDULE, recurrence: { type: 'weekly', weekdays: [1] } },
      ],
    },
  ],
  [
    'medication',
    {
      asNeeded: true,
      schedules: [{ ...SCHEDULE, times: [], recurrence: null }],
    },
  ],
  ['medication', { active: false, stoppedAt: AT }],
  ['medication', { name: 'Decadron', pubchemCid: 5743 }],
];

const server = setUpTestServer();

test.each(CREATES)(
  'the %s create at index %# is accepted',
  async (entityType, fields) => {
    const { owner, patientId } = await server.createTeam();

    const response = await owner.send(patientId, {
      ...buildCreate(entityType),
      fields,
    });

    expect(getOutcome(response)).toBe(200);
  },
);

test.each(UPDATES)(
  'the %s update at index %# is accepted',
  async (entityType, fields) => {
    const { owner, patientId } = await server.createTeam();
    const record = await owner.createRecord(patientId, entityType);

    const response = await owner.send(
      patientId,
      buildUpdate(entityType, record, fields),
    );

    expect(getOutcome(response)).toBe(200);
  },
);

test('the patient update is accepted', async () => {
  const { owner, patientId } = await server.createTeam();
  const fields = {
    timeZone: 'Europe/London',
    diagnosis: null,
    feverThresholdC: 37.5,
    addAllergies: ['latex'],
    removeAllergies: ['penicillin'],
  };

  const response = await owner.send(
    patientId,
    buildUpdate('patient', { id: patientId, revision: 1 }, fields),
  );

  expect(getOutcome(response)).toBe(200);
});
