import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { PatientProvider } from '../components/providers/PatientProvider';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { selectCurrentPatient } from '../store/selectors';
import { selectAccessLevel } from '../store/selectors/navigationSelectors';
import { COMMON_SCREEN_OPTIONS, PRESENTATION_OPTIONS } from './presentations';
import { ROUTES } from './routes';

const Stack = createStackNavigator();

const SCOPES_BY_ACCESS_LEVEL = {
  signedOut: ['signedOut'],
  onboarding: ['onboarding'],
  signedIn: ['account', 'patient'],
};

/** Keeps the patient that the screen was opened for, so a form never saves to another child. */
function OpenedPatientProvider({ route, children }) {
  const store = useStore();
  const [patientId] = useState(
    () => route.params?.patientId ?? selectCurrentPatient(store.getState())?.id,
  );
  return <PatientProvider patientId={patientId}>{children}</PatientProvider>;
}

function renderPatientLayout({ route, children }) {
  return (
    <OpenedPatientProvider route={route}>{children}</OpenedPatientProvider>
  );
}

/** The routes that the user's access level allows. The first of them is the initial one. */
export function RootStack() {
  const scopes = SCOPES_BY_ACCESS_LEVEL[useSelector(selectAccessLevel)];
  const motionOptions = useReducedMotion() ? { animation: 'none' } : {};

  return (
    <Stack.Navigator
      screenOptions={{ ...COMMON_SCREEN_OPTIONS, ...motionOptions }}
    >
      {ROUTES.filter(({ scope }) => scopes.includes(scope)).map(
        ({ name, component, presentation, scope }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={PRESENTATION_OPTIONS[presentation]}
            layout={scope === 'patient' ? renderPatientLayout : undefined}
          />
        ),
      )}
    </Stack.Navigator>
  );
}
