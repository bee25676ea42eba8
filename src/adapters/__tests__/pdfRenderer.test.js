import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createDeferred, flushPromises } from '../../../dev/testing/promises';
import { createPdfRenderer } from '../pdfRenderer';
import {
  files,
  getTemporaryPath,
  resetFileSystem,
} from './support/reactNativeFsMock';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/reactNativeFsMock'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const DOCUMENT = { html: '<p>Sam</p>', fileName: 'Sam summary' };

async function writePdf({ html, fileName }) {
  const suffix = Platform.OS === 'android' ? '4815162342' : '';
  const filePath = getTemporaryPath(`${fileName}${suffix}.pdf`);
  files.set(filePath, html);
  return { filePath };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  generatePDF.mockReset().mockImplementation(writePdf);
});

test('renderPdf leaves one file, named fileName', async () => {
  const path = await createPdfRenderer().renderPdf(DOCUMENT);
  expect(path).toBe(getTemporaryPath('Sam summary.pdf'));
  expect([...files]).toEqual([[path, DOCUMENT.html]]);
});

test('a second PDF with the same name replaces the first', async () => {
  const { renderPdf } = createPdfRenderer();
  await renderPdf(DOCUMENT);
  const path = await renderPdf({ ...DOCUMENT, html: '<p>Newer</p>' });
  expect(files.get(path)).toBe('<p>Newer</p>');
});

test.each([
  ['path separators are replaced', '../A/B', '..-A-B.pdf'],
  ['length is limited', '語'.repeat(200), `${'語'.repeat(60)}.pdf`],
])('in fileName, %s', async (title, fileName, expectedName) => {
  const path = await createPdfRenderer().renderPdf({ ...DOCUMENT, fileName });
  expect(path).toBe(getTemporaryPath(expectedName));
});

test('the page background is white', async () => {
  await createPdfRenderer().renderPdf(DOCUMENT);
  expect(generatePDF.mock.calls[0][0].bgColor).toBe('#FFFFFF');
});

test('a conversion does not start while the previous one is pending', async () => {
  generatePDF.mockReturnValueOnce(createDeferred().promise);
  const { renderPdf } = createPdfRenderer();
  renderPdf(DOCUMENT);
  renderPdf(DOCUMENT);
  await flushPromises();
  expect(generatePDF).toHaveBeenCalledTimes(1);
});

describe('after a conversion has been pending for 35 s', () => {
  let renderPdf;
  let failure;

  beforeEach(async () => {
    generatePDF.mockReturnValueOnce(createDeferred().promise);
    ({ renderPdf } = createPdfRenderer());
    failure = renderPdf(DOCUMENT).catch(error => error);
    await jest.advanceTimersByTimeAsync(35000);
  });

  test('it rejects with a timeout', async () => {
    expect((await failure).message).toBe('generatePDF timed out');
  });

  test('the next conversion runs', async () => {
    expect(await renderPdf(DOCUMENT)).toBe(getTemporaryPath('Sam summary.pdf'));
  });
});

test("removePdfs deletes an earlier launch's PDFs and no other file", async () => {
  await createPdfRenderer().renderPdf(DOCUMENT);
  files.set(getTemporaryPath('photo.jpg'), 'AQ==');
  await createPdfRenderer().removePdfs();
  expect([...files.keys()]).toEqual([getTemporaryPath('photo.jpg')]);
});
