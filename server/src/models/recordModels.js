import { DataTypes } from 'sequelize';
import { RECORD_TYPES } from '../schemas/records/index.js';

const {
  ARRAY,
  BLOB,
  BOOLEAN,
  DATE,
  DATEONLY,
  DOUBLE,
  INTEGER,
  JSONB,
  TEXT,
  UUID,
} = DataTypes;

const STRING_FORMAT_TYPES = { guid: UUID, date: DATEONLY, datetime: DATE };

/** Returns the column type that stores the values of a field's zod `schema`. */
function getColumnType(schema) {
  switch (schema.type) {
    case 'nullable':
    case 'default':
      return getColumnType(schema.unwrap());
    case 'string':
      return STRING_FORMAT_TYPES[schema.format] ?? TEXT;
    case 'enum':
      return TEXT;
    case 'number':
      return schema.isInt ? INTEGER : DOUBLE;
    case 'boolean':
      return BOOLEAN;
    case 'array':
      return getColumnType(schema.element) === TEXT ? ARRAY(TEXT) : JSONB;
    default:
      return JSONB;
  }
}

function createAttributes(entityType, { allFields }) {
  return {
    id: { type: UUID, primaryKey: true },
    revision: INTEGER,
    createdAt: DATE,
    updatedAt: DATE,
    updatedBy: UUID,
    fieldVersions: JSONB,
    ...(entityType === 'patient'
      ? { headRevision: INTEGER }
      : { patientId: UUID, deletedAt: DATE }),
    ...Object.fromEntries(
      Object.entries(allFields).map(([field, schema]) => [
        field,
        getColumnType(schema),
      ]),
    ),
  };
}

/** Defines one model per record type, from its declaration, and the models that support them. */
export function defineRecordModels(sequelize) {
  for (const [entityType, recordType] of Object.entries(RECORD_TYPES)) {
    sequelize.define(entityType, createAttributes(entityType, recordType));
  }
  sequelize.define('photoContent', {
    photoId: { type: UUID, primaryKey: true },
    bytes: BLOB,
  });
  sequelize.define('appliedMutation', {
    patientId: { type: UUID, primaryKey: true },
    mutationId: { type: UUID, primaryKey: true },
    entityType: TEXT,
    entityId: UUID,
    conflicts: JSONB,
  });
}
