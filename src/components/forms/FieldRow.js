import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';

/** Fields of equal width side by side. They stack when one would be narrower than `minimumWidth`. */
export function FieldRow({ minimumWidth = 136, children }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.item, { flexBasis: minimumWidth }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.lg,
  },
  item: { flexGrow: 1 },
});
