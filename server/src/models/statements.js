import { DataTypes, QueryTypes } from 'sequelize';

// Every entry runs about ten statements, and a model method costs Node twice as much as a raw
// query. The statements on that path therefore use these functions.

/** Runs `sql` with its `bind` parameters in `transaction`, and returns its rows. */
export function queryRows({ database, transaction }, sql, bind) {
  return database.sequelize.query(sql, {
    bind,
    transaction,
    type: QueryTypes.SELECT,
  });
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
