import { changeAllergies } from '../domain/allergies.js';
import { createFieldVersions } from '../domain/fieldMerge.js';
import { ApiError } from '../errors.js';
import { validateRecord } from '../schemas/validateRecord.js';
import { addMember, getPatientHead } from './memberships.js';
import { lockPatient, writeAsOwner } from './patientLock.js';
import { lockUser } from './sessions.js';

const FIRST_REVISION = 1;

/** Creates a patient owned by the session's user and returns its head. A repeat changes nothing. */
export function createPatient(
  dependencies,
  { userId, deviceToken },
  { id, allergies, ...otherFields },
) {
  const { database, clock } = dependencies;
  const now = clock.getNow();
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

  return database.sequelize.transaction(async transaction => {
    const user = await lockUser(database, userId, transaction);
    await database.models.patient.bulkCreate([row], {
      ignoreDuplicates: true,
      transaction,
    });
    return lockPatient(
      dependencies,
      { patientId: id, userId, transaction },
      async scope => {
        if (scope?.member) {
          return getPatientHead(scope, scope.member.role);
        }
        // A committed patient always has an owner, so only the row inserted above has no members.
        if (scope?.members.length !== 0) {
          throw new ApiError('id_conflict');
        }
        await addMember(scope, user, 'owner');
        return getPatientHead(scope, 'owner');
      },
    );
  });
}

/** Deletes the locked patient. Foreign keys delete its records, photos and pending messages. */
export async function destroyPatient({ models, patient, transaction }) {
  await models.patient.destroy({ where: { id: patient.id }, transaction });
}

/** Deletes a patient on its owner's request. */
export function deletePatient(dependencies, access) {
  return writeAsOwner(dependencies, access, destroyPatient);
}
