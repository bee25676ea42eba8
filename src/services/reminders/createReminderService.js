export function createReminderService() {
  return {};
}
