import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import { getFirstName } from './people';

/** Returns each group of `patients` with one first name and date of birth. Twins differ by name. */
export function listDuplicateGroups(patients) {
  const groups = groupBy(
    patients,
    ({ name, dateOfBirth }) =>
      `${deburr(getFirstName(name)).toLowerCase()} ${dateOfBirth}`,
  );
  return Object.values(groups).filter(group => group.length > 1);
}
