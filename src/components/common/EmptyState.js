import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Logo } from './Logo';

const SHORT_SCREEN_HEIGHT = 700;

/** The logo, a title and one sentence. `children` are the buttons of the next action. */
export function EmptyState({ title, message, children }) {
  const { colors } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  // A smaller logo keeps the next action in view on a short screen and with large text.
  const size = height / fontScale < SHORT_SCREEN_HEIGHT ? 84 : 168;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.illustration,
          {
            width: size,
            height: size,
            backgroundColor: colors.primaryContainer,
          },
        ]}
      >
        <Logo size={(size * 2) / 3} />
      </View>
      <AppText variant="sectionTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
  },
  text: { textAlign: 'center', maxWidth: '100%' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});
