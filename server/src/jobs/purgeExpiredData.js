import { Op } from 'sequelize';
import { addDays } from '../domain/time.js';
import { expireInvitations } from '../services/invitations.js';

const CAREGIVER_UPDATE_RETENTION_DAYS = 2;
const UNDELIVERED_MESSAGE_RETENTION_DAYS = 30;

/** Deletes expired credentials and delivered or stale messages. Processes may run it concurrently. */
export async function purgeExpiredData(dependencies) {
  const { sequelize, models } = dependencies.database;
  const now = dependencies.clock.getNow();
  const isOlderThan = dayCount => ({
    createdAt: { [Op.lt]: addDays(now, -dayCount) },
  });

  for (const model of [
    models.signInCode,
    models.passkeyChallenge,
    models.session,
  ]) {
    await model.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  }
  await models.notification.destroy({
    where: {
      [Op.or]: [
        { acknowledgedAt: { [Op.not]: null } },
        {
          type: 'caregiverUpdate',
          ...isOlderThan(CAREGIVER_UPDATE_RETENTION_DAYS),
        },
        isOlderThan(UNDELIVERED_MESSAGE_RETENTION_DAYS),
      ],
    },
  });
  await models.outgoingEmail.destroy({
    where: isOlderThan(UNDELIVERED_MESSAGE_RETENTION_DAYS),
  });
  await sequelize.query('DELETE FROM rate_limits WHERE expire <= $1', {
    bind: [Date.parse(now)],
  });
  await expireInvitations(dependencies);
}
