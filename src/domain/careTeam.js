import maxBy from 'lodash/maxBy';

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
