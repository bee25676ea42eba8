import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { PATIENTS_STATE } from '../config/navigationStates';
import { useDialogs } from '../hooks/useDialogs';
import { useServices } from '../hooks/useServices';
import { selectPatients } from '../store/selectors';

/**
 * Returns the root state that opens Home of `patientId` with `homeParams`, and `route` above it.
 * The dashboard switches the patient when it mounts, so a changed form can still prevent that.
 */
function createPatientState({ patientId, homeParams, route }) {
  const dashboard = {
    name: 'Dashboard',
    params: { patientId, screen: 'Home', params: homeParams },
  };
  return {
    routes: route
      ? [dashboard, { ...route, params: { ...route.params, patientId } }]
      : [dashboard],
  };
}

/** Opens the subject of a pressed notification, or Patients if its patient is unknown. */
export function useNotificationNavigation(navigationRef, isEnabled) {
  const { notifications } = useServices();
  const { cancelDialogs } = useDialogs();
  const store = useStore();
  useEffect(() => {
    if (isEnabled) {
      return notifications.subscribeToPresses(press => {
        const isKnown = selectPatients(store.getState()).some(
          ({ id }) => id === press.patientId,
        );
        cancelDialogs();
        navigationRef.resetRoot(
          isKnown ? createPatientState(press) : PATIENTS_STATE,
        );
      });
    }
  }, [cancelDialogs, isEnabled, navigationRef, notifications, store]);
}
