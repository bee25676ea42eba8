import mapValues from 'lodash/mapValues';
import { v4 as createUuid } from 'uuid';
import { addDays, addMinutes } from '../../src/domain/time/dates';
import {
  buildAppointment,
  createTestCalendar,
  enableCalendarSync,
  pullChanges,
  restartPhone,
} from './carePlans';
import { createTestFamily, createTestPhone } from './createTestPhone';
import { TWICE_DAILY, buildDoseLog, buildMedication } from './doseFixtures';
import { flushPromises } from './promises';

const LIBRARY_DATA_METHODS = [
  'findCalendars',
  'fetchAllEvents',
  'findEventById',
  'saveEvent',
  'removeEvent',
];
const MEDICATION_TIMES = [['08:00'], ['08:00', '20:00'], ['23:30']];

const selectItem = (items, number) => items[number % items.length];

/**
 * Returns a phone with calendar sync on, and `commands` that each take a natural number and do
 * something that a user, another caregiver or the device can do to it.
 */
export async function createCalendarSimulation() {
  const family = createTestFamily();
  const { api, clock, patientId } = family;
  const deviceCalendar = createTestCalendar({ permission: 'granted' });
  const foreignEvents = [];
  // The fault of a later library call: "reject", "rejectAfterEffect" or "terminate".
  let fault = null;
  let phone;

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

  for (const methodName of LIBRARY_DATA_METHODS) {
    const method = deviceCalendar.library[methodName];
    deviceCalendar.library[methodName] = (...args) =>
      callWithFault(() => method(...args));
  }

  // A terminated app never gets the result of its last call.
  let isTerminated = false;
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

  const listRecords = entityType => api.getRecords(patientId, entityType);
  const getDate = number => addDays(clock.getNow().slice(0, 10), number % 12);
  const setFault = type => number => {
    fault = { type, remainingCallCount: number % 12 };
  };
  const withRecord = (entityType, action) => number => {
    const record = selectItem(listRecords(entityType), number);
    return record && action(record, number);
  };
  const withOwnEvent = action => number => {
    const ownEvents = deviceCalendar.getEvents().filter(({ notes }) => notes);
    const event = selectItem(ownEvents, number);
    return event && action(event.id);
  };

  const commands = {
    addAppointment: number =>
      family.addRecord(
        'appointment',
        buildAppointment({ date: getDate(number) }),
      ),
    moveAppointment: withRecord('appointment', (record, number) =>
      api.updateRecord({
        ...record,
        fields: buildAppointment({
          date: addDays(getDate(number), -2),
          title: `Visit ${number}`,
        }),
      }),
    ),
    deleteAppointment: withRecord('appointment', record =>
      api.deleteRecord({ ...record, entityType: 'appointment' }),
    ),
    addMedication: number =>
      family.addRecord('medication', {
        ...buildMedication('Mercaptopurine', {
          doseAmount: 50,
          times: selectItem(MEDICATION_TIMES, number),
        }),
        id: createUuid(),
      }),
    deleteMedication: withRecord('medication', record =>
      api.deleteRecord({ ...record, entityType: 'medication' }),
    ),
    logDose: withRecord('medication', (medication, number) =>
      phone.services.records.createRecord({
        patientId,
        entityType: 'doseLog',
        fields: buildDoseLog(
          medication,
          `${getDate(number % 3)} ${medication.schedules[0].times[0]}`,
          { id: createUuid() },
        ),
      }),
    ),
    enableSync: number =>
      phone.services.calendar.enableSync(selectItem(['1', '2'], number)),
    disableSync: () => phone.services.calendar.disableSync(),
    setShowMedicationNames: number =>
      phone.services.settings.updateSettings({
        showMedicationNames: number % 2 === 0,
      }),
    advanceClock: number => clock.advanceMinutes(number * 47),
    deleteEvent: withOwnEvent(deviceCalendar.deleteEventAsUser),
    editEvent: withOwnEvent(id => {
      deviceCalendar.editEventAsUser(id, { location: 'Edited' });
    }),
    replaceEventIds: deviceCalendar.replaceEventIds,
    addForeignEvent: number => {
      const start = addMinutes(clock.getNow(), number * 60);
      const event = {
        calendarId: selectItem(['1', '2'], number),
        title: 'Sam: medication time',
        start,
        end: addMinutes(start, 15),
        location: '',
        notes: '',
      };
      foreignEvents.push(event);
      deviceCalendar.addEventAsUser(event);
    },
    setPermission: number =>
      deviceCalendar.setPermissionAnswer(number % 3 ? 'granted' : 'denied'),
    failLinkWrites: number =>
      phone.adapters.keyValueStorage.setFailure(
        ({ keys }) =>
          number % 3 === 0 && keys.some(key => key.startsWith('calendar/')),
      ),
    rejectCall: setFault('reject'),
    rejectCallAfterEffect: setFault('rejectAfterEffect'),
    terminateApp: setFault('terminate'),
  };

  /** Lets the phone pull and finish its runs, and launches it again if it was terminated. */
  async function settle() {
    await pullChanges(phone);
    if (isTerminated) {
      isTerminated = false;
      phone = await restartPhone(family, phone);
    }
  }

  async function removeFaults() {
    await flushPromises();
    fault = null;
    deviceCalendar.setPermissionAnswer('granted');
    phone.adapters.keyValueStorage.setFailure(null);
    await settle();
    await phone.services.lifecycle.runBackgroundTask();
  }

  family.addRecord(
    'medication',
    buildMedication('Mercaptopurine', TWICE_DAILY),
  );
  family.addRecord('appointment', buildAppointment());
  phone = await createTestPhone(family, {
    adapters: { deviceCalendar: terminableCalendar },
  });
  await enableCalendarSync(phone);

  return {
    commands,
    settle,
    removeFaults,
    listRecords,
    foreignEvents,
    clock,
    getEvents: deviceCalendar.getEvents,
    getPhone: () => phone,
  };
}
