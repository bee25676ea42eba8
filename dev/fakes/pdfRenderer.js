import { createFailureInjector } from './createFailureInjector';

/** Keeps the HTML of each rendered document until `removePdfs`. */
export function createFakePdfRenderer({ onChange } = {}) {
  let documents = [];
  const { failNextCall, throwInjectedError } = createFailureInjector();
  return {
    async renderPdf({ html, fileName }) {
      throwInjectedError('renderPdf');
      documents.push({ html, fileName });
      onChange?.();
      return `/cache/pdfs/${fileName}.pdf`;
    },
    async removePdfs() {
      throwInjectedError('removePdfs');
      documents = [];
      onChange?.();
    },
    getDocuments: () => [...documents],
    failNextCall,
  };
}
