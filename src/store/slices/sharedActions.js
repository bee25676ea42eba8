import { createAction } from '@reduxjs/toolkit';

// Actions that several slices handle.

/** The persisted slices were read. Payload: `{user, settings, queue, ...}`, each optional. */
export const stateRestored = createAction('storage/stateRestored');

/** The account's data is deleted from the phone, and every slice is reset. Payload: `{userId}`. */
export const accountCleared = createAction('session/accountCleared');

/** A patient's data is deleted from the phone. Payload: `{patientId}`. */
export const patientRemoved = createAction('patients/patientRemoved');

/** A patient's records are discarded to be pulled again. Payload: `{patientId, cacheId}`. */
export const cacheReplaced = createAction('patients/cacheReplaced');
