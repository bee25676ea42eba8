import { Op, UniqueConstraintError } from 'sequelize';

/** Returns the passkeys that match `where`, oldest first. */
export function findPasskeys({ database }, where) {
  return database.models.passkey.findAll({
    where,
    order: ['createdAt'],
    raw: true,
  });
}

/** Stores a passkey and returns it, or null if its `credentialId` is taken. */
export async function insertPasskey({ database }, values) {
  try {
    return await database.models.passkey.create(values);
  } catch (error) {
    if (error instanceof UniqueConstraintError) {
      return null;
    }
    throw error;
  }
}

/** Writes `values` to a passkey. */
export async function updatePasskey({ database }, passkeyId, values) {
  await database.models.passkey.update(values, { where: { id: passkeyId } });
}

/** Deletes a user's passkey and returns whether it existed. */
export async function deletePasskeyRow({ database }, { userId, passkeyId }) {
  return (
    (await database.models.passkey.destroy({
      where: { id: passkeyId, userId },
    })) > 0
  );
}

/** Stores a challenge and returns its id. */
export async function insertChallenge({ database }, values) {
  return (await database.models.passkeyChallenge.create(values)).id;
}

/** Deletes a challenge that is valid at `now` and returns it. Of concurrent callers, all but one get null. */
export async function consumeChallenge(
  { database },
  { challengeId, userId },
  now,
) {
  const { passkeyChallenge } = database.models;
  const where = { id: challengeId, userId, expiresAt: { [Op.gt]: now } };
  const row = await passkeyChallenge.findOne({ where });
  return row && (await passkeyChallenge.destroy({ where })) > 0
    ? row.challenge
    : null;
}

/** Deletes the challenges that have expired at `now`. */
export async function deleteExpiredChallenges({ database }, now) {
  await database.models.passkeyChallenge.destroy({
    where: { expiresAt: { [Op.lte]: now } },
  });
}
