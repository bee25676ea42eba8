import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { SnackbarContext } from '../../context/contexts';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePressGuard } from '../../hooks/usePressGuard';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const MESSAGE_MILLISECONDS = 4000;
const ACTION_MILLISECONDS = 8000;
// It covers content, so its text grows less than the rest.
const MAXIMUM_FONT_SCALE = 1.4;

function Snackbar({ snackbar, bottomOffset, onHide }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { message, action } = snackbar;
  // Undo can appear under the finger, where the second tap of a double tap would hit it.
  const isGuarded = usePressGuard(snackbar, { isInitiallyGuarded: true });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(
      onHide,
      snackbar.action ? ACTION_MILLISECONDS : MESSAGE_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [snackbar, onHide]);

  function handleActionPress() {
    onHide();
    action.onPress();
  }

  const bottom = insets.bottom + bottomOffset + SPACING.sm;
  return (
    <View
      style={[
        styles.snackbar,
        { bottom, backgroundColor: colors.inverseSurface },
      ]}
    >
      <AppText
        color="inverseOnSurface"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={handleActionPress}
          disabled={isGuarded}
          contentStyle={styles.action}
        >
          <AppText
            variant="button"
            color="inversePrimary"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Shows one snackbar at a time, `setSnackbarOffset(points)` above the bottom inset. */
export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const [bottomOffset, setSnackbarOffset] = useState(0);
  const controls = useMemo(
    () => ({
      showSnackbar: (message, action) => setSnackbar({ message, action }),
      hideSnackbar: () => setSnackbar(null),
      setSnackbarOffset,
    }),
    [],
  );

  // A snackbar can name a medication, and its action needs the erased records.
  const { lifecycle } = useServices();
  useEffect(() => {
    const removers = ['patientRemoved', 'signOut'].map(eventName =>
      lifecycle.addListener(eventName, controls.hideSnackbar),
    );
    return () => removers.forEach(removeListener => removeListener());
  }, [lifecycle, controls]);

  return (
    <SnackbarContext value={controls}>
      {children}
      {snackbar && (
        <Snackbar
          snackbar={snackbar}
          bottomOffset={bottomOffset}
          onHide={controls.hideSnackbar}
        />
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
