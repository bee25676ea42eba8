import { HttpError } from './HttpError';
import { listReceivedInvitations } from './teamRoutes';

const PAGE_SIZE = 1000;

/** Returns the handlers for the poll, patients, sync pages and mutations. */
export function createPatientRoutes({ database, serverState }) {
  const appliedMutationIds = new Set();

  return {
    'GET /patients': ({ user }) => ({
      patients: database.listPatients(user.id),
      invitations: listReceivedInvitations(database, user),
      notifications: serverState.notifications.filter(
        ({ userId }) => userId === user.id,
      ),
      databaseEpoch: serverState.databaseEpoch,
    }),
    'POST /notifications/acknowledge': ({ body }) => {
      serverState.notifications = serverState.notifications.filter(
        ({ id }) => !body.ids.includes(id),
      );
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
        changes: [...changes.values()].filter(
          ({ record }) => record.revision > since && record.revision <= cursor,
        ),
        cursor,
        hasMore: cursor < headRevision,
      };
    },
    'POST /patients/:patientId/entries': ({ user, params, body }) => {
      const { patientId } = params;
      const { mutationId, operation, entityType, entityId } = body;
      if (!appliedMutationIds.has(mutationId)) {
        const stored = database.findRecord(patientId, entityId);
        if (operation === 'update' && (!stored || stored.deletedAt)) {
          throw new HttpError(
            409,
            'record_deleted',
            'Another caregiver deleted this entry.',
          );
        }
        database.writeMutation({ ...body, patientId, userId: user.id });
        appliedMutationIds.add(mutationId);
      }
      return { entityType, record: database.findRecord(patientId, entityId) };
    },
  };
}
