import sortBy from 'lodash/sortBy';
import { ROLE_LABELS } from '../../config/labels';
import { findOnCallProvider } from '../careTeam';
import { joinDetails } from '../text';

const ON_CALL_FLAG = { label: 'On call', tone: 'primary', icon: 'phone' };

/** Returns the sections "Medical providers", the on-call number first, and "Caregivers". */
export function buildTeamSections({ providers, memberships }) {
  const onCallProvider = findOnCallProvider(providers);
  const currentMemberships = memberships.filter(({ removedAt }) => !removedAt);
  return [
    {
      title: 'Medical providers',
      emptyText: 'No providers entered.',
      rows: sortBy(providers, [
        provider => provider !== onCallProvider,
        'name',
      ]).map(provider => ({
        title: provider.name,
        flag: provider === onCallProvider ? ON_CALL_FLAG : null,
        phone: provider.phone,
        lines: [provider.phone],
        notes: [provider.specialty],
      })),
    },
    {
      title: 'Caregivers',
      rows: sortBy(currentMemberships, [
        ({ role }) => role !== 'owner',
        'displayName',
      ]).map(({ displayName, role, email }) => ({
        title: displayName,
        notes: [joinDetails([ROLE_LABELS[role], email])],
      })),
    },
  ];
}
