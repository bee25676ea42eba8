export function createDoseService() {
  return {};
}
