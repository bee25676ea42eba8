import { formatList } from '../../domain/format/text';
import { listActiveMemberships } from '../../domain/team/careTeam';
import { useRecords } from '../../hooks/useRecords';

/** Returns the names of the patient's caregivers, such as "Dana and Luis". */
export function useCaregiverList() {
  const memberships = listActiveMemberships(useRecords('membership'));
  return formatList(memberships.map(({ displayName }) => displayName));
}
