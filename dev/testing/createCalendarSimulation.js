import sumBy from 'lodash/sumBy';
import { v4 as createUuid } from 'uuid';
import { addDays, addMinutes } from '../../src/domain/time/dates';
import { buildAppointment } from './carePlans';
import { createCalendarServer } from './createCalendarServer';
import { createFaultyCalendarPhone } from './createFaultyCalendarPhone';
import { createTestFamily } from './createTestPhone';
import { TWICE_DAILY, buildDoseLog, buildMedication } from './doseFixtures';

const MEDICATION_TIMES = [['08:00'], ['08:00', '20:00'], ['23:30']];

const selectItem = (items, number) => items[number % items.length];

/** Returns the commands that change the care plan, on the server or on one phone. */
function createPlanCommands(family) {
  const { api, clock, patientId } = family;
  const getDate = number => addDays(clock.getNow().slice(0, 10), number % 12);
  const withRecord = (entityType, action) => (number, phone) => {
    const record = selectItem(api.getRecords(patientId, entityType), number);
    return record && action(record, number, phone);
  };
  const buildMove = number =>
    buildAppointment({
      date: addDays(getDate(number), -2),
      title: `Visit ${number}`,
    });

  return {
    addAppointment: number =>
      family.addRecord(
        'appointment',
        buildAppointment({ date: getDate(number) }),
      ),
    moveAppointment: withRecord('appointment', (record, number) =>
      api.updateRecord({ ...record, fields: buildMove(number) }),
    ),
    moveAppointmentOnPhone: withRecord('appointment', (record, number, phone) =>
      phone.getApp().services.records.updateRecord({
        entityType: 'appointment',
        record,
        fields: buildMove(number),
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
      family.addRecord(
        'doseLog',
        buildDoseLog(
          medication,
          `${getDate(number % 3)} ${medication.schedules[0].times[0]}`,
          { id: createUuid() },
        ),
      ),
    ),
    advanceClock: number => clock.advanceMinutes(number * 47),
  };
}

/** Returns the commands of a user in the calendar app. Each text is added to `userTexts`. */
function createUserCommands({ calendarServer, clock, userTexts }) {
  let textCount = 0;

  function createText() {
    const text = `(text ${++textCount})`;
    userTexts.add(text);
    return text;
  }
  const withEvent = action => number => {
    const events = calendarServer.getEvents();
    const event = selectItem(events, number % 4 ? number % 5 : number);
    return event && action(event);
  };
  const editEvent = getFields =>
    withEvent(event => calendarServer.editEventAsUser(event, getFields(event)));

  return {
    renameEvent: editEvent(({ title }) => ({ title: title + createText() })),
    addLocation: editEvent(({ location }) => ({
      location: location + createText(),
    })),
    addNotes: editEvent(({ notes }) => ({
      notes: `${notes}\n${createText()}`,
    })),
    extendEvent: editEvent(({ end }) => ({
      end: addMinutes(end, 5),
      isExtended: true,
    })),
    moveEvent: editEvent(({ calendarId }) => ({
      calendarId: calendarId === '1' ? '2' : '1',
    })),
    addRenamedCopy: withEvent(event =>
      calendarServer.addEvent({ ...event, title: createText() }),
    ),
    deleteEvent: withEvent(event => {
      calendarServer.deleteEvent(event.uid);
      for (const text of JSON.stringify(event).match(/\(text \d+\)/g) ?? []) {
        userTexts.delete(text);
      }
    }),
    addForeignEvent: number => {
      const start = addMinutes(clock.getNow(), number * 60);
      calendarServer.addEvent({
        calendarId: '2',
        title: 'Sam: medication time',
        start,
        end: addMinutes(start, 15),
        location: '',
        notes: createText(),
      });
    },
  };
}

const setFault = type => (number, phone) => phone.setFault(type, number % 12);

const PHONE_COMMANDS = {
  enableSync: (number, phone) =>
    phone.getApp().services.calendar.enableSync(number % 4 ? '2' : '1'),
  disableSync: (_, phone) => phone.getApp().services.calendar.disableSync(),
  setShowMedicationNames: (number, phone) =>
    phone.getApp().services.settings.updateSettings({
      showMedicationNames: number % 3 > 0,
    }),
  replaceEventIds: (_, phone) => phone.deviceCalendar.replaceEventIds(),
  setPermission: (number, phone) =>
    phone.deviceCalendar.setPermissionAnswer(number % 3 ? 'granted' : 'denied'),
  failLinkWrites: (number, phone) =>
    phone
      .getApp()
      .adapters.keyValueStorage.setFailure(
        ({ keys }) =>
          number % 3 === 0 && keys.some(key => key.startsWith('calendar/')),
      ),
  rejectCall: setFault('reject'),
  rejectCallAfterEffect: setFault('rejectAfterEffect'),
  terminateApp: setFault('terminate'),
};

/**
 * Returns `phoneCount` phones that save to one calendar, of Dana, Luis and Dana again. Each of the
 * `commands` takes a natural number and a phone. A phone pulls the care plan in `pullAndRun`, and
 * sees the others' events only after its `syncDevice`.
 */
export async function createCalendarSimulation(phoneCount) {
  const family = createTestFamily();
  const { api, clock, patientId, dana, luis } = family;
  const calendarServer = createCalendarServer();
  const userTexts = new Set();

  family.addRecord(
    'medication',
    buildMedication('Mercaptopurine', TWICE_DAILY),
  );
  family.addRecord('appointment', buildAppointment());
  const phones = [];
  for (const user of [dana, luis, dana].slice(0, phoneCount)) {
    const phone = await createFaultyCalendarPhone(family, user);
    phones.push({
      ...phone,
      syncDevice: calendarServer.connectDevice(phone.deviceCalendar),
      async pullAndRun() {
        phone.getApp().services.lifecycle.runBackgroundTask();
        await phone.finishRuns();
      },
    });
  }

  return {
    phones,
    commands: {
      ...createPlanCommands(family),
      ...createUserCommands({ calendarServer, clock, userTexts }),
      ...PHONE_COMMANDS,
    },
    clock,
    userTexts,
    getEvents: calendarServer.getEvents,
    listRecords: entityType => api.getRecords(patientId, entityType),

    /** Runs all phones at once between two calendar syncs, and resolves to their write count. */
    async runRound() {
      const countWrites = () => sumBy(phones, phone => phone.getWriteCount());
      const initialWriteCount = countWrites();
      // Twice, so that the first phone also gets the uploads of the last.
      [...phones, ...phones].forEach(phone => phone.syncDevice());
      for (const phone of phones) {
        await phone.pullAndRun();
      }
      return countWrites() - initialWriteCount;
    },
  };
}
