import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  outlined: { border: 'outline', foreground: 'onSurface' },
  text: { foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
  destructiveText: { foreground: 'error' },
  filledOnAlert: { background: 'onAlert', foreground: 'alert' },
  outlinedOnAlert: { border: 'onAlert', foreground: 'onAlert' },
};

/** A button in one of `VARIANTS`. Its label wraps at large text sizes; Paper's Button truncates. */
export function AppButton({
  label,
  icon,
  variant = 'filled',
  onPress,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}) {
  const { colors } = useAppTheme();
  const { background, border, foreground } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        border && styles.bordered,
        isDisabled && styles.disabled,
        style,
      ]}
      contentStyle={styles.content}
    >
      {isLoading && (
        <ActivityIndicator size={18} color={colors[foreground]} aria-hidden />
      )}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="button" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADII.control },
  bordered: { borderWidth: 1 },
  disabled: { opacity: 0.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
