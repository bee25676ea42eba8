import { hasOtherCaregivers } from '../../domain/team/careTeam';
import { useRecords } from '../../hooks/useRecords';
import { useOpenStay } from './useCare';

const HANDOVER_OPTION = {
  value: 'Handover',
  label: 'Handover',
  description: 'Who is in charge, and until when',
  icon: 'account-heart',
  tone: 'info',
};
const ADMISSION_OPTION = {
  value: 'HospitalStay',
  label: 'Hospital stay',
  description: 'The hospital gives the doses',
  icon: 'hospital-building',
  tone: 'info',
};
const DISCHARGE_OPTION = {
  value: 'GoingHome',
  label: 'Going home',
  description: 'End the hospital stay',
  icon: 'home-outline',
  tone: 'info',
};

/** Returns the Log menu's options for a handover and a stay. Each `value` is a route name. */
export function useCareMenuOptions() {
  const hasTeam = hasOtherCaregivers(useRecords('membership'));
  const stayOption = useOpenStay() ? DISCHARGE_OPTION : ADMISSION_OPTION;
  return hasTeam ? [HANDOVER_OPTION, stayOption] : [stayOption];
}
