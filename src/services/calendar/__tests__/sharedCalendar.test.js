import {
  buildAppointment,
  createPlatformPhone,
  createTestCalendar,
  enableCalendarSync,
  pullChanges,
} from '../../../../dev/testing/carePlans';
import { createTestFamily } from '../../../../dev/testing/createTestPhone';
import {
  TWICE_DAILY,
  buildDoseLog,
  buildMedication,
} from '../../../../dev/testing/doseFixtures';
import { flushPromises } from '../../../../dev/testing/promises';

// One appointment and 14 dose times.
const ITEM_COUNT = 15;
const NEW_TIMES = buildAppointment({ date: '2027-02-20' });

let family;
let deviceCalendar;
let appointment;
let medication;
let danaPhone;
let luisPhone;

const getEvents = () => deviceCalendar.getEvents();
const listAppointmentStarts = () =>
  getEvents()
    .filter(({ title }) => title === 'Sam: Clinic visit')
    .map(({ start }) => start);

async function addPhone(user) {
  const phone = await createPlatformPhone(family, {
    user,
    adapters: { deviceCalendar },
  });
  await enableCalendarSync(phone, '2');
  return phone;
}

async function updateSettings(phone, settings) {
  await phone.services.settings.updateSettings(settings);
  await flushPromises();
}

/** Runs each of `phones` twice without a pull, and resolves to the number of writes. */
async function countWrites(...phones) {
  const spies = ['saveEvent', 'removeEvent'].map(name =>
    jest.spyOn(deviceCalendar.library, name),
  );
  for (const phone of [...phones, ...phones]) {
    await phone.services.calendar.syncCalendar();
  }
  return spies.flatMap(spy => spy.mock.calls).length;
}

// Dana's phone wrote the events, and Luis's phone joined afterwards.
beforeEach(async () => {
  family = createTestFamily();
  medication = family.addRecord(
    'medication',
    buildMedication('Mercaptopurine', TWICE_DAILY),
  );
  appointment = family.addRecord('appointment', buildAppointment());
  deviceCalendar = createTestCalendar();
  danaPhone = await addPhone(family.dana);
  luisPhone = await addPhone(family.luis);
});

test('two caregivers have one event per item', () => {
  expect(getEvents()).toHaveLength(ITEM_COUNT);
});

test('a run with nothing changed writes nothing', async () => {
  expect(await countWrites(danaPhone, luisPhone)).toBe(0);
});

describe('after a move that only Luis has pulled', () => {
  beforeEach(async () => {
    family.api.updateRecord({ ...appointment, fields: NEW_TIMES });
    await pullChanges(luisPhone);
  });

  test("his phone corrects Dana's event", () => {
    expect(listAppointmentStarts()).toEqual([NEW_TIMES.start]);
  });

  test("Dana's phone does not write the old time back", async () => {
    expect(await countWrites(danaPhone, luisPhone)).toBe(0);
  });
});

test('a phone that has pulled more does not revert an unsent move', async () => {
  family.api.failRoute('POST /patients/:patientId/mutations', {
    code: 'service_unavailable',
  });
  await luisPhone.services.records.updateRecord({
    entityType: 'appointment',
    record: appointment,
    fields: NEW_TIMES,
  });
  family.addRecord('moodEntry', { score: 4, at: family.clock.getNow() });
  await pullChanges(danaPhone);
  await danaPhone.services.calendar.syncCalendar();
  expect(listAppointmentStarts()).toEqual([NEW_TIMES.start]);
});

test('a phone that is behind keeps the event of an appointment that it lacks', async () => {
  family.addRecord('appointment', NEW_TIMES);
  await pullChanges(danaPhone);
  await luisPhone.services.calendar.syncCalendar();
  expect(getEvents()).toHaveLength(ITEM_COUNT + 1);
});

describe('after a log that only Luis has pulled', () => {
  beforeEach(async () => {
    family.clock.advanceMinutes(5);
    family.addRecord('doseLog', buildDoseLog(medication, '2027-01-10 20:00'));
    await pullChanges(luisPhone);
  });

  test("his phone removes Dana's event", () => {
    expect(getEvents()).toHaveLength(ITEM_COUNT - 1);
  });

  test("Dana's phone does not restore it", async () => {
    expect(await countWrites(danaPhone, luisPhone)).toBe(0);
  });
});

describe('with medication names on one phone only', () => {
  beforeEach(() => updateSettings(danaPhone, { showMedicationNames: true }));

  test("the caregivers do not rewrite each other's titles", async () => {
    family.addRecord('moodEntry', { score: 4, at: family.clock.getNow() });
    await pullChanges(luisPhone);
    expect(await countWrites(luisPhone, danaPhone)).toBe(0);
  });

  test("the same user's other phone hides the names permanently", async () => {
    await addPhone(family.dana);
    await danaPhone.services.calendar.syncCalendar();
    expect(JSON.stringify(getEvents())).not.toMatch('Mercaptopurine');
  });
});

describe('after Dana turns sync off', () => {
  beforeEach(() => updateSettings(danaPhone, { calendarSync: false }));

  test('her events are removed', () => {
    expect(getEvents()).toEqual([]);
  });

  test("Luis's next run restores them", async () => {
    await luisPhone.services.calendar.syncCalendar();
    expect(getEvents()).toHaveLength(ITEM_COUNT);
  });
});

test("turning sync off keeps another caregiver's events", async () => {
  await updateSettings(luisPhone, { calendarSync: false });
  expect(getEvents()).toHaveLength(ITEM_COUNT);
});

test("losing the child keeps another caregiver's events", async () => {
  family.api.removeMember({ ...family, userId: family.luis.id });
  await pullChanges(luisPhone);
  expect(getEvents()).toHaveLength(ITEM_COUNT);
});
