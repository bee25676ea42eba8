export function createPdfService() {
  return {};
}
