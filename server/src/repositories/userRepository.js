/** Returns the user who matches `where`, or null. */
export function findUser({ database, transaction }, where) {
  return database.models.user.findOne({ where, raw: true, transaction });
}

/** Locks a user's row until the transaction ends and returns it, or null. */
export function lockUserRow({ database, transaction }, userId) {
  return database.models.user.findByPk(userId, {
    lock: transaction.LOCK.UPDATE,
    raw: true,
    transaction,
  });
}

/** Creates a user and returns it. */
export function insertUser({ database, transaction }, values) {
  return database.models.user.create(values, { transaction });
}

/** Writes `values` to a user. */
export async function updateUser({ database, transaction }, userId, values) {
  await database.models.user.update(values, {
    where: { id: userId },
    transaction,
  });
}

/** Deletes a user. Foreign keys delete the sessions and passkeys. */
export async function deleteUser({ database, transaction }, userId) {
  await database.models.user.destroy({ where: { id: userId }, transaction });
}
