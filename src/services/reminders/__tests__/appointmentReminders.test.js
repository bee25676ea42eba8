import {
  buildAppointment,
  buildHandover,
} from '../../../../dev/testing/carePlans';
import { createReminderScenario } from '../../../../dev/testing/createReminderScenario';
import { parseLocalTime } from '../../../../dev/testing/doseFixtures';

let scenario;

/** Adds an appointment on Monday at 10:00 AM. */
const addAppointment = fields =>
  scenario.addSyncedRecord(
    'appointment',
    buildAppointment({ date: '2027-01-11', ...fields }),
  );

beforeEach(async () => {
  scenario = await createReminderScenario();
});

test('reminders come at 6 PM the day before and an hour before, without the title', async () => {
  await addAppointment();
  expect(scenario.getScheduled()).toMatchObject([
    {
      at: parseLocalTime('2027-01-10 18:00'),
      title: 'Sam: appointment tomorrow',
      body: 'Monday at 10:00 AM.',
    },
    {
      at: parseLocalTime('2027-01-11 09:00'),
      title: 'Sam: appointment soon',
      body: 'It starts at 10:00 AM.',
    },
  ]);
});

test('a reminder mentions the note without its text', async () => {
  await addAppointment({ notes: 'No food from midnight' });
  expect(scenario.getScheduled()[0].body).toBe(
    'Monday at 10:00 AM. It has a note to read.',
  );
});

test("a press opens the appointment's sheet", async () => {
  const { id } = await addAppointment();
  await scenario.setLocalTime('2027-01-10 18:00');
  expect(await scenario.pressDisplayed()).toEqual({
    patientId: scenario.patientId,
    route: { name: 'AppointmentDetail', params: { appointmentId: id } },
  });
});

test.each([
  ['2027-01-10 21:00', ['Sam: appointment tomorrow']],
  ['2027-01-11 07:00', []],
  ['2027-01-11 09:40', ['Sam: appointment soon']],
  ['2027-01-11 10:10', []],
])('one added at %s displays %j at once', async (time, expectedTitles) => {
  await scenario.setLocalTime(time);
  await addAppointment();
  expect(scenario.listDisplayedTitles()).toEqual(expectedTitles);
});

test.each([
  ['scheduled', '2027-01-11 07:00'],
  ['displayed at once', '2027-01-11 09:20'],
])(
  'a dismissed reminder that was %s does not return after a restart',
  async (_, time) => {
    await scenario.setLocalTime(time);
    await addAppointment();
    await scenario.setLocalTime('2027-01-11 09:30');
    await scenario.pressDisplayed();
    await scenario.restart();
    expect(scenario.getDisplayed()).toEqual([]);
  },
);

test('a note that is added after 6 PM reminds again', async () => {
  const appointment = await addAppointment();
  await scenario.setLocalTime('2027-01-10 20:00');
  await scenario.pressDisplayed();
  scenario.api.updateRecord({ ...appointment, fields: { notes: 'No food' } });
  await scenario.pull();
  expect(scenario.getDisplayed()[0].body).toMatch('It has a note to read.');
});

test('a handover that ends in the evening postpones the 6 PM reminder to its end', async () => {
  await addAppointment();
  await scenario.addSyncedRecord(
    'handover',
    buildHandover(scenario.luis, '2027-01-10 20:30'),
  );
  expect(scenario.listScheduledTimes()[0]).toBe(
    parseLocalTime('2027-01-10 20:30'),
  );
});

test('a handover that is ended early displays the postponed reminder at once', async () => {
  await addAppointment();
  const handover = await scenario.addSyncedRecord(
    'handover',
    buildHandover(scenario.luis, '2027-01-10 23:00'),
  );
  await scenario.setLocalTime('2027-01-10 19:00');
  const fields = { endsAt: scenario.clock.getNow() };
  scenario.api.updateRecord({ ...handover, fields });
  await scenario.pull();
  expect(scenario.listDisplayedTitles()).toEqual(['Sam: appointment tomorrow']);
});

describe('on the day of the appointment, the 6 PM reminder says "today"', () => {
  beforeEach(() => addAppointment());

  test('after a snooze', async () => {
    await scenario.setLocalTime('2027-01-11 07:00');
    const [{ id }] = scenario.getDisplayed();
    await scenario.localNotifications.snoozeNotification(id);
    expect(scenario.getScheduled()[0].title).toBe('Sam: appointment today');
  });

  test('after a force stop delayed it', async () => {
    scenario.localNotifications.disarmAlarms();
    await scenario.setLocalTime('2027-01-11 07:00');
    await scenario.restart();
    expect(scenario.listDisplayedTitles()).toEqual(['Sam: appointment today']);
  });
});
