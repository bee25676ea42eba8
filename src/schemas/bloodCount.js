import isNil from 'lodash/isNil';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';
import { LIMITS } from '../config/limits';
import {
  formatNumber,
  formatNumberInput,
  parseDecimal,
} from '../domain/format/numbers';
import {
  COUNT_FIELDS,
  COUNT_NAMES,
  convertCount,
  resolveAnc,
  toStoredCount,
} from '../domain/tracking/bloodCounts';
import { isUnitAmbiguous } from '../domain/tracking/countChecks';
import { createDecimalSchema, validateDecimal } from './decimal';
import { createDateSchema } from './fields';

// The form value of a count is `{text, unit}`. `context` is `{today, countUnits, record?}`.

/** The form's first number field, which shows the error of a form without any count. */
export const NO_COUNT_ERROR_FIELD = 'wbc.text';

/** Returns the `parseDecimal` options of a count that is typed in `unit`. */
export function getCountParseOptions(unit) {
  return { isWholeNumber: unit === 'perMicroliter' };
}

/** Returns the form value that reads as `typedValue` in `unit`. */
export function toCountInput(typedValue, unit) {
  return {
    text: formatNumberInput(typedValue, getCountParseOptions(unit)),
    unit,
  };
}

/** Returns the stored value that a caregiver typed, which a calculated ANC is not. */
function getEnteredCount(record, name) {
  const isCalculated = name === 'anc' && record?.isAncCalculated;
  return isCalculated ? null : (record?.[name] ?? null);
}

function toInitialCountInput(name, { record, countUnits }) {
  const value = getEnteredCount(record, name);
  const unit = countUnits[name];
  return toCountInput(value === null ? null : convertCount(value, unit), unit);
}

function isUntouched(name, { text, unit }, context) {
  const initialInput = toInitialCountInput(name, context);
  return text === initialInput.text && unit === initialInput.unit;
}

function validateTypedCount({ text, unit }) {
  const options = getCountParseOptions(unit);
  // A fraction per µL is valid here, because `listAmbiguousCounts` reports it as ambiguous.
  const isFraction = parseDecimal(text, options).value % 1 > 0;
  return validateDecimal(text, {
    ...(isFraction ? {} : options),
    maximum: LIMITS.bloodCount,
    rangeMessage: `Enter a number from 0 to ${formatNumber(LIMITS.bloodCount)}.`,
  });
}

/** Reads the `input` of the count `name` as `{value}` in the stored unit, or as `{message}`. */
export function validateCount(name, input, context) {
  if (isUntouched(name, input, context)) {
    return { value: getEnteredCount(context.record, name) };
  }
  const result = validateTypedCount(input);
  return isNil(result.value)
    ? result
    : { value: toStoredCount(result.value, input.unit) };
}

/** Lists `{name, typedValue, unit}` for each changed count of valid `values` with an ambiguous unit. */
export function listAmbiguousCounts(values, context) {
  return COUNT_NAMES.filter(name => !isUntouched(name, values[name], context))
    .map(name => ({
      name,
      typedValue: validateTypedCount(values[name]).value,
      unit: values[name].unit,
    }))
    .filter(isUnitAmbiguous);
}

function createCountSchema(name, context) {
  return z
    .object({ text: z.string(), unit: z.enum(COUNT_FIELDS[name].units) })
    .transform((input, { addIssue }) => {
      const { value, message } = validateCount(name, input, context);
      if (message) {
        addIssue({ code: 'custom', message, path: ['text'] });
      }
      return value;
    });
}

export const neutrophilPctSchema = createDecimalSchema({
  maximum: 100,
  rangeMessage: 'Enter a percentage from 0 to 100.',
});

/** Returns `{anc, isAncCalculated}` for `entered`, as stored in `record` unless an input changed. */
export function resolveFormAnc(entered, { record }) {
  const isUnchanged =
    record &&
    ['anc', 'wbc', 'neutrophilPct'].every(
      name => entered[name] === getEnteredCount(record, name),
    );
  return isUnchanged
    ? {
        anc: record.anc ?? null,
        isAncCalculated: record.isAncCalculated ?? null,
      }
    : resolveAnc(entered);
}

/** The blood count form. Its output is in the stored units. */
export function createBloodCountFormSchema(context) {
  const { today, record } = context;
  return z
    .object({
      drawnAt: createDateSchema('Choose the day of the blood test.').refine(
        date => date <= today || date === record?.drawnAt,
        'This day is still to come. Check the date.',
      ),
      neutrophilPct: neutrophilPctSchema,
      ...mapValues(COUNT_FIELDS, (_, name) => createCountSchema(name, context)),
    })
    .refine(entered => COUNT_NAMES.some(name => entered[name] !== null), {
      message: 'Enter at least one count.',
      path: NO_COUNT_ERROR_FIELD.split('.'),
    })
    .transform(entered => ({
      ...entered,
      ...resolveFormAnc(entered, context),
    }));
}

/** Returns the form values of `record`, or of a new set drawn `today`. */
export function toBloodCountFormValues(record, { today, countUnits }) {
  return {
    drawnAt: record?.drawnAt ?? today,
    neutrophilPct: formatNumberInput(record?.neutrophilPct),
    ...mapValues(COUNT_FIELDS, (_, name) =>
      toInitialCountInput(name, { record, countUnits }),
    ),
  };
}
