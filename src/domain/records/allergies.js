import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';

const toAllergyKey = allergy => allergy.toLowerCase();

/** Returns the `{addAllergies?, removeAllergies?}` that turn `previousAllergies` into `nextAllergies`. */
export function getAllergyChanges(previousAllergies, nextAllergies) {
  const addAllergies = differenceBy(
    nextAllergies,
    previousAllergies,
    toAllergyKey,
  );
  const removeAllergies = differenceBy(
    previousAllergies,
    nextAllergies,
    toAllergyKey,
  );
  return {
    ...(addAllergies.length > 0 && { addAllergies }),
    ...(removeAllergies.length > 0 && { removeAllergies }),
  };
}

/** Returns `allergies` after the removals, then the additions. Names compare without case. */
export function changeAllergies(allergies, { addAllergies, removeAllergies }) {
  return unionBy(
    differenceBy(allergies, removeAllergies, toAllergyKey),
    addAllergies,
    toAllergyKey,
  );
}
