import { weakMapMemoize } from '@reduxjs/toolkit';
import { APP_VERSION } from '../../config/appVersion';
import { getMissingMutation } from '../../domain/records/lostWrites';
import { findRecord } from '../../domain/records/recordShards';
import { isSyncStale } from '../../domain/records/syncStatus';
import { selectPatientSyncState } from './patientSelectors';

const NO_LOST_WRITES = Object.freeze([]);

/** Selects whether the server has data that this app version must not read. */
export const selectIsUpdateRequired = state =>
  state.patients.minimumAppVersion > APP_VERSION;

/** Selects whether the server has changes of the patient that a slow or failed pull has not fetched. */
export const selectIsBehind = (state, patientId) =>
  state.sync.behindPatientIds.includes(patientId);

/** Selects the time of the last sync if it is stale, else null. */
export const selectStaleSyncTime = ({ sync: { lastSyncedAt }, now }) =>
  isSyncStale(lastSyncedAt, now) ? lastSyncedAt : null;

/** Selects whether a restore removed the patient, or the user's membership, from the server. */
export const selectIsMissingFromBackup = (state, patientId) =>
  Boolean(selectPatientSyncState(state, patientId)?.isMissingFromBackup);

/** Selects the server's version of a record, or its tombstone, without the queued mutations. */
export const selectStoredRecord = (state, patientId, entityType, id) =>
  findRecord(state.records[patientId]?.[entityType] ?? {}, id);

/** Selects the patient's unsettled `LostWrite`s. */
export const selectLostWrites = (state, patientId) =>
  state.lostWrites[patientId] ?? NO_LOST_WRITES;

const listMissingWrites = weakMapMemoize(lostWrites =>
  lostWrites
    .filter(({ entityType }) => entityType !== 'activityReceipt')
    .flatMap(lostWrite => {
      const { entityType, record, storedRecord, userName } = lostWrite;
      const mutation = getMissingMutation(lostWrite, storedRecord);
      const fullRecord = record.deletedAt ? storedRecord : record;
      return mutation
        ? [{ ...mutation, entityType, userName, record: fullRecord }]
        : [];
    }),
);

/**
 * Selects `{entityType, record, operation, fields, userName, updatedAt}` for each write of another
 * caregiver that this phone had before a restore and that the server still lacks.
 */
export const selectMissingWrites = (state, patientId) =>
  listMissingWrites(selectLostWrites(state, patientId));

/** Selects whether any patient is behind, or lacks what a restore lost. */
export const selectLacksUpdates = state =>
  Object.keys(state.patients.byId).some(
    id =>
      selectIsBehind(state, id) ||
      selectIsMissingFromBackup(state, id) ||
      selectMissingWrites(state, id).length > 0,
  );
