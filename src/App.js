import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { DialogProvider } from './components/providers/DialogProvider';
import { SnackbarProvider } from './components/providers/SnackbarProvider';
import { ThemeProvider } from './components/providers/ThemeProvider';
import { TimeZoneProvider } from './components/providers/TimeZoneProvider';
import { DependencyContext } from './context/contexts';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { AppNavigation } from './navigation/AppNavigation';
import { LaunchScreen } from './screens/launch/LaunchScreen';
import { RecoveryScreen } from './screens/launch/RecoveryScreen';
import { UpdateScreen } from './screens/launch/UpdateScreen';
import { selectSessionStatus } from './store/selectors';
import { selectIsUpdateRequired } from './store/selectors/syncSelectors';

// The store and the queue live outside React, so a restart of the screens loses nothing.
function CrashScreen({ resetErrorBoundary }) {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Everything you saved is still on this phone, and unsent entries will still be sent."
      buttonLabel="Restart Goldcrest"
      onPress={resetErrorBoundary}
    />
  );
}

function AppContent({ lifecycle }) {
  const sessionStatus = useSelector(selectSessionStatus);
  const isUpdateRequired = useSelector(selectIsUpdateRequired);
  if (sessionStatus === 'loading') {
    return <LaunchScreen />;
  }
  if (sessionStatus === 'unavailable') {
    return (
      <RecoveryScreen
        title="Can’t open your entries"
        message="Nothing was deleted. Unlock your phone, check that it has free space, then try again."
        buttonLabel="Try again"
        onPress={lifecycle.launch}
      />
    );
  }
  if (isUpdateRequired) {
    return <UpdateScreen />;
  }
  return (
    <TimeZoneProvider>
      <DialogProvider>
        <SnackbarProvider>
          <AppNavigation />
        </SnackbarProvider>
      </DialogProvider>
    </TimeZoneProvider>
  );
}

/** The root component. `store` and `services` come from `createServices(adapters)`. */
export function App({ store, services, adapters }) {
  const dependencies = useMemo(
    () => ({ services, adapters }),
    [services, adapters],
  );
  useAppLifecycle(services.lifecycle);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DependencyContext value={dependencies}>
          <ThemeProvider>
            <Provider store={store}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <AppContent lifecycle={services.lifecycle} />
              </ErrorBoundary>
            </Provider>
          </ThemeProvider>
        </DependencyContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
