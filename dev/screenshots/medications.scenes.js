import { createEmail, expect, test } from '../playwright/fixtures.js';
import {
  addLabelPhoto,
  chooseOption,
  fillSchedule,
  openMedication,
  openMedicationList,
  saveMedication,
} from '../playwright/medicationSteps.js';
import { capture } from './capture.js';

const WITH_VARIANTS = { hasVariants: true };
const PHOTO_URL_PATTERN = '**/photos/*';
const LABEL_TEXT = 'MERCAPTOPURINE\n50 mg tablets\nTake at bedtime';

const closeSheet = phone => phone.getButton('Close').last().click();

async function openDemoMedication(openDemoPhone, name, caregiver) {
  const phone = await openDemoPhone(caregiver);
  await openMedicationList(phone);
  await openMedication(phone, name);
  return phone;
}

async function openEmptyForm(openDemoPhone) {
  const phone = await openDemoPhone();
  await openMedicationList(phone);
  await phone.press('Add a medication');
  return phone;
}

test('list', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openMedicationList(phone);
  await capture(phone, 'medications-list', WITH_VARIANTS);
});

test('list of a new patient', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(createEmail('dana'), 'Dana');
  await phone.createPatient();
  await phone.openPatient('Sam');
  await openMedicationList(phone);
  await capture(phone, 'medications-empty', WITH_VARIANTS);

  await phone.setOnline(false);
  const name = 'Asparaginase Erwinia chrysanthemi (recombinant) 10 mg/0.5 mL';
  await phone.createRecord('medication', {
    name,
    route: 'injection',
    asNeeded: false,
    active: true,
    instructions: 'Keep it in the fridge, and bring it to the clinic. '.repeat(
      4,
    ),
    schedules: [12, 13, 14, 15].map(day => ({
      doseAmount: 125000,
      doseUnit: 'units',
      times: ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'],
      startDate: `2027-01-${day}`,
      endDate: `2027-01-${day}`,
      recurrence: { type: 'daily' },
    })),
  });
  await capture(phone, 'medications-list-long-pending');
  await openMedication(phone, 'Asparaginase');
  await capture(phone, 'medication-long-pending', {
    ...WITH_VARIANTS,
    height: 1300,
  });
});

test('detail', async ({ openDemoPhone }) => {
  const phone = await openDemoMedication(openDemoPhone, 'Mercaptopurine');
  await capture(phone, 'medication-detail', { ...WITH_VARIANTS, height: 1200 });
  await phone.press('Skip a day');
  await capture(phone, 'medication-skip-day');
  await chooseOption(phone, 'Tomorrow');
  await capture(phone, 'medication-planned-hold');
  await phone.press('Stop or delete');
  await capture(phone, 'medication-menu');
  await chooseOption(phone, 'Delete');
  await capture(phone, 'medication-delete');
});

test('hold and stop', async ({ openDemoPhone }) => {
  const phone = await openDemoMedication(openDemoPhone, 'Dexamethasone');
  await phone.press('Stop or delete');
  await chooseOption(phone, 'Stop');
  await capture(phone, 'medication-stop');
  await closeSheet(phone);

  await phone.press('Hold');
  await phone.fill('Note (optional)', 'Dr. Okafor: until the next counts');
  await capture(phone, 'medication-hold-form', WITH_VARIANTS);
  await phone.press('Save hold');
  await capture(phone, 'medication-held', WITH_VARIANTS);
  await phone.press('Resume');
  await capture(phone, 'medication-resume');
  await chooseOption(phone, 'Resume with a different amount');
  await capture(phone, 'medication-resume-form');
  await phone.press('Close');
  await phone.press('Edit hold');
  await capture(phone, 'medication-hold-edit');
  await closeSheet(phone);
  await phone.press('Cancel this hold');
  await capture(phone, 'medication-hold-cancel');
  await phone.press('Keep it');
  await phone.press('Back');
  await capture(phone, 'medications-list-held', { height: 1200 });
});

test('stopped medication', async ({ openDemoPhone }) => {
  const phone = await openDemoMedication(openDemoPhone, 'Gabapentin');
  await capture(phone, 'medication-stopped');
  await phone.press('Restart');
  await capture(phone, 'medication-restart');
});

test('new medication', async ({ openDemoPhone }) => {
  const phone = await openEmptyForm(openDemoPhone);
  await capture(phone, 'medication-form-empty');
  await phone.fill('Dose', '1,200');
  await phone.press('Save medication');
  await capture(phone, 'medication-form-invalid', {
    ...WITH_VARIANTS,
    height: 1200,
  });
  await phone.fill('Name', 'me');
  await capture(phone, 'medication-form-suggestions');
  await phone.press('Methotrexate');
  await fillSchedule(phone, {
    dose: '15',
    unit: 'mg',
    frequency: 'Some days',
    weekdays: ['Tuesday'],
    times: ['20:00'],
  });
  await capture(phone, 'medication-form', WITH_VARIANTS);
  await capture(phone, 'medication-form-whole', {
    ...WITH_VARIANTS,
    height: 1400,
  });

  await phone.choose('Daily');
  await phone.press('Save medication');
  await capture(phone, 'medication-form-same-name');
  await phone.press('Both are intended, save');
  await expect(phone.getText(/more than one day a week/)).toBeVisible();
  await capture(phone, 'medication-form-methotrexate', WITH_VARIANTS);
});

test('discharge medication', async ({ openDemoPhone }) => {
  const phone = await openEmptyForm(openDemoPhone);
  await phone.fill('Name', 'oxicodone');
  await phone.fill('Dose', '2.5');
  await phone.page.getByRole('button', { name: /^Unit/ }).click();
  await capture(phone, 'medication-form-units');
  await chooseOption(phone, 'applications');
  await phone.page.getByRole('button', { name: /^Route/ }).click();
  await chooseOption(phone, 'Feeding tube');
  await phone.press('Twice a day');
  await capture(phone, 'medication-form-next-dose', { height: 1200 });
  await phone.choose('As needed');
  await phone.fill('Time between doses', '6');
  await capture(phone, 'medication-form-limits', {
    ...WITH_VARIANTS,
    height: 1000,
  });
  await phone.press('Save medication');
  await capture(phone, 'medication-form-spelling');
});

test('two versions', async ({ openDemoPhone }) => {
  const dana = await openDemoMedication(openDemoPhone, 'Dexamethasone');
  const luis = await openDemoMedication(openDemoPhone, 'Dexamethasone', 'Luis');
  await luis.setOnline(false);
  await dana.press('Edit');
  await dana.fill('Dose', '2');
  await dana.press('Save medication');
  await chooseOption(dana, 'Including earlier today');
  await luis.advanceMinutes(1);
  await luis.press('Edit');
  await luis.pickTime('Change 8:00 PM', '19:00');
  await saveMedication(luis);
  await luis.setOnline(true);
  await dana.syncNow();
  await capture(dana, 'medication-versions-detail', { height: 1100 });
  await dana.press('Back');
  await capture(dana, 'medication-versions-list');
  await dana.openTab('Home');
  await capture(dana, 'medication-versions-home', { height: 1500 });
  await dana.page
    .getByRole('button', { name: /^Dexamethasone has two/ })
    .click();
  await capture(dana, 'medication-versions', WITH_VARIANTS);
  await dana.page.getByRole('radio', { name: /Dana changed/ }).click();
  await capture(dana, 'medication-versions-selected');
  await dana.press('Keep this version');
  await capture(dana, 'medication-versions-kept');
});

test('taper', async ({ openDemoPhone }) => {
  const phone = await openEmptyForm(openDemoPhone);
  await phone.fill('Name', 'Prednisolone');
  await fillSchedule(phone, {
    dose: '4',
    unit: 'mg',
    frequency: 'Daily',
    times: ['08:00', '20:00'],
    start: '2027-02-01',
    end: '2027-02-03',
  });
  await phone.press('Add a different amount');
  await capture(phone, 'medication-form-add-schedule');
  await chooseOption(phone, 'From a later date');
  await phone.page.getByRole('textbox', { name: 'Dose' }).last().fill('2');
  await capture(phone, 'medication-form-taper', {
    ...WITH_VARIANTS,
    height: 1700,
  });
});

test('edits', async ({ openDemoPhone }) => {
  const phone = await openDemoMedication(openDemoPhone, 'Dexamethasone');
  await phone.press('Edit');
  await phone.fill('Dose', '2.5');
  await capture(phone, 'medication-form-cycle', { height: 1150 });
  await phone.press('Save medication');
  await capture(phone, 'medication-form-earlier-dose');
  await closeSheet(phone);
  await phone.press('Close');
  await phone.press('Discard');
  await phone.press('Back');

  await openMedication(phone, 'Famotidine');
  await phone.press('Edit');
  await phone.pickTime('Change 7:30 AM', '10:00');
  await capture(phone, 'medication-form-new-times', WITH_VARIANTS);
});

test('photos', async ({ openDemoPhone }) => {
  const dana = await openDemoMedication(openDemoPhone, 'Mercaptopurine');
  await addLabelPhoto(dana, LABEL_TEXT);
  await expect(dana.getButton('Open photo 1')).toBeVisible({ timeout: 15000 });
  await dana.page.route(PHOTO_URL_PATTERN, route => route.abort());
  await addLabelPhoto(dana, LABEL_TEXT);
  await expect(dana.getText('Not sent yet')).toBeVisible({ timeout: 15000 });
  await dana.setOnline(false);
  await addLabelPhoto(dana, LABEL_TEXT);
  await capture(dana, 'medication-photos', { ...WITH_VARIANTS, height: 1100 });

  await dana.press('Open photo 1');
  await capture(dana, 'photo-viewer', WITH_VARIANTS);
  await dana.press('Zoom in');
  await capture(dana, 'photo-viewer-zoomed');
  await dana.press('Next photo');
  await capture(dana, 'photo-viewer-failed');
  await dana.press('Close');
  await dana.press('Edit');
  await capture(dana, 'medication-form-photos', { height: 1900 });

  const luis = await openDemoMedication(
    openDemoPhone,
    'Mercaptopurine',
    'Luis',
  );
  await capture(luis, 'medication-photos-awaiting');
  await luis.page.getByRole('button', { name: /^Open photo 2/ }).click();
  await capture(luis, 'photo-viewer-awaiting');
});

test('denied camera permission', async ({ openDemoPhone }) => {
  const phone = await openDemoMedication(openDemoPhone, 'Famotidine');
  await phone.page.evaluate(() => {
    window.goldcrest.adapters.photoPicker.pickPhoto = () =>
      Promise.reject(Object.assign(new Error(), { code: 'permission_denied' }));
  });
  await phone.press('Add a photo');
  await capture(phone, 'photo-source');
  await chooseOption(phone, 'Take a photo');
  await capture(phone, 'photo-permission-denied');
});
