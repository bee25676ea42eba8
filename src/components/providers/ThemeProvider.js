import { useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  configureFonts,
} from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from '../../config/colors';
import { FONTS } from '../../config/theme';
import { useLightStatusBar } from '../../hooks/useLightStatusBar';

const fonts = configureFonts({ config: { fontFamily: FONTS.regular } });
const LIGHT_THEME = {
  ...MD3LightTheme,
  fonts,
  colors: { ...MD3LightTheme.colors, ...LIGHT_COLORS },
};
const DARK_THEME = {
  ...MD3DarkTheme,
  fonts,
  colors: { ...MD3DarkTheme.colors, ...DARK_COLORS },
};

/** Applies the light or dark theme, as the phone is set. */
export function ThemeProvider({ children }) {
  const isDark = useColorScheme() === 'dark';
  useLightStatusBar(isDark);
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      {children}
    </PaperProvider>
  );
}
