import { DataTypes } from 'sequelize';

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

const ENTITY_ATTRIBUTES = {
  membership: {
    userId: UUID,
    displayName: TEXT,
    email: TEXT,
    role: TEXT,
    joinedAt: DATE,
    removedAt: DATE,
  },
  invitation: { email: TEXT, inviterId: UUID, status: TEXT, expiresAt: DATE },
  provider: {
    name: TEXT,
    specialty: TEXT,
    phone: TEXT,
    notes: TEXT,
    isOnCall: BOOLEAN,
  },
  appointment: {
    title: TEXT,
    type: TEXT,
    start: DATE,
    end: DATE,
    location: TEXT,
    providerId: UUID,
    notes: TEXT,
  },
  medication: {
    name: TEXT,
    pubchemCid: INTEGER,
    route: TEXT,
    asNeeded: BOOLEAN,
    instructions: TEXT,
    active: BOOLEAN,
    stoppedAt: DATE,
    schedules: JSONB,
  },
  medicationHold: {
    medicationId: UUID,
    startsAt: DATE,
    endsAt: DATE,
    note: TEXT,
    by: UUID,
  },
  medicationPhoto: { medicationId: UUID, isUploaded: BOOLEAN, by: UUID },
  doseLog: {
    medicationId: UUID,
    status: TEXT,
    scheduledDate: DATEONLY,
    scheduledTime: TEXT,
    scheduledAt: DATE,
    givenAt: DATE,
    administrationOutcome: TEXT,
    note: TEXT,
    duplicateOfLogId: UUID,
    isDuplicateConfirmed: BOOLEAN,
    medicationName: TEXT,
    doseAmount: DOUBLE,
    doseUnit: TEXT,
    loggedBy: UUID,
    loggedAt: DATE,
  },
  moodEntry: { score: INTEGER, note: TEXT, at: DATE, by: UUID },
  sideEffect: {
    kind: TEXT,
    severity: INTEGER,
    temperatureC: DOUBLE,
    note: TEXT,
    at: DATE,
    by: UUID,
    feverReportedAt: DATE,
  },
  bloodCount: {
    drawnAt: DATEONLY,
    wbc: DOUBLE,
    anc: DOUBLE,
    neutrophilPct: DOUBLE,
    hemoglobin: DOUBLE,
    platelets: DOUBLE,
    isAncCalculated: BOOLEAN,
    by: UUID,
  },
};

function createRevisionAttributes() {
  return {
    id: { type: UUID, primaryKey: true },
    revision: INTEGER,
    createdAt: DATE,
    updatedAt: DATE,
    updatedBy: UUID,
    fieldVersions: JSONB,
  };
}

/** Defines one model per entity type, under that type's name, and the models that support them. */
export function defineRecordModels(sequelize) {
  sequelize.define('patient', {
    ...createRevisionAttributes(),
    headRevision: INTEGER,
    name: TEXT,
    dateOfBirth: DATEONLY,
    diagnosis: TEXT,
    allergies: ARRAY(TEXT),
    timeZone: TEXT,
    feverInstructions: TEXT,
    feverThresholdC: DOUBLE,
    ownerId: UUID,
  });
  for (const [entityType, attributes] of Object.entries(ENTITY_ATTRIBUTES)) {
    sequelize.define(entityType, {
      ...createRevisionAttributes(),
      patientId: UUID,
      deletedAt: DATE,
      ...attributes,
    });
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
