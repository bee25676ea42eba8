import { selectIsHistoryLoaded } from '../../src/store/selectors';
import { createSimulatedPhone } from './createSimulatedPhone';
import { TEST_NOW, createTestFamily } from './createTestPhone';

/** An instant whose month is not loaded before the first screen. */
export const OLD_INSTANT = '2025-03-10T12:00:00.000Z';

const phones = [];
afterEach(() => phones.splice(0).forEach(phone => phone.terminate()));

/** Returns a signed-out simulated phone on the family's in-memory API, not yet launched. */
export function createFamilyPhone({ api, clock }, adapters) {
  const phone = createSimulatedPhone({
    clock,
    httpAdapter: api.httpAdapter,
    ...adapters,
  });
  phones.push(phone);
  return phone;
}

/**
 * Returns the test family with Luis's phone, signed in and synced, and shortcuts for Sam's moods.
 * `prepare(family)` runs before the phone's first sync.
 */
export async function createSyncScenario(prepare) {
  const family = createTestFamily();
  const { api, luis, patientId } = family;
  const prepared = prepare?.(family);
  const phone = createFamilyPhone(family);
  const entityType = 'moodEntry';

  async function signIn(user = luis) {
    await phone.services.session.completeSignIn(api.createSession(user.id));
    await phone.syncNow();
  }

  await phone.services.lifecycle.launch();
  await signIn();

  return {
    ...family,
    ...prepared,
    phone,
    signIn,
    storage: phone.adapters.keyValueStorage,
    saveMood: (fields, id) =>
      phone.services.records.createRecord({
        patientId,
        entityType,
        id,
        fields: { score: 3, at: TEST_NOW, ...fields },
      }),
    editMood: (id, fields) =>
      phone.services.records.updateRecord({
        entityType,
        record: phone.getRecord(patientId, entityType, id),
        fields,
      }),
    getMoods: () => phone.getRecords(patientId, entityType),
    getServerMoods: () => api.getRecords(patientId, entityType),
    /** Advances Jest's fake timers until the older months are loaded. */
    async loadHistory() {
      await jest.advanceTimersByTimeAsync(100);
      expect(phone.select(selectIsHistoryLoaded, patientId)).toBe(true);
    },
    /** Returns a mock that listens to a lifecycle event of the running app. */
    listenTo(eventName) {
      const listener = jest.fn();
      phone.services.lifecycle.addListener(eventName, listener);
      return listener;
    },
  };
}
