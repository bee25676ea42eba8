import { resolveFeverReportedAt } from '../../../server/src/domain/fever.js';
import { ApiError } from '../../../server/src/errors.js';
import { recordActivity } from './recordActivity';

function refuseDeletedMedication({ database, patient }, { fields }) {
  if (database.findRecord(patient.id, fields.medicationId)?.deletedAt) {
    throw new ApiError('record_deleted');
  }
}

/**
 * The server's behavior that is specific to a record type. A type without any needs no entry: its
 * fields, defaults and field groups come from the server's registry.
 *
 * - `prepareWrite(scope, {previous, fields, enteredAt})` runs before a create or update, and returns server
 *   fields to store. It may throw an ApiError.
 * - `finishWrite(scope, {operation, previous, record})` runs after any mutation, and may write
 *   other records.
 *
 * `scope` is `{database, patient, userId, now}`, and `previous` is null for a create.
 */
export const WRITE_HOOKS = {
  sideEffect: {
    prepareWrite: ({ patient: { feverThresholdC }, now }, write) => ({
      feverReportedAt: resolveFeverReportedAt(write, { feverThresholdC, now }),
    }),
  },

  medication: {
    finishWrite({ database, patient }, { operation, record }) {
      if (operation === 'delete') {
        ['medicationPhoto', 'medicationHold']
          .flatMap(entityType => database.getRecords(patient.id, entityType))
          .filter(({ medicationId }) => medicationId === record.id)
          .forEach(database.deleteRecord);
      }
    },
  },

  medicationHold: { prepareWrite: refuseDeletedMedication },

  medicationPhoto: {
    prepareWrite(scope, write) {
      refuseDeletedMedication(scope, write);
      return { isUploaded: write.previous?.isUploaded ?? false };
    },
  },

  provider: {
    finishWrite({ database, patient, userId, now }, { previous, record }) {
      if (record.isOnCall && !previous?.isOnCall) {
        database
          .getRecords(patient.id, 'provider')
          .filter(({ id, isOnCall }) => isOnCall && id !== record.id)
          .forEach(provider =>
            recordActivity(database, {
              entityType: 'provider',
              operation: 'update',
              previous: provider,
              record: database.updateRecord({
                ...provider,
                fields: { isOnCall: false },
              }),
              at: now,
              by: userId,
            }),
          );
      }
    },
  },
};
