import openApi from '../../../../server/openapi.json';
import { defineRecordType } from '../defineRecordType';
import { describeRecordRow } from '../recordDescriptions';
import { RECORD_TYPES, getRecordType } from '../recordTypes';

const { schemas } = openApi.components;

function listApiFieldNames(entityType) {
  const name = entityType[0].toUpperCase() + entityType.slice(1);
  return Object.keys({
    ...schemas[name].properties,
    ...schemas[`${name}Mutation`]?.properties.fields.properties,
  });
}

test('every entity type of the API has a declaration', () => {
  expect(Object.keys(RECORD_TYPES).sort()).toEqual(
    Object.keys(schemas.Change.discriminator.mapping).sort(),
  );
});

test.each(Object.entries(RECORD_TYPES))(
  'the declaration of %s names only fields of the API',
  (entityType, { fields, fieldGroups, authorField, authoredAtField }) => {
    const declaredNames = [
      ...Object.keys(fields),
      ...fieldGroups.flatMap(group => group.fields),
      authorField,
      authoredAtField,
    ].filter(Boolean);
    expect(listApiFieldNames(entityType)).toEqual(
      expect.arrayContaining(declaredNames),
    );
  },
);

test('getRecordType throws for an undeclared entity type', () => {
  expect(() => getRecordType('weight')).toThrow('"weight"');
});

test('defineRecordType throws for a missing property', () => {
  expect(() => defineRecordType({ label: 'Weight', fields: {} })).toThrow(
    '"icon"',
  );
});

test('describeRecordRow throws for a type without a row', () => {
  expect(() => describeRecordRow('provider', {}, {})).toThrow('describeRow');
});
