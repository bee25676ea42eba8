import { MINIMUM_APP_VERSION } from '../config/versions.js';
import { ApiError } from '../errors.js';
import {
  findEpochStart,
  updateOutdatedEpoch,
  upsertEpochStartHeads,
} from '../repositories/epochRepository.js';
import { runInTransaction } from '../repositories/queries.js';

// An epoch is a period without a restore. Revisions of different epochs are not comparable.

/** Starts an epoch after a restore. No request writes before that, so the heads are the backup's. */
export function startEpoch(dependencies) {
  return runInTransaction(dependencies, async scope => {
    if (await updateOutdatedEpoch(scope)) {
      await upsertEpochStartHeads(scope);
    }
  });
}

/** Returns what the database held when the epoch started, so that a phone can tell what was lost. */
export async function readEpochStart(dependencies, userId) {
  const epochStart = await findEpochStart(dependencies, userId);
  return {
    ...epochStart,
    latestJoinedAt: epochStart.latestJoinedAt?.toISOString() ?? null,
  };
}

/** Throws an error after which the phone keeps its mutation, if it has another epoch or an old app. */
export function requireCurrentSender(session, { appVersion, databaseEpoch }) {
  if (appVersion < MINIMUM_APP_VERSION) {
    throw new ApiError('update_required');
  }
  if (databaseEpoch && databaseEpoch !== session.databaseEpoch) {
    throw new ApiError('database_restored');
  }
}
