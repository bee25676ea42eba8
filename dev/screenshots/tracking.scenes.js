import {
  START_TIME,
  createEmail,
  expect,
  test,
} from '../playwright/fixtures.js';
import { capture } from './capture.js';

const LONG_NOTE =
  'Woke at three and could not keep water down until the morning. Wanted the blue bowl and the blanket from Grandma. 吐き気がひどい <b>again</b>';

async function openSegment(phone, name) {
  await phone.openTab('Track');
  await phone.choose(name);
}

async function openEmptyPatient(openPhone) {
  const phone = await openPhone();
  await phone.signIn(createEmail('rosa'), 'Rosa');
  await phone.createPatient({ name: 'Noor' });
  await phone.openPatient('Noor');
  return phone;
}

test('Track lists', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openSegment(phone, 'Mood');
  await capture(phone, 'track-moods', { hasVariants: true });
  await phone.choose('Side effects');
  await capture(phone, 'track-side-effects', { hasVariants: true });
  await phone.choose('Blood counts');
  await capture(phone, 'track-blood-counts', { hasVariants: true });

  await phone.page
    .getByRole('button', { name: /^Edit or delete/ })
    .first()
    .click();
  await capture(phone, 'track-entry-menu');
  await phone.press('Delete');
  await expect(phone.getText('Delete these counts?')).toBeVisible();
  await capture(phone, 'track-entry-delete');
  await phone.press('Cancel');
  await phone.page
    .getByRole('button', { name: /Added by/ })
    .first()
    .click();
  await capture(phone, 'blood-count-form-edit');
});

test('Track and Reports without entries', async ({ openPhone }) => {
  const phone = await openEmptyPatient(openPhone);
  await openSegment(phone, 'Mood');
  await capture(phone, 'track-moods-empty', { hasVariants: true });
  await phone.choose('Side effects');
  await capture(phone, 'track-side-effects-empty');
  await phone.choose('Blood counts');
  await capture(phone, 'track-blood-counts-empty');
  await phone.openTab('Reports');
  await capture(phone, 'reports-empty', { hasVariants: true });
  for (const [drawnAt, anc] of [
    ['2027-01-02', 0.9],
    ['2027-01-09', 0],
  ]) {
    await phone.createRecord('bloodCount', { drawnAt, anc });
  }
  await capture(phone, 'reports-one-trend');
  await phone.openTab('Track');
  await capture(phone, 'track-blood-counts-partial');
});

test('Log shortcut and mood sheet', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.press('Log');
  await capture(phone, 'home-log-shortcut', { hasVariants: true });
  await phone.page.getByRole('button', { name: /^Mood/ }).click();
  await phone.press('Save mood');
  await capture(phone, 'mood-form-invalid');
  await phone.choose('Good');
  await phone.fill('Note (optional)', 'Built a blanket fort and ate lunch');
  await capture(phone, 'mood-form', { hasVariants: true });
  await phone.page.getByRole('button', { name: /change the time/ }).click();
  await capture(phone, 'mood-form-time');

  await phone.setOnline(false);
  await phone.fill('Note (optional)', LONG_NOTE);
  await phone.press('Save mood');
  await phone.openTab('Track');
  await capture(phone, 'track-moods-pending');
});

test('side effect form and fever banner', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openSegment(phone, 'Side effects');
  await phone.press('Add side effect');
  await phone.fill('Temperature (optional)', '50');
  await phone.press('Save side effect');
  await capture(phone, 'side-effect-form-invalid');
  await phone.choose('Fever');
  await phone.choose('Moderate');
  await phone.fill('Temperature (optional)', '99.8');
  await capture(phone, 'side-effect-form-below-threshold');
  await phone.fill('Temperature (optional)', '101.1');
  await capture(phone, 'side-effect-form', { hasVariants: true });

  await phone.setOnline(false);
  await phone.press('Save side effect');
  await capture(phone, 'fever-banner-pending', { hasVariants: true });
  await phone.setOnline(true);
  await phone.createRecord('sideEffect', {
    kind: 'vomiting',
    severity: 4,
    temperatureC: 39.3,
    note: LONG_NOTE,
    at: START_TIME.replace('T14', 'T08'),
  });
  await phone.openTab('Home');
  await expect(phone.getText(/^Alert sent/).first()).toBeVisible();
  await capture(phone, 'fever-banner-sent', { hasVariants: true });
  await phone.page.getByRole('button', { name: /switch child$/i }).click();
  await phone.page.getByRole('button', { name: /^Mateo/ }).click();
  await phone.getButton('Switch to Sam').waitFor();
  await capture(phone, 'fever-banner-other-patient', { hasVariants: true });
});

test('temperature form and a night of readings', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  for (const [time, temperatureC] of [
    ['08:45', 37.3],
    ['10:10', 37.6],
    ['11:40', 37.9],
    ['13:05', 38.7],
  ]) {
    await phone.createRecord('sideEffect', {
      kind: 'fever',
      temperatureC,
      at: `2027-01-10T${time}:00.000Z`,
    });
  }
  await phone.press('New reading');
  await phone.press('Save temperature');
  await capture(phone, 'temperature-form-invalid');
  await phone.fill('Temperature', '101.1');
  await capture(phone, 'temperature-form', { hasVariants: true });
  await phone.press('Save temperature');
  await capture(phone, 'fever-banner-readings', { hasVariants: true });
  await phone.press('Summary');
  await capture(phone, 'summary-fever', { hasVariants: true });
  await phone.press('Back');
  await phone.openTab('Reports');
  await phone.choose('7 days');
  await capture(phone, 'reports-fever', { hasVariants: true, height: 2400 });
  await openSegment(phone, 'Side effects');
  await capture(phone, 'track-temperatures', { height: 1400 });
});

test('blood count bounds and neutrophil questions', async ({
  openDemoPhone,
}) => {
  const phone = await openDemoPhone();
  await openSegment(phone, 'Blood counts');
  await phone.press('Add counts');
  await phone.fill('WBC', '3.4');
  await phone.fill('Neutrophils as a percentage', '1.8');
  await phone.press('Save counts');
  await capture(phone, 'blood-count-neutrophil-question', {
    hasVariants: true,
  });
  await phone.page.getByRole('button', { name: /^A count/ }).click();
  await phone.press('Add counts');
  await phone.fill('WBC', '0.9');
  await phone.fill('Neutrophils as a percentage', '10');
  await phone.fill('Neutrophils as a count (ANC)', '0.9');
  await phone.press('Save counts');
  await capture(phone, 'blood-count-two-ancs');
  await phone.press('Check the numbers');
  await phone.fill('Neutrophils as a count (ANC)', '<0.1');
  await phone.fill('Platelets', '<5');
  await capture(phone, 'blood-count-form-bounds', { hasVariants: true });
  await phone.press('Save counts');
  await capture(phone, 'track-blood-counts-bounds');
});

test('blood count form and its questions', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openSegment(phone, 'Blood counts');
  await phone.press('Add counts');
  await phone.press('Save counts');
  await capture(phone, 'blood-count-form-empty');
  await phone.fill('WBC', '1.2');
  await phone.fill('Neutrophils as a percentage', '30');
  await phone.fill('Hemoglobin', '9.4');
  await phone.fill('Platelets', '142,000');
  await phone.press('Save counts');
  await capture(phone, 'blood-count-form-ambiguous');
  await phone.fill('Platelets', '142000');
  await capture(phone, 'blood-count-form', { hasVariants: true });

  await phone.fill('Neutrophils as a count (ANC)', '3.6');
  await phone.press('Save counts');
  await capture(phone, 'blood-count-unit-question', { hasVariants: true });
  await phone.page.getByRole('button', { name: /^142,000 per µL/ }).click();
  await expect(phone.getText('ANC is higher than WBC')).toBeVisible();
  await capture(phone, 'blood-count-anc-question');
  await phone.press('Check the numbers');
  await phone.fill('Neutrophils as a count (ANC)', '');
  await phone.press('Save counts');
  await capture(phone, 'track-blood-counts-per-microliter', {
    hasVariants: true,
  });
});

test('Reports', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.openTab('Reports');
  await capture(phone, 'reports', { hasVariants: true });
  await phone.choose('90 days');
  await capture(phone, 'reports-90-days', { hasVariants: true, height: 3000 });
  await phone.choose('7 days');
  await phone.press('Show values: Mood');
  await capture(phone, 'reports-7-days', { height: 2000 });
});
