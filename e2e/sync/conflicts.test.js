import { afterEach, describe, expect, test } from 'vitest';
import { ENTRIES_REQUEST } from '../../dev/testing/requestPatterns';
import { addMinutes } from '../../src/domain/time/dates';
import {
  createFamily,
  openPhone,
  setUpServer,
  syncAll,
} from './support/createFamily';

const server = setUpServer();

afterEach(() => server.clock.setNow(null));

function advanceClocks(phones, minuteCount) {
  server.clock.setNow(addMinutes(server.clock.getNow(), minuteCount));
  phones.forEach(phone => phone.adapters.clock.advanceMinutes(minuteCount));
}

describe.each([
  ['the earlier write arrives first', [0, 1]],
  ['the later write arrives first', [1, 0]],
])('when %s', (title, arrivalOrder) => {
  /** Runs both writes offline, ten minutes apart, then reconnects the phones in order. */
  async function writeConcurrently(phones, earlierWrite, laterWrite) {
    await Promise.all(phones.map(phone => phone.setOnline(false)));
    await earlierWrite();
    advanceClocks(phones, 10);
    await laterWrite();
    advanceClocks(phones, 10);
    for (const index of arrivalOrder) {
      await phones[index].setOnline(true);
    }
    await syncAll(phones);
  }

  async function editSameField(family) {
    const { phones, createSharedRecord, editRecord } = family;
    const id = await createSharedRecord('appointment');
    await writeConcurrently(
      phones,
      () => editRecord(phones[0], 'appointment', id, { location: 'Ward 1' }),
      () => editRecord(phones[1], 'appointment', id, { location: 'Ward 2' }),
    );
    return phones.map(
      phone => phone.getRecord(family.patientId, 'appointment', id).location,
    );
  }

  test('the later edit of a field wins, and only the loser gets a notice', async () => {
    const family = await createFamily(server);
    const [dana, luis] = family.phones;
    expect(await editSameField(family)).toEqual(['Ward 2', 'Ward 2']);
    const conflict = {
      field: 'location',
      lostValue: 'Ward 1',
      storedValue: 'Ward 2',
      updatedBy: luis.user.id,
    };
    expect(dana.getNotices()).toMatchObject([
      { type: 'conflict', entityType: 'appointment', conflicts: [conflict] },
    ]);
    expect(luis.getNotices()).toEqual([]);
  });

  test("the later edit wins although its phone's clock is a day behind", async () => {
    const family = await createFamily(server);
    family.phones[1].adapters.clock.advanceMinutes(-24 * 60);
    expect(await editSameField(family)).toEqual(['Ward 2', 'Ward 2']);
  });

  test('edits of the dose amount and of the instructions both stay, without a notice', async () => {
    const { phones, patientId, createSharedRecord, editRecord } =
      await createFamily(server);
    const [dana, luis] = phones;
    const id = await createSharedRecord('medication');
    const { schedules } = dana.getRecord(patientId, 'medication', id);
    const changedSchedules = [{ ...schedules[0], doseAmount: 25 }];
    await writeConcurrently(
      phones,
      () =>
        editRecord(dana, 'medication', id, {
          schedules: changedSchedules,
          instructions: null,
        }),
      () =>
        editRecord(luis, 'medication', id, {
          schedules,
          instructions: 'With food',
        }),
    );
    for (const phone of phones) {
      expect(phone.getRecord(patientId, 'medication', id)).toMatchObject({
        schedules: changedSchedules,
        instructions: 'With food',
      });
      expect(phone.getNotices()).toEqual([]);
    }
  });

  test('two offline allergy additions both stay', async () => {
    const { phones, patientId, editRecord } = await createFamily(server);
    const addAllergy = (phone, allergy) =>
      editRecord(phone, 'patient', patientId, {
        allergies: ['penicillin', allergy],
      });
    await writeConcurrently(
      phones,
      () => addAllergy(phones[0], 'latex'),
      () => addAllergy(phones[1], 'peanut'),
    );
    for (const phone of phones) {
      const { allergies } = phone.getRecord(patientId, 'patient', patientId);
      expect(allergies.toSorted()).toEqual(['latex', 'peanut', 'penicillin']);
    }
  });

  test("an edit from the user's other phone that wins is reported", async () => {
    const family = await createFamily(server, ['Dana']);
    family.phones.push(await openPhone(server, family.phones[0].user));
    await editSameField(family);
    expect(family.phones.map(phone => phone.getNotices())).toMatchObject([
      [{ conflicts: [{ lostValue: 'Ward 1', storedValue: 'Ward 2' }] }],
      [],
    ]);
  });

  test('an edit that a delete discards is shown to its author with the whole record', async () => {
    const { phones, createSharedRecord, editRecord, deleteRecord } =
      await createFamily(server);
    const id = await createSharedRecord('appointment', { title: 'Scan' });
    await writeConcurrently(
      phones,
      () => deleteRecord(phones[0], 'appointment', id),
      async () => {
        await editRecord(phones[1], 'appointment', id, { location: 'Ward 2' });
        await editRecord(phones[1], 'appointment', id, { notes: 'Fasting' });
      },
    );
    const fields = { title: 'Scan', location: 'Ward 2', notes: 'Fasting' };
    expect(phones.map(phone => phone.getNotices())).toMatchObject([
      [],
      [{ type: 'deletedEdit', fields }],
    ]);
  });

  test('a delete wins over a later edit on both phones', async () => {
    const { phones, patientId, createSharedRecord, editRecord, deleteRecord } =
      await createFamily(server);
    const id = await createSharedRecord('moodEntry');
    await writeConcurrently(
      phones,
      () => deleteRecord(phones[0], 'moodEntry', id),
      () => editRecord(phones[1], 'moodEntry', id, { score: 1 }),
    );
    expect(
      phones.map(phone => phone.getRecords(patientId, 'moodEntry')),
    ).toEqual([[], []]);
  });
});

test('overwriting a pulled value that a queued edit masked notifies its author', async () => {
  const { phones, createSharedRecord, editRecord } = await createFamily(server);
  const [dana, luis] = phones;
  const id = await createSharedRecord('moodEntry');
  const endFailures = dana.replaceResponses(ENTRIES_REQUEST, {
    status: 502,
    data: '',
  });
  await editRecord(dana, 'moodEntry', id, { note: 'First' });
  advanceClocks(phones, 10);
  await editRecord(luis, 'moodEntry', id, { note: 'Hidden' });
  await syncAll(phones);
  advanceClocks(phones, 10);
  await editRecord(dana, 'moodEntry', id, { note: 'Second' });
  endFailures();
  await syncAll(phones);
  expect(luis.getNotices()).toMatchObject([
    { conflicts: [{ lostValue: 'Hidden', storedValue: 'Second' }] },
  ]);
});

test.each([
  ['queued', false],
  ['already sent', true],
])(
  'a phone is not told that it lost a %s value that it has replaced itself',
  async (title, isFirstEditSent) => {
    const { phones, createSharedRecord, editRecord } =
      await createFamily(server);
    const [dana, luis] = phones;
    const id = await createSharedRecord('moodEntry');
    await dana.setOnline(isFirstEditSent);
    await editRecord(dana, 'moodEntry', id, { note: 'First' });
    await dana.syncNow();
    await dana.setOnline(false);
    advanceClocks(phones, 10);
    await editRecord(luis, 'moodEntry', id, { note: 'Between' });
    await luis.syncNow();
    advanceClocks(phones, 10);
    await editRecord(dana, 'moodEntry', id, { note: 'Second' });
    await dana.setOnline(true);
    await syncAll(phones);
    expect(dana.getNotices()).toEqual([]);
  },
);

test('an overwritten edit whose response was lost is reported', async () => {
  const { phones, createSharedRecord, editRecord } = await createFamily(server);
  const [dana, luis] = phones;
  const id = await createSharedRecord('moodEntry');
  dana.dropResponses(ENTRIES_REQUEST);
  await editRecord(dana, 'moodEntry', id, { note: 'First' });
  await dana.syncNow();
  advanceClocks(phones, 10);
  await editRecord(luis, 'moodEntry', id, { note: 'Second' });
  await syncAll(phones);
  expect(dana.getNotices()).toMatchObject([
    { conflicts: [{ lostValue: 'First' }] },
  ]);
});
