import { Op } from 'sequelize';

/** Stores a code, which replaces the address's earlier one. */
export async function upsertSignInCode({ database, transaction }, values) {
  await database.models.signInCode.upsert(
    { ...values, attemptCount: 0 },
    { transaction },
  );
}

/** Locks and returns the code of `email` that is valid at `now`, or null. */
export function lockSignInCode({ database, transaction }, email, now) {
  return database.models.signInCode.findOne({
    where: { email, expiresAt: { [Op.gt]: now } },
    lock: transaction.LOCK.UPDATE,
    raw: true,
    transaction,
  });
}

/** Counts one failed attempt against the code of `email`. */
export async function incrementAttemptCount({ database, transaction }, email) {
  await database.models.signInCode.increment('attemptCount', {
    where: { email },
    transaction,
  });
}

/** Deletes the code of `email`. */
export async function deleteSignInCodes({ database, transaction }, email) {
  await database.models.signInCode.destroy({ where: { email }, transaction });
}

/** Deletes the codes that have expired at `now`. */
export async function deleteExpiredSignInCodes({ database }, now) {
  await database.models.signInCode.destroy({
    where: { expiresAt: { [Op.lte]: now } },
  });
}
