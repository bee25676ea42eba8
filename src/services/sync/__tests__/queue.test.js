import { createSyncScenario } from '../../../../dev/testing/createSyncScenario';
import { flushPromises } from '../../../../dev/testing/promises';
import {
  ENTRIES_REQUEST,
  POLL_REQUEST,
} from '../../../../dev/testing/requestPatterns';

jest.useFakeTimers();

const SERVER_ERROR = { status: 500, data: '' };
const REFUSAL = {
  status: 422,
  data: { error: { code: 'invalid_input', message: 'Check the score.' } },
};

/** Answers the mutations of `entityId` with `response`, and returns the list of those attempts. */
function failMutations(phone, entityId, response) {
  const attempts = [];
  phone.intercept(ENTRIES_REQUEST, async ({ config, forward }) => {
    const mutation = JSON.parse(config.data);
    if (mutation.entityId !== entityId) {
      return forward();
    }
    attempts.push(mutation);
    return { ...response, headers: {}, config };
  });
  return attempts;
}

test('mutations are sent in order after a reconnect', async () => {
  const { phone, saveMood, getServerMoods } = await createSyncScenario();
  await phone.setOnline(false);
  const ids = [await saveMood(), await saveMood(), await saveMood()];
  await phone.setOnline(true);
  expect(getServerMoods().map(({ id }) => id)).toEqual(ids);
});

test('a mutation waits for the response to the previous one', async () => {
  const { phone, saveMood, getServerMoods } = await createSyncScenario();
  phone.holdNextResponse(ENTRIES_REQUEST);
  await saveMood();
  await saveMood();
  await flushPromises();
  expect(getServerMoods()).toHaveLength(1);
});

test.each([
  ['status 500', SERVER_ERROR],
  [
    'status 429',
    {
      status: 429,
      data: { error: { code: 'rate_limited', message: 'Wait.' } },
    },
  ],
  ['foreign JSON with status 200', { status: 200, data: { success: true } }],
])('%s keeps the mutation queued', async (title, response) => {
  const { phone, saveMood } = await createSyncScenario();
  failMutations(phone, 'mood', response);
  await saveMood({}, 'mood');
  await phone.syncNow();
  expect(phone.getQueue()).toHaveLength(1);
});

test('retry delays double up to one minute, without a retry limit', async () => {
  const { phone, saveMood } = await createSyncScenario();
  await phone.services.lifecycle.enterForeground();
  const attempts = failMutations(phone, 'mood', SERVER_ERROR);
  await saveMood({}, 'mood');
  await jest.advanceTimersByTimeAsync(195000);
  // At 0, 5, 15, 35, 75, 135 and 195 seconds.
  expect(attempts).toHaveLength(7);
});

test('a mutation is retried while polls fail', async () => {
  const { phone, saveMood, getServerMoods } = await createSyncScenario();
  await phone.services.lifecycle.enterForeground();
  phone.replaceResponses(POLL_REQUEST, SERVER_ERROR);
  const endFailures = phone.replaceResponses(ENTRIES_REQUEST, SERVER_ERROR);
  await saveMood();
  await flushPromises();
  endFailures();
  await jest.advanceTimersByTimeAsync(5000);
  expect(getServerMoods()).toHaveLength(1);
});

test('the first successful poll after an outage ends the retry delay', async () => {
  const { phone, api, saveMood, getServerMoods } = await createSyncScenario();
  await phone.services.lifecycle.enterForeground();
  api.setOnline(false);
  await saveMood();
  await jest.advanceTimersByTimeAsync(80000);
  api.setOnline(true);
  await jest.advanceTimersByTimeAsync(5000);
  expect(getServerMoods()).toHaveLength(1);
});

test.each([
  ['blocks other records before', 5000, []],
  ['unblocks other records after', 65000, ['later']],
])(
  'a failing mutation %s its third failure',
  async (title, milliseconds, expectedIds) => {
    const { phone, saveMood, getServerMoods } = await createSyncScenario();
    await phone.services.lifecycle.enterForeground();
    failMutations(phone, 'failing', SERVER_ERROR);
    await saveMood({}, 'failing');
    await saveMood({}, 'later');
    await jest.advanceTimersByTimeAsync(milliseconds);
    expect(getServerMoods().map(({ id }) => id)).toEqual(expectedIds);
  },
);

test('an edit is never sent before the failing create of its record', async () => {
  const { phone, saveMood, editMood } = await createSyncScenario();
  await phone.services.lifecycle.enterForeground();
  const attempts = failMutations(phone, 'mood', SERVER_ERROR);
  await editMood(await saveMood({}, 'mood'), { score: 5 });
  await jest.advanceTimersByTimeAsync(120000);
  expect(new Set(attempts.map(({ operation }) => operation))).toEqual(
    new Set(['create']),
  );
});

test('a refused create and its edits become one notice', async () => {
  const { phone, saveMood, editMood } = await createSyncScenario();
  await phone.setOnline(false);
  await editMood(await saveMood({ score: 2 }, 'mood'), { note: 'Tired' });
  failMutations(phone, 'mood', REFUSAL);
  await phone.setOnline(true);
  expect(phone.getQueue()).toEqual([]);
  expect(phone.getNotices()).toMatchObject([
    {
      type: 'refusal',
      message: 'Check the score.',
      fields: { score: 2, note: 'Tired' },
    },
  ]);
});

test("a refused update restores the server's version", async () => {
  const { phone, saveMood, editMood, getMoods } = await createSyncScenario();
  await saveMood({ score: 2 }, 'mood');
  await flushPromises();
  failMutations(phone, 'mood', REFUSAL);
  await editMood('mood', { score: 5 });
  await flushPromises();
  expect(getMoods()).toMatchObject([{ score: 2 }]);
});

describe('a notice', () => {
  async function createPhoneWithNotice() {
    const { phone, saveMood } = await createSyncScenario();
    failMutations(phone, 'mood', REFUSAL);
    await saveMood({}, 'mood');
    await flushPromises();
    return phone;
  }

  test('survives a restart', async () => {
    const phone = await createPhoneWithNotice();
    await phone.restart();
    expect(phone.getNotices()).toHaveLength(1);
  });

  test('stays dismissed after a restart', async () => {
    const phone = await createPhoneWithNotice();
    await phone.services.sync.dismissNotice(phone.getNotices()[0].id);
    await phone.restart();
    expect(phone.getNotices()).toEqual([]);
  });
});

test('a late response does not replace a newer pulled revision', async () => {
  const { phone, api, patientId, saveMood, getMoods } =
    await createSyncScenario();
  const heldResponse = phone.holdNextResponse(ENTRIES_REQUEST);
  const id = await saveMood();
  const releaseResponse = await heldResponse;
  api.deleteRecord({ patientId, entityType: 'moodEntry', id });
  phone.syncNow();
  await flushPromises();
  phone.intercept(POLL_REQUEST, () => Promise.reject(new Error('Offline.')));
  releaseResponse();
  await flushPromises();
  expect(phone.getQueue()).toEqual([]);
  expect(getMoods()).toEqual([]);
});

test('syncNow retries a mutation whose earlier attempt fails after the call', async () => {
  const { phone, saveMood, getServerMoods } = await createSyncScenario();
  let failAttempt;
  const endInterception = phone.intercept(
    ENTRIES_REQUEST,
    () =>
      new Promise((resolve, reject) => {
        failAttempt = reject;
      }),
  );
  await saveMood();
  await flushPromises();
  endInterception();
  const sync = phone.syncNow();
  failAttempt(new Error('Timed out.'));
  await sync;
  expect(getServerMoods()).toHaveLength(1);
});
