import { beforeEach, describe, expect, test } from 'vitest';
import { addMinutes } from '../src/domain/time.js';
import { buildDelete, buildUpdate, getOutcome } from './support/apiClient.js';
import { listTablesContaining } from './support/databaseSearch.js';
import { setUpTestServer } from './support/testServer.js';
import { validRecords } from './support/validationCases.js';

const server = setUpTestServer();
let owner;
let caregiver;
let patientId;

beforeEach(async () => {
  ({ owner, caregiver, patientId } = await server.createTeam());
});

function createPastTime(minuteCount) {
  return { updatedAt: addMinutes(server.clock.getNow(), -minuteCount) };
}

async function getStoredRecord(entityType) {
  return (await owner.listRecords(patientId, entityType))[0];
}

/** Returns the conflicts that a device learns of, from the `response` to its edit or its poll. */
async function listReportedConflicts(client, response) {
  const notifications = await client.listNotifications('editConflict');
  return [
    ...(response.body.conflicts ?? []),
    ...notifications.flatMap(({ data }) => data.conflicts),
  ];
}

describe.each(['earlier', 'later'])(
  'two offline edits, of which the %s arrives first',
  firstArrival => {
    /** The owner makes the earlier edit and the caregiver the later one. */
    async function sendBothEdits(
      entityType,
      record,
      earlierFields,
      laterFields,
    ) {
      const edits = {
        earlier: () =>
          owner.send(
            patientId,
            buildUpdate(entityType, record, earlierFields, createPastTime(20)),
          ),
        later: () =>
          caregiver.send(
            patientId,
            buildUpdate(entityType, record, laterFields, createPastTime(10)),
          ),
      };
      const responses = {};
      for (const name of firstArrival === 'earlier'
        ? ['earlier', 'later']
        : ['later', 'earlier']) {
        responses[name] = await edits[name]();
      }
      return {
        stored: await getStoredRecord(entityType),
        ownerConflicts: await listReportedConflicts(owner, responses.earlier),
        caregiverConflicts: await listReportedConflicts(
          caregiver,
          responses.later,
        ),
      };
    }

    test('the later edit of a field wins, and only the loser is told, once', async () => {
      const mood = await owner.createRecord(patientId, 'moodEntry');

      expect(
        await sendBothEdits('moodEntry', mood, { score: 1 }, { score: 2 }),
      ).toMatchObject({
        stored: { score: 2 },
        ownerConflicts: [
          {
            field: 'score',
            lostValue: 1,
            storedValue: 2,
            updatedBy: caregiver.user.id,
          },
        ],
        caregiverConflicts: [],
      });
    });

    test('the other fields of the losing edit apply', async () => {
      const mood = await owner.createRecord(patientId, 'moodEntry');

      const { stored } = await sendBothEdits(
        'moodEntry',
        mood,
        { score: 1, note: 'Tired' },
        { score: 2 },
      );

      expect(stored).toMatchObject({ score: 2, note: 'Tired' });
    });

    test('edits of schedules and of instructions both stay, without a conflict', async () => {
      const medication = await owner.createRecord(patientId, 'medication');
      const schedules = [{ ...medication.schedules[0], doseAmount: 25 }];

      expect(
        await sendBothEdits(
          'medication',
          medication,
          { asNeeded: false, schedules },
          { instructions: 'With food' },
        ),
      ).toMatchObject({
        stored: { schedules, instructions: 'With food' },
        ownerConflicts: [],
        caregiverConflicts: [],
      });
    });

    test('edits to equal values raise no conflict', async () => {
      const medication = await owner.createRecord(patientId, 'medication');
      const fields = {
        asNeeded: false,
        schedules: [{ ...medication.schedules[0], doseAmount: 25 }],
      };

      expect(
        await sendBothEdits('medication', medication, fields, fields),
      ).toMatchObject({
        ownerConflicts: [],
        caregiverConflicts: [],
      });
    });

    test('the fields of a group win together', async () => {
      const appointment = await owner.createRecord(patientId, 'appointment');
      const earlierFields = {
        start: '2027-02-01T14:00:00.000Z',
        end: '2027-02-01T15:00:00.000Z',
      };
      const laterFields = {
        start: appointment.start,
        end: addMinutes(appointment.end, 30),
      };

      const { stored } = await sendBothEdits(
        'appointment',
        appointment,
        earlierFields,
        laterFields,
      );

      expect(stored).toMatchObject(laterFields);
    });

    test('two added allergies both stay', async () => {
      const patient = await getStoredRecord('patient');

      const { stored } = await sendBothEdits(
        'patient',
        patient,
        { addAllergies: ['latex'] },
        { addAllergies: ['peanuts'] },
      );

      expect(stored.allergies.toSorted()).toEqual([
        'latex',
        'peanuts',
        'penicillin',
      ]);
    });

    test('a later pubchemCid lookup does not attach to a renamed medication', async () => {
      const medication = await owner.createRecord(patientId, 'medication');
      const rename = { name: 'Methotrexate', pubchemCid: null };

      expect(
        await sendBothEdits('medication', medication, rename, {
          pubchemCid: 667490,
        }),
      ).toMatchObject({
        stored: rename,
        ownerConflicts: [],
        caregiverConflicts: [],
      });
    });
  },
);

describe('an edit', () => {
  let mood;

  beforeEach(async () => {
    mood = await owner.createRecord(patientId, 'moodEntry');
  });

  const sendScore = (client, record, score, options) =>
    client.send(
      patientId,
      buildUpdate('moodEntry', record, { score }, options),
    );

  test('with an equal updatedAt goes to the later arrival', async () => {
    const time = createPastTime(10);
    await sendScore(owner, mood, 1, time);

    expect((await sendScore(caregiver, mood, 2, time)).body.record.score).toBe(
      2,
    );
  });

  test('that is based on the current revision applies whatever its time', async () => {
    const { body } = await sendScore(owner, mood, 1);

    expect(
      getOutcome(
        await sendScore(caregiver, body.record, 2, createPastTime(600)),
      ),
    ).toBe(200);
    expect(await owner.listNotifications('editConflict')).toEqual([]);
  });

  test('with baseRevision 0 does not conflict with its own device’s create', async () => {
    expect(
      getOutcome(
        await sendScore(
          owner,
          { ...mood, revision: 0 },
          1,
          createPastTime(600),
        ),
      ),
    ).toBe(200);
  });

  test('from a phone with a fast clock loses to an edit that was really later', async () => {
    await sendScore(owner, mood, 1, createPastTime(10));
    const sentAt = addMinutes(server.clock.getNow(), 120);

    const response = await sendScore(caregiver, mood, 2, {
      sentAt,
      updatedAt: addMinutes(sentAt, -20),
    });

    expect(getOutcome(response)).toBe('edit_conflict');
  });

  test('that lost gives the same response when it is repeated', async () => {
    await sendScore(owner, mood, 1);
    const mutation = buildUpdate(
      'moodEntry',
      mood,
      { score: 2 },
      createPastTime(10),
    );

    const { body } = await caregiver.send(patientId, mutation);

    expect((await caregiver.send(patientId, mutation)).body).toEqual(body);
  });

  test('that lost gives "Updated by another caregiver."', async () => {
    await sendScore(owner, mood, 1);

    const { body } = await sendScore(caregiver, mood, 2, createPastTime(10));

    expect(body.error).toEqual({
      code: 'edit_conflict',
      message: 'Updated by another caregiver.',
    });
  });

  test('that is overwritten is reported only to the device that made it', async () => {
    const ownerTablet = await server.addDevice(owner.user);
    await sendScore(owner, mood, 1, createPastTime(10));

    await sendScore(caregiver, mood, 2);

    expect(await owner.listNotifications('editConflict')).toMatchObject([
      { data: { entityType: 'moodEntry', entityId: mood.id } },
    ]);
    expect(await ownerTablet.listNotifications('editConflict')).toEqual([]);
  });

  test('that the same user overwrites from another device is reported', async () => {
    await sendScore(owner, mood, 1, createPastTime(10));

    await sendScore(await server.addDevice(owner.user), mood, 2);

    expect(await owner.listNotifications('editConflict')).toMatchObject([
      { data: { conflicts: [{ lostValue: 1, updatedBy: owner.user.id }] } },
    ]);
  });

  test('is sent to its author when a delete that did not see it wins', async () => {
    await sendScore(caregiver, mood, 2);

    await owner.send(patientId, {
      ...buildDelete('moodEntry', mood),
      baseRevision: mood.revision,
    });

    expect(await caregiver.listNotifications('editConflict')).toMatchObject([
      { data: { deletedRecord: { score: 2 } } },
    ]);
  });

  test('is sent to its author when it is overwritten and deleted before that phone polls', async () => {
    await sendScore(caregiver, mood, 1, createPastTime(10));
    await sendScore(owner, mood, 2);

    await owner.send(patientId, buildDelete('moodEntry', mood));

    expect(await caregiver.listNotifications('editConflict')).toMatchObject([
      { data: { deletedRecord: { score: 1 } } },
    ]);
  });

  test('is not sent to its author when the delete saw it', async () => {
    const { body } = await sendScore(caregiver, mood, 2);

    await owner.send(patientId, {
      ...buildDelete('moodEntry', mood),
      baseRevision: body.record.revision,
    });

    expect(await caregiver.listNotifications('editConflict')).toEqual([]);
  });

  test('of a deleted record gives record_deleted', async () => {
    await owner.send(patientId, buildDelete('moodEntry', mood));

    expect(getOutcome(await sendScore(caregiver, mood, 2))).toBe(
      'record_deleted',
    );
  });

  test('loses to an earlier delete that arrives after it', async () => {
    await sendScore(caregiver, mood, 2);

    await owner.send(patientId, {
      ...buildDelete('moodEntry', mood),
      ...createPastTime(10),
    });

    expect(await getStoredRecord('moodEntry')).toHaveProperty('deletedAt');
  });

  test.each([
    ['lost', 20],
    ['overwrote another', 0],
  ])(
    'that %s leaves no stored value after the record is deleted',
    async (title, minutesAgo) => {
      const note = crypto.randomUUID();
      await owner.send(
        patientId,
        buildUpdate('moodEntry', mood, { note: 'Tired' }, createPastTime(10)),
      );
      await caregiver.send(
        patientId,
        buildUpdate('moodEntry', mood, { note }, createPastTime(minutesAgo)),
      );

      await owner.send(patientId, buildDelete('moodEntry', mood));

      expect(await listTablesContaining(server.database, [note])).toEqual([]);
    },
  );
});

describe('allergies', () => {
  test.each([
    [
      'an addition that differs only in case',
      { addAllergies: ['PENICILLIN'] },
      ['penicillin'],
    ],
    ['a removal in another case', { removeAllergies: ['Penicillin'] }, []],
    [
      'a respelling',
      { removeAllergies: ['penicillin'], addAllergies: ['Penicillin'] },
      ['Penicillin'],
    ],
  ])('handles %s', async (title, fields, expected) => {
    const { body } = await owner.send(
      patientId,
      buildUpdate('patient', await getStoredRecord('patient'), fields),
    );

    expect(body.record.allergies).toEqual(expected);
  });

  test('refuses additions that exceed 50 in total', async () => {
    const addAllergies = Array.from(
      { length: 51 - validRecords.patient.allergies.length },
      (_, index) => `a${index}`,
    );

    const response = await owner.send(
      patientId,
      buildUpdate('patient', await getStoredRecord('patient'), {
        addAllergies,
      }),
    );

    expect(getOutcome(response)).toBe('invalid_input');
  });
});
