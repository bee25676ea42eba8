/** @import { Schemas } from './types' */

/**
 * Confirms that the notifications with `ids` were handled, so the poll omits them.
 * @param {Schemas['Notification']['id'][]} ids
 */
export async function acknowledgeNotifications(apiClient, ids) {
  await apiClient.post('/notifications/acknowledge', { ids });
}
