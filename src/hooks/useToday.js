import { useContext } from 'react';
import { TimeZoneContext } from '../context/contexts';

/** Returns today's date in the patient's zone, or in the phone's outside a patient's screens. */
export function useToday() {
  return useContext(TimeZoneContext).today;
}
