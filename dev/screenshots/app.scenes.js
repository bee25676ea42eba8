import { test } from '../playwright/fixtures.js';
import { capture } from './capture.js';

test('a render error', async ({ openDemoPhone }) => {
  const phone = await openDemoPhone();
  await phone.page.evaluate(() => {
    window.goldcrest.adapters.DateTimePicker = () => {
      throw new Error('Render failure');
    };
  });
  await phone.openTab('Schedule');
  await phone.page.getByRole('button', { name: /go to a date/i }).click();
  await phone.getButton('Restart Goldcrest').waitFor();
  await capture(phone, 'recovery', { hasVariants: true });
});

test('the child switcher and the discard question', async ({
  openDemoPhone,
}) => {
  const phone = await openDemoPhone();
  await phone.openTab('Track');
  await phone.press('Sam, switch child');
  await capture(phone, 'patient-switcher', { hasVariants: true });

  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sam/ })
    .click();
  await phone.press('Add mood');
  await phone.choose('Good');
  await phone.page.getByRole('button', { name: 'Close' }).click();
  await capture(phone, 'discard-changes');
});
