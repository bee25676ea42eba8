import { useTheme } from 'react-native-paper';

/** Returns `{colors, dark}` for the phone's color scheme. */
export function useAppTheme() {
  return useTheme();
}
