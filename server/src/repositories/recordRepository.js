import { Op } from 'sequelize';
import { queryPrepared } from './queries.js';

/** A value without a column would be lost without an error. */
function requireAttributes(model, values) {
  const attributes = model.getAttributes();
  const unknownField = Object.keys(values).find(
    field => !(field in attributes),
  );
  if (unknownField) {
    throw new TypeError(
      `The record type ${model.name} does not declare the field ${unknownField}.`,
    );
  }
}

/** Returns the row with `id`, of any patient and deleted or not, or null. */
export function findRowById({ database, transaction }, entityType, id) {
  return database.models[entityType].findByPk(id, { raw: true, transaction });
}

/** Returns the rows that match `where`, without tombstones. */
export function findLiveRows({ database, transaction }, entityType, where) {
  return database.models[entityType].findAll({
    where: { ...where, deletedAt: null },
    raw: true,
    transaction,
  });
}

/** Returns the number of rows that match `where`, without tombstones. */
export function countLiveRows({ database, transaction }, entityType, where) {
  return database.models[entityType].count({
    where: { ...where, deletedAt: null },
    transaction,
  });
}

/** Returns a patient's rows and tombstones whose revision is above `start` and at most `end`. */
export function findRowsInRevisionRange(
  { database, transaction },
  entityType,
  { patientId, start, end },
) {
  return database.models[entityType].findAll({
    attributes: { exclude: ['fieldVersions'] },
    where: {
      [entityType === 'patient' ? 'id' : 'patientId']: patientId,
      revision: { [Op.gt]: start, [Op.lte]: end },
    },
    raw: true,
    transaction,
  });
}

function toColumnValues(model, values) {
  const attributes = model.getAttributes();
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      attributes[name].field,
      value,
    ]),
  );
}

/**
 * Inserts `row` and makes its revision the patient's head. Returns false, and changes nothing, if
 * its id is taken.
 */
export async function insertRow(scope, entityType, row) {
  const model = scope.database.models[entityType];
  requireAttributes(model, row);
  const table = model.getTableName();
  const { rowCount } = await queryPrepared(scope, {
    name: `insertRow:${table}`,
    text: `WITH inserted AS (
        INSERT INTO ${table} SELECT * FROM json_populate_record(NULL::${table}, $1)
        ON CONFLICT (id) DO NOTHING RETURNING patient_id, revision
      )
      UPDATE patients SET head_revision = inserted.revision FROM inserted WHERE id = patient_id`,
    values: [JSON.stringify(toColumnValues(model, row))],
  });
  return rowCount > 0;
}

/** Writes `values` to the row with `id`. */
export async function updateRow(
  { database, transaction },
  entityType,
  id,
  values,
) {
  const model = database.models[entityType];
  requireAttributes(model, values);
  await model.update(values, { where: { id }, transaction });
}
