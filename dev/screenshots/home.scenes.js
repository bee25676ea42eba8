import { test } from '../playwright/fixtures.js';
import {
  openMedication,
  openMedicationList,
} from '../playwright/medicationSteps.js';
import { capture } from './capture.js';

test('a medication’s history', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await openMedicationList(phone);
  await openMedication(phone, 'Mercaptopurine');
  await capture(phone, 'medication-history', {
    hasVariants: true,
    height: 1500,
  });
});
