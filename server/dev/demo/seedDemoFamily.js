import { createFieldVersions } from '../../src/domain/fieldMerge.js';
import { isFever } from '../../src/domain/fever.js';
import { RECORD_TYPES } from '../../src/schemas/records/index.js';
import { validateRecord } from '../../src/schemas/validateRecord.js';
import { createActivityRecords } from './activity.js';
import { HISTORY_DAY_COUNT } from './doseLogs.js';
import { createMateoRecords, MATEO } from './mateo.js';
import { createSamRecords, SAM } from './sam.js';
import { createRecord, createTimeline, DEMO_TIME_ZONE } from './timeline.js';

export const DEMO_LOGINS = [
  { displayName: 'Dana', email: 'dana@example.com' },
  { displayName: 'Luis', email: 'luis@example.com' },
  { displayName: 'Priya', email: 'priya@example.com' },
];

/** Returns the row that the API would have stored for `record`. It passes the same validation. */
function toRow(
  { entityType, id, userId, createdAt, fields },
  { patientId, revision, now },
) {
  const values = RECORD_TYPES[entityType].isWritable
    ? validateRecord(entityType, fields, now)
    : fields;
  const hasFever =
    entityType === 'sideEffect' &&
    isFever(values, RECORD_TYPES.patient.defaults.feverThresholdC);
  return {
    ...values,
    id,
    patientId,
    revision,
    createdAt,
    updatedAt: createdAt,
    updatedBy: userId,
    fieldVersions: createFieldVersions({
      revision,
      userId,
      deviceToken: null,
      updatedAt: createdAt,
    }),
    ...RECORD_TYPES[entityType].getAuthorValues({
      userId,
      updatedAt: createdAt,
    }),
    ...(entityType === 'patient' && { ownerId: userId }),
    ...(hasFever && { feverReportedAt: createdAt }),
  };
}

/** Inserts a patient owned by `users[0]`, with the `records` that precede now. Returns its id. */
async function insertPatient(
  { models, timeline, transaction },
  { fields, users, records },
) {
  const { now } = timeline;
  const joinedAt = timeline.getInstant(-HISTORY_DAY_COUNT, '05:00');
  const patient = createRecord('patient', users[0].id, joinedAt, {
    ...fields,
    timeZone: DEMO_TIME_ZONE,
  });
  const memberships = users.map(({ id: userId, displayName, email }, index) =>
    createRecord('membership', userId, joinedAt, {
      userId,
      displayName,
      email,
      joinedAt,
      role: index === 0 ? 'owner' : 'caregiver',
    }),
  );
  const activityRecords = createActivityRecords(records, {
    userIds: users.map(user => user.id),
    seenThrough: timeline.getInstant(-1, '18:00'),
  });
  const history = [patient, ...memberships, ...records, ...activityRecords]
    .filter(record => record.createdAt <= now)
    .sort((record, otherRecord) =>
      record.createdAt.localeCompare(otherRecord.createdAt),
    );

  const rowsByEntityType = {};
  for (const [index, record] of history.entries()) {
    rowsByEntityType[record.entityType] ??= [];
    rowsByEntityType[record.entityType].push(
      toRow(record, { patientId: patient.id, revision: index + 1, now }),
    );
  }
  rowsByEntityType.patient[0].headRevision = history.length;
  for (const [entityType, rows] of Object.entries(rowsByEntityType)) {
    await models[entityType].bulkCreate(rows, {
      returning: false,
      transaction,
    });
  }
  return patient.id;
}

/** Returns the demo users without patients or passkeys. Their sessions stay valid. */
async function resetUsers({ models, timeline, transaction }) {
  const users = await models.user.bulkCreate(
    DEMO_LOGINS.map(login => ({ ...login, createdAt: timeline.now })),
    {
      conflictAttributes: ['email'],
      updateOnDuplicate: ['displayName'],
      transaction,
    },
  );
  const where = { userId: users.map(user => user.id) };
  const memberships = await models.membership.findAll({ where, transaction });
  await models.patient.destroy({
    where: { id: memberships.map(row => row.patientId) },
    transaction,
  });
  await models.passkey.destroy({ where, transaction });
  return users;
}

/** Replaces the demo family, with dates relative to the clock. Returns `{logins, patientIds}`. */
export function seedDemoFamily({ database: { sequelize, models }, clock }) {
  const timeline = createTimeline(clock.getNow());
  return sequelize.transaction(async transaction => {
    const context = { models, timeline, transaction };
    const [dana, luis, priya] = await resetUsers(context);
    const invitation = createRecord(
      'invitation',
      dana.id,
      timeline.getInstant(-5, '12:00'),
      {
        email: 'rose@example.com',
        inviterId: dana.id,
        status: 'pending',
        expiresAt: timeline.getInstant(9, '12:00'),
      },
    );
    const sam = await insertPatient(context, {
      fields: { ...SAM, weighedOn: timeline.getDate(-2) },
      users: [dana, luis],
      records: [invitation, ...createSamRecords(timeline, [dana.id, luis.id])],
    });
    const mateo = await insertPatient(context, {
      fields: MATEO,
      users: [priya, dana],
      records: createMateoRecords(timeline, [priya.id, dana.id]),
    });
    return { logins: DEMO_LOGINS, patientIds: { sam, mateo } };
  });
}
