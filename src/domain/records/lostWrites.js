import findLast from 'lodash/findLast';
import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import sortBy from 'lodash/sortBy';
import { getUpdateFields } from './mutations';
import { RECORD_TYPES } from './recordTypes';
import { getWritableFields, isWritableType } from './writableFields';

/**
 * A record of which this phone has a version that a restore removed from the server.
 * @typedef {object} LostWrite
 * @property {string} entityType
 * @property {object} record That version, or its tombstone.
 * @property {object} [restoredRecord] The server's version when the loss was found, if it had one.
 * @property {number} baseRevision The revision in the backup on which the write builds.
 * @property {string} ownUserId This user's id before the restore.
 * @property {object} [storedRecord] The server's version at the last check.
 * @property {string} [userName] The name of the caregiver who wrote it.
 */

/** Limits the revision that a medication's `fields` name, since higher ones are issued again. */
export function capRevisionFields(fields, backupRevision) {
  return fields.resolvedVersionRevision > backupRevision
    ? { ...fields, resolvedVersionRevision: backupRevision }
    : fields;
}

/** Makes each lost schedule version a write of its author, based on none of the other versions. */
function splitScheduleVersions(lostWrite) {
  const { record, baseRevision } = lostWrite;
  const versions = record.scheduleVersions ?? [];
  const lostVersions = versions.filter(
    ({ revision }) => revision > baseRevision,
  );
  if (lostVersions.length === 0) {
    return [lostWrite];
  }
  const firstRevision = minBy(versions, 'revision').revision;
  return lostVersions.map(({ schedules, by, at }) => ({
    ...lostWrite,
    record: { ...record, schedules, updatedBy: by, updatedAt: at },
    baseRevision: Math.min(baseRevision, firstRevision - 1),
  }));
}

/**
 * Compares a phone's copy of a patient with the server's after a restore.
 * @param {{entityType: string, record: object}[]} formerChanges
 * @param {{entityType: string, record: object}[]} restoredChanges In revision order.
 * @returns {LostWrite[]} Oldest first, so that a medication precedes its holds and logs.
 */
export function findLostWrites(
  formerChanges,
  restoredChanges,
  { backupRevision, ownUserId },
) {
  const restoredById = new Map(
    restoredChanges.map(({ record }) => [record.id, record]),
  );
  const lostWrites = formerChanges
    .filter(
      ({ entityType, record }) =>
        entityType in RECORD_TYPES &&
        isWritableType(entityType) &&
        (record.revision > backupRevision ||
          record.revision > (restoredById.get(record.id)?.revision ?? 0)),
    )
    .map(({ entityType, record }) => ({
      entityType,
      record: capRevisionFields(record, backupRevision),
      restoredRecord: restoredById.get(record.id),
      baseRevision: backupRevision,
      ownUserId,
    }))
    .flatMap(splitScheduleVersions);
  return sortBy(lostWrites, 'record.createdAt', 'record.revision');
}

/** Lists the ids of the users who left the team in `formerMemberships` and whom a restore put back. */
export function findLostRemovals(formerMemberships, restoredChanges) {
  return formerMemberships
    .filter(({ id, removedAt }) => {
      const restored =
        removedAt && findLast(restoredChanges, { record: { id } })?.record;
      return restored && !restored.removedAt && restored.joinedAt < removedAt;
    })
    .map(({ userId }) => userId);
}

function getLostCreate({ entityType, record }) {
  const { authorField, authoredAtField } = RECORD_TYPES[entityType];
  return {
    operation: 'create',
    fields: getWritableFields(entityType, record),
    userId: record[authorField] ?? record.updatedBy,
    updatedAt: record[authoredAtField] ?? record.updatedAt,
  };
}

// The user's own edit is always sent: the server's merge then decides by time, field by field.
function isSentAgainByOthers(
  { record, baseRevision, ownUserId },
  storedRecord,
) {
  const isCreatedAgain = storedRecord.createdAt !== record.createdAt;
  return (
    record.updatedBy !== ownUserId &&
    storedRecord.revision > baseRevision &&
    storedRecord.updatedAt >= record.updatedAt &&
    (isCreatedAgain || storedRecord.updatedBy === record.updatedBy)
  );
}

function getLostUpdate(lostWrite, storedRecord) {
  const { entityType, record, restoredRecord, baseRevision } = lostWrite;
  if (isSentAgainByOthers(lostWrite, storedRecord)) {
    return null;
  }
  // A field that was written since the loss was found is settled, unless that write is older.
  const isSuperseded = name =>
    restoredRecord &&
    storedRecord.updatedAt >= record.updatedAt &&
    !isEqual(restoredRecord[name], storedRecord[name]);
  const unsettledFields = omitBy(
    getWritableFields(entityType, record),
    (value, name) => isSuperseded(name),
  );
  // An allergy that only the server has may have been added after the restore.
  const fields = omit(
    getUpdateFields(entityType, storedRecord, unsettledFields),
    storedRecord.revision > baseRevision ? ['removeAllergies'] : [],
  );
  if (Object.keys(fields).length === 0) {
    return null;
  }
  const { updatedBy: userId, updatedAt } = record;
  return { operation: 'update', fields, userId, updatedAt };
}

/**
 * Returns the `{operation, fields, userId, updatedAt}` that `storedRecord`, the server's current
 * version, still lacks of `lostWrite`, or null.
 * @param {LostWrite} lostWrite
 */
export function getMissingMutation(lostWrite, storedRecord) {
  const { deletedAt, deletedBy } = lostWrite.record;
  if (storedRecord?.deletedAt || (deletedAt && !storedRecord)) {
    return null;
  }
  if (deletedAt) {
    return {
      operation: 'delete',
      fields: {},
      userId: deletedBy,
      updatedAt: deletedAt,
    };
  }
  return storedRecord
    ? getLostUpdate(lostWrite, storedRecord)
    : getLostCreate(lostWrite);
}

/**
 * Returns whether `lostWrite` needs no further check. A lost delete of a record that the server
 * lacks is kept, because a phone that did not pull the delete may send the record again.
 * @param {LostWrite} lostWrite
 */
export function isSettled(lostWrite, storedRecord) {
  return Boolean(storedRecord) && !getMissingMutation(lostWrite, storedRecord);
}
