import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildCreate, buildUpdate, getOutcome } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';
import { readRuleCases, validRecords } from './support/validationCases.js';

const server = setUpTestServer();
let owner;
let patientId;

beforeAll(async () => {
  ({ owner, patientId } = await server.createTeam());
});

function createRecord(entityType, fields) {
  return entityType === 'patient'
    ? owner.request('POST', '/patients', {
        id: randomUUID(),
        ...validRecords.patient,
        ...fields,
      })
    : owner.send(patientId, buildCreate(entityType, fields));
}

describe('shared cases', () => {
  test.each(readRuleCases('recordValidation'))(
    '$entityType $title',
    async ({ entityType, fields, isValid }) => {
      expect(getOutcome(await createRecord(entityType, fields))).toBe(
        isValid ? 200 : 'invalid_input',
      );
    },
  );

  test.each(readRuleCases('scheduleCollisions'))(
    '$title',
    async ({ schedules, collision }) => {
      expect(getOutcome(await createRecord('medication', { schedules }))).toBe(
        collision ? 'invalid_input' : 200,
      );
    },
  );
});

describe('error', () => {
  test('names the field and the cause', async () => {
    const { body } = await createRecord('sideEffect', { temperatureC: 50 });

    expect(body.error).toEqual({
      code: 'invalid_input',
      message: 'Temperature: This cannot be more than 43.',
      fields: { temperatureC: 'This cannot be more than 43.' },
    });
  });

  test('gives a nested field as a dotted path', async () => {
    const schedules = [
      { ...validRecords.medication.schedules[0], doseAmount: 0 },
    ];

    const { body } = await createRecord('medication', { schedules });

    expect(body.error.fields).toEqual({
      'schedules.0.doseAmount': 'This must be more than 0.',
    });
  });

  test('names a required field that a create omits', async () => {
    const { body } = await createRecord('moodEntry', { score: undefined });

    expect(Object.keys(body.error.fields)).toEqual(['score']);
  });
});

test('an update is validated against the merged record', async () => {
  const appointment = await owner.createRecord(patientId, 'appointment');

  const { body } = await owner.send(
    patientId,
    buildUpdate('appointment', appointment, { start: appointment.end }),
  );

  expect(body.error.fields).toEqual({
    end: 'The end must come after the start.',
  });
});

test.each([
  ['2027-01-11', 200],
  ['2027-01-12', 'invalid_input'],
])(
  'on 2027-01-10 UTC a dateOfBirth of %s gives %s',
  async (dateOfBirth, expected) => {
    server.clock.setNow('2027-01-10T12:00:00.000Z');
    const client = await server.createUser();

    const response = await client.request('POST', '/patients', {
      id: randomUUID(),
      ...validRecords.patient,
      dateOfBirth,
    });

    expect(getOutcome(response)).toBe(expected);
  },
);

test.each(['membership', 'invitation', 'patient'])(
  'a create mutation of %s is refused',
  async entityType => {
    expect(
      getOutcome(await owner.send(patientId, buildCreate(entityType))),
    ).toBe('invalid_input');
  },
);
