import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Card } from './Card';

/** Placeholder cards for a first load. */
export function Skeleton({ rowCount = 3, label = 'Loading' }) {
  const { colors } = useAppTheme();
  const fill = { backgroundColor: colors.surfaceVariant };
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 44, height: 44, borderRadius: RADII.control },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '80%', height: 12, borderRadius: RADII.pill },
  shortLine: { width: '50%', height: 14 },
});
