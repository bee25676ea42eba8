import { insertNotifications } from '../repositories/notificationRepository.js';

/** Returns the production PushGateway, which stores notifications for phones to collect. */
export function createDatabasePushGateway({ database, clock }) {
  return {
    /** Notifies each signed-in device of `userIds`, or only `deviceToken`, within `transaction`. */
    async notify(
      userIds,
      title,
      body,
      { transaction, patientId, type, data = {}, deviceToken = null },
    ) {
      await insertNotifications(
        { database, transaction },
        {
          userIds,
          deviceToken,
          patientId,
          type,
          title,
          body,
          data,
          createdAt: clock.getNow(),
        },
      );
    },
  };
}
