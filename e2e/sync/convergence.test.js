import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';
import { createFamily, setUpServer, syncAll } from './support/createFamily';
import { createSimulation } from './support/createSimulation';

// For a long run: SYNC_RUN_COUNT=500 SYNC_SEED=7 npm run test:sync -- convergence
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 12);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_TIMEOUT_MILLISECONDS = 60000;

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
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  phoneIndex: fc.nat(2),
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
  function isAccountedFor({ type, phone, id, value }) {
    const mood = moods.find(record => record.id === id);
    if (type === 'addAllergy') {
      return allergies.includes(value);
    }
    if (type === 'delete') {
      return !mood;
    }
    if (!mood) {
      return writes.some(write => write.type === 'delete' && write.id === id);
    }
    return (
      type === 'move' ||
      mood.note === value ||
      writes.some(write => write.replacedValue === value) ||
      phone
        .getNotices()
        .some(notice =>
          notice.conflicts?.some(({ lostValue }) => lostValue === value),
        )
    );
  }
  return writes
    .filter(write => write.isSaved && !isAccountedFor(write))
    .map(({ type, value }) => `${type} of ${value}`);
}

async function runSimulation(commands) {
  const family = await createFamily(server, ['Dana', 'Luis', 'Rosa']);
  const { phones, patientId, readServerRecords } = family;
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

test(
  'three phones converge under random faults with no saved write lost or duplicated',
  { timeout: RUN_COUNT * RUN_TIMEOUT_MILLISECONDS },
  async () => {
    const commandsArbitrary = fc.array(commandArbitrary, {
      minLength: 1,
      maxLength: 100,
      size: 'max',
    });
    await fc.assert(fc.asyncProperty(commandsArbitrary, runSimulation), {
      seed: SEED,
      numRuns: RUN_COUNT,
      timeout: RUN_TIMEOUT_MILLISECONDS,
    });
  },
);
