import { refuseDeletedMedication } from './medication.js';

export const medicationHoldHooks = {
  prepareWrite: (scope, { fields }) =>
    refuseDeletedMedication(scope, fields.medicationId),
};
