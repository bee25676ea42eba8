import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { createFamilyPhone } from '../../../../dev/testing/createSyncScenario';
import {
  TEST_NOW,
  createTestFamily,
} from '../../../../dev/testing/createTestPhone';
import { selectMissingWrites } from '../../../store/selectors/syncSelectors';

jest.useFakeTimers();

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 15);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const ENTITY_TYPE = 'moodEntry';

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'disconnect',
    'restart',
    'backUp',
    'restore',
  ),
  phoneIndex: fc.nat(1),
  recordIndex: fc.nat(10),
  isEnabled: fc.boolean(),
});

/** Each phone edits and deletes only its own records, so the expected result is its last write. */
async function runSimulation(commands) {
  const family = createTestFamily();
  const { api, clock, patientId } = family;
  const phones = [];
  for (const user of [family.dana, family.luis]) {
    const phone = createFamilyPhone(family);
    await phone.services.lifecycle.launch();
    await phone.services.session.completeSignIn(api.createSession(user.id));
    await phone.syncNow();
    phones.push(Object.assign(phone, { expectedNotes: new Map() }));
  }
  let restoreBackup = api.createBackup();

  function findOwnRecord(phone, recordIndex) {
    const ids = [...phone.expectedNotes.keys()];
    return phone.getRecord(
      patientId,
      ENTITY_TYPE,
      ids[recordIndex % ids.length],
    );
  }

  const handlers = {
    async create(phone) {
      const note = clock.getNow();
      const id = await phone.services.records.createRecord({
        patientId,
        entityType: ENTITY_TYPE,
        fields: { score: 3, at: TEST_NOW, note },
      });
      phone.expectedNotes.set(id, note);
    },
    async edit(phone, { recordIndex }) {
      const record = findOwnRecord(phone, recordIndex);
      const fields = { note: clock.getNow() };
      if (record) {
        await phone.services.records.updateRecord({
          entityType: ENTITY_TYPE,
          record,
          fields,
        });
        phone.expectedNotes.set(record.id, fields.note);
      }
    },
    async delete(phone, { recordIndex }) {
      const record = findOwnRecord(phone, recordIndex);
      if (record) {
        await phone.services.records.deleteRecord({
          entityType: ENTITY_TYPE,
          record,
        });
        phone.expectedNotes.delete(record.id);
      }
    },
    sync: phone => phone.syncNow(),
    disconnect: (phone, { isEnabled }) => phone.setOnline(!isEnabled),
    restart: phone => phone.restart(),
    backUp() {
      restoreBackup = api.createBackup();
    },
    restore: () => restoreBackup(),
  };

  for (const command of commands) {
    clock.advanceMinutes(1);
    await handlers[command.name](phones[command.phoneIndex], command);
    await jest.advanceTimersByTimeAsync(0);
  }
  for (const phone of [...phones, ...phones]) {
    await phone.setOnline(true);
    await phone.syncNow();
  }

  const listNotes = records =>
    sortBy(
      records.map(({ id, note }) => [id, note]),
      0,
    );
  const expected = sortBy(
    phones.flatMap(phone => [...phone.expectedNotes]),
    0,
  );
  expect(listNotes(api.getRecords(patientId, ENTITY_TYPE))).toEqual(expected);
  for (const phone of phones) {
    expect(listNotes(phone.getRecords(patientId, ENTITY_TYPE))).toEqual(
      expected,
    );
    // A record that was created and deleted after the backup stays listed on a phone that missed the delete.
    const missingIds = phone
      .select(selectMissingWrites, patientId)
      .map(({ record }) => record.id);
    expect(expected.filter(([id]) => missingIds.includes(id))).toEqual([]);
    phone.terminate();
  }
}

test(
  'no write is lost across any sequence of backups and restores',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(commandArbitrary, { maxLength: 40, size: 'max' }),
        runSimulation,
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    ),
  RUN_COUNT * 10000,
);
