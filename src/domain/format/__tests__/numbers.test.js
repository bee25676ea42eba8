import fc from 'fast-check';
import {
  formatMixedNumber,
  formatNumber,
  formatNumberInput,
  parseDecimal,
} from '../numbers';

const decimalArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 1000000 }), fc.stringMatching(/^\d{0,6}$/))
  .map(([integer, fractionDigits]) => Number(`${integer}.${fractionDigits}`));
const optionsArbitrary = fc.record({
  isWholeNumber: fc.boolean(),
  isDotGroupingLikely: fc.boolean(),
});
const numericTextArbitrary = fc.string({
  unit: fc.constantFrom(...'00112459.,/ ½'),
  maxLength: 9,
});

describe('parseDecimal', () => {
  test.each([
    ['0.5', 0.5],
    ['.5', 0.5],
    ['0,5', 0.5],
    [' 0.50 ', 0.5],
    ['½', 0.5],
    ['1/2', 0.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['0.625', 0.625],
    ['0,625', 0.625],
    ['1.200', 1.2],
    ['1,000,000', 1000000],
    ['1.000.000', 1000000],
    ['1,200.5', 1200.5],
    ['12,5', 12.5],
    ['5.', 5],
    ['0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  test.each([
    ['1,200', {}, [1.2, 1200]],
    ['11/2', {}, [1.5, 5.5]],
    ['05', {}, [0.5, 5]],
    ['1.200', { isDotGroupingLikely: true }, [1.2, 1200]],
    ['1.200', { isWholeNumber: true }, [1.2, 1200]],
  ])('returns both readings of %j with options %j', (text, options, values) => {
    expect(parseDecimal(text, options)).toEqual({
      errorCode: 'ambiguous',
      candidates: values,
    });
  });

  test.each(['1,200', '1 200', '1\u202f200'])(
    'reads %j as 1200 in a whole-number field',
    text => {
      expect(parseDecimal(text, { isWholeNumber: true })).toEqual({
        value: 1200,
      });
    },
  );

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['abc', 'not_a_number'],
    ['.', 'not_a_number'],
    ['1 200', 'has_space'],
    ['38. 5', 'has_space'],
    ['<1', 'has_comparison'],
    ['≥ 100', 'has_comparison'],
    ['1.2.3', 'not_a_number'],
    ['1,20,000', 'not_a_number'],
    ['1e3', 'has_text'],
    ['5 mg', 'has_text'],
    ['-1', 'negative'],
    ['1/3', 'unsupported_fraction'],
    ['1/0', 'unsupported_fraction'],
    ['10/5', 'unsupported_fraction'],
    ['½5', 'unsupported_fraction'],
    ['0.1234567', 'too_many_digits'],
    ['12345678901234567890', 'too_many_digits'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseDecimal(text)).toEqual({ errorCode });
  });

  test('returns either a finite non-negative value or an error for any text', () => {
    const textArbitrary = fc.oneof(fc.string(), numericTextArbitrary);
    fc.assert(
      fc.property(textArbitrary, optionsArbitrary, (text, options) => {
        const { value, errorCode } = parseDecimal(text, options);
        return errorCode
          ? value === undefined
          : Number.isFinite(value) && value >= 0;
      }),
      { numRuns: 2000 },
    );
  });

  test('returns 0 only for text without a nonzero digit', () => {
    fc.assert(
      fc.property(
        numericTextArbitrary,
        text => parseDecimal(text).value !== 0 || /^[0., ]+$/.test(text),
      ),
      { numRuns: 2000 },
    );
  });

  test('reads formatNumber output as its value, or offers that value', () => {
    fc.assert(
      fc.property(decimalArbitrary, optionsArbitrary, (value, options) => {
        const result = parseDecimal(formatNumber(value), options);
        expect(result.candidates ?? [result.value]).toContain(value);
      }),
    );
  });

  test('reads formatNumberInput output as its value without ambiguity', () => {
    fc.assert(
      fc.property(decimalArbitrary, optionsArbitrary, (value, options) => {
        const text = formatNumberInput(value, options);
        expect(parseDecimal(text, options)).toEqual({ value });
      }),
      { examples: [[1.125, { isDotGroupingLikely: true }]] },
    );
  });
});

test.each([
  [1000, '1,000'],
  [1234567.12345, '1,234,567.12345'],
  [0.0625, '0.0625'],
])('formatNumber formats %d as %s', (value, text) => {
  expect(formatNumber(value)).toBe(text);
});

test.each([
  [0.25, '¼'],
  [1.5, '1½'],
  [2, '2'],
  [0.4, '0.4'],
])('formatMixedNumber formats %d as %s', (value, text) => {
  expect(formatMixedNumber(value)).toBe(text);
});

test('formatNumberInput omits thousands separators', () => {
  expect(formatNumberInput(1200)).toBe('1200');
});

test('formatNumberInput returns an empty string for null', () => {
  expect(formatNumberInput(null)).toBe('');
});
