import { z } from 'zod';
import { parseDecimal } from '../domain/format/numbers';

const PARSE_ERROR_MESSAGES = {
  ambiguous: 'Which do you mean?',
  negative: 'Enter the number without a minus sign.',
  has_text: 'Numbers only, no unit.',
  has_space: 'Enter the number without spaces.',
  has_comparison: 'Enter the number without the sign in front of it.',
  not_a_number: 'Enter a number in digits.',
  unsupported_fraction: 'Enter this as a decimal number.',
  too_many_digits: 'This number has too many digits.',
};

/**
 * Reads the text of a `NumberField` as `{value}` or `{message}`. It serves a schema whose options depend
 * on another field; otherwise use `createDecimalSchema`.
 *
 * @param {string} text
 * @param {object} [options] Those of `parseDecimal`, and:
 * @param {string} [options.emptyMessage] The error for a blank. Without it, a blank is null.
 * @param {number} [options.minimum] Inclusive.
 * @param {number} [options.maximum] Inclusive.
 * @param {string} [options.rangeMessage] The error for a value outside the range.
 */
export function validateDecimal(text, options = {}) {
  const { minimum = 0, maximum = Infinity } = options;
  const { value, errorCode } = parseDecimal(text, options);
  if (errorCode === 'empty') {
    return options.emptyMessage
      ? { message: options.emptyMessage }
      : { value: null };
  }
  if (errorCode) {
    return { message: PARSE_ERROR_MESSAGES[errorCode] };
  }
  if (options.isWholeNumber && !Number.isInteger(value)) {
    return { message: 'Enter a whole number.' };
  }
  return value >= minimum && value <= maximum
    ? { value }
    : { message: options.rangeMessage ?? 'Check this number.' };
}

/** Turns the text of a `NumberField` into a number or null. `options` are those of `validateDecimal`. */
export function createDecimalSchema(options) {
  return z.string().transform((text, context) => {
    const { value, message } = validateDecimal(text, options);
    if (message) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}
