import { Text } from 'react-native';
import { TYPOGRAPHY } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

const MUTED_VARIANTS = ['label', 'secondary', 'caption'];
const HEADING_VARIANTS = [
  'display',
  'screenTitle',
  'sheetTitle',
  'sectionTitle',
];
const MAXIMUM_HEADING_SCALE = 1.5;
const UNIT_SPACE_PATTERN = /(\d) (AM|PM|h|min|mg|mcg|mL|°C|°F)\b/g;

/** Keeps a number on the same line as its unit, so that "8:00" is never read without "PM". */
function bindUnits(text) {
  return text.replace(UNIT_SPACE_PATTERN, '$1\u00A0$2');
}

/** Text in a `TYPOGRAPHY` variant. `color` is a theme color token. */
export function AppText({
  variant = 'body',
  color,
  style,
  children,
  ...props
}) {
  const { colors } = useAppTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant)
    ? 'onSurfaceVariant'
    : 'onSurface';
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAXIMUM_HEADING_SCALE : undefined}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor] },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? bindUnits(children) : children}
    </Text>
  );
}
