/** Returns `allergies` after the removals, then the additions. Names compare without case. */
export function changeAllergies(
  allergies,
  { addAllergies = [], removeAllergies = [] },
) {
  const allergiesByKey = new Map(
    allergies.map(allergy => [allergy.toLowerCase(), allergy]),
  );
  for (const allergy of removeAllergies) {
    allergiesByKey.delete(allergy.toLowerCase());
  }
  for (const allergy of addAllergies) {
    if (!allergiesByKey.has(allergy.toLowerCase())) {
      allergiesByKey.set(allergy.toLowerCase(), allergy);
    }
  }
  return [...allergiesByKey.values()];
}
