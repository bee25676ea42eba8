import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { getDatabaseUrl } from '../../server/dev/databases.js';
import { createFamily, setUpServer, syncAll } from './support/createFamily';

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

test('after a restore, phones notice, keep their queues and resync', async () => {
  const { phones, patientId, createRecord, createSharedRecord, editRecord } =
    await createFamily(server);
  const [dana, luis] = phones;
  const id = await createSharedRecord('moodEntry', { note: 'In the backup' });
  const restoreDatabase = await backUpDatabase();
  await editRecord(dana, 'moodEntry', id, { note: 'Edited after the backup' });
  await createSharedRecord('moodEntry', { note: 'Added after the backup' });
  await luis.setOnline(false);
  // These move the restored head past Dana's cursor, so only the epoch reveals the restore to her.
  const queuedNotes = ['Queued 1', 'Queued 2', 'Queued 3'];
  for (const note of queuedNotes) {
    await createRecord(luis, 'moodEntry', { note });
  }

  await restoreDatabase();
  await luis.setOnline(true);
  await syncAll(phones);

  for (const phone of phones) {
    await phone.restart();
    const notes = phone
      .getRecords(patientId, 'moodEntry')
      .map(({ note }) => note);
    expect(notes.toSorted()).toEqual(['In the backup', ...queuedNotes]);
    expect(phone.getNotices()).toMatchObject([{ id: 'serverRestored' }]);
  }
});
