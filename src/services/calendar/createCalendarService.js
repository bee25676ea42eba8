export function createCalendarService() {
  return {};
}
