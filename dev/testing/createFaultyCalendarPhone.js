import mapValues from 'lodash/mapValues';
import {
  createTestCalendar,
  enableCalendarSync,
  restartPhone,
} from './carePlans';
import { createTestPhone } from './createTestPhone';
import { flushPromises } from './promises';

const LIBRARY_READ_METHODS = [
  'findCalendars',
  'fetchAllEvents',
  'findEventById',
];
const LIBRARY_WRITE_METHODS = ['saveEvent', 'removeEvent'];

/** Returns a phone of `user` that saves to the calendar "Family" and can be made to fail. */
export async function createFaultyCalendarPhone(family, user) {
  const deviceCalendar = createTestCalendar({ permission: 'granted' });
  // The fault of a later library call: "reject", "rejectAfterEffect" or "terminate".
  let fault = null;
  let isTerminated = false;
  let writeCount = 0;

  async function callWithFault(callLibrary) {
    if (!fault || fault.remainingCallCount-- > 0) {
      return callLibrary();
    }
    const { type } = fault;
    fault = null;
    if (type !== 'reject') {
      await callLibrary().catch(() => {});
    }
    throw Object.assign(new Error('Simulated fault'), { type });
  }

  for (const name of [...LIBRARY_READ_METHODS, ...LIBRARY_WRITE_METHODS]) {
    const method = deviceCalendar.library[name];
    deviceCalendar.library[name] = (...args) => {
      writeCount += LIBRARY_WRITE_METHODS.includes(name) ? 1 : 0;
      return callWithFault(() => method(...args));
    };
  }

  // A terminated app never gets the result of its last call.
  const terminableCalendar = mapValues(
    deviceCalendar,
    method =>
      (...args) =>
        method(...args).catch(error => {
          if (error.type !== 'terminate') {
            throw error;
          }
          isTerminated = true;
          return new Promise(() => {});
        }),
  );

  let app = await createTestPhone(family, {
    user,
    adapters: { deviceCalendar: terminableCalendar },
  });
  await enableCalendarSync(app, '2');

  /** Waits for the runs in progress, and launches the app again if it was terminated. */
  async function finishRuns() {
    await flushPromises();
    if (isTerminated) {
      isTerminated = false;
      app = await restartPhone(family, app);
    }
  }

  return {
    deviceCalendar,
    finishRuns,
    getApp: () => app,
    getWriteCount: () => writeCount,

    setFault(type, remainingCallCount) {
      fault = { type, remainingCallCount };
    },

    async removeFaults() {
      await flushPromises();
      fault = null;
      deviceCalendar.setPermissionAnswer('granted');
      app.adapters.keyValueStorage.setFailure(null);
      await finishRuns();
    },
  };
}
