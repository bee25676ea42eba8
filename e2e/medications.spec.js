import countBy from 'lodash/countBy.js';
import {
  START_TIME,
  createEmail,
  expect,
  test,
} from '../dev/playwright/fixtures.js';
import {
  addLabelPhoto,
  chooseOption,
  fillSchedule,
  openMedication,
  openMedicationList,
  saveMedication,
} from '../dev/playwright/medicationSteps.js';

const CYCLE_DATES = { start: '2027-01-11', end: '2027-04-04' };
const SYNC_TIMEOUT = { timeout: 20000 };

async function beginMedication(phone, name, schedule) {
  await phone.press('Add a medication');
  await phone.fill('Name', name);
  await fillSchedule(phone, { ...CYCLE_DATES, ...schedule });
}

async function openFamotidine(openDemoPhone, caregiverName) {
  const phone = await openDemoPhone(caregiverName);
  await openMedicationList(phone);
  await openMedication(phone, 'Famotidine');
  return phone;
}

test('the 84-day regimen entered through the screens yields 84, 12, 30 and 48 doses on another device', async ({
  openPhone,
}) => {
  test.slow();
  const email = createEmail('dana');
  const phone = await openPhone();
  await phone.signIn(email, 'Dana');
  const patientId = await phone.createPatient();
  await phone.openPatient('Sam');
  await openMedicationList(phone);

  await beginMedication(phone, '6-mp', {
    dose: '1',
    unit: 'tablets',
    frequency: 'Daily',
    times: ['20:00'],
  });
  await phone.page.getByRole('button', { name: /^Mercaptopurine/ }).click();
  await phone.press('Add a different amount');
  await chooseOption(phone, 'On other days');
  await phone.page
    .getByRole('group', { name: 'Schedule 2' })
    .getByRole('textbox', { name: 'Dose' })
    .fill('1.5');
  await saveMedication(phone);

  await beginMedication(phone, 'Methotrexate', {
    dose: '15',
    unit: 'mg',
    frequency: 'Some days',
    weekdays: ['Tuesday'],
    times: ['20:00'],
  });
  await saveMedication(phone);

  await beginMedication(phone, 'Dexamethasone', {
    dose: '3',
    unit: 'mg',
    frequency: 'Cycle',
    cycle: {
      activeDayCount: '5',
      cycleDayCount: '28',
      anchorDate: CYCLE_DATES.start,
    },
    times: ['08:00', '20:00'],
  });
  await saveMedication(phone);

  await beginMedication(phone, 'Bactrim', {
    dose: '10',
    unit: 'mL',
    frequency: 'Some days',
    weekdays: ['Saturday', 'Sunday'],
    times: ['08:00', '20:00'],
  });
  await saveMedication(phone);

  await phone.syncNow();

  const otherPhone = await openPhone();
  await otherPhone.signIn(email);
  const doses = await otherPhone.select(
    'selectDoses',
    patientId,
    '2027-01-01',
    '2027-12-31',
    START_TIME,
  );
  expect(
    countBy(
      doses,
      dose => `${dose.medicationName} ${dose.doseAmount} ${dose.status}`,
    ),
  ).toEqual({
    'Mercaptopurine 1 due': 60,
    'Mercaptopurine 1.5 due': 24,
    'Methotrexate 15 due': 12,
    'Dexamethasone 3 due': 30,
    'Bactrim 10 due': 48,
  });
});

test('a skipped day is a planned hold on a second device', async ({
  openDemoPhone,
}) => {
  const dana = await openFamotidine(openDemoPhone, 'Dana');
  await dana.press('Skip a day');
  await chooseOption(dana, 'Tomorrow');

  const luis = await openFamotidine(openDemoPhone, 'Luis');
  await expect(luis.getText(/Tomorrow, all day/)).toBeVisible(SYNC_TIMEOUT);
});

test('a photo added offline reaches a second device after a restart', async ({
  openDemoPhone,
}) => {
  const dana = await openFamotidine(openDemoPhone, 'Dana');
  await dana.setOnline(false);
  await addLabelPhoto(dana, 'FAMOTIDINE');
  await dana.getButton('Open photo 1, Waiting to send').waitFor();
  await dana.restart();
  await dana.setOnline(true);

  const luis = await openFamotidine(openDemoPhone, 'Luis');
  await expect(luis.getButton('Open photo 1')).toBeVisible(SYNC_TIMEOUT);
});

test('a downloaded photo opens offline at 1600 pixels', async ({
  openDemoPhone,
}) => {
  const dana = await openFamotidine(openDemoPhone, 'Dana');
  await addLabelPhoto(dana, 'FAMOTIDINE');
  const luis = await openFamotidine(openDemoPhone, 'Luis');
  await luis.getButton('Open photo 1').waitFor(SYNC_TIMEOUT);
  await luis.setOnline(false);

  await luis.press('Open photo 1');

  const image = luis.page.getByAltText('Famotidine, Photo 1 of 1');
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
});

test('a double tap zooms a photo in the viewer', async ({ openDemoPhone }) => {
  const phone = await openFamotidine(openDemoPhone, 'Dana');
  await addLabelPhoto(phone, 'FAMOTIDINE');
  await phone.page.getByRole('button', { name: /^Open photo 1/ }).click();
  await phone.getButton('Zoom in').waitFor();
  const { width, height } = phone.page.viewportSize();
  await phone.page.mouse.dblclick(width / 2, height / 2);
  await expect(phone.getButton('Zoom out')).toBeVisible();
});

test('an edit that defers new times reaches a second device', async ({
  openDemoPhone,
}) => {
  const dana = await openFamotidine(openDemoPhone, 'Dana');
  await dana.press('Edit');
  await dana.fill('Dose', '20');
  await dana.pickTime('Change 7:30 AM', '10:00');
  await saveMedication(dana);

  const luis = await openFamotidine(openDemoPhone, 'Luis');
  await expect(luis.getText('Every day at 10:00 AM')).toBeVisible(SYNC_TIMEOUT);
  await expect(luis.getText('From Jan 11')).toBeVisible();
});
