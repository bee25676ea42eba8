import { randomUUID } from 'node:crypto';
import { ApiError } from '../errors.js';
import { recordActivity } from './activity.js';
import { discardPendingMessages } from './notifications.js';
import { requireOwner, writeAsMember, writeAsOwner } from './patientLock.js';
import {
  findRecords,
  insertRecord,
  serializeRecord,
  updateRecord,
} from './records.js';

const UNNAMED_CAREGIVER = 'Caregiver';

function requireMember({ members }, userId) {
  const member = members.find(candidate => candidate.userId === userId);
  if (!member) {
    throw new ApiError('not_found', {
      message: 'This person is no longer on the team.',
    });
  }
  return member;
}

/** Returns a patient as the poll lists it for a member with `role`. */
export function getPatientHead({ patient, headRevision }, role) {
  return { id: patient.id, role, headRevision };
}

/** Records a team change. `previousRow` is null for a caregiver who joined. */
export function recordMembershipChange(scope, previousRow, row) {
  return recordActivity(scope, {
    entityType: 'membership',
    operation: previousRow ? 'update' : 'create',
    previous: previousRow && serializeRecord('membership', previousRow),
    record: serializeRecord('membership', row),
  });
}

/** Makes `user` a member and returns the row. A former member's row is reused, since old records take its name. */
export async function addMember(scope, user, role) {
  const values = {
    userId: user.id,
    displayName: user.displayName ?? UNNAMED_CAREGIVER,
    email: user.email,
    role,
    joinedAt: scope.now,
    removedAt: null,
  };
  const [formerMembership] = await findRecords(scope, 'membership', {
    userId: user.id,
  });
  return formerMembership
    ? updateRecord(scope, 'membership', formerMembership, values)
    : insertRecord(scope, 'membership', { id: randomUUID(), ...values });
}

/** Ends the membership of a caregiver, with `values` written to it, and tells the remaining team. */
export async function endMembership(scope, member, values = {}) {
  const row = await updateRecord(scope, 'membership', member, {
    ...values,
    email: null,
    removedAt: scope.now,
  });
  await discardPendingMessages(scope, member);
  scope.members = scope.members.filter(({ id }) => id !== member.id);
  await recordMembershipChange(scope, member, row);
}

/** Removes `memberId` from the team: the owner removes a caregiver, or a caregiver leaves. */
export function removeMember(dependencies, access, memberId) {
  return writeAsMember(dependencies, access, async scope => {
    if (memberId !== scope.userId) {
      requireOwner(scope);
    }
    const member = requireMember(scope, memberId);
    if (member.role === 'owner') {
      throw new ApiError('transfer_required');
    }
    await endMembership(scope, member);
  });
}

/** Makes the member `newOwnerId` the owner, and the current owner a caregiver. */
export function transferOwnership(dependencies, access, newOwnerId) {
  return writeAsOwner(dependencies, access, async scope => {
    if (newOwnerId === scope.userId) {
      return;
    }
    const newOwner = requireMember(scope, newOwnerId);
    // A unique index allows one owner per patient, so the demotion comes first.
    await updateRecord(scope, 'membership', scope.member, {
      role: 'caregiver',
    });
    const row = await updateRecord(scope, 'membership', newOwner, {
      role: 'owner',
    });
    await updateRecord(scope, 'patient', scope.patient, {
      ownerId: newOwnerId,
    });
    await recordMembershipChange(scope, newOwner, row);
  });
}
