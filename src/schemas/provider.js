import { z } from 'zod';
import { LIMITS } from '../config/limits';
import { toDialString } from '../domain/format/phoneNumbers';
import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

/** The provider form. The on-call provider needs a number that the call button can dial. */
export function createProviderFormSchema() {
  return z
    .object({
      name: createRequiredTextSchema('Enter a name.'),
      specialty: createOptionalTextSchema(LIMITS.nameLength),
      phone: createOptionalTextSchema(LIMITS.phoneLength),
      notes: createOptionalTextSchema(),
      isOnCall: z.boolean(),
    })
    .refine(
      ({ isOnCall, phone }) => !isOnCall || toDialString(phone ?? '') !== null,
      {
        path: ['phone'],
        message: 'Enter the number to call.',
      },
    );
}

/** Returns the form values of `provider`, or those of a new one. */
export function toProviderFormValues(provider, { isOnCall = false } = {}) {
  return {
    name: provider?.name ?? '',
    specialty: provider?.specialty ?? '',
    phone: provider?.phone ?? '',
    notes: provider?.notes ?? '',
    isOnCall: provider?.isOnCall ?? isOnCall,
  };
}
