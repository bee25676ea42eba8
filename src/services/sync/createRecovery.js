import { v4 as createUuid } from 'uuid';
import { isRefusal } from '../../api/ApiError';
import { fetchChanges, fetchEpochStart } from '../../api/recordsApi';
import { removeMember } from '../../api/teamApi';
import {
  findLostRemovals,
  findLostWrites,
  getMissingMutation,
  isSettled,
} from '../../domain/records/lostWrites';
import { getCaregiverName } from '../../domain/team/careTeam';
import {
  selectPatientSyncState,
  selectRecords,
  selectUser,
} from '../../store/selectors';
import {
  selectLostWrites,
  selectStoredRecord,
} from '../../store/selectors/syncSelectors';
import { patientMissed } from '../../store/slices/patientsSlice';
import { lostWritesChecked } from '../../store/slices/sharedActions';

function listChanges(shardsByType = {}) {
  return Object.entries(shardsByType).flatMap(([entityType, shards]) =>
    Object.values(shards)
      .flatMap(shard => Object.values(shard))
      .map(record => ({ entityType, record })),
  );
}

/**
 * Replaces a patient's records with the server's after a restore or an upgrade. The former copy
 * stays on screen until the whole feed is downloaded. The user's own lost writes are then queued
 * again, and the other caregivers' are kept until they are back.
 */
export function createRecovery({
  store,
  clock,
  apiClient,
  events,
  recordCache,
  requestGuard,
  patientRegistry,
}) {
  // By patient id: `{databaseEpoch, changes, cursor, hasMore}`. A failed download resumes.
  const downloads = new Map();
  events.addListener('signOut', () => downloads.clear());
  events.addListener('patientRemoved', ({ patientId }) => {
    downloads.delete(patientId);
  });

  async function downloadFeed(patientId, databaseEpoch) {
    if (downloads.get(patientId)?.databaseEpoch !== databaseEpoch) {
      downloads.set(patientId, { databaseEpoch, changes: [], cursor: 0 });
    }
    const download = downloads.get(patientId);
    const { headRevision } = selectPatientSyncState(
      store.getState(),
      patientId,
    );
    let page;
    do {
      const since = download.cursor;
      page = await fetchChanges(apiClient, {
        patientId,
        since,
        headRevision,
        databaseEpoch,
      });
      download.changes.push(...page.changes);
      download.cursor = page.cursor;
    } while (page.hasMore);
    return download;
  }

  // Found by address, since an account that the backup lacks has a new id after it signs up again.
  function findFormerMembership(patientId) {
    const state = store.getState();
    return selectRecords(state, patientId, 'membership').find(
      ({ email }) => email === selectUser(state).email,
    );
  }

  function toQueuedMutation({ entityType, record, baseRevision }, missing) {
    return {
      ...missing,
      mutationId: createUuid(),
      userId: selectUser(store.getState()).id,
      patientId: record.patientId,
      entityType,
      entityId: record.id,
      baseRevision,
      // A fever that is saved long after its time does not alert the team again.
      ...(record.feverReportedAt && missing.operation === 'create'
        ? { updatedAt: clock.getNow() }
        : { hasServerTime: true }),
    };
  }

  /** Splits `candidates` into the user's `mutations` and the `lostWrites` that stay unsettled. */
  function checkLostWrites(patientId, candidates, findStoredRecord) {
    const memberships = selectRecords(
      store.getState(),
      patientId,
      'membership',
    );
    const mutations = [];
    const lostWrites = [];
    for (const lostWrite of candidates) {
      const storedRecord = findStoredRecord(lostWrite);
      const missing = getMissingMutation(lostWrite, storedRecord);
      if (missing && missing.userId === lostWrite.ownUserId) {
        mutations.push(toQueuedMutation(lostWrite, missing));
      } else if (!isSettled(lostWrite, storedRecord)) {
        // The name is kept, since the backup may lack that caregiver too.
        const userName =
          lostWrite.userName ??
          getCaregiverName(
            memberships,
            missing?.userId ?? lostWrite.record.deletedBy,
          );
        lostWrites.push({ ...lostWrite, storedRecord, userName });
      }
    }
    return { mutations, lostWrites };
  }

  async function replaceCopy(patientId, { changes, cursor }, backupRevision) {
    await recordCache.loadAllMonths(patientId);
    const state = store.getState();
    const userId = selectUser(state).id;
    const ownUserId = findFormerMembership(patientId)?.userId ?? userId;
    const candidates = [
      ...selectLostWrites(state, patientId),
      ...findLostWrites(listChanges(state.records[patientId]), changes, {
        backupRevision,
        ownUserId,
      }),
    ];
    const recordsById = new Map(
      changes.map(({ record }) => [record.id, record]),
    );
    recordCache.replaceCache(patientId, changes, {
      cursor,
      backupRevision,
      userId,
      ...checkLostWrites(patientId, candidates, ({ record }) =>
        recordsById.get(record.id),
      ),
    });
    downloads.delete(patientId);
  }

  // It runs before the copy, the only evidence of these removals, is replaced.
  async function repeatLostRemovals(patientId, { changes }) {
    const memberships = selectRecords(
      store.getState(),
      patientId,
      'membership',
    );
    for (const userId of findLostRemovals(memberships, changes)) {
      await removeMember(apiClient, { patientId, userId }).catch(error => {
        if (!isRefusal(error)) {
          throw error;
        }
      });
    }
  }

  async function handleAbsentPatient(copy, epochStart, applyResponse) {
    const { id: patientId, predatesRestore } = copy;
    const joinedAt = findFormerMembership(patientId)?.joinedAt;
    if (predatesRestore && joinedAt > (epochStart.latestJoinedAt ?? '')) {
      await applyResponse(() => store.dispatch(patientMissed(patientId)));
    } else {
      await patientRegistry.removePatient(patientId, applyResponse);
    }
  }

  /** Runs one attempt, and resolves to whether another can follow at once. */
  async function recoverPatient(patientId) {
    const applyResponse = requestGuard.beginRequest();
    const epochStart = await fetchEpochStart(apiClient);
    const state = store.getState();
    const copy = selectPatientSyncState(state, patientId);
    // After a further restore, the next poll starts again.
    if (epochStart.databaseEpoch !== state.patients.databaseEpoch || !copy) {
      return false;
    }
    const backupHead = epochStart.patients.find(({ id }) => id === patientId);
    if (!backupHead) {
      await handleAbsentPatient(copy, epochStart, applyResponse);
      return false;
    }
    const download = await downloadFeed(patientId, epochStart.databaseEpoch);
    if (copy.role === 'owner') {
      await repeatLostRemovals(patientId, download);
    }
    // Without a restore, the server has lost no revision.
    const backupRevision = copy.predatesRestore
      ? backupHead.headRevision
      : download.cursor;
    const { isApplied } = await applyResponse(() =>
      replaceCopy(patientId, download, backupRevision),
    );
    return !isApplied;
  }

  /** Checks the lost writes of the records in `changes`. Call it after storing them, under the lock. */
  function settleLostWrites(patientId, changes) {
    const state = store.getState();
    const candidates = selectLostWrites(state, patientId);
    if (candidates.length === 0) {
      return;
    }
    const changedIds = new Set(changes.map(({ record }) => record.id));
    const result = checkLostWrites(
      patientId,
      candidates,
      ({ entityType, record: { id }, storedRecord }) =>
        changedIds.has(id)
          ? selectStoredRecord(state, patientId, entityType, id)
          : storedRecord,
    );
    store.dispatch(lostWritesChecked({ patientId, ...result }));
  }

  return { recoverPatient, settleLostWrites };
}
