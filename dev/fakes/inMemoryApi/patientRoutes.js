import omit from 'lodash/omit';
import { ApiError } from '../../../server/src/errors.js';
import { convertZodError } from '../../../server/src/schemas/inputErrors.js';
import { mutationSchema } from '../../../server/src/schemas/sync.js';
import { applyMutation } from './applyMutation';
import { listReceivedInvitations } from './teamRoutes';

const PAGE_SIZE = 1000;

/** Other issues are ignored, so that a test can use a readable id in place of a UUID. */
function refuseUnknownFields(mutation) {
  const issues = mutationSchema
    .safeParse(mutation)
    .error?.issues.filter(({ code }) => code === 'unrecognized_keys');
  if (issues?.length > 0) {
    throw convertZodError({ issues });
  }
}

/** Returns the handlers for the poll, patients, sync pages and mutations. */
export function createPatientRoutes({ database, clock, serverState }) {
  const { conflictsByMutationId } = database;

  return {
    'GET /patients': ({ user, token }) => ({
      patients: database.listPatients(user.id),
      invitations: listReceivedInvitations(database, user),
      notifications: [...database.notifications.values()]
        .filter(
          ({ userId, deviceToken = token }) =>
            userId === user.id && deviceToken === token,
        )
        .map(notification => omit(notification, 'userId', 'deviceToken')),
      databaseEpoch: database.getEpoch().id,
      minimumAppVersion: serverState.minimumAppVersion,
      serverTime: clock.getNow(),
    }),
    'GET /epoch': ({ user }) => {
      const { id, latestJoinedAt, headRevisions } = database.getEpoch();
      return {
        databaseEpoch: id,
        latestJoinedAt,
        patients: database.listPatients(user.id).map(patient => ({
          id: patient.id,
          headRevision: headRevisions.get(patient.id) ?? 0,
        })),
      };
    },
    'POST /notifications/acknowledge': ({ body }) => {
      body.ids.forEach(id => database.notifications.delete(id));
    },
    'POST /patients': ({ user, body }) => {
      if (!database.patients.has(body.id)) {
        database.addPatient({ ...body, ownerId: user.id });
      }
      return database.listPatients(user.id).find(({ id }) => id === body.id);
    },
    'DELETE /patients/:patientId': ({ params }) => {
      database.patients.delete(params.patientId);
    },
    'GET /patients/:patientId/sync': ({ params, query: { since } }) => {
      const { headRevision, changes } = database.patients.get(params.patientId);
      const cursor = Math.min(headRevision, since + PAGE_SIZE);
      return {
        changes: [...changes.values()]
          .filter(
            ({ record }) =>
              record.revision > since && record.revision <= cursor,
          )
          .map(({ entityType, record }) => ({ entityType, record })),
        cursor,
        hasMore: cursor < headRevision,
      };
    },
    'POST /patients/:patientId/entries': ({ user, token, params, body }) => {
      refuseUnknownFields(body);
      const { patientId } = params;
      const { mutationId, entityType, entityId } = body;
      if (!conflictsByMutationId.has(mutationId)) {
        const scope = {
          database,
          patient: database.findRecord(patientId, patientId),
          userId: user.id,
          now: clock.getNow(),
        };
        conflictsByMutationId.set(
          mutationId,
          applyMutation(scope, body, token),
        );
      }
      const conflicts = conflictsByMutationId.get(mutationId);
      const record = database.findRecord(patientId, entityId);
      if (conflicts.length > 0) {
        throw new ApiError('edit_conflict', {
          details: { entityType, record, conflicts },
        });
      }
      return { entityType, record };
    },
  };
}
