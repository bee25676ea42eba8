import {
  START_TIME,
  createEmail,
  expect,
  test,
} from '../dev/playwright/fixtures.js';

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
  await phone.page.getByRole('button', { name: 'Export PDF' }).click();

  await expect
    .poll(() => phone.call('adapters.shareSheet.getCalls'))
    .toMatchObject([{ mimeType: 'application/pdf' }]);
  const [{ html }] = await phone.call('adapters.pdfRenderer.getDocuments');
  const document = await phone.page.context().newPage();
  await document.setContent(html);
  await expect(document.locator('header')).toContainText(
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
