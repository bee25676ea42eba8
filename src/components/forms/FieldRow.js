import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useFontScale } from '../../hooks/useFontScale';

/**
 * Fields of equal width side by side. They stack when one would be narrower than `minimumWidth`,
 * which grows with the text size.
 */
export function FieldRow({ minimumWidth = 136, children }) {
  const flexBasis = minimumWidth * useFontScale().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.item, { flexBasis }]}>{child}</View>,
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
  item: { flexGrow: 1, flexShrink: 1 },
});
