import { DataTypes } from 'sequelize';

const {
  ARRAY,
  BIGINT,
  BLOB,
  BOOLEAN,
  DATE,
  INTEGER,
  JSONB,
  TEXT,
  UUID,
  UUIDV4,
} = DataTypes;

function createIdAttribute() {
  return { type: UUID, primaryKey: true, defaultValue: UUIDV4 };
}

/** Defines the models that are not synced to phones. The migrations hold the constraints. */
export function defineAccountModels(sequelize) {
  sequelize.define('user', {
    id: createIdAttribute(),
    email: TEXT,
    displayName: TEXT,
    createdAt: DATE,
  });
  sequelize.define('session', {
    id: createIdAttribute(),
    userId: UUID,
    deviceToken: UUID,
    tokenHash: TEXT,
    expiresAt: DATE,
  });
  sequelize.define('signInCode', {
    id: createIdAttribute(),
    email: TEXT,
    codeHash: TEXT,
    attemptCount: INTEGER,
    expiresAt: DATE,
  });
  sequelize.define('passkey', {
    id: createIdAttribute(),
    userId: UUID,
    credentialId: TEXT,
    publicKey: BLOB,
    counter: BIGINT,
    transports: ARRAY(TEXT),
    name: TEXT,
    createdAt: DATE,
    lastUsedAt: DATE,
  });
  sequelize.define('passkeyChallenge', {
    id: createIdAttribute(),
    userId: UUID,
    challenge: TEXT,
    expiresAt: DATE,
  });
  sequelize.define('notification', {
    id: createIdAttribute(),
    sessionId: UUID,
    patientId: UUID,
    type: TEXT,
    title: TEXT,
    body: TEXT,
    data: JSONB,
    createdAt: DATE,
    acknowledgedAt: DATE,
  });
  sequelize.define('outgoingEmail', {
    id: createIdAttribute(),
    patientId: UUID,
    recipient: TEXT,
    subject: TEXT,
    text: TEXT,
    html: TEXT,
    isUrgent: { type: BOOLEAN, defaultValue: false },
    isSending: { type: BOOLEAN, defaultValue: false },
    inviterId: UUID,
    feverId: UUID,
    isFirstAlert: { type: BOOLEAN, defaultValue: false },
    createdAt: DATE,
  });
}
