import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import { describe, expect, test } from 'vitest';
import { buildSchedule } from '../../dev/testing/doseFixtures';
import storageVersion1 from '../../src/services/storage/__tests__/storageVersion1.json';
import { selectPatients } from '../../src/store/selectors';
import { selectMissingWrites } from '../../src/store/selectors/syncSelectors';
import {
  createFamily,
  openPhone,
  setUpServer,
  syncAll,
} from './support/createFamily';

const server = setUpServer();

/**
 * Returns a family whose phone has the storage that version 1 leaves after it synced with this
 * server: the fixture's queue, and a record type that it did not know in the shard `all`.
 */
async function upgradePhone() {
  const family = await createFamily(server, ['Dana']);
  const {
    phones: [phone],
    patientId,
    createSharedRecord,
  } = family;
  const targetIds = {
    medication: await createSharedRecord('medication'),
    moodEntry: await createSharedRecord('moodEntry'),
  };
  phone.terminate();

  const storage = phone.adapters.keyValueStorage;
  const eventShards = pickBy(storage.getEntries(), (value, key) =>
    key.includes('/activityEvent/'),
  );
  const [eventKey] = Object.keys(eventShards);
  const [doseLog, moodEdit] = JSON.parse(storageVersion1['core/queue']);
  const identity = { patientId, userId: phone.user.id };
  const patients = JSON.parse(storage.getEntries()['core/patients']);
  await storage.removeMany([...Object.keys(eventShards), 'core/lostWrites']);
  await storage.setMany(
    mapValues(
      {
        'core/formatVersion': 1,
        'core/patients': { ...patients, databaseEpoch: crypto.randomUUID() },
        'core/queue': [
          {
            ...doseLog,
            ...identity,
            entityId: crypto.randomUUID(),
            fields: { ...doseLog.fields, medicationId: targetIds.medication },
          },
          { ...moodEdit, ...identity, entityId: targetIds.moodEntry },
        ],
        [eventKey.replace(/[^/]+$/, 'all')]: Object.values(eventShards).flatMap(
          shard => JSON.parse(shard),
        ),
      },
      value => JSON.stringify(value),
    ),
  );
  await phone.restart();
  await phone.syncNow();
  return { ...family, phone };
}

test('the server accepts the queue of version 1', async () => {
  const { readServerRecords } = await upgradePhone();
  expect(await readServerRecords('doseLog')).toMatchObject([
    { givenAt: '2027-01-10T13:05:00.000Z' },
  ]);
  expect(await readServerRecords('moodEntry')).toMatchObject([
    { note: 'Played outside' },
  ]);
});

test('the records of a type that version 1 did not know move to their monthly shards', async () => {
  const { phone, patientId, readServerRecords } = await upgradePhone();
  expect(phone.dumpStorage()).not.toContain('/activityEvent/all');
  expect(phone.getRecords(patientId, 'activityEvent')).toEqual(
    await readServerRecords('activityEvent'),
  );
});

test('the new epoch of the upgraded server is not reported as a restore', async () => {
  const { phone } = await upgradePhone();
  expect(phone.getNotices()).toEqual([]);
});

describe('a phone that is upgraded after it synced with the upgraded server', () => {
  const createDose = doseAmount => ({
    schedules: [buildSchedule({ doseAmount })],
  });

  /** Restarts the offline `phone` from storage of version 1, whose deletes have no `baseRevision`. */
  async function upgradeAndConnect(phone) {
    phone.terminate();
    const queue = phone
      .getQueue()
      .map(mutation =>
        mutation.operation === 'delete'
          ? omit(mutation, 'baseRevision')
          : mutation,
      );
    await phone.adapters.keyValueStorage.setMany({
      'core/formatVersion': '1',
      'core/queue': JSON.stringify(queue),
    });
    await phone.restart();
    await phone.setOnline(true);
    await phone.syncNow();
  }

  /** Returns a family whose medication the phone at `editorIndex` has set to 25 mg. Luis is offline. */
  async function editDose(editorIndex) {
    const family = await createFamily(server);
    const { phones, editRecord } = family;
    const id = await family.createSharedRecord('medication', createDose(10));
    await editRecord(phones[editorIndex], 'medication', id, createDose(25));
    await syncAll(phones);
    await phones[1].setOnline(false);
    return { ...family, id, dana: phones[0], luis: phones[1] };
  }

  test('does not send its own edit again after another caregiver replaced it', async () => {
    const { dana, luis, id, editRecord, readServerRecords } = await editDose(1);
    await editRecord(dana, 'medication', id, createDose(50));
    await dana.syncNow();
    await upgradeAndConnect(luis);
    expect(await readServerRecords('medication')).toMatchObject([
      { ...createDose(50), scheduleVersions: null },
    ]);
  });

  test('lists no replaced edit of another caregiver as lost', async () => {
    const family = await editDose(0);
    const { dana, luis, id, patientId } = family;
    const secondPhone = await openPhone(server, luis.user);
    await family.editRecord(secondPhone, 'medication', id, createDose(50));
    await syncAll([secondPhone, dana]);
    await upgradeAndConnect(luis);
    expect(luis.select(selectMissingWrites, patientId)).toEqual([]);
  });

  test('sends its queued edit without a conflict with the edit that it saw', async () => {
    const { luis, id, editRecord, readServerRecords } = await editDose(0);
    await editRecord(luis, 'medication', id, createDose(50));
    await upgradeAndConnect(luis);
    expect(await readServerRecords('medication')).toMatchObject([
      { ...createDose(50), scheduleVersions: null },
    ]);
  });

  test('sends its queued delete without a notice to an earlier editor', async () => {
    const { dana, luis, id, deleteRecord } = await editDose(0);
    await deleteRecord(luis, 'medication', id);
    await upgradeAndConnect(luis);
    await dana.syncNow();
    expect(dana.getNotices()).toEqual([]);
  });

  test('erases a patient from whose team its user was removed', async () => {
    const { dana, luis, patientId } = await editDose(0);
    await dana.services.team.removeCaregiver({
      patientId,
      userId: luis.user.id,
    });
    await upgradeAndConnect(luis);
    expect(luis.select(selectPatients)).toEqual([]);
  });
});
