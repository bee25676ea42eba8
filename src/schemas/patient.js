import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import { LIMITS } from '../config/limits';
import { isSupportedTimeZone, toLocalDate } from '../domain/time/timeZones';
import {
  createDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from './fields';
import { createWeightSchema, toWeightInput } from './weight';

const THRESHOLD_MESSAGE = 'Choose a temperature from the list.';

const allergiesSchema = z.array(createRequiredTextSchema('Enter an allergy.'));

/** Returns `allergies` with `allergy` appended, unless it is blank or present in any letter case. */
export function addAllergy(allergies, allergy) {
  return unionBy(allergies, allergy ? [allergy] : [], name =>
    name.toLowerCase(),
  );
}

/** The patient form. Its output includes `allergyDraft`, the typed text, in `allergies`. */
export function createPatientFormSchema({
  now,
  timeZone,
  weightUnit,
  patient,
}) {
  const today = toLocalDate(now, timeZone);
  return z
    .object({
      name: createRequiredTextSchema('Enter your child’s name.'),
      dateOfBirth: createDateSchema('Choose the date of birth.').refine(
        date => date <= today,
        'The date of birth can’t be in the future.',
      ),
      diagnosis: createOptionalTextSchema(LIMITS.nameLength),
      weight: createWeightSchema({ today, weightUnit, patient }),
      allergies: allergiesSchema,
      allergyDraft: createOptionalTextSchema(LIMITS.nameLength),
      feverInstructions: createOptionalTextSchema(),
      feverThresholdC: z
        .number(THRESHOLD_MESSAGE)
        .min(LIMITS.minimumFeverThresholdC, THRESHOLD_MESSAGE)
        .max(LIMITS.maximumFeverThresholdC, THRESHOLD_MESSAGE),
      timeZone: z.string().refine(isSupportedTimeZone, 'Choose a time zone.'),
    })
    .transform(({ allergyDraft, weight, ...fields }) => ({
      ...fields,
      ...weight,
      allergies: addAllergy(fields.allergies, allergyDraft),
    }))
    .refine(({ allergies }) => allergies.length <= LIMITS.allergyCount, {
      path: ['allergyDraft'],
      message: `You can list up to ${LIMITS.allergyCount} allergies.`,
    });
}

/** Returns the form values of `patient`, or those of a new patient in `timeZone`. */
export function toPatientFormValues(patient, { now, timeZone, weightUnit }) {
  const today = toLocalDate(now, timeZone);
  return {
    name: patient?.name ?? '',
    dateOfBirth: patient?.dateOfBirth ?? null,
    diagnosis: patient?.diagnosis ?? '',
    weight: toWeightInput({ today, weightUnit, patient }),
    allergies: patient?.allergies ?? [],
    allergyDraft: '',
    feverInstructions: patient?.feverInstructions ?? '',
    feverThresholdC: patient?.feverThresholdC ?? LIMITS.maximumFeverThresholdC,
    timeZone: patient?.timeZone ?? timeZone,
  };
}

/** The form that confirms a patient's deletion by having `firstName` typed, in any letter case. */
export function createPatientDeletionFormSchema(firstName) {
  // A keyboard may type a curly apostrophe where the stored name has a straight one.
  const normalizeName = name => name.trim().toLowerCase().replaceAll('’', "'");
  return z.object({
    typedName: z
      .string()
      .refine(
        typedName => normalizeName(typedName) === normalizeName(firstName),
        `Type ${firstName} to delete everything.`,
      ),
  });
}
