import { recordActivity } from '../activity.js';
import { findRecords, serializeRecord, updateRecord } from '../records.js';

async function removeFromCall(scope, row) {
  const newRow = await updateRecord(scope, 'provider', row, {
    isOnCall: false,
  });
  await recordActivity(scope, {
    entityType: 'provider',
    operation: 'update',
    previous: serializeRecord('provider', row),
    record: serializeRecord('provider', newRow),
  });
}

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
        await removeFromCall(scope, provider);
      }
    }
  },
};
