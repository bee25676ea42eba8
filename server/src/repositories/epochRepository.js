import { queryRows } from './queries.js';

// A restore or a failover changes the identity: the cluster's identifier and timeline, and the ids
// of the database and of a table. All but the last are constant for a connection.

/** Stores the constant part of the identity on a new connection, since reading it is slow. */
export async function storeClusterIdentity(connection) {
  await connection.query(`
    SELECT set_config('goldcrest.cluster_identity', concat_ws('/',
      (SELECT system_identifier FROM pg_control_system()),
      left(pg_walfile_name(pg_current_wal_lsn()), 8),
      (SELECT oid FROM pg_database WHERE datname = current_database())
    ), false)`);
}

const IDENTITY = `current_setting('goldcrest.cluster_identity') || '/' || database_epoch.tableoid`;

/** A subquery for the epoch, which is null if the identity has changed since the epoch started. */
export const SELECT_CURRENT_EPOCH = `SELECT epoch FROM database_epoch WHERE database_identity = ${IDENTITY}`;

/** Starts an epoch for the current identity. Returns false if another request already has. */
export async function updateOutdatedEpoch(scope) {
  const rows = await queryRows(
    scope,
    `UPDATE database_epoch
     SET epoch = gen_random_uuid(), database_identity = ${IDENTITY},
       latest_joined_at = (SELECT max(joined_at) FROM memberships)
     WHERE database_identity IS DISTINCT FROM ${IDENTITY}
     RETURNING epoch`,
  );
  return rows.length > 0;
}

/** Stores each patient's current head as its head at the start of the epoch. */
export async function upsertEpochStartHeads(scope) {
  await queryRows(
    scope,
    `INSERT INTO epoch_start_heads SELECT id, head_revision FROM patients
     ON CONFLICT (patient_id) DO UPDATE SET head_revision = excluded.head_revision`,
  );
}

/** Returns `{databaseEpoch, latestJoinedAt, patients}`, with the patients of `userId`. */
export async function findEpochStart(scope, userId) {
  const [epochStart] = await queryRows(
    scope,
    `SELECT epoch AS "databaseEpoch", latest_joined_at AS "latestJoinedAt",
       (SELECT coalesce(json_agg(patient), '[]') FROM (
         SELECT patient_id AS id, coalesce(head_revision, 0) AS "headRevision"
         FROM memberships LEFT JOIN epoch_start_heads USING (patient_id)
         WHERE user_id = $userId AND removed_at IS NULL
       ) patient) AS patients
     FROM database_epoch`,
    { userId },
  );
  return epochStart;
}
