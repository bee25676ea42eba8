import { announceWrite } from '../notifications.js';

export const appointmentHooks = {
  finishWrite: (scope, write) =>
    announceWrite(scope, write, {
      create: 'An appointment was added.',
      update: 'An appointment was changed.',
      delete: 'An appointment was removed.',
    }),
};
