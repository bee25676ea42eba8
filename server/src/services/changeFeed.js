import { Transaction } from 'sequelize';
import { listColumns, queryRows } from '../models/statements.js';
import { ENTITY_TYPES } from '../schemas/entityTypes.js';
import { requireMembership } from './patientLock.js';
import { serializeRecord } from './records.js';

/** The number of revisions that one page covers. */
export const PAGE_REVISION_COUNT = 1000;

function createRangeStatement(model) {
  const patientIdColumn = model.name === 'patient' ? 'id' : 'patient_id';
  return `SELECT ${listColumns(model, ['fieldVersions'])} FROM ${model.getTableName()}
    WHERE ${patientIdColumn} = $patientId AND revision > $start AND revision <= $cursor`;
}

/**
 * Returns the records whose revision follows `since`, one page at a time and from one snapshot.
 * A `since` beyond the head comes from before a restore, so that feed starts again at 0.
 */
export function readChanges({ database }, { patientId, userId, since }) {
  const { sequelize, models } = database;
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;

  return sequelize.transaction({ isolationLevel }, async transaction => {
    const headRevision = await requireMembership(
      { database, transaction },
      { patientId, userId },
    );
    const start = since > headRevision ? 0 : since;
    const cursor = Math.min(headRevision, start + PAGE_REVISION_COUNT);

    const changes = [];
    for (const entityType of Object.keys(ENTITY_TYPES)) {
      // Each revision belongs to at most one row, so the remaining tables hold none of this range.
      if (changes.length === cursor - start) {
        break;
      }
      const rows = await queryRows(
        { database, transaction },
        createRangeStatement(models[entityType]),
        { patientId, start, cursor },
      );
      changes.push(
        ...rows.map(row => ({
          entityType,
          record: serializeRecord(entityType, row),
        })),
      );
    }
    changes.sort(
      (change, otherChange) =>
        change.record.revision - otherChange.record.revision,
    );
    return { changes, cursor, hasMore: cursor < headRevision };
  });
}
