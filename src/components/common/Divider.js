import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** The hairline between two rows of a card. */
export function Divider() {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.divider, { backgroundColor: colors.outlineVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: SPACING.lg },
});
