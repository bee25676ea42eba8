import { StyleSheet } from 'react-native';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tab's main action, as a gold pill in its header. Without a `label` it is a round plus. */
export function HeaderButton({ label, accessibilityLabel = label, onPress }) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={accessibilityLabel}
      style={[styles.button, { backgroundColor: colors.accent }]}
      contentStyle={[styles.content, label && styles.labeled]}
    >
      <Icon name="plus" color="onAccent" />
      {label && (
        <AppText variant="button" color="onAccent" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.pill,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  labeled: { paddingLeft: SPACING.md, paddingRight: SPACING.lg + 2 },
});
