import { LIMITS } from '../config/limits.js';
import { countUnansweredDuplicates } from '../domain/duplicateDoses.js';
import { isFever } from '../domain/fever.js';
import { queryRows } from '../models/statements.js';
import { createFieldError } from '../schemas/inputErrors.js';
import {
  sendCaregiverUpdate,
  sendDuplicateDoseAlert,
  sendFeverAlert,
} from './notifications.js';
import { deleteRecord, findRecords } from './records.js';

const SELECT_GIVEN_LOGS = `
  SELECT id, given_at AS "givenAt", duplicate_of_log_id AS "duplicateOfLogId",
    is_duplicate_confirmed AS "isDuplicateConfirmed"
  FROM dose_logs
  WHERE patient_id = $patientId AND medication_id = $medicationId AND status = 'given'
    AND scheduled_date = $scheduledDate AND scheduled_time = $scheduledTime`;

function announceChange(scope, { entityType, operation, record }, bodies) {
  return sendCaregiverUpdate(scope, bodies[operation], {
    entityType,
    entityId: record.id,
  });
}

function isGivenLogOfDose(log, dose) {
  return (
    log?.status === 'given' &&
    Object.keys(dose).every(field => log[field] === dose[field])
  );
}

/** Returns whether the write raised the number of unanswered duplicates of its scheduled dose. */
async function hasAddedDuplicate(scope, { previous, record }) {
  const { medicationId, scheduledDate, scheduledTime } = record.deletedAt
    ? previous
    : record;
  if (scheduledDate === null) {
    return false;
  }
  const dose = { medicationId, scheduledDate, scheduledTime };
  const logs = await queryRows(scope, SELECT_GIVEN_LOGS, {
    ...dose,
    patientId: scope.patient.id,
  });
  const previousLogs = [
    ...logs.filter(log => log.id !== record.id),
    ...(isGivenLogOfDose(previous, dose) ? [previous] : []),
  ];
  return (
    countUnansweredDuplicates(logs) > countUnansweredDuplicates(previousLogs)
  );
}

function getFeverReportedAt({ patient, now }, { previous, fields }) {
  // An edit of the note must not raise an alert because the threshold was lowered since.
  if (
    previous?.kind === fields.kind &&
    previous.temperatureC === fields.temperatureC
  ) {
    return previous.feverReportedAt;
  }
  return isFever(fields, patient.feverThresholdC)
    ? (previous?.feverReportedAt ?? now)
    : null;
}

function deletePhotoContent({ models, transaction }, photoId) {
  return models.photoContent.destroy({ where: { photoId }, transaction });
}

/**
 * The behavior that is specific to an entity type. `previous` is null for a create.
 *
 * - `prepareWrite(scope, {entityId, previous, fields})` runs before a create or update. It may refuse the
 *   write, and returns server fields to store.
 * - `finishWrite(scope, {entityType, operation, previous, record})` runs after a write
 *   that changed what a user entered, in its transaction.
 */
export const ENTRY_HOOKS = {
  doseLog: {
    async finishWrite(scope, write) {
      if (await hasAddedDuplicate(scope, write)) {
        await sendDuplicateDoseAlert(scope, write.record.id);
        return;
      }
      await announceChange(scope, write, {
        create: 'A dose was logged.',
        update: 'A logged dose was changed.',
        delete: 'A logged dose was removed.',
      });
    },
  },

  sideEffect: {
    prepareWrite: (scope, write) => ({
      feverReportedAt: getFeverReportedAt(scope, write),
    }),
    async finishWrite(scope, { previous, record }) {
      if (record.feverReportedAt && !previous?.feverReportedAt) {
        await sendFeverAlert(scope, record);
      }
    },
  },

  appointment: {
    finishWrite: (scope, write) =>
      announceChange(scope, write, {
        create: 'An appointment was added.',
        update: 'An appointment was changed.',
        delete: 'An appointment was removed.',
      }),
  },

  medication: {
    async finishWrite(scope, write) {
      if (write.operation === 'delete') {
        for (const photo of await findRecords(scope, 'medicationPhoto', {
          medicationId: write.record.id,
        })) {
          await deleteRecord(scope, 'medicationPhoto', photo);
          await deletePhotoContent(scope, photo.id);
        }
      }
      await announceChange(scope, write, {
        create: 'A medication was added.',
        update: 'A medication was changed.',
        delete: 'A medication was removed.',
      });
    },
  },

  medicationHold: {
    finishWrite: (scope, write) =>
      announceChange(scope, write, {
        create: 'A medication was put on hold.',
        update: 'A medication hold was changed.',
        delete: 'A medication hold was removed.',
      }),
  },

  medicationPhoto: {
    async prepareWrite(
      scope,
      { entityId, previous, fields: { medicationId } },
    ) {
      const photos = await findRecords(scope, 'medicationPhoto', {
        medicationId,
      });
      if (
        photos.filter(photo => photo.id !== entityId).length >=
        LIMITS.photoCount
      ) {
        throw createFieldError(
          'photos',
          `A medication can have up to ${LIMITS.photoCount} photos.`,
        );
      }
      return { isUploaded: previous?.isUploaded ?? false };
    },
    async finishWrite(scope, { operation, record }) {
      if (operation === 'delete') {
        await deletePhotoContent(scope, record.id);
      }
    },
  },

  patient: {
    async finishWrite(scope, write) {
      if (write.record.timeZone !== write.previous.timeZone) {
        await announceChange(scope, write, {
          update: 'The schedule’s time zone was changed.',
        });
      }
    },
  },
};
