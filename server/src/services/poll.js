import { MINIMUM_APP_VERSION } from '../config/versions.js';
import { getFirstName } from '../domain/people.js';
import { findPollResult } from '../repositories/pollRepository.js';

/** Returns what the device of `session` polls for. */
export async function readPollResult(dependencies, session) {
  const { patients, invitations, notifications } = await findPollResult(
    dependencies,
    session,
    dependencies.clock.getNow(),
  );
  // PostgreSQL writes instants in JSON with an offset and a variable number of digits.
  return {
    patients,
    invitations: invitations.map(invitation => ({
      ...invitation,
      patientName: getFirstName(invitation.patientName),
      expiresAt: new Date(invitation.expiresAt).toISOString(),
    })),
    notifications: notifications.map(notification => ({
      ...notification,
      createdAt: new Date(notification.createdAt).toISOString(),
    })),
    databaseEpoch: session.databaseEpoch,
    minimumAppVersion: MINIMUM_APP_VERSION,
    serverTime: dependencies.clock.getNow(),
  };
}
