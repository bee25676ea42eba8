import { DataTypes, QueryTypes } from 'sequelize';

// A model method costs Node twice as much as a raw query, so the statements that run for every
// entry and every pull use these functions.

/** Runs `sql` with its `bind` parameters in `transaction`, and returns its rows. */
export function queryRows({ database, transaction }, sql, bind) {
  return database.sequelize.query(sql, {
    bind,
    transaction,
    type: QueryTypes.SELECT,
  });
}

/** Returns the select list of the columns of `model`, under their attribute names. */
export function listColumns(model, excludedAttributes) {
  return Object.entries(model.getAttributes())
    .filter(([name]) => !excludedAttributes.includes(name))
    .map(([name, { field }]) => `"${field}" AS "${name}"`)
    .join(', ');
}

/** Inserts the `values` that are attributes of `model`. Returns false if the primary key is taken. */
export async function insertUnlessPresent(scope, model, values) {
  const attributes = Object.entries(model.getAttributes()).filter(
    ([name]) => (values[name] ?? null) !== null,
  );
  const bind = attributes.map(([name, { type }]) =>
    type.key === DataTypes.JSONB.key
      ? JSON.stringify(values[name])
      : values[name],
  );
  const rows = await queryRows(
    scope,
    `INSERT INTO ${model.getTableName()} (${attributes.map(([, { field }]) => `"${field}"`)})
     VALUES (${bind.map((_, index) => `$${index + 1}`)})
     ON CONFLICT ON CONSTRAINT ${model.getTableName()}_pkey DO NOTHING RETURNING true`,
    bind,
  );
  return rows.length > 0;
}
