import { expect, test } from 'vitest';
import { updateRow } from '../src/repositories/recordRepository.js';
import { RECORD_TYPES } from '../src/schemas/records/index.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function readColumnTypes(model) {
  const [columns] = await server.database.sequelize.query(
    `SELECT attname AS name, upper(format_type(atttypid, atttypmod)) AS type
     FROM pg_attribute WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped`,
    { bind: [model.getTableName()] },
  );
  return Object.fromEntries(columns.map(({ name, type }) => [name, type]));
}

test.each(Object.keys(RECORD_TYPES))(
  'the table of %s has exactly the declared columns',
  async entityType => {
    const model = server.database.models[entityType];
    const declaredTypes = Object.fromEntries(
      Object.values(model.getAttributes()).map(({ field, type }) => [
        field,
        type.toSql(),
      ]),
    );

    expect(await readColumnTypes(model)).toEqual(declaredTypes);
  },
);

test('writing an undeclared field throws', async () => {
  const { owner, patientId } = await server.createTeam();
  const { id } = await owner.createRecord(patientId, 'moodEntry');

  await expect(
    updateRow(server.dependencies, 'moodEntry', id, { energy: 3 }),
  ).rejects.toThrow(
    'The record type moodEntry does not declare the field energy.',
  );
});
