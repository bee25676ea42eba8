import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildCreate, buildDelete, buildUpdate } from './support/apiClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;
let cursor;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam({
    name: 'Sam Rivera',
  }));
  ({ cursor } = await owner.pull(patientId));
});

/** Lists the events since the team was created, in revision order. */
async function listEvents() {
  const { changes } = await owner.pull(patientId, cursor);
  return changes
    .filter(change => change.entityType === 'activityEvent')
    .map(change => change.record);
}

function updatePatient(fields) {
  return owner.send(
    patientId,
    buildUpdate('patient', { id: patientId, revision: 1 }, fields),
  );
}

describe('activity event', () => {
  test.each([
    'medication',
    'medicationHold',
    'appointment',
    'hospitalStay',
    'handover',
  ])('is stored for a new %s', async entityType => {
    const record = await owner.createRecord(patientId, entityType);

    expect(await listEvents()).toMatchObject([
      {
        subjectType: entityType,
        subjectId: record.id,
        operation: 'create',
        by: owner.user.id,
      },
    ]);
  });

  test.each(['doseLog', 'moodEntry', 'sideEffect', 'bloodCount', 'provider'])(
    'is not stored for a new %s',
    async entityType => {
      await owner.createRecord(patientId, entityType);

      expect(await listEvents()).toEqual([]);
    },
  );

  test('holds the former values, the new values and the author of an update', async () => {
    const medication = await owner.createRecord(patientId, 'medication');
    const schedules = [{ ...medication.schedules[0], doseAmount: 25 }];

    await caregiver.send(
      patientId,
      buildUpdate('medication', medication, { schedules }),
    );

    expect((await listEvents()).at(-1)).toMatchObject({
      subject: { name: 'Mercaptopurine' },
      formerValues: { schedules: [{ doseAmount: 50 }] },
      newValues: { schedules: [{ doseAmount: 25 }] },
      by: caregiver.user.id,
    });
  });

  test('has the time of an offline edit, not of its arrival', async () => {
    const updatedAt = '2026-01-04T09:00:00.000Z';

    await owner.send(patientId, buildCreate('appointment', {}, { updatedAt }));

    expect(await listEvents()).toMatchObject([{ at: updatedAt }]);
  });

  test.each([
    [{ addAllergies: ['latex'] }, { allergies: ['penicillin', 'latex'] }],
    [{ timeZone: 'Europe/London' }, { timeZone: 'Europe/London' }],
  ])('is stored for the patient update %j', async (fields, newValues) => {
    await updatePatient(fields);

    expect(await listEvents()).toMatchObject([{ newValues }]);
  });

  test('is not stored for a field outside changeFields', async () => {
    await updatePatient({ diagnosis: 'ALL' });

    expect(await listEvents()).toEqual([]);
  });

  test('is stored when the on-call number changes', async () => {
    const provider = await owner.createRecord(patientId, 'provider', {
      isOnCall: true,
    });

    await owner.send(
      patientId,
      buildUpdate('provider', provider, { phone: '555 0100' }),
    );

    expect((await listEvents()).at(-1)).toMatchObject({
      formerValues: { phone: provider.phone },
      newValues: { phone: '555 0100' },
    });
  });

  test('names the on-call provider that another one replaces', async () => {
    const { id } = await owner.createRecord(patientId, 'provider', {
      isOnCall: true,
    });

    await caregiver.createRecord(patientId, 'provider', { isOnCall: true });

    expect(await listEvents()).toContainEqual(
      expect.objectContaining({
        subjectId: id,
        operation: 'update',
        by: caregiver.user.id,
      }),
    );
  });

  test('is stored once for a repeated mutation', async () => {
    const mutation = buildCreate('appointment');

    await owner.send(patientId, mutation);
    await owner.send(patientId, mutation);

    expect(await listEvents()).toHaveLength(1);
  });

  test('is rolled back with a write that fails afterwards', async () => {
    vi.spyOn(server.dependencies.pushGateway, 'notify').mockRejectedValueOnce(
      new Error('notify failed'),
    );

    await owner.send(patientId, buildCreate('appointment'));

    expect(await listEvents()).toEqual([]);
  });

  test('is stored for each team change', async () => {
    const { user } = await server.addCaregiver(
      owner,
      patientId,
      await server.createUser(),
    );
    await owner.request('DELETE', `/patients/${patientId}/members/${user.id}`);
    await owner.request('POST', `/patients/${patientId}/ownership`, {
      userId: caregiver.user.id,
    });

    expect(await listEvents()).toMatchObject([
      { subject: { userId: user.id }, operation: 'create', by: user.id },
      {
        subject: { userId: user.id },
        newValues: { removedAt: expect.any(String) },
        by: owner.user.id,
      },
      { subject: { userId: caregiver.user.id }, newValues: { role: 'owner' } },
    ]);
  });
});

describe('deleting a record', () => {
  const ERASED_VALUES = { formerValues: null, newValues: null };

  test('leaves only the name and date in its events', async () => {
    const appointment = await owner.createRecord(patientId, 'appointment', {
      notes: 'Fasting',
    });
    const erasedEvent = {
      subject: { title: appointment.title, start: appointment.start },
      ...ERASED_VALUES,
    };

    await owner.send(patientId, buildDelete('appointment', appointment));

    expect(await listEvents()).toMatchObject([
      { ...erasedEvent, operation: 'create' },
      { ...erasedEvent, operation: 'delete' },
    ]);
  });

  test('erases the events of a deleted medication’s holds', async () => {
    const medication = await owner.createRecord(patientId, 'medication');
    const hold = await owner.createRecord(patientId, 'medicationHold', {
      medicationId: medication.id,
      note: 'Low counts',
    });

    await owner.send(patientId, buildDelete('medication', medication));

    expect(
      (await listEvents()).find(event => event.subjectId === hold.id),
    ).toMatchObject({
      subject: { medicationName: 'Mercaptopurine' },
      ...ERASED_VALUES,
    });
  });

  test.each(['doseLog', 'moodEntry', 'sideEffect', 'bloodCount'])(
    'stores an event without values for a %s',
    async entityType => {
      const record = await owner.createRecord(patientId, entityType);

      await caregiver.send(patientId, buildDelete(entityType, record));

      expect(await listEvents()).toMatchObject([
        {
          subjectType: entityType,
          operation: 'delete',
          by: caregiver.user.id,
          ...ERASED_VALUES,
        },
      ]);
    },
  );
});

describe('caregiver update', () => {
  test.each(['doseLog', 'medication', 'medicationHold', 'appointment'])(
    'for a new %s holds only the child’s first name',
    async entityType => {
      await owner.createRecord(patientId, entityType);

      expect((await caregiver.poll()).notifications).toMatchObject([
        {
          type: 'caregiverUpdate',
          patientId,
          title: 'Update for Sam',
          body: 'See what was logged or changed, and by whom.',
        },
      ]);
    },
  );

  test('is not sent to the author', async () => {
    await owner.createRecord(patientId, 'medication');

    expect((await owner.poll()).notifications).toEqual([]);
  });

  test.each([
    ['a pubchemCid lookup', { pubchemCid: 667490 }],
    ['an edit that changes no value', { route: 'oral' }],
  ])('is not sent for %s', async (title, fields) => {
    const medication = await owner.createRecord(patientId, 'medication');

    await caregiver.send(
      patientId,
      buildUpdate('medication', medication, fields),
    );

    expect((await owner.poll()).notifications).toEqual([]);
  });

  test('collapses to one per child', async () => {
    const siblingId = await owner.createPatient({ name: 'Mateo' });
    await server.addCaregiver(owner, siblingId, caregiver);

    for (const id of [patientId, siblingId]) {
      await owner.createRecord(id, 'medication');
      await owner.createRecord(id, 'doseLog');
    }

    expect(await caregiver.listNotifications('caregiverUpdate')).toMatchObject([
      { patientId },
      { patientId: siblingId },
    ]);
  });

  test('survives the acknowledgement of the update that it replaced', async () => {
    await owner.createRecord(patientId, 'medication');
    const [{ id }] = (await caregiver.poll()).notifications;
    await owner.createRecord(patientId, 'appointment');

    await caregiver.request('POST', '/notifications/acknowledge', {
      ids: [id],
    });

    expect((await caregiver.poll()).notifications).toHaveLength(1);
  });
});

test('a handover of more than 30 days is refused', async () => {
  const { body } = await owner.send(
    patientId,
    buildCreate('handover', { endsAt: '2027-02-08T22:00:00.000Z' }),
  );

  expect(body.error.fields).toEqual({
    endsAt: 'A handover can last up to 30 days.',
  });
});
