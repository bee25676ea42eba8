import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';

const MAXIMUM_SEGMENT_COUNT = 8;

/** "1 of 3 given", after a bar with one segment per dose. Many doses make the bar continuous. */
export function DoseProgress({ givenCount, totalCount }) {
  const { colors } = useAppTheme();
  const isSegmented = totalCount <= MAXIMUM_SEGMENT_COUNT;
  return (
    <View style={styles.progress}>
      <View aria-hidden style={[styles.bar, isSegmented && styles.segmented]}>
        {Array.from({ length: totalCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              isSegmented && styles.rounded,
              {
                backgroundColor:
                  index < givenCount ? colors.primary : colors.outlineVariant,
              },
            ]}
          />
        ))}
      </View>
      <AppText variant="secondary">{`${givenCount} of ${totalCount} given`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: {
    flexDirection: 'row',
    width: 72,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  segmented: { gap: 3 },
  segment: { flex: 1, height: 6 },
  rounded: { borderRadius: RADII.pill },
});
