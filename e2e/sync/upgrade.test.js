import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { expect, test } from 'vitest';
import storageVersion1 from '../../src/services/storage/__tests__/storageVersion1.json';
import { createFamily, setUpServer } from './support/createFamily';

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
