import { findRecords, updateRecord } from '../records.js';

export const providerHooks = {
  /** Choosing an on-call provider replaces the former one, which the phone may not have known. */
  async finishWrite(scope, { previous, record }) {
    if (!record.isOnCall || previous?.isOnCall) {
      return;
    }
    for (const provider of await findRecords(scope, 'provider', {
      isOnCall: true,
    })) {
      if (provider.id !== record.id) {
        await updateRecord(scope, 'provider', provider, { isOnCall: false });
      }
    }
  },
};
