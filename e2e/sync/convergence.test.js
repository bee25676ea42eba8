import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';
import { selectLostWrites } from '../../src/store/selectors/syncSelectors';
import {
  createFamily,
  openPhone,
  setUpServer,
  syncAll,
} from './support/createFamily';
import { createSimulation } from './support/createSimulation';

// One run for each seed. For a long test: SYNC_SEED=100 SYNC_RUN_COUNT=500 npm run test:sync -- convergence
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);

const COMMAND_WEIGHTS = {
  create: 3,
  edit: 8,
  move: 3,
  delete: 1,
  addAllergy: 1,
  sync: 5,
  startSync: 2,
  disconnect: 3,
  loseResponses: 2,
  fillStorage: 1,
  skewClock: 1,
  restart: 1,
  restartInBackground: 2,
  crashDuringEdit: 2,
  failOver: 1,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  phoneIndex: fc.nat(3),
  recordIndex: fc.nat(20),
  // Both recent months and months that load after launch.
  ageInDays: fc.constantFrom(0, 40, 200, 400),
  skewInMinutes: fc.constantFrom(0, 5, -5, 1440, -1440, 525600, -525600),
  stepCount: fc.nat(9),
  isEnabled: fc.boolean(),
});

const server = setUpServer();

/** Returns the saved writes that are neither stored, nor knowingly replaced, nor reported. */
function findLostWrites({ writes, moods, allergies }) {
  function isAccountedFor({ type, phone, id, value }, index) {
    const mood = moods.find(record => record.id === id);
    const recordWrites = writes.filter(write => write.id === id);
    if (type === 'addAllergy') {
      return allergies.includes(value);
    }
    if (type === 'delete') {
      return !mood;
    }
    // A create is seen by whoever deletes or moves the record.
    if (type === 'move' || (type === 'create' && !mood)) {
      return (
        Boolean(mood) || recordWrites.some(write => write.type === 'delete')
      );
    }
    const isReplacedByAuthor = writes
      .slice(index + 1)
      .some(
        write =>
          write.id === id && write.phone === phone && write.type !== 'move',
      );
    return (
      mood?.note === value ||
      isReplacedByAuthor ||
      recordWrites.some(write => write.replacedValue === value) ||
      phone
        .getNotices()
        .some(
          notice =>
            (notice.type === 'deletedEdit' && notice.entityId === id) ||
            notice.conflicts?.some(({ lostValue }) => lostValue === value),
        )
    );
  }
  return writes
    .filter((write, index) => write.isSaved && !isAccountedFor(write, index))
    .map(({ type, value }) => `${type} of ${value}`);
}

async function runSimulation(commands) {
  const family = await createFamily(server, ['Dana', 'Luis', 'Rosa']);
  const { phones, patientId, readServerRecords } = family;
  phones.push(await openPhone(server, phones[0].user));
  const { writes, runCommand, endFaults, isHistoryLoaded } = createSimulation(
    server,
    family,
  );
  // Each run starts with shared records, and with old months that two phones have not loaded.
  for (const ageInDays of [0, 200, 400]) {
    await runCommand({ name: 'create', phoneIndex: 0, ageInDays });
  }
  await syncAll(phones);
  await runCommand({ name: 'restartInBackground', phoneIndex: 1 });
  await runCommand({ name: 'restartInBackground', phoneIndex: 2 });
  for (const command of commands) {
    await runCommand(command);
  }
  await endFaults();
  await syncAll(phones);
  // The comparison is with what each phone reads from its storage.
  await Promise.all(phones.map(phone => phone.restart()));
  await expect.poll(isHistoryLoaded).toBe(true);

  const moods = await readServerRecords('moodEntry');
  const [patient] = await readServerRecords('patient');
  for (const phone of phones) {
    expect(phone.getQueue()).toEqual([]);
    expect(phone.select(selectLostWrites, patientId)).toEqual([]);
    expect(sortBy(phone.getRecords(patientId, 'moodEntry'), 'id')).toEqual(
      sortBy(moods, 'id'),
    );
    expect(phone.getRecord(patientId, 'patient', patientId)).toEqual(patient);
  }
  expect(
    findLostWrites({ writes, moods, allergies: patient.allergies }),
  ).toEqual([]);
  const createdIds = writes
    .filter(({ type }) => type === 'create')
    .map(({ id }) => id);
  expect(moods.filter(({ id }) => !createdIds.includes(id))).toEqual([]);
  expect(new Set(patient.allergies).size).toBe(patient.allergies.length);
  phones.forEach(phone => phone.terminate());
}

const commandsArbitrary = fc.array(commandArbitrary, {
  minLength: 1,
  maxLength: 70,
  size: 'max',
});

test.each(range(FIRST_SEED, FIRST_SEED + RUN_COUNT))(
  'four phones converge under random faults with no saved write lost or duplicated, seed %i',
  seed =>
    fc.assert(fc.asyncProperty(commandsArbitrary, runSimulation), {
      seed,
      numRuns: 1,
      unbiased: true,
      // Request timing is not seeded, so shrinking would mostly lose the failure.
      endOnFailure: true,
    }),
);
