import { QueryTypes } from 'sequelize';

/** Returns the names of the tables in which any column of any row contains one of `texts`. */
export async function listTablesContaining({ sequelize }, texts) {
  const tables = [];
  for (const table of await sequelize.getQueryInterface().showAllTables()) {
    const rows = await sequelize.query(
      `SELECT 1 FROM ${table} item WHERE item::text LIKE ANY ($1)`,
      {
        bind: [texts.map(text => `%${text}%`)],
        type: QueryTypes.SELECT,
      },
    );
    if (rows.length > 0) {
      tables.push(table);
    }
  }
  return tables;
}
