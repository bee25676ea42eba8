import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createDeferred, flushPromises } from '../../../dev/testing/promises';
import { createBackgroundScheduler } from '../backgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function scheduleTask(task = jest.fn()) {
  await createBackgroundScheduler().scheduleTask(task);
  const [options, emitFetch, emitTimeout] =
    BackgroundFetch.configure.mock.lastCall;
  const [runHeadlessTask] =
    BackgroundFetch.registerHeadlessTask.mock.lastCall ?? [];
  return { task, options, emitFetch, emitTimeout, runHeadlessTask };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation();
});

test('the task keeps running after termination and after a reboot', async () => {
  const { options } = await scheduleTask();
  expect(options).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('a fetch event is not finished while the task is pending', async () => {
  const { emitFetch } = await scheduleTask(() => createDeferred().promise);
  emitFetch('task-1');
  await flushPromises();
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
});

test('a fetch event is finished when the task resolves', async () => {
  const { emitFetch } = await scheduleTask();
  await emitFetch('task-1');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('a fetch event is finished when the task rejects', async () => {
  const { emitFetch } = await scheduleTask(() =>
    Promise.reject(new Error('offline')),
  );
  await emitFetch('task-1');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('a timeout finishes the event', async () => {
  const { emitTimeout } = await scheduleTask();
  emitTimeout('task-1');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('scheduleTask resolves while Background App Refresh is denied', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));
  await expect(
    createBackgroundScheduler().scheduleTask(jest.fn()),
  ).resolves.toBeUndefined();
});

test('the headless task is registered synchronously, on Android only', () => {
  createBackgroundScheduler().scheduleTask(jest.fn());
  expect(BackgroundFetch.registerHeadlessTask).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

if (Platform.OS === 'android') {
  test.each([
    [false, 1],
    [true, 0],
  ])(
    'a headless event with timeout %s is finished after %i runs',
    async (timeout, runCount) => {
      const { task, runHeadlessTask } = await scheduleTask();
      await runHeadlessTask({ taskId: 'task-1', timeout });
      expect(task).toHaveBeenCalledTimes(runCount);
      expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
    },
  );
}
