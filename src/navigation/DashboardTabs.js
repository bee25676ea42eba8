import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayoutEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { DuplicateDoseWatcher } from '../components/doses/DuplicateDoseWatcher';
import { PatientProvider } from '../components/providers/PatientProvider';
import { useServices } from '../hooks/useServices';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { TrackScreen } from '../screens/track/TrackScreen';
import { selectCurrentPatient } from '../store/selectors';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TAB_ROUTES = [
  { name: 'Home', component: HomeScreen, icon: 'home' },
  { name: 'Schedule', component: ScheduleScreen, icon: 'calendar-month' },
  { name: 'Track', component: TrackScreen, icon: 'heart-pulse' },
  { name: 'Reports', component: ReportsScreen, icon: 'chart-line' },
  { name: 'More', component: MoreScreen, icon: 'dots-horizontal' },
];

function CurrentPatientProvider({ children }) {
  const patientId = useSelector(state => selectCurrentPatient(state)?.id);
  return <PatientProvider patientId={patientId}>{children}</PatientProvider>;
}

function renderPatientLayout({ children }) {
  return <CurrentPatientProvider>{children}</CurrentPatientProvider>;
}

function renderTabBar(props) {
  return <TabBar {...props} />;
}

/** Makes `patientId`, if given, the current patient before the first paint. Returns whether it is done. */
function useInitialPatient(patientId) {
  const { patients } = useServices();
  const [isReady, setIsReady] = useState(!patientId);
  useLayoutEffect(() => {
    if (!isReady) {
      patients.openPatient(patientId);
      setIsReady(true);
    }
  }, [isReady, patientId, patients]);
  return isReady;
}

/** The current patient's five tabs. Switching patient keeps the selected tab. */
export function DashboardTabs({ route }) {
  if (!useInitialPatient(route.params?.patientId)) {
    return null;
  }
  return (
    <>
      <DuplicateDoseWatcher />
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenLayout={renderPatientLayout}
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
      >
        {TAB_ROUTES.map(({ name, component, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ icon }}
          />
        ))}
      </Tabs.Navigator>
    </>
  );
}
