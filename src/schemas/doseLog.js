import { z } from 'zod';
import { createInstantSchema, createOptionalTextSchema } from './fields';

/**
 * Returns the schema of the dose log form. Its output is the log's fields, with `repeatReason` for
 * a repeat. `doseLog` is the log being edited, whose time stays valid even if it is after `now`.
 */
export function createDoseLogFormSchema({ doseLog, isRepeat, getNow }) {
  const note = createOptionalTextSchema();
  if (doseLog?.status === 'skipped') {
    return z.object({ note });
  }
  return z.object({
    givenAt: createInstantSchema('Choose when it was given.').refine(
      givenAt => givenAt <= getNow() || givenAt === doseLog?.givenAt,
      'This time is still to come. Choose when it was given.',
    ),
    administrationOutcome: z
      .enum(['complete', 'partial', 'vomited'])
      .transform(outcome => (outcome === 'complete' ? null : outcome)),
    note,
    ...(isRepeat && {
      repeatReason: z.enum(
        ['ordered', 'unplanned'],
        'Choose why it was given again.',
      ),
    }),
  });
}

/**
 * Returns the form's values. The time starts at the dose's own if that has passed, and at now for
 * a repeat and for today's dose that was skipped first.
 */
export function toDoseLogFormValues(
  doseLog,
  { dose, isRepeat, getNow, today },
) {
  const now = getNow();
  const isSkippedToday =
    dose.status === 'skipped' && dose.scheduledDate === today;
  const defaultTime =
    isRepeat || isSkippedToday || dose.scheduledAt > now
      ? now
      : dose.scheduledAt;
  return {
    givenAt: doseLog?.givenAt ?? defaultTime,
    administrationOutcome: doseLog?.administrationOutcome ?? 'complete',
    note: doseLog?.note ?? '',
    repeatReason: null,
  };
}
