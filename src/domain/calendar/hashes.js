const HASH_BASE = 131;
// The largest intermediate value stays below Number.MAX_SAFE_INTEGER.
const HASH_MODULUS = 2 ** 45 - 55;

/** Returns a 45-bit hash of `text`. Stored links and events depend on its values. */
export function hashText(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/** Collapses white space, which calendar servers rewrite. */
export function normalizeText(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns the hash of the normalized `text`, in base 36. */
export function digestText(text) {
  return hashText(normalizeText(text)).toString(36);
}

/** Lists the time fields of an event without the seconds, which calendar servers rewrite. */
export function listTimeFields({ start, end, isAllDay }) {
  return [start?.slice(0, 16), end?.slice(0, 16), Boolean(isAllDay)];
}
