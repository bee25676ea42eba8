import openApi from '../../../../server/openapi.json';
import { RECORD_TYPES } from '../recordTypes';
import { getWritableFields, isWritableType } from '../writableFields';

const { schemas } = openApi.components;
const mutationTypes = Object.keys(schemas.Mutation.discriminator.mapping);

test('the writable types are those of the Mutation schema', () => {
  expect(Object.keys(RECORD_TYPES).filter(isWritableType).sort()).toEqual(
    [...mutationTypes].sort(),
  );
});

// A patient is created through its own route, and updated with allergy additions and removals.
test.each(mutationTypes.filter(entityType => entityType !== 'patient'))(
  'the writable fields of %s are those of its mutation',
  entityType => {
    const name = entityType[0].toUpperCase() + entityType.slice(1);
    const fields = getWritableFields(entityType, schemas[name].properties);
    expect(Object.keys(fields).sort()).toEqual(
      Object.keys(
        schemas[`${name}Mutation`].properties.fields.properties,
      ).sort(),
    );
  },
);
