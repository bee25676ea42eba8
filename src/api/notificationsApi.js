/** Confirms that the notifications with `ids` were handled, so the poll omits them. */
export async function acknowledgeNotifications(apiClient, ids) {
  await apiClient.post('/notifications/acknowledge', { ids });
}
