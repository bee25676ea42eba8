import { Op, Transaction } from 'sequelize';
import { ENTITY_TYPES } from '../schemas/entityTypes.js';
import { requireMembership } from './patientLock.js';
import { serializeRecord } from './records.js';

/** The number of revisions that one page covers. */
export const PAGE_REVISION_COUNT = 1000;

/**
 * Returns the records whose revision follows `since`, one page at a time and from one snapshot.
 * A `since` beyond the head comes from before a restore, so that feed starts again at 0.
 */
export function readChanges({ database }, { patientId, userId, since }) {
  const { sequelize, models } = database;
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;

  return sequelize.transaction({ isolationLevel }, async transaction => {
    await requireMembership(database, { patientId, userId, transaction });
    const { headRevision } = await models.patient.findByPk(patientId, {
      attributes: ['headRevision'],
      raw: true,
      transaction,
    });
    const start = since > headRevision ? 0 : since;
    const cursor = Math.min(headRevision, start + PAGE_REVISION_COUNT);

    const changes = [];
    for (const entityType of Object.keys(ENTITY_TYPES)) {
      // Each revision belongs to at most one row, so the remaining tables hold none of this range.
      if (changes.length === cursor - start) {
        break;
      }
      const rows = await models[entityType].findAll({
        attributes: { exclude: ['fieldVersions'] },
        where: {
          [entityType === 'patient' ? 'id' : 'patientId']: patientId,
          revision: { [Op.gt]: start, [Op.lte]: cursor },
        },
        raw: true,
        transaction,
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
    return { changes, cursor, hasMore: cursor < headRevision };
  });
}
