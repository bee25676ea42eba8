import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Logo } from './Logo';

/** The bird, a title and one sentence. `children` are the buttons of the next action. */
export function EmptyState({ title, message, children }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.illustration,
          { backgroundColor: colors.primaryContainer },
        ]}
      >
        <Logo size={112} />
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
    width: 168,
    height: 168,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
  },
  text: { textAlign: 'center', maxWidth: '100%' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});
