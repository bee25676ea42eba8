import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        child => child && <View style={styles.item}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  item: { flexGrow: 1, minWidth: 112, maxWidth: '100%' },
});
