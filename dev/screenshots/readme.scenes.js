import path from 'node:path';
import { openEveningPhone } from '../playwright/eveningPhone.js';
import { test } from '../playwright/fixtures.js';
import {
  openMedication,
  openMedicationList,
} from '../playwright/medicationSteps.js';
import { OUTPUT_DIRECTORY } from './capture.js';

const SETTLE_MILLISECONDS = 1000;

// Writes screens.png, which is copied to docs/ for the README.
test('the README’s picture', async ({ server, openPhone }) => {
  const phone = await openEveningPhone(
    { server, openPhone },
    'luis@example.com',
  );
  const { page } = phone;
  const images = [];
  async function addImage() {
    // Moves the pointer off the controls, which a browser highlights on hover.
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MILLISECONDS);
    const data = (await page.screenshot()).toString('base64');
    images.push(
      `<img src="data:image/png;base64,${data}" style="border-radius: 40px">`,
    );
  }

  await addImage();
  await phone.press(/^Activity/);
  await addImage();
  await phone.press('Back');
  await openMedicationList(phone);
  await openMedication(phone, 'Mercaptopurine');
  await addImage();
  await phone.press('Back');
  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.openTab('Reports');
  await addImage();

  const sheet = await page.context().newPage();
  await sheet.setContent(
    `<main style="display: flex; gap: 28px; padding: 24px; width: max-content; background: #DDD8CC">${images.join('')}</main>`,
  );
  await sheet
    .getByRole('main')
    .screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screens.png') });
});
