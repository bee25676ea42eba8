import { readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import { v4 as createUuid } from 'uuid';
import { LIGHT_COLORS } from '../config/colors';
import { AdapterError } from './AdapterError';
import { removePath, replaceFile } from './fileOperations';

// iOS has no timeout of its own. Android's is 30 s and must fire first, because it resets the converter.
const TIMEOUT_MILLISECONDS = 35000;
// A file name holds at most 255 bytes, and a character takes up to four.
const MAXIMUM_FILE_NAME_LENGTH = 60;
// Android ignores these options. The document has its own margins.
const IOS_PAGE_OPTIONS = {
  bgColor: LIGHT_COLORS.surface,
  padding: 0,
  shouldPrintBackgrounds: true,
};

function toSafeFileName(fileName) {
  const characters = [...fileName.replace(/[\\/:*?"<>|%#]/g, '-')];
  return characters.slice(0, MAXIMUM_FILE_NAME_LENGTH).join('');
}

function convertHtml(html) {
  let timeoutId;
  return new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new AdapterError('failed', 'generatePDF timed out')),
      TIMEOUT_MILLISECONDS,
    );
    generatePDF({ html, fileName: createUuid(), ...IOS_PAGE_OPTIONS }).then(
      resolve,
      reject,
    );
  }).finally(() => clearTimeout(timeoutId));
}

/** Renders PDFs into the temporary directory, which Android's share provider can serve. */
export function createPdfRenderer() {
  // The native module holds one conversion at a time.
  const mutex = new Mutex();
  const directory = TemporaryDirectoryPath.replace(/\/$/, '');

  return {
    /** Resolves the path of `<fileName>.pdf`. */
    renderPdf: ({ html, fileName }) =>
      mutex.runExclusive(async () => {
        const { filePath } = await convertHtml(html);
        // Renamed afterwards, because Android appends random digits to the requested name.
        const path = `${directory}/${toSafeFileName(fileName)}.pdf`;
        await replaceFile(filePath, path);
        return path;
      }),
    removePdfs: () =>
      mutex.runExclusive(async () => {
        const entries = await readDir(directory);
        const pdfEntries = entries.filter(({ name }) => name.endsWith('.pdf'));
        await Promise.all(pdfEntries.map(({ path }) => removePath(path)));
      }),
  };
}
