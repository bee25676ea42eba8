import path from 'node:path';
import { START_TIME, createEmail, test } from '../playwright/fixtures.js';
import { OUTPUT_DIRECTORY } from './capture.js';

async function savePdf(phone, name, dayCount) {
  const { id: patientId } = await phone.select('selectCurrentPatient');
  await phone.call('services.pdf.exportSummary', {
    patientId,
    temperatureUnit: 'F',
    dayCount,
  });
  const [{ html }] = await phone.call('adapters.pdfRenderer.getDocuments');
  const page = await phone.page.context().newPage();
  await page.setContent(html);
  await page.pdf({ path: path.join(OUTPUT_DIRECTORY, `${name}.pdf`) });
}

test('PDF of the demo family', async ({ openDemoPhone }) => {
  await savePdf(await openDemoPhone(), 'summary', 90);
});

for (const medicationCount of [2, 25]) {
  test(`PDF with ${medicationCount} medications`, async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.signIn(createEmail('dana'), 'Dana');
    await phone.createPatient();
    await phone.openPatient('Sam');
    await phone.createRecord('moodEntry', {
      score: 4,
      at: START_TIME,
      note: '<b>Привет</b> & 你好\nمرحبا',
    });
    for (let index = 1; index <= medicationCount; index += 1) {
      await phone.createRecord('medication', {
        name: `Sulfamethoxazole-trimethoprim ${index}`,
        route: 'oral',
        instructions: 'With food and a full glass of water. '.repeat(index % 5),
        asNeeded: false,
        active: true,
        schedules: [
          {
            doseAmount: 1.5,
            doseUnit: 'tablet',
            times: ['08:00', '20:00'],
            startDate: '2027-01-01',
            recurrence: { type: 'weekly', weekdays: [6, 7] },
          },
        ],
      });
    }
    await savePdf(phone, `summary-${medicationCount}-medications`, 30);
  });
}
