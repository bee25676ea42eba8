import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useRecord } from '../../hooks/useRecords';
import { Card } from '../common/Card';
import { InlineNote } from './InlineNote';

const INSTRUCTION_LINE_COUNT = 3;

/** A card of Home: a `row`, the medication's notes, then the buttons in `children`. */
export function DoseCardFrame({ medicationId, row, children }) {
  const instructions = useRecord('medication', medicationId)?.instructions;
  return (
    <Card isPadded={false} style={styles.card}>
      {row}
      <View style={styles.body}>
        {instructions ? (
          <InlineNote
            icon="information-outline"
            numberOfLines={INSTRUCTION_LINE_COUNT}
          >
            {instructions}
          </InlineNote>
        ) : null}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
