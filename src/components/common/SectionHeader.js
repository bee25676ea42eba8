import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { AppText } from './AppText';

/** A section's title, with a `detail` text or other `children` at its end. */
export function SectionHeader({ title, detail, children }) {
  return (
    <View style={styles.header}>
      <AppText variant="sectionTitle" style={styles.title}>
        {title}
      </AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
