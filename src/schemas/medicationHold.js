import { z } from 'zod';
import { addMinutes } from '../domain/time/dates';
import { createInstantSchema, createOptionalTextSchema } from './fields';

const DEFAULT_HOLD_MINUTES = 24 * 60;

/** The hold form. `coversEarlierDoses` is not a field of the record; it moves `startsAt`. */
export function createMedicationHoldFormSchema() {
  return z
    .object({
      startsAt: createInstantSchema('Choose when the hold starts.'),
      hasEnd: z.boolean(),
      endsAt: createInstantSchema('Choose when the hold ends.'),
      coversEarlierDoses: z.boolean(),
      note: createOptionalTextSchema(),
    })
    .refine(({ hasEnd, startsAt, endsAt }) => !hasEnd || endsAt > startsAt, {
      path: ['endsAt'],
      error: 'The end must come after the start.',
    })
    .transform(({ hasEnd, endsAt, ...fields }) => ({
      ...fields,
      endsAt: hasEnd ? endsAt : null,
    }));
}

/** Returns the form's initial values: a hold from `now` without an end. */
export function toMedicationHoldFormValues(hold, { now }) {
  const startsAt = hold?.startsAt ?? now;
  return {
    startsAt,
    hasEnd: Boolean(hold?.endsAt),
    endsAt: hold?.endsAt ?? addMinutes(startsAt, DEFAULT_HOLD_MINUTES),
    coversEarlierDoses: true,
    note: hold?.note ?? '',
  };
}
