import { changeAllergies } from '../domain/allergies.js';
import { createFieldVersions } from '../domain/fieldMerge.js';
import { ApiError } from '../errors.js';
import {
  deletePatientRow,
  insertPatientRow,
} from '../repositories/patientRepository.js';
import { runInTransaction } from '../repositories/queries.js';
import { validateRecord } from '../schemas/validateRecord.js';
import { addMember, getPatientHead } from './memberships.js';
import { lockPatient, writeAsOwner } from './patientLock.js';
import { checkPatientQuota } from './quotas.js';
import { lockUser } from './sessions.js';

const FIRST_REVISION = 1;

/** Creates a patient owned by the session's user and returns its head. A repeat changes nothing. */
export function createPatient(
  dependencies,
  { userId, deviceToken },
  { id, allergies, ...otherFields },
) {
  const now = dependencies.clock.getNow();
  const fields = validateRecord(
    'patient',
    {
      ...otherFields,
      allergies: changeAllergies([], { addAllergies: allergies }),
    },
    now,
  );
  const row = {
    id,
    ...fields,
    ownerId: userId,
    headRevision: FIRST_REVISION,
    revision: FIRST_REVISION,
    createdAt: now,
    updatedAt: now,
    updatedBy: userId,
    fieldVersions: createFieldVersions({
      revision: FIRST_REVISION,
      userId,
      deviceToken,
      updatedAt: now,
    }),
  };

  return runInTransaction(dependencies, async transactionScope => {
    const user = await lockUser(transactionScope, userId);
    const isNew = await insertPatientRow(transactionScope, row);
    return lockPatient(
      transactionScope,
      { patientId: id, userId },
      async scope => {
        if (isNew) {
          await addMember(scope, user, 'owner');
          await checkPatientQuota(scope);
          return getPatientHead(scope, 'owner');
        }
        if (!scope?.member) {
          throw new ApiError('id_conflict');
        }
        return getPatientHead(scope, scope.member.role);
      },
    );
  });
}

/** Deletes a patient on its owner's request. */
export function deletePatient(dependencies, access) {
  return writeAsOwner(dependencies, access, scope =>
    deletePatientRow(scope, scope.patient.id),
  );
}
