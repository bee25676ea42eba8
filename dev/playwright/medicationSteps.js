import { expect } from './fixtures.js';

const LABEL_PHOTO_SIZE = { width: 2400, height: 1800 };

/** Opens the Medications segment of the Schedule tab. */
export async function openMedicationList(phone) {
  await phone.openTab('Schedule');
  await phone.choose('Medications');
}

/** Opens the detail of the listed medication `name`. */
export async function openMedication(phone, name) {
  await phone.page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
  await expect(phone.getButton('Edit')).toBeVisible();
}

/** Presses the option of the open dialog whose label starts with `label`, and waits for it to close. */
export async function chooseOption({ page }, label) {
  const option = page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${label}(,|$)`) });
  const element = await option.elementHandle();
  await option.click();
  // The element, because the next dialog may have an option that matches too.
  await element.waitForElementState('hidden');
}

/** Fills the given fields of the medication form's only schedule, as labeled on the screen. */
export async function fillSchedule(
  phone,
  { dose, unit, frequency, weekdays = [], cycle, times = [], start, end },
) {
  await phone.fill('Dose', dose);
  await phone.page.getByRole('button', { name: /^Unit/ }).click();
  await chooseOption(phone, unit);
  await phone.choose(frequency);
  for (const name of weekdays) {
    await phone.page.getByRole('checkbox', { name }).click();
  }
  if (cycle) {
    await phone.fill('Given for', cycle.activeDayCount);
    await phone.fill('In every', cycle.cycleDayCount);
    await phone.pickDate(/^Day 1 of the cycle/, cycle.anchorDate);
  }
  for (const time of times) {
    await phone.pickTime('Add a time', time);
  }
  if (start) {
    await phone.pickDate(/^Starts/, start);
  }
  if (end) {
    await phone.pickDate(/^Last day/, end);
  }
}

/** Saves the medication form and waits for it to close. */
export async function saveMedication(phone) {
  await phone.press('Save medication');
  await expect(phone.getButton('Save medication')).toBeHidden();
}

/** Adds a PNG of a pharmacy label, 2400 pixels wide, from the photo library. */
export async function addLabelPhoto(phone, text) {
  const { page } = phone;
  const base64 = await page.evaluate(
    ([size, lines]) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.fillStyle = '#c9772b';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = '#fffdf7';
      context.fillRect(200, 350, size.width - 400, size.height - 700);
      context.fillStyle = '#222222';
      context.font = '170px sans-serif';
      lines.forEach((line, index) =>
        context.fillText(line, 330, 680 + index * 280),
      );
      return canvas.toDataURL().split(',')[1];
    },
    [LABEL_PHOTO_SIZE, text.split('\n')],
  );
  await phone.press('Add a photo');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await chooseOption(phone, 'Choose from library');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'label.png',
    mimeType: 'image/png',
    buffer: Buffer.from(base64, 'base64'),
  });
}
