import { v4 as createUuid } from 'uuid';
import { createFieldVersions } from '../../../server/src/domain/fieldMerge.js';
import { RECORD_TYPES } from '../../../server/src/schemas/records/index.js';
import { createBackups } from './createBackups';
import { assertDocumentedRecord } from './documentedResponses';

const COMMON_FIELD_NAMES = [
  'id',
  'patientId',
  'createdAt',
  'updatedAt',
  'updatedBy',
];

/** Returns `values` with exactly the fields that the server returns for `entityType`. */
function serializeRecord(entityType, values) {
  const { fieldNames, defaults } = RECORD_TYPES[entityType];
  return Object.fromEntries(
    [...COMMON_FIELD_NAMES, ...fieldNames].map(name => [
      name,
      values[name] ?? defaults[name] ?? null,
    ]),
  );
}

/** The users, sessions and revisioned records behind the in-memory API. */
export function createDatabase(clock) {
  const users = new Map();
  const userIdsByToken = new Map();
  // By patient id: `{id, headRevision, changes: Map<recordId, {entityType, record, fieldVersions}>}`.
  const patients = new Map();
  const notifications = new Map();
  const conflictsByMutationId = new Map();
  const revocationReasonsByToken = new Map();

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

  function putChange({ entityType, record: content, fieldVersions }) {
    const patient = patients.get(content.patientId);
    const record = { ...content, revision: patient.headRevision + 1 };
    if (!record.deletedAt) {
      assertDocumentedRecord(entityType, record);
    }
    patient.headRevision = record.revision;
    // Reinserted, so that the map stays in revision order.
    patient.changes.delete(record.id);
    patient.changes.set(record.id, { entityType, record, fieldVersions });
    return record;
  }

  function getChange({ patientId, id }) {
    return patients.get(patientId).changes.get(id);
  }

  function findRecord(patientId, id) {
    return getChange({ patientId, id })?.record;
  }

  function getRecords(patientId, entityType) {
    return [...(patients.get(patientId)?.changes.values() ?? [])]
      .filter(change => change.entityType === entityType)
      .map(change => change.record)
      .filter(record => !record.deletedAt);
  }

  /** Adds a record by `userId` (the owner by default). `fields` may set `id` and server fields. */
  function addRecord({
    patientId,
    entityType,
    fields,
    userId = findRecord(patientId, patientId).ownerId,
    version = { revision: 0, userId, updatedAt: clock.getNow() },
  }) {
    const record = serializeRecord(entityType, {
      id: createUuid(),
      createdAt: clock.getNow(),
      updatedAt: version.updatedAt,
      updatedBy: userId,
      ...RECORD_TYPES[entityType].getAuthorValues(version),
      ...fields,
      patientId,
    });
    const fieldVersions = createFieldVersions(version);
    return putChange({ entityType, record, fieldVersions });
  }

  /** Merges `fields` into a record, without conflict detection or write hooks. */
  function updateRecord({ patientId, id, fields, fieldVersions }) {
    const change = getChange({ patientId, id });
    const { entityType, record } = change;
    return putChange({
      entityType,
      record: serializeRecord(entityType, { ...record, ...fields }),
      fieldVersions: fieldVersions ?? change.fieldVersions,
    });
  }

  /** Replaces a record with its tombstone. */
  function deleteRecord({
    patientId,
    id,
    deletedBy = findRecord(patientId, patientId).ownerId,
  }) {
    return putChange({
      entityType: getChange({ patientId, id }).entityType,
      record: { id, patientId, deletedAt: clock.getNow(), deletedBy },
    });
  }

  /** Lists `{userId, type, patientId, title, body, data}` in that user's polls. */
  function addNotification(values) {
    const notification = {
      id: createUuid(),
      title: '',
      body: '',
      data: {},
      createdAt: clock.getNow(),
      ...values,
    };
    notifications.set(notification.id, notification);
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
      displayName: displayName ?? 'Caregiver',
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
        allergies: [],
        timeZone: clock.getTimeZone(),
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

  /** Revokes the tokens of `userId` except `keptToken`, and returns their number. */
  function revokeSessions({ userId, keptToken, reason }) {
    const tokens = [...userIdsByToken.keys()].filter(
      token => userIdsByToken.get(token) === userId && token !== keptToken,
    );
    for (const token of tokens) {
      userIdsByToken.delete(token);
      revocationReasonsByToken.set(token, reason);
    }
    return tokens.length;
  }

  return {
    ...createBackups(
      { users, userIdsByToken, patients, notifications, conflictsByMutationId },
      getRecords,
    ),
    revokeSessions,
    revocationReasonsByToken,
    conflictsByMutationId,
    users,
    userIdsByToken,
    patients,
    notifications,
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
    deleteRecord,
    getFieldVersions: record => getChange(record).fieldVersions,
    addNotification,
  };
}
