import { createEmail, expect, test } from '../playwright/fixtures.js';
import { capture } from './capture.js';

const MORNING_GIVEN = 'Given: Dexamethasone 3 mg, 8:00 AM';
const VARIANTS = { hasVariants: true };

const closeSheet = phone => phone.getButton('Close').last().click();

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
  await phone.press(/^Dexamethasone.*Late/);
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
  await dana.press('Skipped: Dexamethasone 3 mg, 8:00 AM');
  await dana.press(/^Dexamethasone.*Skipped by/);
  await capture(dana, 'dose-detail-skipped');
  await closeSheet(dana);
  await dana.press(/^Log a dose/);
  await dana.press(/^Ondansetron.*just now/);
  await capture(dana, 'dose-detail-as-needed');
  const { id: patientId } = await dana.select('selectCurrentPatient');
  const [{ id: doseLogId }] = await dana.select(
    'selectLatestRecords',
    patientId,
    'doseLog',
    1,
  );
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
  await dana.press(/^Log a dose/);
  await luis.advanceMinutes(8);
  await luis.press(/^Log a dose/);
  await luis.setOnline(true);
  await expect(luis.getButton(/^We’ve checked/)).toBeEnabled();
  await luis
    .getText(/^Two people logged/)
    .first()
    .scrollIntoViewIfNeeded();
  await capture(luis, 'home-close-logs', { ...VARIANTS, height: 1100 });
});

test('a drug with two entries', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  const { schedules } = await findMedication(phone, 'Ondansetron');
  await phone.press(/^Log a dose/);
  await phone.createRecord('medication', {
    name: 'Zofran',
    route: 'oral',
    asNeeded: true,
    active: true,
    schedules,
  });
  await phone.getText(/^Dana gave Ondansetron/).scrollIntoViewIfNeeded();
  await capture(phone, 'home-other-entry');
});

test('a lost schedule edit', async ({ openDemoPhone }) => {
  const dana = await openDemoPhone('Dana');
  const luis = await openDemoPhone('Luis');
  const medication = await findMedication(luis, 'Dexamethasone');
  await luis.setOnline(false);
  await changeAmount(luis, medication, 2);
  await changeAmount(dana, medication, 2.5);
  await dana.syncNow();
  await luis.setOnline(true);
  await luis.getText('Updated by another caregiver.').first().waitFor();
  await capture(luis, 'dose-card-conflict', { ...VARIANTS, height: 1700 });
  await luis.press(/^Dexamethasone.*Late/);
  await capture(luis, 'dose-detail-conflict', VARIANTS);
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
