import { settingsUpdated } from '../../store/slices/settingsSlice';

/** Creates the service for this phone's settings. */
export function createSettingsService({ persistence }) {
  return {
    /** Merges `changes` into the settings, and rejects with a StorageError if that fails. */
    updateSettings: changes =>
      persistence.runExclusive(() =>
        persistence.saveThenDispatch(settingsUpdated(changes)),
      ),
  };
}
