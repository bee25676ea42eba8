import { announceWrite } from '../notifications.js';

export const medicationHoldHooks = {
  finishWrite: (scope, write) =>
    announceWrite(scope, write, {
      create: 'A medication was put on hold.',
      update: 'A medication hold was changed.',
      delete: 'A medication hold was removed.',
    }),
};
