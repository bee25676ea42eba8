export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { control: 14, card: 20, sheet: 28, pill: 999 };
export const TOUCH_TARGET_SIZE = 48;
export const TAB_BAR_HEIGHT = 64;
export const SCRIM_OPACITY = 0.55;

// Each weight is a font file of its own, so no style sets `fontWeight`.
export const FONTS = {
  display: 'Fraunces-SemiBold',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 40, lineHeight: 48 },
  screenTitle: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34 },
  sheetTitle: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 30 },
  sectionTitle: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 26 },
  largeFigure: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38 },
  figure: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};

/** The background and foreground color tokens of each tone. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
  info: { background: 'infoContainer', foreground: 'onInfoContainer' },
  accent: { background: 'accent', foreground: 'onAccent' },
  header: { background: 'headerContainer', foreground: 'onHeader' },
  alert: { background: 'alert', foreground: 'onAlert' },
  purple: { background: 'purpleContainer', foreground: 'onPurpleContainer' },
  teal: { background: 'tealContainer', foreground: 'onTealContainer' },
  pink: { background: 'pinkContainer', foreground: 'onPinkContainer' },
  green: { background: 'greenContainer', foreground: 'onGreenContainer' },
  blue: { background: 'blueContainer', foreground: 'onBlueContainer' },
  brown: { background: 'brownContainer', foreground: 'onBrownContainer' },
};

/** The tones that identify medications and never a status. Records store an index into this list. */
export const MEDICATION_TONES = [
  'purple',
  'teal',
  'pink',
  'green',
  'blue',
  'brown',
];

/** The PDF's web view cannot load the app's font files, so it uses the system's. */
export const PRINT_FONTS = {
  display: 'Georgia, "Noto Serif", serif',
  text: '-apple-system, Roboto, "Noto Sans", Arial, sans-serif',
};
