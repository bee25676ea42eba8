import { z } from 'zod';
import { LIMITS } from '../config/limits';
import { formatNumberInput } from '../domain/format/numbers';
import {
  WEIGHT_UNITS,
  convertWeight,
  toKilograms,
} from '../domain/tracking/weight';
import { validateDecimal } from './decimal';
import { createDateSchema } from './fields';

// The form value of a weight is `{text, unit, date}`. `context` is `{today, weightUnit, patient?}`.

/** Returns the form value of the patient's weight. */
export function toWeightInput({ today, weightUnit = 'kg', patient }) {
  return {
    text: formatNumberInput(
      patient?.weightKg && convertWeight(patient.weightKg, weightUnit),
    ),
    unit: weightUnit,
    date: patient?.weighedOn ?? today,
  };
}

/** Reads `text` in `unit` as `{value}` in kilograms, which is null for a blank, or `{message}`. */
export function validateWeight({ text, unit }) {
  const [minimum, maximum] = [LIMITS.minimumWeightKg, LIMITS.maximumWeightKg];
  const { value, message } = validateDecimal(text, {
    minimum: minimum / WEIGHT_UNITS[unit],
    maximum: maximum / WEIGHT_UNITS[unit],
    rangeMessage: `Enter a weight from ${convertWeight(minimum, unit)} to ${convertWeight(maximum, unit)} ${unit}.`,
  });
  return { value: value ? toKilograms(value, unit) : null, message };
}

/** Outputs `{weightKg, weighedOn}`. The prefilled text is rounded, so it outputs the stored value. */
export function createWeightSchema(context) {
  const { today, patient } = context;
  return z
    .object({
      text: z.string(),
      unit: z.enum(Object.keys(WEIGHT_UNITS)),
      date: createDateSchema('Choose the day of the weighing.').refine(
        date => date <= today || date === patient?.weighedOn,
        'This day is still to come. Check the date.',
      ),
    })
    .transform((input, { addIssue }) => {
      const { value, message } = validateWeight(input);
      if (message) {
        addIssue({ code: 'custom', message, path: ['text'] });
      }
      const isUntouched =
        input.text ===
        toWeightInput({ ...context, weightUnit: input.unit }).text;
      return {
        weightKg: isUntouched ? (patient?.weightKg ?? null) : value,
        weighedOn: value ? input.date : null,
      };
    });
}
