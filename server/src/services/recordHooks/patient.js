import { announceWrite } from '../notifications.js';

export const patientHooks = {
  async finishWrite(scope, write) {
    if (write.record.timeZone !== write.previous.timeZone) {
      await announceWrite(scope, write, {
        update: 'The schedule’s time zone was changed.',
      });
    }
  },
};
