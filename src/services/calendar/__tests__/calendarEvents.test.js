import {
  buildAppointment,
  createPlatformPhone,
  enableCalendarSync,
  pullChanges,
} from '../../../../dev/testing/carePlans';
import {
  TEST_NOW,
  createTestFamily,
} from '../../../../dev/testing/createTestPhone';
import {
  TWICE_DAILY,
  buildDoseLog,
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { flushPromises } from '../../../../dev/testing/promises';
import { addTwoVersionMedication } from '../../../../dev/testing/scheduleVersions';
import { selectCalendarState } from '../../../store/slices/calendarSlice';

const MINUTES_PER_DAY = 24 * 60;
const TONIGHT = parseLocalTime('2027-01-10 20:00');

let family;
let phone;

const getEvents = () => phone.adapters.deviceCalendar.getEvents();
const listStarts = () => getEvents().map(event => event.start);

async function startSync() {
  phone = await createPlatformPhone(family);
  await enableCalendarSync(phone);
}

async function advanceMinutes(minuteCount) {
  family.clock.advanceMinutes(minuteCount);
  await flushPromises();
}

async function createRecord(entityType, { id, ...fields }) {
  const { patientId } = family;
  await phone.services.records.createRecord({
    patientId,
    entityType,
    id,
    fields,
  });
  await flushPromises();
}

beforeEach(() => {
  family = createTestFamily({
    patientFields: { name: 'Sam Rivera', diagnosis: 'Leukemia' },
  });
});

describe('appointments', () => {
  test('an event holds the first name, the title, the times and the location', async () => {
    const fields = buildAppointment({ location: 'Floor 4' });
    family.addRecord('appointment', fields);
    await startSync();
    expect(getEvents()).toMatchObject([
      {
        calendarId: '1',
        title: 'Sam: Clinic visit',
        start: fields.start,
        end: fields.end,
        location: 'Floor 4',
      },
    ]);
  });

  test('notes, diagnosis and last name are never written', async () => {
    family.addRecord('appointment', buildAppointment({ notes: 'Biopsy' }));
    family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', TWICE_DAILY),
    );
    await startSync();
    expect(JSON.stringify(getEvents())).not.toMatch(
      /Biopsy|Leukemia|Rivera|Mercaptopurine/,
    );
  });

  test('a local edit updates the same event', async () => {
    const record = family.addRecord(
      'appointment',
      buildAppointment({ location: 'Floor 4' }),
    );
    await startSync();
    const [{ id }] = getEvents();
    await phone.services.records.updateRecord({
      entityType: 'appointment',
      record,
      fields: { title: 'MRI', location: null },
    });
    await flushPromises();
    expect(getEvents()).toMatchObject([
      { id, title: 'Sam: MRI', location: '' },
    ]);
  });

  test("another caregiver's move reaches the event after the next sync", async () => {
    const record = family.addRecord('appointment', buildAppointment());
    await startSync();
    const luisPhone = await createPlatformPhone(family, { user: family.luis });
    const { start, end } = buildAppointment({ date: '2027-02-20' });
    await luisPhone.services.records.updateRecord({
      entityType: 'appointment',
      record,
      fields: { start, end },
    });
    await pullChanges(luisPhone);
    await pullChanges(phone);
    expect(listStarts()).toEqual([start]);
  });

  test('a delete removes the event', async () => {
    const record = family.addRecord('appointment', buildAppointment());
    await startSync();
    await phone.services.records.deleteRecord({
      entityType: 'appointment',
      record,
    });
    await flushPromises();
    expect(getEvents()).toEqual([]);
  });

  test('an appointment that has ended is not added', async () => {
    family.addRecord('appointment', buildAppointment({ date: '2027-01-09' }));
    await startSync();
    expect(getEvents()).toEqual([]);
  });

  test('an appointment in progress is added', async () => {
    const start = parseLocalTime('2027-01-04 09:00');
    family.addRecord('appointment', buildAppointment({ start }));
    await startSync();
    expect(listStarts()).toEqual([start]);
  });

  describe('once it has passed', () => {
    let record;

    beforeEach(async () => {
      record = family.addRecord('appointment', buildAppointment());
      await startSync();
      await advanceMinutes(30 * MINUTES_PER_DAY);
    });

    test('its event stays', () => {
      expect(listStarts()).toEqual([record.start]);
    });

    test('an edit still updates its event', async () => {
      family.api.updateRecord({ ...record, fields: { title: 'MRI' } });
      await pullChanges(phone);
      expect(getEvents()).toMatchObject([{ title: 'Sam: MRI' }]);
    });

    test('a delete still removes its event', async () => {
      family.api.deleteRecord({ ...record, entityType: 'appointment' });
      await pullChanges(phone);
      expect(getEvents()).toEqual([]);
    });
  });
});

describe('dose times', () => {
  let medication;

  beforeEach(() => {
    medication = family.addRecord(
      'medication',
      buildMedication('Mercaptopurine', TWICE_DAILY),
    );
  });

  test('the next 7 days have events', async () => {
    await startSync();
    expect(getEvents()).toHaveLength(14);
    expect(getEvents()[0]).toMatchObject({
      title: 'Sam: medication time',
      start: TONIGHT,
    });
    expect(listStarts().at(-1)).toBe(parseLocalTime('2027-01-17 08:00'));
  });

  test('each child has one event per time', async () => {
    family.addRecord('medication', buildMedication('Ondansetron', TWICE_DAILY));
    family.api.addRecord({
      patientId: family.api.addPatient({
        ownerId: family.dana.id,
        name: 'Mateo',
      }),
      entityType: 'medication',
      fields: buildMedication('Mercaptopurine', TWICE_DAILY),
    });
    await startSync();
    const titles = getEvents()
      .filter(event => event.start === TONIGHT)
      .map(event => event.title);
    expect(titles.sort()).toEqual([
      'Mateo: medication time',
      'Sam: medication time',
    ]);
  });

  test('showMedicationNames puts names and amounts in the title', async () => {
    family.addRecord(
      'medication',
      buildMedication('Dexamethasone', { ...TWICE_DAILY, doseAmount: 0.5 }),
    );
    await startSync();
    await phone.services.settings.updateSettings({ showMedicationNames: true });
    await flushPromises();
    expect(getEvents()[0].title).toBe(
      'Sam: Dexamethasone 0.5 mg and Mercaptopurine 50 mg',
    );
  });

  test('an event remains while one of its doses is unlogged', async () => {
    const other = family.addRecord(
      'medication',
      buildMedication('Ondansetron', TWICE_DAILY),
    );
    await startSync();
    await createRecord('doseLog', buildDoseLog(other, '2027-01-10 20:00'));
    expect(listStarts()).toContain(TONIGHT);
  });

  test('an event is removed when all of its doses are logged', async () => {
    await startSync();
    await createRecord('doseLog', buildDoseLog(medication, '2027-01-10 20:00'));
    expect(listStarts()).not.toContain(TONIGHT);
  });

  test('a hold removes the events inside it', async () => {
    await startSync();
    await createRecord('medicationHold', {
      medicationId: medication.id,
      startsAt: parseLocalTime('2027-01-11 00:00'),
      endsAt: null,
    });
    expect(listStarts()).toEqual([TONIGHT]);
  });

  test('a hospital stay removes the events inside it', async () => {
    await startSync();
    await createRecord('hospitalStay', {
      startsAt: parseLocalTime('2027-01-11 00:00'),
      endsAt: null,
      note: null,
    });
    expect(listStarts()).toEqual([TONIGHT]);
  });

  test('a title states both amounts while a schedule has two versions', async () => {
    addTwoVersionMedication(family, { times: ['19:00'] });
    await startSync();
    await phone.services.settings.updateSettings({ showMedicationNames: true });
    await flushPromises();
    expect(getEvents()[0].title).toBe('Sam: Methotrexate 5 mg or 7.5 mg');
  });

  test('a stop removes every upcoming event', async () => {
    await startSync();
    family.api.updateRecord({
      ...medication,
      fields: { active: false, stoppedAt: TEST_NOW },
    });
    await pullChanges(phone);
    expect(getEvents()).toEqual([]);
  });

  test('an unlogged dose keeps its event for one day', async () => {
    await startSync();
    family.clock.setNow(parseLocalTime('2027-01-11 19:00'));
    await flushPromises();
    expect(listStarts()).toContain(TONIGHT);
  });

  test('the event of an unlogged dose is removed after one day', async () => {
    await startSync();
    family.clock.setNow(parseLocalTime('2027-01-11 21:00'));
    await flushPromises();
    expect(listStarts()).not.toContain(TONIGHT);
  });

  test('after a week the window has rolled forward and holds no stale dose', async () => {
    await startSync();
    await advanceMinutes(7 * MINUTES_PER_DAY);
    // 14 upcoming dose times, and the two unlogged ones of the past 24 hours.
    expect(getEvents()).toHaveLength(16);
    expect(listStarts()[0]).toBe(parseLocalTime('2027-01-16 20:00'));
    expect(listStarts().at(-1)).toBe(parseLocalTime('2027-01-24 08:00'));
  });

  test('the summary counts the upcoming events', async () => {
    family.addRecord('appointment', buildAppointment());
    await startSync();
    expect(selectCalendarState(phone.store.getState())).toMatchObject({
      summary: {
        calendar: { title: 'Personal' },
        appointmentCount: 1,
        doseTimeCount: 14,
      },
      syncedAt: TEST_NOW,
    });
  });
});
