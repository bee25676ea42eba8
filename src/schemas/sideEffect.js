import isNil from 'lodash/isNil';
import { z } from 'zod';
import { SEVERITY_LABELS, SIDE_EFFECT_KINDS } from '../config/labels';
import { LIMITS } from '../config/limits';
import { formatNumberInput } from '../domain/format/numbers';
import { TEMPERATURE_READING_FIELDS } from '../domain/tracking/sideEffects';
import {
  TEMPERATURE_UNITS,
  convertTemperature,
  resolveTemperatureC,
} from '../domain/tracking/temperature';
import { validateDecimal } from './decimal';
import { createEntryTimeSchema } from './entryTime';
import { createOptionalTextSchema } from './fields';

export const SEVERITIES = Object.keys(SEVERITY_LABELS).map(Number);

function formatValidRange(unit) {
  const minimum = convertTemperature(LIMITS.minimumTemperatureC, unit);
  const maximum = convertTemperature(LIMITS.maximumTemperatureC, unit);
  return `${minimum} to ${maximum} ${TEMPERATURE_UNITS[unit]}`;
}

const REQUIRED_FIELD_MESSAGES = {
  kind: 'Choose what you noticed.',
  severity: 'Choose how bad it is.',
};
const RANGE_MESSAGE = `Enter a temperature from ${formatValidRange('C')}, or from ${formatValidRange('F')}.`;

function formatTemperatureInput(record, temperatureUnit) {
  return isNil(record?.temperatureC)
    ? ''
    : formatNumberInput(
        convertTemperature(record.temperatureC, temperatureUnit),
      );
}

/**
 * Reads `text`, in either unit, as `{value}` in °C or `{message}`. The prefilled text is rounded,
 * so it reads as the stored value of `record`.
 */
export function validateTemperature(text, { record, temperatureUnit }) {
  if (record && text === formatTemperatureInput(record, temperatureUnit)) {
    return { value: record.temperatureC ?? null };
  }
  const result = validateDecimal(text);
  if (isNil(result.value)) {
    return result;
  }
  const value = resolveTemperatureC(result.value);
  return value === null ? { message: RANGE_MESSAGE } : { value };
}

function createTemperatureSchema(context) {
  return z.string().transform((text, { addIssue }) => {
    const { value, message } = validateTemperature(text, context);
    if (message) {
      addIssue({ code: 'custom', message });
    }
    return value;
  });
}

/**
 * The side effect form. `context` is `{now, temperatureUnit, record?}`. A temperature without a
 * severity or another kind is output as a plain reading.
 */
export function createSideEffectFormSchema(context) {
  return z
    .object({
      kind: z.enum(Object.keys(SIDE_EFFECT_KINDS)).nullable(),
      severity: z.literal(SEVERITIES).nullable(),
      temperature: createTemperatureSchema(context),
      note: createOptionalTextSchema(),
      at: createEntryTimeSchema(context),
    })
    .transform(({ temperature: temperatureC, ...fields }, { addIssue }) => {
      const { kind, severity } = fields;
      if (temperatureC !== null && !severity && (!kind || kind === 'fever')) {
        return { ...fields, ...TEMPERATURE_READING_FIELDS, temperatureC };
      }
      for (const [name, message] of Object.entries(REQUIRED_FIELD_MESSAGES)) {
        if (!fields[name]) {
          addIssue({ code: 'custom', message, path: [name] });
        }
      }
      return { ...fields, temperatureC };
    });
}

/** Returns the form values of `record`, or of a new entry at `now`. */
export function toSideEffectFormValues(record, { now, temperatureUnit }) {
  return {
    kind: record?.kind ?? null,
    severity: record?.severity ?? null,
    temperature: formatTemperatureInput(record, temperatureUnit),
    note: record?.note ?? '',
    at: record?.at ?? now,
  };
}

/** The temperature form, which has the side effect form's values and requires the temperature. */
export function createTemperatureFormSchema(context) {
  return z
    .looseObject({
      temperature: z.string().regex(/\S/, 'Enter the temperature.'),
    })
    .pipe(createSideEffectFormSchema(context));
}
