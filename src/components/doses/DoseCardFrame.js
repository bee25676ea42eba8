import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { Card } from '../common/Card';
import { DoseNotes } from './DoseNotes';

const INSTRUCTION_LINE_COUNT = 3;

/** A card of Home: a `row`, the medication's notes, then the buttons in `children`. */
export function DoseCardFrame({ medicationId, row, children }) {
  return (
    <Card isPadded={false} style={styles.card}>
      {row}
      <View style={styles.body}>
        <DoseNotes
          medicationId={medicationId}
          instructionLineCount={INSTRUCTION_LINE_COUNT}
        />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
