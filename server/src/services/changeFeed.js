import { Transaction } from 'sequelize';
import { runInTransaction } from '../repositories/queries.js';
import { findRowsInRevisionRange } from '../repositories/recordRepository.js';
import { RECORD_TYPES } from '../schemas/records/index.js';
import { requireMembership } from './patientLock.js';
import { serializeRecord } from './records.js';

/** The number of revisions that one page covers. */
export const PAGE_REVISION_COUNT = 1000;

async function readPage(scope, { patientId, userId, since }) {
  const headRevision = await requireMembership(scope, { patientId, userId });
  const start = since > headRevision ? 0 : since;
  const end = Math.min(headRevision, start + PAGE_REVISION_COUNT);

  const changes = [];
  for (const entityType of Object.keys(RECORD_TYPES)) {
    // Each revision belongs to at most one row, so the remaining tables hold none of this range.
    if (changes.length === end - start) {
      break;
    }
    const rows = await findRowsInRevisionRange(scope, entityType, {
      patientId,
      start,
      end,
    });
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
  return { changes, cursor: end, hasMore: end < headRevision };
}

/**
 * Returns the records whose revision follows `since`, one page at a time and from one snapshot.
 * A `since` beyond the head comes from before a restore, so that feed starts again at 0.
 */
export function readChanges(dependencies, request) {
  return runInTransaction(dependencies, scope => readPage(scope, request), {
    isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ,
  });
}
