import { z } from 'zod';
import { formatNumberInput } from '../domain/format/numbers';
import { validateDecimal } from './decimal';
import { createInstantSchema, createOptionalTextSchema } from './fields';
import { getDoseAmountOptions, getDoseParseOptions } from './schedule';

function parseAmount(values, context) {
  const { value, message } = validateDecimal(
    values.doseAmount,
    getDoseAmountOptions(values.doseUnit),
  );
  if (message) {
    context.addIssue({ code: 'custom', path: ['doseAmount'], message });
    return z.NEVER;
  }
  return { ...values, doseAmount: value };
}

/**
 * Returns the schema of the dose log form. Its output is the log's fields, with `repeatReason` for
 * a repeat. `doseLog` is the log being edited, whose time stays valid even if a fast clock set it.
 */
export function createDoseLogFormSchema({ status, doseLog, isRepeat, getNow }) {
  const note = createOptionalTextSchema();
  if (status === 'skipped') {
    return z.object({ note });
  }
  return z
    .object({
      givenAt: createInstantSchema('Choose when it was given.').refine(
        givenAt => givenAt <= getNow() || givenAt === doseLog?.givenAt,
        'This time is still to come. Choose when it was given.',
      ),
      doseAmount: z.string(),
      doseUnit: z.string(),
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
    })
    .transform(parseAmount);
}

/**
 * Returns the time that a new log's form starts with: the dose's own if that has passed, and `now`
 * for a repeat, an untimed dose and today's dose that was skipped first.
 */
export function getDefaultGivenAt(dose, now, today) {
  const isSkippedToday =
    dose.status === 'skipped' && dose.scheduledDate === today;
  const isPast = Boolean(dose.scheduledTime) && dose.scheduledAt <= now;
  return isPast && dose.status !== 'given' && !isSkippedToday
    ? dose.scheduledAt
    : now;
}

/** Returns the form values of an amount. Without `doseAmount`, the field starts empty. */
export function toAmountFormValues({ doseAmount, doseUnit }) {
  return {
    doseAmount: formatNumberInput(doseAmount, getDoseParseOptions(doseUnit)),
    doseUnit,
  };
}

/** Returns the form's values for a log, or for the defaults of a new one. */
export function toDoseLogFormValues(doseLog) {
  return {
    givenAt: doseLog.givenAt,
    ...toAmountFormValues(doseLog),
    administrationOutcome: doseLog.administrationOutcome ?? 'complete',
    note: doseLog.note ?? '',
    repeatReason: null,
  };
}
