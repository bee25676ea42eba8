/** Returns `allergies` after the removals, then the additions. Names compare without case. */
export function changeAllergies(
  allergies,
  { addAllergies = [], removeAllergies = [] },
) {
  const removedKeys = removeAllergies.map(allergy => allergy.toLowerCase());
  const keptAllergies = allergies.filter(
    allergy => !removedKeys.includes(allergy.toLowerCase()),
  );
  const allergiesByKey = new Map();
  for (const allergy of [...keptAllergies, ...addAllergies]) {
    if (!allergiesByKey.has(allergy.toLowerCase())) {
      allergiesByKey.set(allergy.toLowerCase(), allergy);
    }
  }
  return [...allergiesByKey.values()];
}
