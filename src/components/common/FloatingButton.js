import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { SnackbarHeightContext } from '../../context/contexts';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** A screen's main action, at its bottom right corner. It rises above a snackbar. */
export function FloatingButton({
  label,
  icon = 'plus',
  onPress,
  accessibilityLabel,
  bottomInset = 0,
}) {
  const { colors } = useAppTheme();
  const snackbarHeight = useContext(SnackbarHeightContext);
  const bottom = SPACING.lg + bottomInset + snackbarHeight;
  return (
    <View
      style={[
        styles.frame,
        { bottom, backgroundColor: colors.accent, shadowColor: colors.scrim },
      ]}
    >
      <Touchable
        onPress={() => onPress()}
        aria-label={accessibilityLabel ?? label}
        style={styles.button}
        contentStyle={styles.content}
      >
        <Icon name={icon} size={24} color="onAccent" />
        <AppText
          variant="rowTitle"
          color="onAccent"
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    right: SPACING.lg,
    borderRadius: RADII.card,
    shadowOpacity: 0.2,
    shadowRadius: 10,
    shadowOffset: { width: 0, height: 4 },
    elevation: 4,
  },
  button: { minHeight: 56, borderRadius: RADII.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg + SPACING.xs,
  },
});
