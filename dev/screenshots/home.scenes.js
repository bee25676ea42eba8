import { openEveningPhone } from '../playwright/eveningPhone.js';
import { test } from '../playwright/fixtures.js';
import {
  addLabelPhoto,
  openMedication,
  openMedicationList,
} from '../playwright/medicationSteps.js';
import { capture } from './capture.js';

test('Home at dose time', async ({ server, openPhone }) => {
  const phone = await openEveningPhone({ server, openPhone });
  await capture(phone, 'home-evening', { hasVariants: true });
  await phone.press(/^Log a dose: Ondansetron/);
  await phone.advanceMinutes(100);
  await phone.syncNow();
  await phone.openTab('Home');
  await phone.getButton('Undo').waitFor({ state: 'hidden' });
  await capture(phone, 'home-whole', { hasVariants: true, height: 2200 });
  await phone.getText('Latest').scrollIntoViewIfNeeded();
  await capture(phone, 'home-scrolled', { hasVariants: true });
});

test('Home offline, with long text and unsent logs', async ({
  server,
  openPhone,
}) => {
  const phone = await openEveningPhone({ server, openPhone });
  await phone.createRecord('medication', {
    name: 'Amoxicillin-clavulanate extra strength oral suspension',
    route: 'feedingTube',
    instructions: 'Keep it in the fridge and shake it well. '.repeat(6).trim(),
    schedules: [
      {
        doseAmount: 1250.75,
        doseUnit: 'mg',
        times: ['20:00'],
        startDate: '2027-01-10',
        recurrence: { type: 'daily' },
      },
    ],
  });
  await phone.syncNow();
  await phone.setOnline(false);
  await phone.advanceMinutes(5);
  await phone.press(/^Given: Mercaptopurine/);
  await phone.getButton('Undo').waitFor();
  await capture(phone, 'home-offline-long', {
    hasVariants: true,
    height: 1300,
  });
});

test('Home with everything logged', async ({ server, openPhone }) => {
  const phone = await openEveningPhone({ server, openPhone });
  await phone.press(/^Log all 3/);
  await phone.getText('8:00 PM · 3 given').waitFor();
  await capture(phone, 'home-logged');
  await phone.press(/^8:00.PM · 3 given/);
  await capture(phone, 'home-group-expanded');
});

test('earlier doses that were not logged', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.press(/^1 earlier dose not logged/);
  await capture(phone, 'unlogged-doses', { hasVariants: true });
  await phone.press(/^Skipped: Mercaptopurine/);
  await capture(phone, 'unlogged-doses-empty');
});

test('the agenda and the medication list', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.openTab('Schedule');
  await capture(phone, 'agenda-groups', { hasVariants: true });
  await openMedicationList(phone);
  await capture(phone, 'medication-icons');
});

test('a photo as the medication’s icon', async ({ server, openPhone }) => {
  const phone = await openEveningPhone({ server, openPhone });
  await openMedicationList(phone);
  await openMedication(phone, 'Mercaptopurine');
  await addLabelPhoto(phone, 'MERCAPTOPURINE\n50 mg tablets');
  await phone.getButton('Open photo 1').waitFor();
  await phone.press('Back');
  await capture(phone, 'medication-thumbnail');
  await phone.openTab('Home');
  await capture(phone, 'home-thumbnail', { hasVariants: true });
});

test('a medication’s history', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openMedicationList(phone);
  await openMedication(phone, 'Mercaptopurine');
  await phone.press(/^5 January/);
  await capture(phone, 'medication-history', {
    hasVariants: true,
    height: 1500,
  });
});

test('the dose totals of Reports', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.openTab('Reports');
  await phone.getText(/^Doses$/).scrollIntoViewIfNeeded();
  await phone.page.mouse.move(195, 500);
  await phone.page.mouse.wheel(0, 5000);
  await capture(phone, 'reports-dose-totals', { hasVariants: true });
});
