import isEqual from 'lodash/isEqual';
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
  getCount,
  resolveAnc,
  toCountFields,
  toStoredCount,
} from '../domain/tracking/bloodCounts';
import { isUnitAmbiguous } from '../domain/tracking/countChecks';
import { createDecimalSchema, validateDecimal } from './decimal';
import { createDateSchema } from './fields';

// The form value of a count is `{text, unit, isBound}`. `context` is `{today, countUnits, record?}`.

/** The form's first number field, which shows the error for a missing count. */
export const MISSING_COUNT_FIELD = 'wbc.text';

/** Returns the `parseDecimal` options of a count that is typed in `unit`. */
export function getCountParseOptions(unit) {
  return { isWholeNumber: unit === 'perMicroliter' };
}

/** Returns the form value that reads as `typedValue` in `unit`. */
export function toCountInput({ typedValue, unit, isBound = false }) {
  return {
    text: formatNumberInput(typedValue, getCountParseOptions(unit)),
    unit,
    isBound,
  };
}

/** Returns the `Count` that a caregiver typed, which a calculated ANC is not. */
function getEnteredCount(record, name) {
  const isCalculated = name === 'anc' && record?.isAncCalculated;
  return record && !isCalculated ? getCount(record, name) : null;
}

function toInitialCountInput(name, { record, countUnits }) {
  const count = getEnteredCount(record, name);
  const unit = countUnits[name];
  return toCountInput({
    typedValue: count && convertCount(count.value, unit),
    unit,
    isBound: count?.isBound,
  });
}

function isUntouched(name, input, context) {
  return isEqual(input, toInitialCountInput(name, context));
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

/** Reads the `input` of the count `name` as `{count}`, which is null for a blank, or `{message}`. */
export function validateCount(name, input, context) {
  if (isUntouched(name, input, context)) {
    return { count: getEnteredCount(context.record, name) };
  }
  const { unit, isBound } = input;
  const { value, message } = validateTypedCount(input);
  if (isBound && value === 0) {
    return { message: 'A count can’t be less than 0.' };
  }
  return isNil(value)
    ? { count: null, message }
    : { count: { value: toStoredCount(value, unit), isBound } };
}

/** Lists `{name, typedValue, unit, isBound}` for each changed count with an ambiguous unit. */
export function listAmbiguousCounts(values, context) {
  return COUNT_NAMES.filter(name => !isUntouched(name, values[name], context))
    .map(name => ({
      name,
      typedValue: validateTypedCount(values[name]).value,
      unit: values[name].unit,
      isBound: values[name].isBound,
    }))
    .filter(isUnitAmbiguous);
}

function createCountSchema(name, context) {
  return z
    .object({
      text: z.string(),
      unit: z.enum(COUNT_FIELDS[name].units),
      isBound: z.boolean(),
    })
    .transform((input, { addIssue }) => {
      const { count, message } = validateCount(name, input, context);
      if (message) {
        addIssue({ code: 'custom', message, path: ['text'] });
      }
      return count;
    });
}

const neutrophilPctSchema = createDecimalSchema({
  maximum: 100,
  rangeMessage:
    'A percentage is at most 100. Enter an absolute count in the next field.',
});

/** Returns the entered `{anc, wbc, neutrophilPct}` of the form `values`. An invalid one is null. */
export function readAncInputs(values, context) {
  return {
    anc: validateCount('anc', values.anc, context).count ?? null,
    wbc: validateCount('wbc', values.wbc, context).count ?? null,
    neutrophilPct:
      neutrophilPctSchema.safeParse(values.neutrophilPct).data ?? null,
  };
}

/** Returns whether `anc`, `wbc` or `neutrophilPct` differs from `record`, or there is no record. */
export function hasChangedAncInputs({ anc, wbc, neutrophilPct }, { record }) {
  return (
    !record ||
    !isEqual(anc, getEnteredCount(record, 'anc')) ||
    !isEqual(wbc, getEnteredCount(record, 'wbc')) ||
    neutrophilPct !== (record.neutrophilPct ?? null)
  );
}

/** Returns `{anc, isAncCalculated}` for `entered`, as stored in `record` unless an input changed. */
export function resolveFormAnc(entered, context) {
  const { record } = context;
  return hasChangedAncInputs(entered, context)
    ? resolveAnc(entered)
    : {
        anc: getCount(record, 'anc'),
        isAncCalculated: record.isAncCalculated ?? null,
      };
}

function getMissingCountMessage(entered, context) {
  const isWbcMissing =
    entered.neutrophilPct !== null && !entered.wbc && !entered.anc;
  if (isWbcMissing && hasChangedAncInputs(entered, context)) {
    return 'Enter the WBC too. The percentage gives no ANC without it.';
  }
  return COUNT_NAMES.some(name => entered[name])
    ? null
    : 'Enter at least one count.';
}

function toRecordFields(entered, context) {
  const { anc, isAncCalculated } = resolveFormAnc(entered, context);
  const counts = { ...entered, anc };
  return Object.assign(
    {
      drawnAt: entered.drawnAt,
      neutrophilPct: entered.neutrophilPct,
      isAncCalculated,
    },
    ...COUNT_NAMES.map(name => toCountFields(name, counts[name])),
  );
}

/** The blood count form. Its output is the record's fields, in the stored units. */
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
    .transform((entered, { addIssue }) => {
      const message = getMissingCountMessage(entered, context);
      if (message) {
        addIssue({
          code: 'custom',
          message,
          path: MISSING_COUNT_FIELD.split('.'),
        });
      }
      return toRecordFields(entered, context);
    });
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
