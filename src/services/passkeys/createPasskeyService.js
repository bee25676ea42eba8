export function createPasskeyService() {
  return {};
}
