import { expect } from './fixtures.js';

/** Presses Export PDF and returns a browser page that shows the exported document. */
export async function exportPdf(phone) {
  await phone.page.getByRole('button', { name: 'Export PDF' }).click();
  await expect
    .poll(() => phone.call('adapters.shareSheet.getCalls'))
    .toMatchObject([{ mimeType: 'application/pdf' }]);
  const [{ html }] = await phone.call('adapters.pdfRenderer.getDocuments');
  const document = await phone.page.context().newPage();
  await document.setContent(html);
  return document;
}
