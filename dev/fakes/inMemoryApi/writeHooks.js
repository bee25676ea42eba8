import { isFever } from '../../../server/src/domain/fever.js';

/**
 * The server's behavior that is specific to a record type. A type without any needs no entry: its
 * fields, defaults and field groups come from the server's registry.
 *
 * - `prepareWrite(scope, {previous, fields})` runs before a create or update, and returns server
 *   fields to store. It may throw an ApiError.
 * - `finishWrite(scope, {operation, previous, record})` runs after any mutation, and may write
 *   other records.
 *
 * `scope` is `{database, patient, userId, now}`, and `previous` is null for a create.
 */
export const WRITE_HOOKS = {
  sideEffect: {
    prepareWrite: ({ patient, now }, { previous, fields }) => ({
      feverReportedAt: isFever(fields, patient.feverThresholdC)
        ? (previous?.feverReportedAt ?? now)
        : null,
    }),
  },

  medication: {
    finishWrite({ database, patient }, { operation, record }) {
      if (operation === 'delete') {
        database
          .getRecords(patient.id, 'medicationPhoto')
          .filter(photo => photo.medicationId === record.id)
          .forEach(database.deleteRecord);
      }
    },
  },

  medicationPhoto: {
    prepareWrite: (scope, { previous }) => ({
      isUploaded: previous?.isUploaded ?? false,
    }),
  },
};
