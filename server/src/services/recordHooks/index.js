import { doseLogHooks } from './doseLog.js';
import { medicationHooks } from './medication.js';
import { medicationHoldHooks } from './medicationHold.js';
import { medicationPhotoHooks } from './medicationPhoto.js';
import { providerHooks } from './provider.js';
import { sideEffectHooks } from './sideEffect.js';

/**
 * The optional behavior of a record type during a mutation. Both hooks run in the mutation's
 * transaction, under the patient's lock. `previous` is null for a create.
 *
 * - `prepareWrite(scope, {entityId, previous, fields, enteredAt})` runs before a create or update.
 *   It may refuse the write and returns server fields to store. It writes no record. `enteredAt` is
 *   the mutation's `updatedAt` on the phone's clock. A create also passes its `isAlertCanceled`.
 * - `finishWrite(scope, {entityType, operation, previous, record})` runs after a write that changed
 *   what a user entered. It may write other records and send notifications.
 */
export const RECORD_HOOKS = {
  doseLog: doseLogHooks,
  medication: medicationHooks,
  medicationHold: medicationHoldHooks,
  medicationPhoto: medicationPhotoHooks,
  provider: providerHooks,
  sideEffect: sideEffectHooks,
};
