import { resolveFeverReportedAt } from '../../domain/fever.js';
import { sendFeverAlert, withdrawFeverAlert } from '../feverAlerts.js';

export const sideEffectHooks = {
  prepareWrite: ({ patient: { feverThresholdC }, now }, write) => ({
    feverReportedAt: resolveFeverReportedAt(write, { feverThresholdC, now }),
  }),
  async finishWrite(scope, { previous, record }) {
    const previousReportedAt = previous?.feverReportedAt;
    if (
      record.feverReportedAt &&
      record.feverReportedAt !== previousReportedAt
    ) {
      await sendFeverAlert(scope, record, {
        isFirstAlert: !previousReportedAt,
      });
    } else if (previousReportedAt && !record.feverReportedAt) {
      await withdrawFeverAlert(scope, previous);
    }
  },
};
