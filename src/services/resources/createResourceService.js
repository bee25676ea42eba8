export function createResourceService() {
  return {};
}
