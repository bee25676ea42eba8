import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildDelete, buildUpdate } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
});

describe('duplicate dose alert', () => {
  const LATER_TIME = { givenAt: '2027-01-08T13:10:00.000Z' };

  function countAlerts() {
    return Promise.all(
      [owner, caregiver].map(
        async client =>
          (await client.listNotifications('duplicateDose')).length,
      ),
    );
  }

  test('goes once to the whole team for two concurrent Given logs, and both logs stay', async () => {
    await Promise.all(
      [owner, caregiver].map(client =>
        client.createRecord(patientId, 'doseLog'),
      ),
    );

    expect(await countAlerts()).toEqual([1, 1]);
    expect(await owner.listRecords(patientId, 'doseLog')).toHaveLength(2);
  });

  test.each([
    ['a skipped log', { status: 'skipped', givenAt: null }],
    ['another time', { scheduledTime: '20:00' }],
    ['another date', { scheduledDate: '2027-01-09' }],
    ['another medication', { medicationId: randomUUID() }],
    ['a confirmed repeat', { ...LATER_TIME, isDuplicateConfirmed: true }],
  ])('is not sent for %s', async (title, fields) => {
    await owner.createRecord(patientId, 'doseLog');

    await caregiver.createRecord(patientId, 'doseLog', fields);

    expect(await countAlerts()).toEqual([0, 0]);
  });

  test('is sent when two caregivers log the same ordered repeat', async () => {
    const { id } = await owner.createRecord(patientId, 'doseLog', {
      administrationOutcome: 'vomited',
    });
    const repeat = {
      ...LATER_TIME,
      isDuplicateConfirmed: true,
      duplicateOfLogId: id,
    };

    await Promise.all(
      [owner, caregiver].map(client =>
        client.createRecord(patientId, 'doseLog', repeat),
      ),
    );

    expect(await countAlerts()).toEqual([1, 1]);
  });

  test('is not sent for two as-needed logs', async () => {
    const fields = {
      scheduledDate: null,
      scheduledTime: null,
      scheduledAt: null,
    };

    await Promise.all(
      [owner, caregiver].map(client =>
        client.createRecord(patientId, 'doseLog', fields),
      ),
    );

    expect(await countAlerts()).toEqual([0, 0]);
  });

  test('is not sent after the first log was undone', async () => {
    await owner.send(
      patientId,
      buildDelete('doseLog', await owner.createRecord(patientId, 'doseLog')),
    );

    await caregiver.createRecord(patientId, 'doseLog');

    expect(await countAlerts()).toEqual([0, 0]);
  });

  test('is sent when an edit turns a skipped log into a second Given log', async () => {
    await owner.createRecord(patientId, 'doseLog');
    const log = await caregiver.createRecord(patientId, 'doseLog', {
      status: 'skipped',
      givenAt: null,
    });

    await caregiver.send(
      patientId,
      buildUpdate('doseLog', log, { status: 'given', ...LATER_TIME }),
    );

    expect(await countAlerts()).toEqual([1, 1]);
  });

  test('is not repeated by a note or by the answer', async () => {
    const firstLog = await owner.createRecord(patientId, 'doseLog');
    const secondLog = await caregiver.createRecord(
      patientId,
      'doseLog',
      LATER_TIME,
    );

    await caregiver.send(
      patientId,
      buildUpdate('doseLog', secondLog, { note: 'Checking' }),
    );
    await caregiver.send(
      patientId,
      buildUpdate('doseLog', secondLog, { duplicateOfLogId: firstLog.id }),
    );

    expect(await countAlerts()).toEqual([1, 1]);
  });

  test('is sent when a delete makes two answered logs count again', async () => {
    const firstLog = await owner.createRecord(patientId, 'doseLog');
    const answeredFields = { ...LATER_TIME, duplicateOfLogId: firstLog.id };
    await Promise.all(
      [owner, caregiver].map(client =>
        client.createRecord(patientId, 'doseLog', answeredFields),
      ),
    );

    await owner.send(patientId, buildDelete('doseLog', firstLog));

    expect(await countAlerts()).toEqual([1, 1]);
  });
});
