import { selectPendingMutations } from '.';
import { selectUnsentPhotoCount } from './photoSelectors';

/** Selects `{mutationCount, photoCount}` of the unsent data, for `patientId` or for all patients. */
export function selectUnsentCounts(state, patientId) {
  const mutations = selectPendingMutations(state).filter(
    mutation =>
      (!patientId || mutation.patientId === patientId) &&
      // A new photo counts as a photo.
      !(
        mutation.entityType === 'medicationPhoto' &&
        mutation.operation === 'create'
      ),
  );
  return {
    mutationCount: mutations.length,
    photoCount: selectUnsentPhotoCount(state, patientId),
  };
}
