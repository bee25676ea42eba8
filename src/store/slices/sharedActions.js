import { createAction } from '@reduxjs/toolkit';

// Actions that several slices handle.

/** The persisted slices were read. Payload: `{user, settings, queue, ...}`, each optional. */
export const stateRestored = createAction('storage/stateRestored');

/** The account's data is deleted from the phone, and every slice is reset. Payload: `{userId, notice}`. */
export const accountCleared = createAction('session/accountCleared');

/** A patient's data is deleted from the phone. Payload: `{patientId}`. */
export const patientRemoved = createAction('patients/patientRemoved');

/**
 * A patient's records were replaced with the server's after a restore. Payload: `{patientId,
 * cacheId, shardsByType, cursor, backupRevision, userId}` and that of `lostWritesChecked`.
 */
export const cacheRecovered = createAction('patients/cacheRecovered');

/** Payload: `{patientId, mutations, lostWrites}`: the writes to send again, and those still missing. */
export const lostWritesChecked = createAction('patients/lostWritesChecked');
