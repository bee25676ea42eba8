import { v4 as createUuid } from 'uuid';
import { UserFacingError } from '../../domain/errors';
import { getUpdateFields } from '../../domain/records/mutations';
import {
  selectPatientSyncState,
  selectPendingMutations,
  selectUser,
} from '../../store/selectors';
import { mutationQueued } from '../../store/slices/queueSlice';
import { requireCorrectClock } from './requireCorrectClock';

/** Creates the service for local writes. Each resolves once its mutation is in storage. */
export function createRecordService({
  store,
  clock,
  persistence,
  recordCache,
  sync,
}) {
  function isRepeated({ operation, patientId, entityType, entityId }) {
    const isQueued = selectPendingMutations(store.getState()).some(
      queued => queued.entityId === entityId && queued.operation === operation,
    );
    return operation === 'create'
      ? isQueued || recordCache.hasRecord(patientId, entityType, entityId)
      : isQueued && operation === 'delete';
  }

  async function enqueueMutation(change) {
    // The round trip through JSON makes the mutation equal to what a restart would read.
    const mutation = JSON.parse(
      JSON.stringify({
        ...change,
        mutationId: createUuid(),
        userId: selectUser(store.getState())?.id,
        updatedAt: clock.getNow(),
      }),
    );
    requireCorrectClock(store.getState(), mutation);
    await persistence.runExclusive(async () => {
      if (!selectPatientSyncState(store.getState(), mutation.patientId)) {
        throw new UserFacingError(
          'This wasn’t saved, because you are no longer on this child’s team.',
          { code: 'not_a_member' },
        );
      }
      if (!isRepeated(mutation)) {
        await persistence.saveThenDispatch(mutationQueued(mutation));
      }
    });
    sync.sendNow();
  }

  /** Creates a record and resolves to its id. A known `id` changes nothing. */
  async function createRecord({
    patientId,
    entityType,
    fields,
    id = createUuid(),
  }) {
    await enqueueMutation({
      operation: 'create',
      patientId,
      entityType,
      entityId: id,
      fields,
    });
    return id;
  }

  /**
   * Saves the `fields` that differ from `record`, the version that the user began to edit. The update
   * is sent only if the server accepts the earlier mutations of the record `prerequisiteId`.
   */
  async function updateRecord({ entityType, record, fields, prerequisiteId }) {
    const changedFields = getUpdateFields(entityType, record, fields);
    if (Object.keys(changedFields).length > 0) {
      await enqueueMutation({
        operation: 'update',
        patientId: record.patientId,
        entityType,
        entityId: record.id,
        baseRevision: record.baseRevision ?? record.revision,
        fields: changedFields,
        prerequisiteId,
        // Shown if another phone has deleted the record.
        editedRecord: { ...record, ...fields },
      });
    }
  }

  /** Deletes `record`. */
  async function deleteRecord({ entityType, record }) {
    await enqueueMutation({
      operation: 'delete',
      patientId: record.patientId,
      entityType,
      entityId: record.id,
      baseRevision: record.baseRevision ?? record.revision,
      fields: {},
    });
  }

  return { createRecord, updateRecord, deleteRecord };
}
