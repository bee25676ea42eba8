import { START_TIME, createEmail, test } from '../playwright/fixtures.js';
import { openFromMore } from '../playwright/teamScreens.js';
import { capture } from './capture.js';

test('summary', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openFromMore(phone, 'Summary');
  await capture(phone, 'summary', { hasVariants: true });
  await phone.page.getByRole('button', { name: /^Ondansetron/ }).click();
  await capture(phone, 'summary-whole', { height: 4600 });

  await phone.setOnline(false);
  await phone.createRecord('sideEffect', {
    kind: 'fever',
    severity: 2,
    temperatureC: 38.4,
    at: START_TIME,
  });
  await capture(phone, 'summary-offline-fever');

  await phone.call('adapters.pdfRenderer.failNextCall', 'renderPdf');
  await phone.page.getByRole('button', { name: 'Export PDF' }).click();
  await capture(phone, 'summary-export-failed', { hasVariants: true });
});

test('summary during a hospital stay', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.createRecord('hospitalStay', {
    startsAt: START_TIME,
    endsAt: null,
    note: 'Fever, ward 4',
  });
  await openFromMore(phone, 'Summary');
  await phone
    .getText(/^In hospital since Jan/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture(phone, 'summary-hospital-stay', { hasVariants: true });
});

test('summary of a new patient', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(createEmail('dana'), 'Dana');
  await phone.createPatient({
    name: 'Maximiliana Featherstonehaugh-Cholmondeley',
  });
  await phone.openPatient('Maximiliana');
  await openFromMore(phone, 'Summary');
  await capture(phone, 'summary-empty', { hasVariants: true });
});

test('resources', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openFromMore(phone, 'Resources');
  await capture(phone, 'resources', { hasVariants: true });

  await phone.press('Back');
  await phone.setOnline(false);
  await openFromMore(phone, 'Resources');
  await capture(phone, 'resources-offline');
});

test('resources before the first load', async ({ openPhone, demoFamily }) => {
  const phone = await openPhone();
  await phone.page.route('**/api/resources', () => {});
  await phone.signIn(demoFamily.logins[0].email);
  await phone.openPatient('Sam');
  await openFromMore(phone, 'Resources');
  await capture(phone, 'resources-loading');

  await phone.press('Back');
  await phone.setOnline(false);
  await openFromMore(phone, 'Resources');
  await capture(phone, 'resources-failed');
});

test('weight', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.openTab('More');
  await phone.press('Edit details');
  await phone.fill('Weight (optional)', '72,4');
  await capture(phone, 'patient-form-weight', { hasVariants: true });
});
