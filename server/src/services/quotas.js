import { ApiError } from '../errors.js';
import { countLiveRows } from '../repositories/recordRepository.js';

const RECORD_NOUNS = {
  medication: 'medications',
  medicationPhoto: 'photos',
  provider: 'providers',
};

// Each check follows its insert. The refusal rolls that back, and a repeated request is not counted twice.

function requireWithinQuota(count, quota, message) {
  if (count > quota) {
    throw new ApiError('quota_exceeded', { message });
  }
}

/** Throws `quota_exceeded` if the locked patient has too many records of `entityType`. */
export async function checkRecordQuota(scope, entityType) {
  const quota = scope.config.quotas.recordCounts[entityType];
  if (quota !== undefined) {
    requireWithinQuota(
      await countLiveRows(scope, entityType, { patientId: scope.patient.id }),
      quota,
      `A child can have up to ${quota} ${RECORD_NOUNS[entityType]}. Delete one that you no longer need.`,
    );
  }
}

/** Throws `quota_exceeded` if the scope's user, whose row is locked, owns too many patients. */
export async function checkPatientQuota(scope) {
  const quota = scope.config.quotas.ownedPatientCount;
  requireWithinQuota(
    await countLiveRows(scope, 'membership', {
      userId: scope.userId,
      role: 'owner',
    }),
    quota,
    `One account can add up to ${quota} children.`,
  );
}

/** Throws `quota_exceeded` if the locked patient has too many members and pending invitations. */
export async function checkCaregiverQuota(scope) {
  const quota = scope.config.quotas.caregiverCount;
  const invitationCount = await countLiveRows(scope, 'invitation', {
    patientId: scope.patient.id,
    status: 'pending',
  });
  requireWithinQuota(
    scope.members.length + invitationCount,
    quota,
    `A team can have up to ${quota} caregivers, counting open invitations. Remove one first.`,
  );
}
