import { EmptyResultError, Op } from 'sequelize';

/** Sequelize ignores a value that is not an attribute, which would lose it without an error. */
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

/** Inserts `row`. Returns false, and inserts nothing, if its id is taken. */
export async function insertRow({ database, transaction }, entityType, row) {
  const model = database.models[entityType];
  requireAttributes(model, row);
  try {
    await model.create(row, {
      ignoreDuplicates: true,
      returning: false,
      validate: false,
      transaction,
    });
    return true;
  } catch (error) {
    if (error instanceof EmptyResultError) {
      return false;
    }
    throw error;
  }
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
