import sortBy from 'lodash/sortBy';

/** Lists the present caregivers: the owner, then the others in the order in which they joined. */
export function listActiveMemberships(memberships) {
  return sortBy(
    memberships.filter(({ removedAt }) => !removedAt),
    [({ role }) => role !== 'owner', 'joinedAt'],
  );
}
