import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';

/** The bird, the app's name and its purpose, across the full width of a `FieldScrollView`. */
export function SignInHero() {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.hero, { backgroundColor: colors.header }]}>
      <Logo size={152} />
      <AppText variant="display" color="onHeader">
        Goldcrest
      </AppText>
      <AppText color="onHeaderVariant" style={styles.tagline}>
        Your child’s medications, appointments and good days, shared with
        everyone who helps.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.xxl,
    paddingTop: SPACING.lg,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  tagline: { textAlign: 'center' },
});
