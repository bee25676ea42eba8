export function createMedicationService() {
  return {};
}
