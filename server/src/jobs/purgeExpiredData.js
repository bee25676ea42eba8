import { addDays } from '../domain/time.js';
import { deleteStaleEmails } from '../repositories/emailRepository.js';
import { deleteStaleNotifications } from '../repositories/notificationRepository.js';
import { deleteExpiredChallenges } from '../repositories/passkeyRepository.js';
import { deleteExpiredRateLimits } from '../repositories/rateLimitRepository.js';
import { deleteExpiredSessions } from '../repositories/sessionRepository.js';
import { deleteExpiredSignInCodes } from '../repositories/signInCodeRepository.js';
import { expireInvitations } from '../services/invitations.js';

const CAREGIVER_UPDATE_RETENTION_DAYS = 2;
const UNDELIVERED_MESSAGE_RETENTION_DAYS = 30;

/** Deletes expired credentials and delivered or stale messages. Processes may run it concurrently. */
export async function purgeExpiredData(dependencies) {
  const now = dependencies.clock.getNow();
  const cutoff = addDays(now, -UNDELIVERED_MESSAGE_RETENTION_DAYS);
  const updateCutoff = addDays(now, -CAREGIVER_UPDATE_RETENTION_DAYS);

  await deleteExpiredSignInCodes(dependencies, now);
  await deleteExpiredChallenges(dependencies, now);
  await deleteExpiredSessions(dependencies, now);
  await deleteExpiredRateLimits(dependencies, now);
  await deleteStaleNotifications(dependencies, { updateCutoff, cutoff });
  await deleteStaleEmails(dependencies, cutoff);
  await expireInvitations(dependencies);
}
