import {
  TEST_NOW,
  createTestFamily,
  createTestPhone,
} from '../../../../dev/testing/createTestPhone';

async function exportPdf(family) {
  const phone = await createTestPhone(family);
  await phone.services.pdf.exportSummary({
    patientId: family.patientId,
    temperatureUnit: 'C',
  });
  return phone;
}

test('the rendered file is passed to the share sheet', async () => {
  const { adapters } = await exportPdf(createTestFamily());

  expect(adapters.shareSheet.getCalls()).toMatchObject([
    {
      path: '/cache/pdfs/Sam care summary 2027-01-10.pdf',
      mimeType: 'application/pdf',
    },
  ]);
});

test('markup in a note is escaped and non-Latin characters are unchanged', async () => {
  const family = createTestFamily();
  family.addRecord('moodEntry', {
    score: 4,
    at: TEST_NOW,
    note: '<b>Привет</b> & 你好',
  });

  const { adapters } = await exportPdf(family);

  expect(adapters.pdfRenderer.getDocuments()[0].html).toContain(
    '&lt;b&gt;Привет&lt;/b&gt; &amp; 你好',
  );
});

test('markup in names is escaped', async () => {
  const markup = '<img src=x>';
  const family = createTestFamily({
    patientFields: { name: markup, diagnosis: markup, allergies: [markup] },
  });
  family.addRecord('provider', { name: markup, isOnCall: false });

  const { adapters } = await exportPdf(family);

  expect(adapters.pdfRenderer.getDocuments()[0].html).not.toContain('<img');
});

test('a note that continues in another column keeps every word', async () => {
  const words = Array.from({ length: 500 }, (_, index) => `word${index}`);
  const family = createTestFamily();
  const note = words.join(' ');
  family.addRecord('moodEntry', { score: 4, at: TEST_NOW, note });

  const { adapters } = await exportPdf(family);

  const [{ html }] = adapters.pdfRenderer.getDocuments();
  expect(html.match(/word\d+/g)).toEqual(words);
});

test('sign-out deletes the rendered file', async () => {
  const { adapters, services } = await exportPdf(createTestFamily());

  await services.session.signOut();

  expect(adapters.pdfRenderer.getDocuments()).toEqual([]);
});

test('removal from the team deletes the rendered file', async () => {
  const family = createTestFamily();
  const { adapters, services } = await exportPdf(family);

  family.api.removeMember({
    patientId: family.patientId,
    userId: family.dana.id,
  });
  await services.sync.syncNow();

  expect(adapters.pdfRenderer.getDocuments()).toEqual([]);
});

test('a renderer failure rejects with a user-facing message', async () => {
  const family = createTestFamily();
  const { adapters, services } = await createTestPhone(family);
  adapters.pdfRenderer.failNextCall('renderPdf');

  await expect(
    services.pdf.exportSummary({ patientId: family.patientId }),
  ).rejects.toThrow('The PDF couldn’t be shared.');
});

test('siblings’ files have different names', async () => {
  const phones = await Promise.all(
    ['Ana Rivera', 'Eva Rivera'].map(name =>
      exportPdf(createTestFamily({ patientFields: { name } })),
    ),
  );

  expect(
    phones.map(
      ({ adapters }) => adapters.pdfRenderer.getDocuments()[0].fileName,
    ),
  ).toEqual([
    'Ana Rivera care summary 2027-01-10',
    'Eva Rivera care summary 2027-01-10',
  ]);
});

describe('the note about missing entries', () => {
  async function renderAfterMinutes(minuteCount) {
    const family = createTestFamily();
    const { services, adapters } = await createTestPhone(family);
    family.api.setOnline(false);
    family.clock.advanceMinutes(minuteCount);
    await services.pdf.exportSummary({
      patientId: family.patientId,
      temperatureUnit: 'C',
    });
    return adapters.pdfRenderer.getDocuments()[0].html;
  }

  test('names the last sync of a phone that has been offline', async () => {
    expect(await renderAfterMinutes(90)).toMatch(/last updated Jan 10, 9:41/);
  });

  test('is absent just after a sync', async () => {
    expect(await renderAfterMinutes(0)).not.toMatch(/last updated/);
  });
});
