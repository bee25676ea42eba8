import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Launches the services and tells them when the app enters and leaves the foreground. */
export function useAppLifecycle(lifecycle) {
  useEffect(() => {
    function applyAppState(appState) {
      if (appState === 'background') {
        lifecycle.enterBackground();
      } else {
        lifecycle.enterForeground();
      }
    }

    lifecycle.launch().then(() => applyAppState(AppState.currentState));
    const subscription = AppState.addEventListener('change', appState => {
      // iOS reports `inactive` while a system dialog covers the app.
      if (appState !== 'inactive') {
        applyAppState(appState);
      }
    });
    return () => subscription.remove();
  }, [lifecycle]);
}
