import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

// The function at index n converts the state documents of format version n + 1 to the next version.
// A document that is missing or corrupt is undefined.
const MIGRATIONS = [
  // Version 1 stored the record types that it did not know in the wrong shards, so each patient is
  // downloaded again. Its copy stays usable until then. One setting has a new name.
  ({ patients, settings, ...documents }) => ({
    ...documents,
    settings: settings && {
      ...omit(settings, 'dismissedLogPairKeys'),
      dismissedWarningKeys: settings.dismissedLogPairKeys ?? [],
    },
    patients: patients && {
      ...patients,
      minimumAppVersion: 1,
      byId: mapValues(patients.byId, patient => ({
        ...patient,
        needsRecovery: true,
      })),
    },
  }),
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Converts `documents`, an object by name, from `formatVersion` to `FORMAT_VERSION`. */
export function migrateDocuments(documents, formatVersion) {
  return MIGRATIONS.slice(formatVersion - 1).reduce(
    (result, migrate) => migrate(result),
    documents,
  );
}
