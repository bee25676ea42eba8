import { test } from '../playwright/fixtures.js';
import { capture } from './capture.js';

test('a child that was added twice', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone('Luis');
  const { name, dateOfBirth } = await phone.select('selectCurrentPatient');
  await phone.createPatient({ name, dateOfBirth });
  await phone.getButton(/Switch child/i).click();
  await phone.getButton(/^All patients/).click();
  await capture(phone, 'patients-duplicate', { hasVariants: true });
  await phone.press('Add a child');
  await capture(phone, 'patient-form-time-zone');
  await phone.getButton(/^Time zone/).click();
  await phone.page.getByLabel('City, country or zone').fill('port');
  await capture(phone, 'time-zone-search');
});
