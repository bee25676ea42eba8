import { selectPendingMutations } from '.';
import { selectUnsentPhotoCount } from './photoSelectors';

/** Selects `{entryCount, photoCount}` of what only this phone holds, for `patientId` or else for all. */
export function selectUnsentCounts(state, patientId) {
  const entries = selectPendingMutations(state).filter(
    mutation =>
      (!patientId || mutation.patientId === patientId) &&
      // A new photo counts as a photo.
      !(
        mutation.entityType === 'medicationPhoto' &&
        mutation.operation === 'create'
      ),
  );
  return {
    entryCount: entries.length,
    photoCount: selectUnsentPhotoCount(state, patientId),
  };
}
