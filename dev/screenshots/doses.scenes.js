import { createEmail, expect, test } from '../playwright/fixtures.js';
import { capture } from './capture.js';

const MORNING_GIVEN = 'Given: Dexamethasone 3 mg, 8:00 AM';
const AS_NEEDED_LOG = /^Log a dose: Ondansetron/;
const VARIANTS = { hasVariants: true };

const closeSheet = phone => phone.getButton('Close').last().click();

const openLateDose = phone =>
  phone
    .getButton(/^Dexamethasone.*Day 2 of 5/)
    .first()
    .click();

async function showAlert(phone) {
  await expect(phone.getButton(/^We’ve checked/)).toBeEnabled();
  await phone.getButton(/^We’ve checked/).scrollIntoViewIfNeeded();
}

async function findMedication(phone, name) {
  const { id } = await phone.select('selectCurrentPatient');
  const medications = await phone.select('selectRecords', id, 'medication');
  return medications.find(medication => medication.name === name);
}

function changeAmount(phone, medication, doseAmount) {
  return phone.call('services.records.updateRecord', {
    entityType: 'medication',
    record: medication,
    fields: {
      schedules: medication.schedules.map(item => ({ ...item, doseAmount })),
    },
  });
}

test('home', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await capture(phone, 'home', VARIANTS);
  await capture(phone, 'home-whole', { ...VARIANTS, height: 2100 });
  await phone.press(MORNING_GIVEN);
  await expect(phone.getButton(/^Given: /).first()).toBeEnabled();
  await capture(phone, 'home-logged');
  await phone.press('Given: Dexamethasone 3 mg, 8:00 PM');
  await capture(phone, 'dose-confirmation', VARIANTS);
});

test('home offline, on hold and in another time zone', async ({
  openDemoPhone,
}) => {
  const phone = await openDemoPhone('Luis', { timeZone: 'Europe/London' });
  await phone.setOnline(false);
  for (const name of ['Mercaptopurine', 'Ondansetron']) {
    await phone.createRecord('medicationHold', {
      medicationId: (await findMedication(phone, name)).id,
      startsAt: '2027-01-10T14:00:00.000Z',
      note: 'Until the next counts.',
    });
  }
  await phone.advanceMinutes(25);
  await phone.press(MORNING_GIVEN);
  await expect(phone.getButton(/^Given: /).first()).toBeEnabled();
  await capture(phone, 'home-offline', { height: 1700 });
  await phone.press(/^Mercaptopurine.*On hold/);
  await capture(phone, 'dose-detail-held');
});

test('empty and long text', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(createEmail('dana'), 'Dana');
  await phone.createPatient({
    name: 'Maximiliana Featherstonehaugh-Okonkwo',
    diagnosis: 'High-risk B-cell acute lymphoblastic leukemia',
    allergies: ['penicillin', 'pegaspargase', 'adhesive dressings', 'latex'],
  });
  await phone.openPatient('Maximiliana');
  await capture(phone, 'home-empty', VARIANTS);
  await phone.openTab('Schedule');
  await capture(phone, 'schedule-empty', VARIANTS);
  await phone.press('Add an appointment');
  await phone.pickTime('Ends, time', '09:00');
  await phone.press('Save appointment');
  await capture(phone, 'appointment-form-invalid');
  await phone.fill('Title', 'Lumbar puncture with intrathecal methotrexate');
  await phone.pickDate('Ends, date', '2027-01-11');
  await phone.setOnline(false);
  await phone.press('Save appointment');
  await capture(phone, 'schedule-pending');
  await phone.openTab('Home');
  await capture(phone, 'home-no-medications');
});

test('dose sheets', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openLateDose(phone);
  await capture(phone, 'dose-detail-late', VARIANTS);
  await phone.press(/^Given at another time/);
  await capture(phone, 'dose-log-form', VARIANTS);
  await phone.choose('Vomited');
  await phone.fill('Note (optional)', 'Came back up after ten minutes.');
  await phone.press('Log as given');
  await phone.press(/^Dexamethasone.*Vomited/);
  await capture(phone, 'dose-detail-given', VARIANTS);
  await phone.press(/^It was given again/);
  await phone.press('Log as given');
  await capture(phone, 'dose-repeat-form-invalid');
  await phone.choose('The care team ordered it');
  await phone.press('Log as given');
  await phone.press(/^Dexamethasone.*Given twice/);
  await capture(phone, 'dose-detail-repeated');
  await phone
    .getButton(/^Options: /)
    .last()
    .click();
  await capture(phone, 'dose-log-options');
  await phone.press(/Remove this log/);
  await expect(phone.getButton('Remove log')).toBeVisible();
  await capture(phone, 'dose-log-removal');
});

test('skipped and as-needed doses', async ({ openDemoPhone }) => {
  const dana = await openDemoPhone('Dana');
  await openLateDose(dana);
  await dana.press(/^Skipped, with a reason/);
  await dana.fill('Reason (optional)', 'Nothing by mouth before the scan.');
  await capture(dana, 'dose-skip-form');
  await dana.press('Log as skipped');
  await dana.press(/^Dexamethasone.*Skipped by/);
  await capture(dana, 'dose-detail-skipped');
  await closeSheet(dana);
  await dana.press(/^Log a dose: Lidocaine/);
  await dana.press(/^Lidocaine.*by Dana/);
  await capture(dana, 'dose-detail-as-needed');
  const { id: patientId } = await dana.select('selectCurrentPatient');
  const doseLogs = await dana.select('selectRecords', patientId, 'doseLog');
  const { id: doseLogId } = doseLogs.findLast(log => !log.scheduledTime);
  await dana.call('services.doses.removeLog', { patientId, doseLogId });
  await capture(dana, 'dose-detail-removed');
});

test('duplicate dose', async ({ openDemoPhone }) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  await luis.setOnline(false);
  await dana.press(MORNING_GIVEN);
  await luis.advanceMinutes(8);
  await luis.press(MORNING_GIVEN);
  await luis.advanceMinutes(10);
  await luis.setOnline(true);
  await expect(luis.getButton('It was given once')).toBeEnabled();
  await capture(luis, 'duplicate-dose', VARIANTS);
  await closeSheet(luis);
  await capture(luis, 'home-duplicate');
  await luis.press(/^Check it now/);
  await luis.press('It was given twice');
  await expect(luis.getButton('Done')).toBeEnabled();
  await capture(luis, 'duplicate-dose-answered');
});

test('close logs', async ({ openDemoPhone }) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  await luis.setOnline(false);
  await dana.press(AS_NEEDED_LOG);
  await dana.press(AS_NEEDED_LOG);
  await capture(dana, 'dose-confirmation-as-needed', VARIANTS);
  await dana.press('Log as given');
  await luis.advanceMinutes(8);
  await luis.press(AS_NEEDED_LOG);
  await luis.setOnline(true);
  await showAlert(luis);
  await capture(luis, 'home-close-logs', VARIANTS);
});

test('a dose during a hold', async ({ openDemoPhone }) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  await luis.setOnline(false);
  await dana.createRecord('medicationHold', {
    medicationId: (await findMedication(dana, 'Dexamethasone')).id,
    startsAt: '2027-01-10T14:00:00.000Z',
    note: 'The clinic called about the blood pressure.',
  });
  await dana.getButton(MORNING_GIVEN).scrollIntoViewIfNeeded();
  await capture(dana, 'dose-row-held', VARIANTS);
  await dana.press(MORNING_GIVEN);
  await capture(dana, 'dose-confirmation-held');
  await luis.press(MORNING_GIVEN);
  await luis.setOnline(true);
  await showAlert(luis);
  await capture(luis, 'home-given-during-hold', { height: 1500 });
});

test('a very late dose', async ({ server, openDemoPhone }) => {
  server.clock.setNow('2027-01-11T00:55:00.000Z');
  const phone = await openDemoPhone();
  await phone.press(/^8:00 AM · /);
  await phone.press(MORNING_GIVEN);
  await capture(phone, 'dose-time-question', VARIANTS);
});

test('a dose on a day without one', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.openTab('Schedule');
  await phone.choose('Medications');
  await phone.press(/^Methotrexate/);
  await capture(phone, 'medication-extra-dose');
  await phone.press('Log a dose');
  await capture(phone, 'extra-dose-form');
  await phone.press('Log as given');
  await capture(phone, 'dose-confirmation-extra', VARIANTS);
});

test('a wrong clock', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.call('adapters.clock.setOffsetMinutes', 1440);
  await phone.syncNow();
  await capture(phone, 'home-wrong-clock', VARIANTS);
  await phone
    .getButton(/^Skipped: /)
    .first()
    .click();
  await capture(phone, 'wrong-clock-refusal');
});

test('a dose with two versions', async ({ openDemoPhone }) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  const medication = await findMedication(luis, 'Dexamethasone');
  await luis.setOnline(false);
  await changeAmount(luis, medication, 2);
  await changeAmount(dana, medication, 2.5);
  await dana.syncNow();
  await luis.setOnline(true);
  await openLateDose(luis);
  await capture(luis, 'dose-detail-versions');
  await luis.press(/^Given at another time/);
  await luis.press('Log as given');
  await capture(luis, 'dose-log-form-versions');
});

test('schedule', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.openTab('Schedule');
  await capture(phone, 'schedule-today');
  await phone.press(/^Mon 11 January/);
  await capture(phone, 'schedule', VARIANTS);
  await phone.press('Add to the schedule');
  await capture(phone, 'schedule-add');
  await closeSheet(phone);
  await phone
    .getButton(/Vincristine and labs/)
    .first()
    .click();
  await phone.press('Edit');
  await capture(phone, 'appointment-form', { ...VARIANTS, height: 1000 });
  await phone.press('Delete appointment');
  await capture(phone, 'appointment-deletion');
  await phone.press('Cancel');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await closeSheet(phone);
  await phone.pickDate('Go to a date', '2026-12-18');
  await capture(phone, 'schedule-past');
});
