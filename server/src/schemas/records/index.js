import { activityEvent } from './activityEvent.js';
import { activityReceipt } from './activityReceipt.js';
import { appointment } from './appointment.js';
import { bloodCount } from './bloodCount.js';
import { doseLog } from './doseLog.js';
import { handover } from './handover.js';
import { hospitalStay } from './hospitalStay.js';
import { invitation } from './invitation.js';
import { medication } from './medication.js';
import { medicationHold } from './medicationHold.js';
import { medicationPhoto } from './medicationPhoto.js';
import { membership } from './membership.js';
import { moodEntry } from './moodEntry.js';
import { patient } from './patient.js';
import { provider } from './provider.js';
import { sideEffect } from './sideEffect.js';

/**
 * The record types by `entityType`, most frequently written first. The models, the sync feed and
 * the API's schemas are derived from this table.
 */
export const RECORD_TYPES = {
  doseLog,
  moodEntry,
  sideEffect,
  bloodCount,
  activityEvent,
  activityReceipt,
  appointment,
  medication,
  medicationHold,
  handover,
  hospitalStay,
  medicationPhoto,
  provider,
  patient,
  membership,
  invitation,
};
