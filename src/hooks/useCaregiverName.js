import { useCallback } from 'react';
import { getCaregiverName } from '../domain/team/careTeam';
import { useRecords } from './useRecords';

/** Returns `getName(userId)` for the patient's present and former caregivers. */
export function useCaregiverName() {
  const memberships = useRecords('membership');
  return useCallback(
    userId => getCaregiverName(memberships, userId),
    [memberships],
  );
}
