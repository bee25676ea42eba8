import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { StatusChip } from '../common/StatusChip';

/** A wrapping row of `chips`, each the props of a `StatusChip`. */
export function StatusChipList({ chips }) {
  return (
    chips.length > 0 && (
      <View style={styles.list}>
        {chips.map(chip => (
          <StatusChip key={chip.label} {...chip} />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
