import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

/** Lists the present caregivers: the owner, then the others in the order in which they joined. */
export function listActiveMemberships(memberships) {
  return sortBy(
    memberships.filter(({ removedAt }) => !removedAt),
    [({ role }) => role !== 'owner', 'joinedAt'],
  );
}

/** Returns whether the patient has a present caregiver besides the user, who is always one. */
export function hasOtherCaregivers(memberships) {
  return listActiveMemberships(memberships).length > 1;
}

/** Returns the display name of a present or former caregiver. */
export function getCaregiverName(memberships, userId) {
  const membership = memberships.find(candidate => candidate.userId === userId);
  return membership?.displayName ?? 'Former caregiver';
}

/** Returns the on-call provider. If two phones each marked one offline, the later edit counts. */
export function findOnCallProvider(providers) {
  return maxBy(
    providers.filter(provider => provider.isOnCall && provider.phone),
    'updatedAt',
  );
}

/** Sorts `providers` by name, with the on-call number first. */
export function sortProviders(providers) {
  const onCallProvider = findOnCallProvider(providers);
  return sortBy(providers, [
    provider => provider !== onCallProvider,
    provider => provider.name.toLowerCase(),
  ]);
}
