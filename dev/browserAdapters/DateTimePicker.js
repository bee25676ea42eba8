import { useTheme } from 'react-native-paper';

/** An inline date or time input. The browser's locale, not `uses24HourClock`, sets its format. */
export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  label,
  onChange,
  onDismiss,
}) {
  const { colors, dark, fonts } = useTheme();
  const themedStyle = {
    backgroundColor: colors.background,
    borderColor: colors.outline,
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    fontFamily: fonts.titleMedium.fontFamily,
    outlineColor: colors.primary,
  };

  return (
    <input
      required
      aria-label={label}
      type={mode}
      defaultValue={value}
      min={mode === 'date' ? minimumDate : undefined}
      max={mode === 'date' ? maximumDate : undefined}
      // Like a native picker, it emits only complete values within its bounds.
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
      style={{ ...INPUT_STYLE, ...themedStyle }}
    />
  );
}

const INPUT_STYLE = {
  borderRadius: 14,
  borderStyle: 'solid',
  borderWidth: 1,
  boxSizing: 'border-box',
  fontSize: 22,
  fontVariantNumeric: 'tabular-nums',
  minHeight: 64,
  padding: '0 16px',
  width: '100%',
};
