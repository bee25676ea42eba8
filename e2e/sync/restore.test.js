import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import omit from 'lodash/omit';
import { expect, onTestFinished, test } from 'vitest';
import { getDatabaseUrl } from '../../server/dev/databases.js';
import { selectPatients, selectUser } from '../../src/store/selectors';
import { selectMissingWrites } from '../../src/store/selectors/syncSelectors';
import {
  createFamily,
  createSignedInPhone,
  setUpServer,
  signIn,
  syncAll,
} from './support/createFamily';

const runCommand = promisify(execFile);
const server = setUpServer();

/** Dumps the database, and returns the function that restores the dump. */
async function backUpDatabase() {
  const directory = await mkdtemp(join(tmpdir(), 'goldcrest-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = join(directory, 'database.dump');
  const url = getDatabaseUrl(server.database.sequelize.getDatabaseName());
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, url]);
  return async () => {
    await runCommand('pg_restore', [
      '--clean',
      '--single-transaction',
      `--dbname=${url}`,
      dumpPath,
    ]);
  };
}

/** Returns a family whose writes after the backup, of every kind and by both phones, were lost. */
async function loseWrites() {
  const family = await createFamily(server);
  const { phones, patientId, createRecord, createSharedRecord } = family;
  const [dana, luis] = phones;
  const medicationId = await createSharedRecord('medication');
  const moodId = await createSharedRecord('moodEntry');
  const restoreDatabase = await backUpDatabase();
  const [schedule] = dana.getRecord(
    patientId,
    'medication',
    medicationId,
  ).schedules;
  await family.editRecord(dana, 'medication', medicationId, {
    schedules: [{ ...schedule, doseAmount: 25 }],
  });
  await createRecord(dana, 'medicationHold', { medicationId });
  await createRecord(luis, 'doseLog', { medicationId, doseAmount: 25 });
  await family.deleteRecord(luis, 'moodEntry', moodId);
  await syncAll(phones);
  const formerRecords = await readContent(family);
  await restoreDatabase();
  return { ...family, formerRecords };
}

async function readContent({ readServerRecords }) {
  const types = ['medication', 'medicationHold', 'doseLog', 'moodEntry'];
  const records = (await Promise.all(types.map(readServerRecords))).flat();
  return records.map(record => omit(record, 'revision', 'createdAt'));
}

test('after a restore, the phones send every lost write again with its id, author and time', async () => {
  const family = await loseWrites();
  await syncAll(family.phones);
  expect(await readContent(family)).toEqual(family.formerRecords);
});

test.each([
  'appointment',
  'bloodCount',
  'handover',
  'hospitalStay',
  'provider',
  'sideEffect',
])('after a restore, a lost %s is sent again', async entityType => {
  const family = await createFamily(server, ['Dana']);
  const readRecords = async () =>
    (await family.readServerRecords(entityType)).map(record =>
      omit(record, 'revision', 'createdAt'),
    );
  const restoreDatabase = await backUpDatabase();
  await family.createSharedRecord(entityType);
  const [formerRecord] = await readRecords();
  await restoreDatabase();

  await syncAll(family.phones);

  expect(await readRecords()).toEqual([formerRecord]);
});

test('after a restore, the owner’s phone repeats a removal from the team', async () => {
  const { phones, patientId } = await createFamily(server);
  const [dana, luis] = phones;
  const restoreDatabase = await backUpDatabase();
  await dana.services.team.removeCaregiver({ patientId, userId: luis.user.id });
  await restoreDatabase();

  await syncAll(phones);

  expect(luis.select(selectPatients)).toEqual([]);
});

test('after a restore, a phone lists what the other phone has not sent again', async () => {
  const { phones, patientId } = await loseWrites();
  await phones[0].syncNow();
  expect(phones[0].select(selectMissingWrites, patientId)).toMatchObject([
    { entityType: 'doseLog', operation: 'create', userName: 'Luis' },
    { entityType: 'moodEntry', operation: 'delete', userName: 'Luis' },
  ]);
});

test('a user who signed up after the backup delivers the queue after a new invitation', async () => {
  const family = await createFamily(server, ['Dana']);
  const restoreDatabase = await backUpDatabase();
  const rosa = await createSignedInPhone(server, 'Rosa');
  await family.addCaregiver(rosa);
  await rosa.setOnline(false);
  await family.createRecord(rosa, 'doseLog');
  await restoreDatabase();

  await rosa.setOnline(true);
  await signIn(server, rosa, rosa.user.email);
  await family.addCaregiver(rosa);
  await rosa.syncNow();

  expect(await family.readServerRecords('doseLog')).toMatchObject([
    { loggedBy: rosa.select(selectUser).id },
  ]);
});
