import times from 'lodash/times';
import { createSyncScenario } from '../../../../dev/testing/createSyncScenario';
import {
  ENTRIES_REQUEST,
  POLL_REQUEST,
  SYNC_REQUEST,
} from '../../../../dev/testing/requestPatterns';
import { TEST_NOW } from '../../../../dev/testing/createTestPhone';
import { flushPromises } from '../../../../dev/testing/promises';
import {
  selectLoadingPatients,
  selectPatientSyncState,
  selectPatients,
  selectSyncStatus,
} from '../../../store/selectors';
import { selectIsBehind } from '../../../store/selectors/syncSelectors';

jest.useFakeTimers();

const MOOD = { score: 3, at: TEST_NOW };
const SERVER_ERROR = { status: 500, data: '' };

describe('an idle poll', () => {
  test('writes nothing to storage', async () => {
    const { phone, storage, clock } = await createSyncScenario();
    const writeCount = storage.getWrites().length;
    clock.setNow('2027-01-10T14:41:05.000Z');
    await phone.syncNow();
    expect(storage.getWrites()).toHaveLength(writeCount);
  });

  test('changes no slice but the time and the sync status', async () => {
    const { phone, clock } = await createSyncScenario();
    const before = phone.store.getState();
    clock.setNow('2027-01-10T14:41:05.000Z');
    await phone.syncNow();
    const after = phone.store.getState();
    expect(
      Object.keys(after).filter(name => after[name] !== before[name]),
    ).toEqual(['now', 'sync']);
  });

  test('is one request', async () => {
    const { phone, api } = await createSyncScenario();
    const requestCount = api.getRequests().length;
    await phone.syncNow();
    expect(api.getRequests().slice(requestCount)).toEqual(['GET /patients']);
  });
});

test('a pull applies an unsent edit to the pulled record', async () => {
  const { phone, api, patientId, addRecord, editMood, getMoods } =
    await createSyncScenario();
  const { id } = addRecord('moodEntry', MOOD);
  await phone.syncNow();
  phone.replaceResponses(ENTRIES_REQUEST, SERVER_ERROR);
  await editMood(id, { score: 5 });
  api.updateRecord({ patientId, id, fields: { note: 'Played' } });
  await phone.syncNow();
  expect(getMoods()).toMatchObject([
    { score: 5, note: 'Played', isPending: true },
  ]);
});

test('an acknowledged write does not move the cursor past an unpulled record', async () => {
  const { phone, addRecord, saveMood, getMoods } = await createSyncScenario();
  addRecord('moodEntry', MOOD);
  await saveMood();
  await flushPromises();
  await phone.syncNow();
  expect(getMoods()).toHaveLength(2);
});

describe('a first pull that fails after its first page', () => {
  async function createScenario() {
    const { phone, api, luis } = await createSyncScenario();
    const patientId = api.addPatient({ ownerId: luis.id, name: 'Mateo' });
    times(1998, () =>
      api.addRecord({ patientId, entityType: 'moodEntry', fields: MOOD }),
    );
    const endFailures = phone.intercept(SYNC_REQUEST, ({ config, forward }) =>
      config.params.since === 0
        ? forward()
        : Promise.reject(new Error('Lost.')),
    );
    await phone.syncNow();
    return { phone, patientId, endFailures };
  }

  test('hides the patient and reports its progress', async () => {
    const { phone, patientId } = await createScenario();
    expect(phone.select(selectLoadingPatients)).toEqual([
      { id: patientId, progress: 0.5 },
    ]);
    expect(phone.select(selectPatients)).toMatchObject([{ name: 'Sam' }]);
  });

  test('is completed by the next sync', async () => {
    const { phone, endFailures } = await createScenario();
    endFailures();
    await phone.syncNow();
    expect(phone.select(selectPatients)).toMatchObject([
      { name: 'Mateo' },
      { name: 'Sam' },
    ]);
  });
});

test("one patient's stalled pull does not delay another's", async () => {
  const { phone, api, luis, addRecord, getMoods } = await createSyncScenario();
  await phone.services.lifecycle.enterForeground();
  const otherPatientId = api.addPatient({ ownerId: luis.id });
  phone.holdNextResponse(new RegExp(`${otherPatientId}/sync`));
  await jest.advanceTimersByTimeAsync(5000);
  addRecord('moodEntry', MOOD);
  await jest.advanceTimersByTimeAsync(5000);
  expect(getMoods()).toHaveLength(1);
});

test('lastSyncedAt does not advance when the pull fails', async () => {
  const { phone, clock, addRecord } = await createSyncScenario();
  addRecord('moodEntry', MOOD);
  phone.replaceResponses(SYNC_REQUEST, SERVER_ERROR);
  clock.advanceMinutes(5);
  await phone.syncNow();
  expect(phone.select(selectSyncStatus).lastSyncedAt).toBe(TEST_NOW);
});

test('a poll without an answer makes the connection offline', async () => {
  const { phone, api } = await createSyncScenario();
  api.setOnline(false);
  await phone.syncNow();
  expect(phone.select(selectSyncStatus).connection).toBe('offline');
});

test.each([
  ["the API's", { error: { code: 'service_unavailable', message: 'Wait.' } }],
  ["a proxy's", '<html>Service Unavailable</html>'],
])('%s 503 makes the connection failing', async (title, data) => {
  const { phone } = await createSyncScenario();
  phone.replaceResponses(POLL_REQUEST, { status: 503, data });
  await phone.syncNow();
  expect(phone.select(selectSyncStatus).connection).toBe('failing');
});

describe('a phone whose poll reports a newer head', () => {
  async function createScenario() {
    const scenario = await createSyncScenario();
    const { phone, patientId, addRecord } = scenario;
    addRecord('moodEntry', MOOD);
    return { phone, isBehind: () => phone.select(selectIsBehind, patientId) };
  }

  test('is behind as soon as the pull fails', async () => {
    const { phone, isBehind } = await createScenario();
    phone.replaceResponses(SYNC_REQUEST, SERVER_ERROR);
    await phone.syncNow();
    expect(isBehind()).toBe(true);
  });

  test.each([
    [false, 500],
    [true, 1000],
  ])(
    'has isBehind %s when the pull has stalled for %i ms',
    async (expected, milliseconds) => {
      const { phone, isBehind } = await createScenario();
      phone.holdNextResponse(SYNC_REQUEST);
      phone.syncNow();
      await jest.advanceTimersByTimeAsync(milliseconds);
      expect(isBehind()).toBe(expected);
    },
  );

  test('is still behind after a restart', async () => {
    const { phone, isBehind } = await createScenario();
    phone.replaceResponses(SYNC_REQUEST, SERVER_ERROR);
    await phone.syncNow();
    await phone.restart();
    expect(isBehind()).toBe(true);
  });

  test('is not behind after a later pull succeeds', async () => {
    const { phone, isBehind } = await createScenario();
    const endFailures = phone.replaceResponses(SYNC_REQUEST, SERVER_ERROR);
    await phone.syncNow();
    endFailures();
    await phone.syncNow();
    expect(isBehind()).toBe(false);
  });
});

describe('a new databaseEpoch', () => {
  test('restarts the pull from revision 0', async () => {
    const { phone, api } = await createSyncScenario();
    const cursors = [];
    phone.intercept(SYNC_REQUEST, ({ config, forward }) => {
      cursors.push(config.params.since);
      return forward();
    });
    api.changeDatabaseEpoch();
    await phone.syncNow();
    expect(cursors).toEqual([0]);
  });

  test('keeps the queue', async () => {
    const { phone, api, saveMood, getMoods } = await createSyncScenario();
    phone.replaceResponses(ENTRIES_REQUEST, SERVER_ERROR);
    await saveMood();
    api.changeDatabaseEpoch();
    await phone.syncNow();
    expect(getMoods()).toMatchObject([{ isPending: true }]);
  });

  test('resends a mutation whose response predates it', async () => {
    const { phone, api, saveMood } = await createSyncScenario();
    const heldResponse = phone.holdNextResponse(ENTRIES_REQUEST);
    await saveMood();
    const releaseResponse = await heldResponse;
    api.changeDatabaseEpoch();
    const sync = phone.syncNow();
    await flushPromises();
    releaseResponse();
    await sync;
    expect(
      api.getRequests().filter(line => ENTRIES_REQUEST.test(line)),
    ).toHaveLength(2);
  });
});

test('a head revision below the cursor counts as a restore', async () => {
  const { phone } = await createSyncScenario();
  phone.intercept(POLL_REQUEST, async ({ forward }) => {
    const response = await forward();
    return {
      ...response,
      data: response.data.replace(/"headRevision":\d+/, '"headRevision":1'),
    };
  });
  await phone.syncNow();
  expect(phone.getNotices()).toMatchObject([{ id: 'serverRestored' }]);
});

test.each([
  [1, 15000],
  [500, 60000],
])('a pull of %i changes has a timeout of %i ms', async (count, timeout) => {
  const { phone, addRecord } = await createSyncScenario();
  times(count, () => addRecord('moodEntry', MOOD));
  const handler = jest.fn(({ forward }) => forward());
  phone.intercept(SYNC_REQUEST, handler);
  await phone.syncNow();
  expect(handler.mock.calls[0][0].config.timeout).toBe(timeout);
});

test('a page that ends before the cursor does not move it back', async () => {
  const { phone, patientId, addRecord } = await createSyncScenario();
  const { cursor } = phone.select(selectPatientSyncState, patientId);
  addRecord('moodEntry', MOOD);
  const data = { changes: [], cursor: 1, hasMore: false };
  phone.replaceResponses(SYNC_REQUEST, { status: 200, data });
  await phone.syncNow();
  expect(phone.select(selectPatientSyncState, patientId).cursor).toBe(cursor);
});
