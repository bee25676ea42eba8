import { createCallRecorder } from './createCallRecorder';

/** Records each shared file. As on a phone, dismissing the sheet is not an error. */
export function createFakeShareSheet(options) {
  return createCallRecorder(
    { shareFile: ({ path, mimeType, title }) => ({ path, mimeType, title }) },
    options,
  );
}
