import { convertZodError } from './inputErrors.js';
import { RECORD_TYPES } from './records/index.js';

/** Returns the writable fields of a whole record, with defaults. Throws `invalid_input`. */
export function validateRecord(entityType, fields, now) {
  const { fieldsSchema, defaults, validate } = RECORD_TYPES[entityType];
  const { data, error } = fieldsSchema.safeParse({ ...defaults, ...fields });
  if (error) {
    throw convertZodError(error);
  }
  validate(data, now);
  return data;
}
