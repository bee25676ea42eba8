import range from 'lodash/range';
import {
  OLD_INSTANT,
  createSyncScenario,
} from '../../../../dev/testing/createSyncScenario';
import { TEST_NOW } from '../../../../dev/testing/createTestPhone';
import { flushPromises } from '../../../../dev/testing/promises';

jest.useFakeTimers();

/** Returns a scenario whose phone has one old and one recent mood, and has loaded only the latter. */
async function createScenario() {
  const scenario = await createSyncScenario(({ addRecord }) => {
    addRecord('moodEntry', {
      id: 'old',
      score: 1,
      note: 'Old note',
      at: OLD_INSTANT,
    });
    addRecord('moodEntry', { id: 'recent', score: 2, at: TEST_NOW });
  });
  const { phone, getMoods, loadHistory } = scenario;
  const getIds = () =>
    getMoods()
      .map(({ id }) => id)
      .sort();
  phone.replaceProcess();
  await phone.services.lifecycle.runBackgroundTask();
  return {
    ...scenario,
    getIds,
    async reloadFromStorage() {
      await phone.restart();
      await loadHistory();
    },
  };
}

test('launch loads only the recent months', async () => {
  const { phone, getIds } = await createScenario();
  await phone.restart();
  expect(getIds()).toEqual(['recent']);
});

test('the older months load after launch', async () => {
  const { getIds, reloadFromStorage } = await createScenario();
  await reloadFromStorage();
  expect(getIds()).toEqual(['old', 'recent']);
});

test('ten years of months load in at most 36 steps', async () => {
  const { phone, loadHistory, getMoods } = await createSyncScenario(
    ({ addRecord }) =>
      range(120).forEach(index =>
        addRecord('moodEntry', {
          score: 3,
          at: new Date(Date.UTC(2016, index, 15)).toISOString(),
        }),
      ),
  );
  await phone.restart();
  const moodCounts = new Set();
  phone.store.subscribe(() => moodCounts.add(getMoods().length));

  await loadHistory();

  expect(moodCounts).toContain(120);
  expect(moodCounts.size).toBeLessThanOrEqual(36);
});

test('launch loads a record from 100 days ago', async () => {
  const { phone, clock, getIds } = await createScenario();
  clock.advanceMinutes(100 * 24 * 60);
  await phone.restart();
  expect(getIds()).toEqual(['recent']);
});

test('a write, its response and its pull write one shard once', async () => {
  const { phone, storage, saveMood } = await createScenario();
  const writeCount = storage.getWrites().length;
  await saveMood();
  await phone.syncNow();
  const keys = storage.getWrites().slice(writeCount).flat();
  expect(keys.filter(key => key.startsWith('records/'))).toEqual([
    expect.stringMatching(/moodEntry\/2027-01$/),
  ]);
});

test('a write to an unloaded shard keeps its other records', async () => {
  const { saveMood, getIds, reloadFromStorage } = await createScenario();
  await saveMood({ at: OLD_INSTANT }, 'added');
  await flushPromises();
  await reloadFromStorage();
  expect(getIds()).toEqual(['added', 'old', 'recent']);
});

test('a pull into an unloaded shard keeps its other records', async () => {
  const { phone, addRecord, getIds, reloadFromStorage } =
    await createScenario();
  addRecord('moodEntry', { id: 'added', score: 3, at: OLD_INSTANT });
  await phone.syncNow();
  await reloadFromStorage();
  expect(getIds()).toEqual(['added', 'old', 'recent']);
});

test.each([
  ['an unloaded month to a loaded one', 'old', TEST_NOW],
  ['a loaded month to an unloaded one', 'recent', OLD_INSTANT],
  ['an unloaded month to an older one', 'old', '2024-01-01T12:00:00.000Z'],
])('a record that moves from %s exists once', async (title, id, at) => {
  const { phone, api, patientId, getMoods, reloadFromStorage } =
    await createScenario();
  api.updateRecord({ patientId, id, fields: { at } });
  await phone.syncNow();
  await reloadFromStorage();
  expect(getMoods().filter(mood => mood.id === id)).toMatchObject([{ at }]);
});

test('a tombstone removes a record from a shard that was not loaded', async () => {
  const { phone, api, patientId, getIds, reloadFromStorage } =
    await createScenario();
  api.deleteRecord({ patientId, entityType: 'moodEntry', id: 'old' });
  await phone.syncNow();
  await reloadFromStorage();
  expect(getIds()).toEqual(['recent']);
  expect(phone.dumpStorage()).not.toContain('Old note');
});
