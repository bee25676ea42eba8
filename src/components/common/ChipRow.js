import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';

/** A wrapping row of chips, or nothing without any. */
export function ChipRow({ children }) {
  return (
    Children.count(children) > 0 && <View style={styles.row}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
