export function createNotificationService() {
  return { subscribeToPresses: () => () => {} };
}
