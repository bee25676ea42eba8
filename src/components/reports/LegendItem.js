import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';

/** A color swatch and its meaning. `color` and its top edge's `borderColor` are theme color tokens. */
export function LegendItem({ label, color, borderColor = color }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.item}>
      <View
        style={[
          styles.swatch,
          { backgroundColor: colors[color], borderColor: colors[borderColor] },
        ]}
      />
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  swatch: { width: 12, height: 12, borderTopWidth: 2, borderRadius: 2 },
  label: { flexShrink: 1 },
});
