import { readFileSync } from 'node:fs';

export const { validRecords, cases, feverCases, duplicateDoseCases } =
  JSON.parse(
    readFileSync(new URL('../validationCases.json', import.meta.url), 'utf8'),
  );

/** The smallest byte sequence that the photo route accepts as a JPEG. */
export const JPEG_BYTES = Buffer.from([
  0xff, 0xd8, 0xff, 0xe0, 0x00, 0xff, 0xd9,
]);
