import { isFever } from '../../domain/fever.js';
import { sendFeverAlert } from '../notifications.js';

function getFeverReportedAt({ patient, now }, { previous, fields }) {
  // An edit of the note must not raise an alert because the threshold was lowered since.
  if (
    previous?.kind === fields.kind &&
    previous.temperatureC === fields.temperatureC
  ) {
    return previous.feverReportedAt;
  }
  return isFever(fields, patient.feverThresholdC)
    ? (previous?.feverReportedAt ?? now)
    : null;
}

export const sideEffectHooks = {
  prepareWrite: (scope, write) => ({
    feverReportedAt: getFeverReportedAt(scope, write),
  }),
  async finishWrite(scope, { previous, record }) {
    if (record.feverReportedAt && !previous?.feverReportedAt) {
      await sendFeverAlert(scope, record);
    }
  },
};
