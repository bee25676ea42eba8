import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * Lists the active memberships: the owner's, then the others by `joinedAt`.
 * @param {Schemas['Membership'][]} memberships
 */
export function listActiveMemberships(memberships) {
  return sortBy(
    memberships.filter(({ removedAt }) => !removedAt),
    [({ role }) => role !== 'owner', 'joinedAt'],
  );
}

/** Returns whether the patient has an active membership besides the user's. */
export function hasOtherCaregivers(memberships) {
  return listActiveMemberships(memberships).length > 1;
}

/** Returns the display name of a current or former caregiver. */
export function getCaregiverName(memberships, userId) {
  const membership = memberships.find(candidate => candidate.userId === userId);
  return membership?.displayName ?? 'Former caregiver';
}

/** Returns the on-call provider. Until the server has reduced two to one, it is the newer provider. */
export function findOnCallProvider(providers) {
  return maxBy(
    providers.filter(provider => provider.isOnCall && provider.phone),
    'createdAt',
  );
}

/**
 * Sorts `providers` by name, with the on-call number first.
 * @param {Schemas['Provider'][]} providers
 */
export function sortProviders(providers) {
  const onCallProvider = findOnCallProvider(providers);
  return sortBy(providers, [
    provider => provider !== onCallProvider,
    provider => provider.name.toLowerCase(),
  ]);
}
