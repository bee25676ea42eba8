import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { DASHBOARD_STATE, PATIENTS_STATE } from '../config/navigationStates';
import { useAppTheme } from '../hooks/useAppTheme';
import { selectCurrentPatient } from '../store/selectors';
import { selectAccessLevel } from '../store/selectors/navigationSelectors';
import { RootStack } from './RootStack';
import { useNotificationNavigation } from './useNotificationNavigation';
import { useSnackbarPlacement } from './useSnackbarPlacement';

/** Returns to Patients when the open patient leaves the phone. */
function usePatientRemovalNavigation(navigationRef, isEnabled) {
  const hasPatient = useSelector(state => selectCurrentPatient(state) !== null);
  const hadPatientRef = useRef(hasPatient);
  useEffect(() => {
    if (isEnabled && hadPatientRef.current && !hasPatient) {
      navigationRef.resetRoot(PATIENTS_STATE);
    }
    hadPatientRef.current = hasPatient;
  }, [isEnabled, hasPatient, navigationRef]);
}

/** The navigation container. A launch opens the dashboard of the patient that was open last. */
export function AppNavigation() {
  const { colors, dark } = useAppTheme();
  const updateSnackbar = useSnackbarPlacement();
  const store = useStore();
  const navigationRef = useNavigationContainerRef();

  const isSignedIn = useSelector(selectAccessLevel) === 'signedIn';
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() =>
    isSignedIn && selectCurrentPatient(store.getState())
      ? DASHBOARD_STATE
      : undefined,
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, dark],
  );
  useNotificationNavigation(navigationRef, isReady && isSignedIn);
  usePatientRemovalNavigation(navigationRef, isReady && isSignedIn);

  function handleReady() {
    updateSnackbar(navigationRef.getRootState());
    setIsReady(true);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={handleReady}
      onStateChange={updateSnackbar}
    >
      <RootStack />
    </NavigationContainer>
  );
}
