const MAXIMUM_FRACTION_DIGITS = 6;
const MAXIMUM_INTEGER_DIGITS = 9;

/** The fraction characters that `parseDecimal` reads and `formatMixedNumber` writes. */
const FRACTION_CHARACTERS = {
  '¼': '1/4',
  '½': '1/2',
  '¾': '3/4',
};

// The denominators are those whose fractions have a finite decimal expansion.
const FRACTION_PATTERN = /^(?:(\d+) +)?(\d+) *\/ *([2458])$/;
const DECIMAL_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const SINGLE_GROUP_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const LEADING_ZERO_PATTERN = /^0(\d*[1-9]\d*)$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}(?:\s\d{3})+$/;
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

function parseDigits(integerDigits, fractionDigits = '') {
  const isTooLong =
    integerDigits.replace(/^0+/, '').length > MAXIMUM_INTEGER_DIGITS ||
    fractionDigits.replace(/0+$/, '').length > MAXIMUM_FRACTION_DIGITS;
  return isTooLong
    ? { errorCode: 'too_many_digits' }
    : { value: Number(`0${integerDigits}.${fractionDigits}`) };
}

function parseMixedNumber(integerDigits, numerator, denominator) {
  return numerator > 0 && numerator < denominator
    ? parseDigits(integerDigits, String(numerator / denominator).slice(2))
    : { errorCode: 'unsupported_fraction' };
}

function createAmbiguousResult(results) {
  return (
    results.find(result => result.errorCode) ?? {
      errorCode: 'ambiguous',
      candidates: results.map(result => result.value),
    }
  );
}

function parseFraction(text) {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) {
    return { errorCode: 'unsupported_fraction' };
  }
  const [, integerDigits, numeratorDigits, denominatorDigit] = match;
  const numerator = Number(numeratorDigits);
  const denominator = Number(denominatorDigit);
  if (integerDigits || numerator < 10) {
    return parseMixedNumber(integerDigits ?? '', numerator, denominator);
  }
  // "11/2" is either "1 1/2" without its space or eleven halves.
  return createAmbiguousResult([
    parseMixedNumber(numeratorDigits.slice(0, -1), numerator % 10, denominator),
    { value: numerator / denominator },
  ]);
}

function parseSingleGroup(match, { isWholeNumber, isDotGroupingLikely }) {
  const [, leadingDigits, separator, trailingDigits] = match;
  const groupedResult = parseDigits(leadingDigits + trailingDigits);
  const decimalResult = parseDigits(leadingDigits, trailingDigits);
  if (separator === ',' && isWholeNumber) {
    return groupedResult;
  }
  if (separator === '.' && !isWholeNumber && !isDotGroupingLikely) {
    return decimalResult;
  }
  return createAmbiguousResult([decimalResult, groupedResult]);
}

function parsePositionalNumber(text, options) {
  if (options.isWholeNumber && SPACE_GROUPED_PATTERN.test(text)) {
    return parseDigits(text.replace(/\s/g, ''));
  }
  if (/[\d.,]\s+[\d.,]/.test(text)) {
    return { errorCode: 'has_space' };
  }
  const singleGroupMatch = SINGLE_GROUP_PATTERN.exec(text);
  if (singleGroupMatch) {
    return parseSingleGroup(singleGroupMatch, options);
  }
  // "05" is either 5 or 0.5 without its decimal point.
  const leadingZeroMatch = LEADING_ZERO_PATTERN.exec(text);
  if (leadingZeroMatch && !options.isWholeNumber) {
    const [, digits] = leadingZeroMatch;
    return createAmbiguousResult([
      parseDigits('', digits),
      parseDigits(digits),
    ]);
  }
  const match = [DECIMAL_PATTERN, ...GROUPED_PATTERNS]
    .map(pattern => pattern.exec(text))
    .find(Boolean);
  return match
    ? parseDigits(match[1].replace(/\D/g, ''), match[2])
    : { errorCode: 'not_a_number' };
}

/**
 * Parses a non-negative number that a user typed. `errorCode` is empty, negative, has_text,
 * has_space, has_comparison, not_a_number, unsupported_fraction, too_many_digits, or ambiguous with
 * both values as `candidates`.
 *
 * @param {string} text
 * @param {object} [options]
 * @param {boolean} [options.isWholeNumber] "1,200" and "1 200" are 1200, and "1.200" is ambiguous.
 * @param {boolean} [options.isDotGroupingLikely] "1.200" is ambiguous.
 * @returns {{value: number} | {errorCode: string, candidates?: number[]}}
 */
export function parseDecimal(text, options = {}) {
  const normalizedText = text
    .replace(/[¼½¾]/g, character => ` ${FRACTION_CHARACTERS[character]} `)
    .trim();
  if (normalizedText === '') {
    return { errorCode: 'empty' };
  }
  if (/^[-−–]/.test(normalizedText)) {
    return { errorCode: 'negative' };
  }
  if (/^[<>≤≥]/.test(normalizedText)) {
    return { errorCode: 'has_comparison' };
  }
  if (/\d.*[a-zµ°%]/i.test(normalizedText)) {
    return { errorCode: 'has_text' };
  }
  return normalizedText.includes('/')
    ? parseFraction(normalizedText)
    : parsePositionalNumber(normalizedText, options);
}

/** Returns "1,200.5": every digit of `value`, with thousands separators. */
export function formatNumber(value) {
  return String(value).replace(/^\d+/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** Returns "1½" or "¼" for quarters, and otherwise the result of `formatNumber`. */
export function formatMixedNumber(value) {
  const character = Object.keys(FRACTION_CHARACTERS).find(
    candidate => parseDecimal(candidate).value === value % 1,
  );
  if (!character) {
    return formatNumber(value);
  }
  return `${value < 1 ? '' : formatNumber(Math.floor(value))}${character}`;
}

/** Returns field text that `parseDecimal(text, options)` reads as `value`; '' for no value. */
export function formatNumberInput(value, options) {
  const text = String(value ?? '');
  // A fourth decimal digit keeps "1.125" from being read as 1125.
  return parseDecimal(text, options).errorCode === 'ambiguous'
    ? `${text}0`
    : text;
}
