import { StyleSheet, View } from 'react-native';
import { RADII } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** A dot in the color that the phone's calendar app gives a calendar. */
export function CalendarColorTile({ color }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 18, height: 18, borderRadius: RADII.pill },
});
