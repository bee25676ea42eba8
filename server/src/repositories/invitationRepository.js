import { Op } from 'sequelize';
import { findLiveRows } from './recordRepository.js';

/** Returns the pending invitations that match `where` and whose expiry has passed at `now`. */
export function findOverdueInvitations(scope, now, where) {
  return findLiveRows(scope, 'invitation', {
    ...where,
    status: 'pending',
    expiresAt: { [Op.lte]: now },
  });
}
