import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';

/** The bird, the app's name and its purpose. It shrinks to one row while the keyboard is open. */
export function SignInHero() {
  const { colors } = useAppTheme();
  const isCompact = useKeyboardVisibility();
  return (
    <View
      style={[
        styles.hero,
        isCompact ? styles.compact : styles.expanded,
        { backgroundColor: colors.header },
      ]}
    >
      <Logo size={isCompact ? 48 : 152} />
      <AppText variant={isCompact ? 'screenTitle' : 'display'} color="onHeader">
        Goldcrest
      </AppText>
      {!isCompact && (
        <AppText color="onHeaderVariant" style={styles.tagline}>
          Your child’s medicines, visits and good days, shared with everyone who
          helps.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  expanded: { flexGrow: 2, paddingTop: SPACING.lg, paddingBottom: SPACING.xxl },
  compact: { flexDirection: 'row', paddingVertical: SPACING.lg },
  tagline: { textAlign: 'center' },
});
