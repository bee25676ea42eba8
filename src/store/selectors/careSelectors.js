import { findCurrentHandover } from '../../domain/team/handovers';
import { listOpenStays } from '../../domain/team/hospitalStays';
import { selectRecords } from '.';

/** Selects the earliest record of the current admission, or undefined if the child is at home. */
export function selectOpenStay(state, patientId) {
  return listOpenStays(selectRecords(state, patientId, 'hospitalStay'))[0];
}

/** Selects the handover in effect at `now`, which may be a future instant, or undefined. */
export function selectCurrentHandover(state, patientId, now) {
  return findCurrentHandover({
    handovers: selectRecords(state, patientId, 'handover'),
    memberships: selectRecords(state, patientId, 'membership'),
    now,
  });
}
