import { formatDose } from '../format/doseFormats';
import { formatTimePhrase } from './doseDescriptions';
import { getDoseKey } from './doses';

function isAboutDose({ entityType, record }, dose) {
  if (entityType === 'doseLog') {
    // A log without a scheduled time concerns every dose of its medication.
    return record.scheduledTime
      ? getDoseKey(record) === getDoseKey(dose)
      : record.medicationId === dose.medicationId;
  }
  return (
    (entityType === 'medication' && record.id === dose.medicationId) ||
    (entityType === 'medicationHold' &&
      record.medicationId === dose.medicationId)
  );
}

function describeAction({ entityType, operation, record }, context) {
  if (entityType === 'medication') {
    return `${operation === 'delete' ? 'deleted' : 'changed'} this medication`;
  }
  if (entityType === 'medicationHold') {
    return operation === 'create'
      ? 'put this medication on hold'
      : 'changed a hold of this medication';
  }
  if (operation !== 'create') {
    return 'changed a log of this medication';
  }
  return record.status === 'given'
    ? `gave ${formatDose(record.doseAmount, record.doseUnit)} ${formatTimePhrase(record.givenAt, context)}`
    : 'skipped this dose';
}

/**
 * Returns what a restore lost about `dose`, such as "Luis gave 25 mg at 8:04 AM", or null.
 * @param {object[]} missingWrites The result of `selectMissingWrites`.
 * @param {{medicationId: string, scheduledDate?: string, scheduledTime?: string}} dose
 */
export function describeMissingDoseWrites(missingWrites, dose, context) {
  const sentences = missingWrites
    .filter(write => isAboutDose(write, dose))
    .map(write => `${write.userName} ${describeAction(write, context)}.`);
  return sentences.length > 0
    ? `${sentences.join(' ')} That was lost when Goldcrest was restored from a backup.`
    : null;
}
