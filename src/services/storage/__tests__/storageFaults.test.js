import {
  OLD_INSTANT,
  createSyncScenario,
} from '../../../../dev/testing/createSyncScenario';
import { TEST_NOW } from '../../../../dev/testing/createTestPhone';
import { flushPromises } from '../../../../dev/testing/promises';
import {
  selectPatients,
  selectSessionStatus,
  selectSettings,
} from '../../../store/selectors';
import { StorageError } from '../StorageError';
import { FORMAT_VERSION } from '../storageMigrations';

jest.useFakeTimers();

const MOOD = { score: 3, at: TEST_NOW };

describe('full storage', () => {
  test("still shows another caregiver's record, with a notice", async () => {
    const { phone, storage, addRecord, getMoods } = await createSyncScenario();
    storage.setFull(true);
    addRecord('moodEntry', MOOD);
    await phone.syncNow();
    expect(getMoods()).toHaveLength(1);
    expect(phone.getNotices()).toMatchObject([
      { id: 'saveFailed', type: 'storage' },
    ]);
  });

  test('does not repeat a dismissed notice on each poll', async () => {
    const { phone, storage, addRecord } = await createSyncScenario();
    storage.setFull(true);
    addRecord('moodEntry', MOOD);
    await phone.syncNow();
    await phone.services.sync.dismissNotice('saveFailed');
    await phone.syncNow();
    expect(phone.getNotices()).toEqual([]);
  });

  test('saves the pulled records once space is free', async () => {
    const { phone, storage, addRecord, getMoods } = await createSyncScenario();
    storage.setFull(true);
    addRecord('moodEntry', MOOD);
    await phone.syncNow();
    storage.setFull(false);
    await phone.syncNow();
    await phone.restart();
    expect(getMoods()).toHaveLength(1);
  });

  test('pulls the unsaved records again after a restart', async () => {
    const { phone, storage, addRecord, getMoods } = await createSyncScenario();
    storage.setFull(true);
    addRecord('moodEntry', MOOD);
    await phone.syncNow();
    await phone.restart();
    await phone.syncNow();
    expect(getMoods()).toHaveLength(1);
  });

  test('still sends the whole queue', async () => {
    const { phone, storage, saveMood, getServerMoods } =
      await createSyncScenario();
    await phone.setOnline(false);
    await saveMood();
    await saveMood();
    storage.setFull(true);
    await phone.setOnline(true);
    expect(getServerMoods()).toHaveLength(2);
  });

  test('rejects a settings change and keeps the former value', async () => {
    const { phone, storage } = await createSyncScenario();
    storage.setFull(true);
    await expect(
      phone.services.settings.updateSettings({ updatesOn: false }),
    ).rejects.toBeInstanceOf(StorageError);
    expect(phone.select(selectSettings).updatesOn).toBe(true);
  });
});

describe('a corrupt shard', () => {
  async function createScenario() {
    const scenario = await createSyncScenario(({ addRecord }) => {
      addRecord('moodEntry', MOOD);
      addRecord('moodEntry', { ...MOOD, at: OLD_INSTANT });
    });
    const keys = await scenario.storage.getAllKeys();
    const findKey = month =>
      keys.find(key => key.endsWith(`moodEntry/${month}`));
    return {
      ...scenario,
      recentKey: findKey('2027-01'),
      oldKey: findKey('2025-03'),
    };
  }

  test.each([
    ['truncated JSON', '[{"id":"a'],
    ['JSON of another shape', '{"id":1}'],
    ['an array with null', '[null]'],
  ])('with %s is pulled again', async (title, value) => {
    const { phone, storage, recentKey, getMoods } = await createScenario();
    await storage.setItem(recentKey, value);
    await phone.restart();
    await phone.syncNow();
    expect(getMoods()).toHaveLength(2);
  });

  test('whose read fails is pulled again', async () => {
    const { phone, storage, recentKey, getMoods } = await createScenario();
    storage.setFailure(
      ({ operation, keys }) => operation === 'read' && keys.includes(recentKey),
    );
    await phone.restart();
    await phone.syncNow();
    expect(getMoods()).toHaveLength(2);
  });

  test('keeps the queue and adds a notice', async () => {
    const { phone, storage, recentKey, saveMood } = await createScenario();
    await phone.setOnline(false);
    await saveMood();
    await storage.setItem(recentKey, 'corrupt');
    await phone.restart();
    expect(phone.getQueue()).toHaveLength(1);
    expect(phone.getNotices()).toMatchObject([{ id: 'cacheDamaged' }]);
  });

  test('of a recent month hides the patient until it is pulled', async () => {
    const { phone, storage, recentKey } = await createScenario();
    await storage.setItem(recentKey, 'corrupt');
    await phone.restart();
    expect(phone.select(selectPatients)).toEqual([]);
  });

  test('of an old month leaves the patient usable', async () => {
    const { phone, storage, oldKey, loadHistory } = await createScenario();
    await storage.setItem(oldKey, 'corrupt');
    await phone.restart();
    await loadHistory();
    expect(phone.select(selectPatients)).toHaveLength(1);
  });

  test('that a pull discovers restarts that pull', async () => {
    const { phone, storage, oldKey, addRecord, getMoods } =
      await createScenario();
    await storage.setItem(oldKey, 'corrupt');
    addRecord('moodEntry', { ...MOOD, at: OLD_INSTANT });
    phone.replaceProcess();
    await phone.services.lifecycle.runBackgroundTask();
    expect(getMoods()).toHaveLength(3);
  });
});

test('a corrupt queue adds a notice about the lost mutations', async () => {
  const { phone, storage } = await createSyncScenario();
  await storage.setItem('core/queue', '[{');
  await phone.restart();
  expect(phone.getNotices()).toMatchObject([{ id: 'queueLost' }]);
});

test('a corrupt patient list is pulled again and keeps the queue', async () => {
  const { phone, storage, saveMood, getMoods } = await createSyncScenario();
  await phone.setOnline(false);
  await saveMood();
  await storage.setItem('core/patients', 'corrupt');
  await phone.restart();
  await phone.setOnline(true);
  expect(phone.select(selectPatients)).toHaveLength(1);
  expect(getMoods()).toMatchObject([{ revision: 4 }]);
});

test.each([
  [
    'unreadable storage',
    storage => storage.setFailure(({ operation }) => operation === 'read'),
  ],
  [
    'a newer format version',
    storage =>
      storage.setItem('core/formatVersion', String(FORMAT_VERSION + 1)),
  ],
])(
  '%s makes the session unavailable and is not overwritten',
  async (title, damageStorage) => {
    const { phone, storage } = await createSyncScenario();
    await damageStorage(storage);
    const entries = storage.getEntries();
    phone.replaceProcess();
    await phone.services.lifecycle.enterForeground();
    await phone.services.lifecycle.enterBackground();
    await flushPromises();
    expect(phone.select(selectSessionStatus)).toBe('unavailable');
    expect(storage.getEntries()).toEqual(entries);
  },
);
