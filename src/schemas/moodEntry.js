import { z } from 'zod';
import { MOOD_LABELS } from '../config/labels';
import { createEntryTimeSchema } from './entryTime';
import { createOptionalTextSchema } from './fields';

export const MOOD_SCORES = Object.keys(MOOD_LABELS).map(Number);

/** The mood form. `context` is `{now, record?}`. */
export function createMoodEntryFormSchema(context) {
  return z.object({
    score: z.literal(MOOD_SCORES, 'Choose the face that fits best.'),
    note: createOptionalTextSchema(),
    at: createEntryTimeSchema(context),
  });
}

/** Returns the form values of `record`, or of a new entry at `now`. */
export function toMoodEntryFormValues(record, { now }) {
  return {
    score: record?.score ?? null,
    note: record?.note ?? '',
    at: record?.at ?? now,
  };
}
