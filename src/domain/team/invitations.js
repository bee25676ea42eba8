import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { formatCount } from '../format/text';
import { countMinutesBetween } from '../time/dates';

const MINUTES_PER_DAY = 1440;

function isInvitationExpired({ status, expiresAt }, now) {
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

/**
 * Lists each address's latest invitation, oldest first, if it is unanswered or was declined and has
 * not yet reached its expiry.
 * @param {import('../../api/schema').components['schemas']['Invitation'][]} invitations
 */
export function listSentInvitations(invitations, now) {
  return uniqBy(sortBy(invitations, 'createdAt').reverse(), 'email')
    .filter(
      ({ status, expiresAt }) =>
        ['pending', 'expired'].includes(status) ||
        (status === 'declined' && expiresAt > now),
    )
    .reverse();
}
