import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getFirstName } from './people';

const normalizeName = ({ name }) => deburr(getFirstName(name)).toLowerCase();

/** "Samuel" is a copy of "Sam" unless both have one owner, as twins with similar names do. */
function isCopyOf(patient, original) {
  const [name, originalName] = [patient, original].map(normalizeName);
  return (
    patient.dateOfBirth === original.dateOfBirth &&
    (patient.ownerId === original.ownerId
      ? name === originalName
      : name.startsWith(originalName))
  );
}

/** Returns each group of `patients` that appear to be one child, by first name and date of birth. */
export function listDuplicateGroups(patients) {
  const originals = sortBy(patients, normalizeName);
  const groups = groupBy(patients, patient =>
    originals.findIndex(original => isCopyOf(patient, original)),
  );
  return Object.values(groups).filter(group => group.length > 1);
}
