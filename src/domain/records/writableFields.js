import omit from 'lodash/omit';
import { getRecordType } from './recordTypes';

const READ_ONLY_TYPES = ['activityEvent', 'invitation', 'membership'];

// Set by the server, or by `applyMutation` for a queued mutation.
const READ_ONLY_FIELD_NAMES = [
  'id',
  'patientId',
  'revision',
  'createdAt',
  'updatedAt',
  'updatedBy',
  'baseRevision',
  'isPending',
  'feverReportedAt',
  'isUploaded',
  'ownerId',
  'scheduleVersions',
];

/** Returns whether a mutation can write records of `entityType`. */
export function isWritableType(entityType) {
  return !READ_ONLY_TYPES.includes(entityType);
}

/** Returns the `fields` of a mutation that creates a copy of `record`. */
export function getWritableFields(entityType, record) {
  const { authorField, authoredAtField } = getRecordType(entityType);
  return omit(record, [...READ_ONLY_FIELD_NAMES, authorField, authoredAtField]);
}
