import { Op } from 'sequelize';

/** Stores a code beside the address's earlier ones, and returns its id. */
export async function insertSignInCode({ database, transaction }, values) {
  const { id } = await database.models.signInCode.create(
    { ...values, attemptCount: 0 },
    { transaction },
  );
  return id;
}

/** Locks and returns the codes of `email` that are valid at `now` and below `maximumAttemptCount`. */
export function lockUsableSignInCodes(
  { database, transaction },
  { email, now, maximumAttemptCount },
) {
  return database.models.signInCode.findAll({
    where: {
      email,
      expiresAt: { [Op.gt]: now },
      attemptCount: { [Op.lt]: maximumAttemptCount },
    },
    order: ['id'],
    lock: transaction.LOCK.UPDATE,
    raw: true,
    transaction,
  });
}

/** Counts one failed attempt against each code with one of `ids`. */
export async function incrementAttemptCounts({ database, transaction }, ids) {
  await database.models.signInCode.increment('attemptCount', {
    where: { id: ids },
    transaction,
  });
}

/** Deletes the codes that match `where`. */
export async function deleteSignInCodes({ database, transaction }, where) {
  await database.models.signInCode.destroy({ where, transaction });
}

/** Deletes the codes that have expired at `now`. */
export function deleteExpiredSignInCodes(scope, now) {
  return deleteSignInCodes(scope, { expiresAt: { [Op.lte]: now } });
}
