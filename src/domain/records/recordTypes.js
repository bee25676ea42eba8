import { activityEvent } from './types/activityEvent';
import { activityReceipt } from './types/activityReceipt';
import { appointment } from './types/appointment';
import { bloodCount } from './types/bloodCount';
import { doseLog } from './types/doseLog';
import { handover } from './types/handover';
import { hospitalStay } from './types/hospitalStay';
import { invitation } from './types/invitation';
import { medication } from './types/medication';
import { medicationHold } from './types/medicationHold';
import { medicationPhoto } from './types/medicationPhoto';
import { membership } from './types/membership';
import { moodEntry } from './types/moodEntry';
import { patient } from './types/patient';
import { provider } from './types/provider';
import { sideEffect } from './types/sideEffect';

/** The declaration of each entity type of the API. */
export const RECORD_TYPES = {
  activityEvent,
  activityReceipt,
  appointment,
  bloodCount,
  doseLog,
  handover,
  hospitalStay,
  invitation,
  medication,
  medicationHold,
  medicationPhoto,
  membership,
  moodEntry,
  patient,
  provider,
  sideEffect,
};

/**
 * Returns the declaration of `entityType`. Throws if there is none.
 * @returns {import('./defineRecordType').RecordType<any>}
 */
export function getRecordType(entityType) {
  if (!RECORD_TYPES[entityType]) {
    throw new Error(`Entity type "${entityType}" is not in RECORD_TYPES.`);
  }
  return RECORD_TYPES[entityType];
}
