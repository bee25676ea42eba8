import { useIsFocused } from '@react-navigation/native';
import { useLightStatusBar } from '../../hooks/useLightStatusBar';

/** Light status bar content while this screen is focused, for a screen that is dark at its top. */
export function LightStatusBar() {
  useLightStatusBar(useIsFocused());
  return null;
}
