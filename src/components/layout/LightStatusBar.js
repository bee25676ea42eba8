import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Light status bar content while this screen is focused, for a screen that is dark at its top. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
