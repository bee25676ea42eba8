import { v4 as createUuid } from 'uuid';
import { applyMutation } from '../../../src/domain/records/mutations';

/** The users, sessions and revisioned records behind the in-memory API. */
export function createDatabase(clock) {
  const users = new Map();
  const userIdsByToken = new Map();
  // By patient id: `{id, headRevision, changes: Map<recordId, {entityType, record}>}`.
  const patients = new Map();

  function addUser({ email, displayName = null }) {
    const user = { id: createUuid(), email, displayName };
    users.set(user.id, user);
    return user;
  }

  function createSession(userId) {
    const token = createUuid();
    userIdsByToken.set(token, userId);
    return { token, user: { ...users.get(userId) } };
  }

  function putRecord(entityType, content) {
    const patient = patients.get(content.patientId);
    patient.headRevision += 1;
    const record = { ...content, revision: patient.headRevision };
    delete record.isPending;
    delete record.baseRevision;
    // Reinserted, so that the map stays in revision order.
    patient.changes.delete(record.id);
    patient.changes.set(record.id, { entityType, record });
    return record;
  }

  function findRecord(patientId, id) {
    return patients.get(patientId).changes.get(id)?.record;
  }

  function getRecords(patientId, entityType) {
    return [...(patients.get(patientId)?.changes.values() ?? [])]
      .filter(change => change.entityType === entityType)
      .map(change => change.record)
      .filter(record => !record.deletedAt);
  }

  /** Applies a mutation without conflict detection. `extraFields` override the result. */
  function writeMutation(mutation, extraFields) {
    const { patientId, entityType, entityId: id } = mutation;
    const record = applyMutation(findRecord(patientId, id), mutation);
    return putRecord(
      entityType,
      record
        ? { ...record, ...extraFields }
        : { id, patientId, deletedAt: clock.getNow() },
    );
  }

  /** Adds a record by `userId` (the owner by default). `fields` may set `id` and server fields. */
  function addRecord({ patientId, entityType, fields, userId }) {
    return writeMutation(
      {
        operation: 'create',
        patientId,
        entityType,
        entityId: fields.id ?? createUuid(),
        userId: userId ?? findRecord(patientId, patientId)?.ownerId,
        updatedAt: clock.getNow(),
        fields,
      },
      fields,
    );
  }

  /** Merges `fields` into a record, as another caregiver's edit would. */
  function updateRecord({ patientId, id, fields }) {
    const { entityType, record } = patients.get(patientId).changes.get(id);
    return putRecord(entityType, { ...record, ...fields });
  }

  function findMembership(patientId, userId) {
    return getRecords(patientId, 'membership').find(
      membership => membership.userId === userId,
    );
  }

  function addMember({ patientId, userId, role = 'caregiver' }) {
    const { displayName, email } = users.get(userId);
    const joinedAt = clock.getNow();
    const fields = {
      userId,
      displayName,
      email,
      role,
      joinedAt,
      removedAt: null,
    };
    const previous = findMembership(patientId, userId);
    return previous
      ? updateRecord({ patientId, id: previous.id, fields })
      : addRecord({ patientId, entityType: 'membership', fields, userId });
  }

  function updateMember({ patientId, userId, fields }) {
    const { id } = findMembership(patientId, userId);
    return updateRecord({ patientId, id, fields });
  }

  function removeMember({ patientId, userId }) {
    const fields = { email: null, removedAt: clock.getNow() };
    return updateMember({ patientId, userId, fields });
  }

  function addPatient({ ownerId, id = createUuid(), ...fields }) {
    patients.set(id, { id, headRevision: 0, changes: new Map() });
    addRecord({
      patientId: id,
      entityType: 'patient',
      userId: ownerId,
      fields: {
        name: 'Sam',
        dateOfBirth: '2016-03-02',
        diagnosis: null,
        allergies: [],
        timeZone: clock.getTimeZone(),
        feverInstructions: null,
        feverThresholdC: 38,
        ...fields,
        id,
        ownerId,
      },
    });
    addMember({ patientId: id, userId: ownerId, role: 'owner' });
    return id;
  }

  /** Returns `{id, role, headRevision}` for each patient whose team `userId` is on. */
  function listPatients(userId) {
    return [...patients.values()].flatMap(({ id, headRevision }) => {
      const membership = findMembership(id, userId);
      return membership && !membership.removedAt
        ? [{ id, role: membership.role, headRevision }]
        : [];
    });
  }

  return {
    users,
    userIdsByToken,
    patients,
    addUser,
    createSession,
    addPatient,
    listPatients,
    addMember,
    updateMember,
    removeMember,
    addRecord,
    updateRecord,
    findRecord,
    getRecords,
    writeMutation,
  };
}
