/** Returns a PushGateway that records notifications in memory once their transaction commits. */
export function createFakePushGateway() {
  const notifications = [];
  return {
    async notify(userIds, title, body, { transaction, ...options }) {
      transaction.afterCommit(() => {
        notifications.push({ userIds, title, body, ...options });
      });
    },
    getNotifications: () => [...notifications],
  };
}
