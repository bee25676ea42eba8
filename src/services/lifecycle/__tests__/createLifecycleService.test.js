import {
  OLD_INSTANT,
  createSyncScenario,
} from '../../../../dev/testing/createSyncScenario';
import { POLL_REQUEST } from '../../../../dev/testing/requestPatterns';
import {
  selectIsHistoryLoaded,
  selectSessionStatus,
  selectSyncStatus,
} from '../../../store/selectors';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function countPolls(api, milliseconds) {
  const requestCount = api.getRequests().length;
  await jest.advanceTimersByTimeAsync(milliseconds);
  return api
    .getRequests()
    .slice(requestCount)
    .filter(line => POLL_REQUEST.test(line)).length;
}

test('the foreground polls every 5 seconds', async () => {
  const { phone, api } = await createSyncScenario();
  await phone.services.lifecycle.enterForeground();
  await phone.services.lifecycle.enterForeground();
  expect(await countPolls(api, 15000)).toBe(3);
});

test('the background does not poll', async () => {
  const { phone, api } = await createSyncScenario();
  await phone.services.lifecycle.enterForeground();
  await phone.services.lifecycle.enterBackground();
  expect(await countPolls(api, 15000)).toBe(0);
});

test('entering the background persists lastSyncedAt', async () => {
  const { phone, clock } = await createSyncScenario();
  clock.advanceMinutes(10);
  await phone.syncNow();
  await phone.services.lifecycle.enterBackground();
  await phone.restart();
  expect(phone.select(selectSyncStatus).lastSyncedAt).toBe(clock.getNow());
});

test('concurrent launches emit launch once', async () => {
  const { phone, listenTo } = await createSyncScenario();
  phone.replaceProcess();
  const listener = listenTo('launch');
  const { launch, runBackgroundTask } = phone.services.lifecycle;
  await Promise.all([launch(), launch(), runBackgroundTask()]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("one listener's failure does not stop another", async () => {
  const { phone, listenTo } = await createSyncScenario();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  listenTo('foreground').mockRejectedValue(new Error('Failed.'));
  const listener = listenTo('foreground');
  await phone.services.lifecycle.enterForeground();
  expect(listener).toHaveBeenCalled();
});

describe('a locked keychain', () => {
  async function restartWithLockedKeychain() {
    const { phone } = await createSyncScenario();
    phone.adapters.secureStorage.setLocked(true);
    await phone.restart();
    return phone;
  }

  test('makes the session unavailable', async () => {
    const phone = await restartWithLockedKeychain();
    expect(phone.select(selectSessionStatus)).toBe('unavailable');
  });

  test('is read again by the next launch', async () => {
    const phone = await restartWithLockedKeychain();
    phone.adapters.secureStorage.setLocked(false);
    await phone.services.lifecycle.launch();
    expect(phone.select(selectSessionStatus)).toBe('signedIn');
  });
});

describe('the background task', () => {
  test('sends the queue without a launch by the UI', async () => {
    const { phone, api, saveMood, getServerMoods } = await createSyncScenario();
    api.setOnline(false);
    await saveMood();
    phone.replaceProcess();
    api.setOnline(true);
    await phone.services.lifecycle.runBackgroundTask();
    expect(getServerMoods()).toHaveLength(1);
  });

  test('emits backgroundRun after the pull', async () => {
    const { phone, clock, addRecord, getMoods, listenTo } =
      await createSyncScenario();
    addRecord('moodEntry', { score: 2, at: clock.getNow() });
    phone.replaceProcess();
    const listener = listenTo('backgroundRun').mockImplementation(getMoods);
    await phone.services.lifecycle.runBackgroundTask();
    expect(listener.mock.results[0].value).toHaveLength(1);
  });

  test('does not load older months', async () => {
    const { phone, patientId } = await createSyncScenario(({ addRecord }) => {
      addRecord('moodEntry', { score: 2, at: OLD_INSTANT });
    });
    phone.replaceProcess();
    await phone.services.lifecycle.runBackgroundTask();
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.select(selectIsHistoryLoaded, patientId)).toBe(false);
  });

  test('emits nothing while the keychain is locked', async () => {
    const { phone, listenTo } = await createSyncScenario();
    phone.adapters.secureStorage.setLocked(true);
    phone.replaceProcess();
    const listener = listenTo('backgroundRun');
    await phone.services.lifecycle.runBackgroundTask();
    expect(listener).not.toHaveBeenCalled();
  });
});
