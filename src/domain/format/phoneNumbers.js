const NUMBER_PATTERN =
  /(\+?\(?\d[\d\s().\u2010-\u2015-]*)(?:[,;]?\s*\(?(?:extension|ext|x|#)[.:]?\s*(\d+))?/gi;
// A phone keypad has no letters, so an extension follows its pause or wait key: "5550102030,12".
const PAUSE_PATTERN = /(\d)[,;]+(\d{1,6})$/;
// Opening hours, such as "24/7", "24 hours" and "8am", whose digits could be parsed as part of the number.
const HOURS_PATTERN = /\b24\/7\b|\b24[ -]?h|\b\d{1,2}(:\d\d)? ?[ap]\.?m\b/gi;
// The "(0)" of "+44 (0)20" is not dialed.
const TRUNK_PREFIX_PATTERN = /(\+\d+\s*)\(0\)/;
// The slash of "030/901820" follows an area code; any other slash separates two numbers.
const AREA_CODE_SLASH_PATTERN = /^(\+?[\d ]{2,6}) ?\//;
const LOCAL_NUMBER_LENGTH = 7;
const SHORT_CODE_LENGTH = 3;

/**
 * Extracts what to dial from a phone field, which may also hold words and other numbers:
 * "24/7 line (555) 010-2030 ext. 12" gives "5550102030,12". Returns null without a number.
 */
export function toDialString(text) {
  const matches = text
    .replace(PAUSE_PATTERN, '$1 ext $2')
    .replace(HOURS_PATTERN, ';')
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(AREA_CODE_SLASH_PATTERN, '$1')
    .matchAll(NUMBER_PATTERN);
  const candidates = [...matches].map(([, number, extension]) => ({
    number: number.replace(/[^\d+]/g, ''),
    extension,
  }));
  const candidate =
    candidates.find(({ number }) => number.length >= LOCAL_NUMBER_LENGTH) ??
    candidates.find(({ number }) => number.length >= SHORT_CODE_LENGTH);
  if (!candidate) {
    return null;
  }
  // Dialers pause at a comma, then send the remaining digits.
  return [candidate.number, candidate.extension].filter(Boolean).join(',');
}
