import {
  START_TIME,
  createEmail,
  expect,
  test,
} from '../dev/playwright/fixtures.js';
import { exportPdf } from '../dev/playwright/pdfSteps.js';

// The printable height of a page on iOS, which is less than on Android.
const MAXIMUM_PAGE_HEIGHT = 990;

function createMedicationFields(name, schedule) {
  return {
    name,
    route: 'oral',
    asNeeded: false,
    active: true,
    schedules: [
      {
        doseUnit: 'mg',
        times: ['20:00'],
        startDate: '2027-01-01',
        ...schedule,
      },
    ],
  };
}

test('the exported PDF lists every section', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn(createEmail('dana'), 'Dana');
  await phone.createPatient({ allergies: ['penicillin'] });
  await phone.openPatient('Sam');
  await phone.createRecord(
    'medication',
    createMedicationFields('Mercaptopurine', {
      doseAmount: 50,
      recurrence: { type: 'daily' },
    }),
  );
  await phone.createRecord(
    'medication',
    createMedicationFields('Methotrexate', {
      doseAmount: 15,
      recurrence: { type: 'weekly', weekdays: [2] },
    }),
  );
  await phone.createRecord('moodEntry', { score: 4, at: START_TIME });
  await phone.createRecord('bloodCount', {
    drawnAt: '2027-01-08',
    wbc: 1.2,
    platelets: 142,
  });
  await phone.createRecord('provider', {
    name: 'Dr. Okafor',
    phone: '555 0100',
    isOnCall: false,
  });

  await phone.openTab('Reports');
  const document = await exportPdf(phone);

  await expect(document.locator('header').first()).toContainText(
    /Sam\s*Born March 2, 2016/,
  );
  await expect(document.getByRole('row')).toContainText([
    /Allergies.*penicillin/,
    /WBC.*1\.2 ×10³\/µL/,
    /Platelets.*142 ×10³\/µL/,
    /Mercaptopurine.*50 mg every day at 8:00 PM/,
    /Methotrexate.*15 mg once a week, on Tuesdays/,
    /Good \(4 of 5\)/,
    /Dr\. Okafor.*555 0100/,
    /Dana.*Owner/,
  ]);
});

test('the summary part of the demo family’s PDF is one page', async ({
  openDemoPhone,
}) => {
  const phone = await openDemoPhone();
  await phone.openTab('Reports');

  const document = await exportPdf(phone);

  await expect(
    document.locator('header', { hasText: 'Care summary' }),
  ).toHaveCount(1);
});

test.describe('a PDF with the longest texts', () => {
  const NAME = 'Wilhelmina Maximiliana '.repeat(8).trim();
  let pages;

  test.beforeEach(async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.signIn(createEmail('dana'), 'Dana');
    await phone.createPatient({
      name: NAME,
      allergies: Array.from(
        { length: 50 },
        (_, index) => `${index} ${'ALLERGEN '.repeat(20).trim()}`,
      ),
    });
    await phone.openPatient('Wilhelmina');
    for (const text of [
      'W',
      '吐き気',
      'Тошнота ',
      'ЩЖЮШ ',
      'One line\n',
      '1234567 ',
      '😀',
    ]) {
      const note = text.repeat(3900 / text.length).trim();
      await phone.createRecord('moodEntry', { score: 3, at: START_TIME, note });
    }
    await phone.openTab('Reports');
    pages = await (await exportPdf(phone)).locator('.page').all();
  });

  test('has no page that overflows the paper', async () => {
    const boxes = await Promise.all(pages.map(page => page.boundingBox()));

    expect(Math.max(...boxes.map(({ height }) => height))).toBeLessThan(
      MAXIMUM_PAGE_HEIGHT,
    );
  });

  test('has the name and the date of birth on each of its pages', async () => {
    expect(pages.length).toBeGreaterThan(2);
    for (const page of pages) {
      await expect(page.locator('header')).toContainText(
        `${NAME} Born March 2, 2016`,
      );
    }
  });
});

test('the summary renders after an offline restart', async ({
  openDemoPhone,
}) => {
  const phone = await openDemoPhone();
  await phone.setOnline(false);
  await phone.restart();

  await phone.openTab('More');
  await phone.page.getByRole('button', { name: /^Summary/ }).click();

  await expect(phone.getText(/once a week, on Tuesdays/)).toBeVisible();
});
