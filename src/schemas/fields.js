import { z } from 'zod';
import { LIMITS } from '../config/limits';

const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Removes what the server cannot store: NUL and unpaired surrogates, which pasted text can hold. */
function cleanText(text) {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PATTERN, match => (match.length === 2 ? match : ''))
    .trim();
}

function createTextSchema(maximumLength) {
  return z
    .string()
    .overwrite(cleanText)
    .max(maximumLength, `Use ${maximumLength} characters or fewer.`);
}

/** Trimmed text; `emptyMessage` is the error for a blank. */
export function createRequiredTextSchema(
  emptyMessage,
  maximumLength = LIMITS.nameLength,
) {
  return createTextSchema(maximumLength).min(1, emptyMessage);
}

/** Trimmed text; a blank becomes null. */
export function createOptionalTextSchema(maximumLength = LIMITS.noteLength) {
  return createTextSchema(maximumLength).transform(text => text || null);
}

/** A `YYYY-MM-DD` date within the server's range; `emptyMessage` is the error for none. */
export function createDateSchema(emptyMessage) {
  return z.iso
    .date(emptyMessage)
    .refine(
      date => date >= LIMITS.minimumDate && date <= LIMITS.maximumDate,
      'Check the year of this date.',
    );
}

/** An ISO instant within the server's range; `emptyMessage` is the error for none. */
export function createInstantSchema(emptyMessage) {
  return z.iso
    .datetime(emptyMessage)
    .refine(
      instant =>
        instant >= LIMITS.minimumDate &&
        instant.slice(0, 10) <= LIMITS.maximumDate,
      'Check the year of this date.',
    );
}
