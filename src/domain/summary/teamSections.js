import { ROLE_LABELS } from '../../config/labels';
import { joinDetails } from '../format/text';
import {
  findOnCallProvider,
  listActiveMemberships,
  sortProviders,
} from '../team/careTeam';

/** @typedef {import('./buildSummary').SummaryRecords} SummaryRecords */

const ON_CALL_FLAG = { label: 'On call', tone: 'primary' };

/**
 * Returns the sections "Medical providers", the on-call number first, and "Caregivers".
 * @param {SummaryRecords} records
 */
export function buildTeamSections({ providers, memberships }) {
  const onCallProvider = findOnCallProvider(providers);

  return [
    {
      title: 'Medical providers',
      emptyText: 'No providers entered.',
      rows: sortProviders(providers).map(provider => ({
        title: provider.name,
        flag: provider === onCallProvider ? ON_CALL_FLAG : null,
        phone: provider.phone,
        lines: [provider.phone],
        notes: [
          provider.specialty,
          provider === onCallProvider && provider.notes,
        ],
      })),
    },
    {
      title: 'Caregivers',
      rows: listActiveMemberships(memberships).map(
        ({ displayName, role, email }) => ({
          title: displayName,
          notes: [joinDetails([ROLE_LABELS[role], email])],
        }),
      ),
    },
  ];
}
