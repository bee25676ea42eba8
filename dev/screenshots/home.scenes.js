import { test } from '../playwright/fixtures.js';
import {
  openMedication,
  openMedicationList,
} from '../playwright/medicationSteps.js';
import { capture } from './capture.js';

const EVENING = '2027-01-11T00:52:00.000Z';

/** Opens the demo family at 7:52 PM, with the morning's doses given. */
async function openEveningPhone({ server, openPhone }) {
  server.clock.setNow(EVENING);
  await server.seedDemoFamily();
  const phone = await openPhone();
  await phone.signIn('dana@example.com');
  await phone.openPatient('Sam');
  return phone;
}

test('Home at dose time', async ({ server, openPhone }) => {
  const phone = await openEveningPhone({ server, openPhone });
  await capture(phone, 'home-evening', { hasVariants: true });
  await phone.press(/^Log a dose: Ondansetron/);
  await phone.advanceMinutes(100);
  await phone.syncNow();
  await phone.openTab('Home');
  await phone.getButton('Undo').waitFor({ state: 'hidden' });
  await capture(phone, 'home-whole', { hasVariants: true, height: 2000 });
  await phone.getText('Latest').scrollIntoViewIfNeeded();
  await capture(phone, 'home-scrolled', { hasVariants: true });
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
