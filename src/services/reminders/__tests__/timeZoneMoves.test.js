import { pullChanges } from '../../../../dev/testing/carePlans';
import { createReminderScenario } from '../../../../dev/testing/createReminderScenario';
import { createTestPhone } from '../../../../dev/testing/createTestPhone';
import {
  buildMedication,
  parseLocalTime,
} from '../../../../dev/testing/doseFixtures';
import { arrangeHomeDoses } from '../../../domain/doses/homeDoses';
import { getDayPeriod } from '../../../domain/medications/holds';
import { selectRecord } from '../../../store/selectors';
import { selectDoses } from '../../../store/selectors/doseSelectors';

const LATE_TITLE = 'Sam: 1 dose not logged yet';

let scenario;
let medication;

async function changeTimeZone(timeZone, phone = scenario.getPhone()) {
  const { patientId } = scenario;
  const state = phone.store.getState();
  const patient = selectRecord(state, patientId, 'patient', patientId);
  await phone.services.patients.updatePatient(patient, { timeZone });
  await pullChanges(phone);
}

function listDoses(fromDate, toDate = fromDate) {
  const { patientId, clock } = scenario;
  const state = scenario.getPhone().store.getState();
  return selectDoses(state, patientId, fromDate, toDate, clock.getNow());
}

const listStatuses = (...dates) =>
  listDoses(...dates).map(({ status }) => status);

const addHold = period =>
  scenario.addSyncedRecord('medicationHold', {
    medicationId: medication.id,
    ...period,
  });

// It is Sunday, 10:30 AM in New York, and the daily dose is at 2:00 PM.
beforeEach(async () => {
  scenario = await createReminderScenario();
  await scenario.setLocalTime('2027-01-10 10:30');
  medication = await scenario.addSyncedRecord(
    'medication',
    buildMedication('Mercaptopurine', {
      times: ['14:00'],
      startDate: '2027-01-10',
    }),
  );
});

test.each(['Europe/London', 'Atlantic/Azores', 'Pacific/Auckland'])(
  'a dose that %s moves into the past gets its late reminder at once',
  async timeZone => {
    await changeTimeZone(timeZone);
    expect(scenario.listDisplayedTitles()).toEqual([LATE_TITLE]);
  },
);

test("another caregiver's phone reminds when it pulls the change", async () => {
  const luisPhone = await createTestPhone(scenario, { user: scenario.luis });
  await changeTimeZone('Europe/London', luisPhone);
  await scenario.pull();
  expect(scenario.listDisplayedTitles()).toEqual([LATE_TITLE]);
});

test('a dose that moves to the former time of another dose gets its late reminder at once', async () => {
  await scenario.addSyncedRecord(
    'medication',
    buildMedication('Ondansetron', {
      times: ['10:00'],
      startDate: '2027-01-10',
    }),
  );
  await changeTimeZone('Atlantic/Azores');
  expect(scenario.listDisplayedTitles()).toEqual([LATE_TITLE]);
});

test('a change to the west displays no reminder', async () => {
  await changeTimeZone('America/Los_Angeles');
  expect(scenario.getDisplayed()).toEqual([]);
});

test('a dose that moves to yesterday stays among the groups on Home', async () => {
  await changeTimeZone('Pacific/Auckland');
  const { openGroups } = arrangeHomeDoses(listDoses('2027-01-10'), {
    today: '2027-01-11',
    now: scenario.clock.getNow(),
  });
  expect(openGroups).toHaveLength(1);
});

test('a stopped dose does not return by moving before the stop', async () => {
  const fields = {
    active: false,
    stoppedAt: parseLocalTime('2027-01-10 10:00'),
  };
  scenario.api.updateRecord({ ...medication, fields });
  await scenario.pull();
  await changeTimeZone('Europe/London');
  expect(listStatuses('2027-01-10')).toEqual([]);
});

test('a held dose does not leave its hold by moving before it', async () => {
  await addHold({ startsAt: parseLocalTime('2027-01-10 10:00') });
  await changeTimeZone('Europe/London');
  expect(listStatuses('2027-01-10')).toEqual(['held']);
});

test.each([
  ['2027-01-10', ['held', 'due', 'due']],
  ['2027-01-11', ['late', 'held', 'due']],
])('a whole-day hold of %s keeps its day', async (date, expectedStatuses) => {
  await addHold(getDayPeriod(date, 'America/New_York'));
  await changeTimeZone('Pacific/Auckland');
  expect(listStatuses('2027-01-10', '2027-01-12')).toEqual(expectedStatuses);
});

test('a timed hold keeps its instants', async () => {
  const hold = await addHold({
    startsAt: parseLocalTime('2027-01-11 09:00'),
    endsAt: parseLocalTime('2027-01-12 00:00'),
  });
  await changeTimeZone('Europe/London');
  expect(scenario.api.getRecords(scenario.patientId, 'medicationHold')).toEqual(
    [hold],
  );
});
