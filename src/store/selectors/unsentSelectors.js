import { selectPendingMutations } from '.';
import { selectUnsentPhotoCount } from './photoSelectors';

// A new photo is counted as a photo, and marking changes as seen is not something entered.
function isCounted({ entityType, operation }) {
  return (
    entityType !== 'activityReceipt' &&
    !(entityType === 'medicationPhoto' && operation === 'create')
  );
}

function selectCountedMutations(state, patientId) {
  return selectPendingMutations(state).filter(
    mutation =>
      (!patientId || mutation.patientId === patientId) && isCounted(mutation),
  );
}

/** Selects `{mutationCount, photoCount}` of the unsent data, for `patientId` or for all patients. */
export function selectUnsentCounts(state, patientId) {
  return {
    mutationCount: selectCountedMutations(state, patientId).length,
    photoCount: selectUnsentPhotoCount(state, patientId),
  };
}

/** Selects `{unsentCount, unsentDoseCount}` for a notice that the unsent data was discarded. */
export function selectUnsentLoss(state, patientId) {
  const mutations = selectCountedMutations(state, patientId);
  return {
    unsentCount: mutations.length + selectUnsentPhotoCount(state, patientId),
    unsentDoseCount: mutations.filter(
      ({ entityType }) => entityType === 'doseLog',
    ).length,
  };
}
