import { readFileSync } from 'node:fs';

/** Returns the table `rule-cases/<name>.json`, which the app's tests also run. */
export function readRuleCases(name) {
  const url = new URL(`../../../rule-cases/${name}.json`, import.meta.url);
  return JSON.parse(readFileSync(url, 'utf8'));
}

export const validRecords = readRuleCases('validRecords');

/** Returns the fields of a fever that was measured just now, so that it causes an alert. */
export function buildFeverFields(fields) {
  return { temperatureC: 38.4, at: new Date().toISOString(), ...fields };
}

/** The smallest byte sequence that the photo route accepts as a JPEG. */
export const JPEG_BYTES = Buffer.from([
  0xff, 0xd8, 0xff, 0xe0, 0x00, 0xff, 0xd9,
]);
