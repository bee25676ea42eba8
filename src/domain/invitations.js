import { countMinutesBetween } from './dates';
import { formatCount } from './text';

const MINUTES_PER_DAY = 1440;

/** Returns whether an unanswered invitation can no longer be accepted at `now`. */
export function isInvitationExpired({ status, expiresAt }, now) {
  return status === 'expired' || expiresAt <= now;
}

/** Returns "expires in 12 days", "expires within a day" or "expired". */
export function describeExpiry(invitation, now) {
  if (isInvitationExpired(invitation, now)) {
    return 'expired';
  }
  const dayCount =
    countMinutesBetween(now, invitation.expiresAt) / MINUTES_PER_DAY;
  return dayCount < 1
    ? 'expires within a day'
    : `expires in ${formatCount(Math.round(dayCount), 'day')}`;
}
