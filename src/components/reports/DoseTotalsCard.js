import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { formatCount } from '../../domain/format/text';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatusChip } from '../common/StatusChip';
import { LegendItem } from './LegendItem';

const OUTCOMES = [
  { countName: 'givenCount', label: 'given', color: 'primary' },
  { countName: 'skippedCount', label: 'skipped', color: 'outline' },
  { countName: 'unloggedCount', label: 'not logged', color: 'accent' },
  { countName: 'heldCount', label: 'on hold', color: 'onInfoContainer' },
];

function OutcomeBar({ total }) {
  const { colors } = useAppTheme();
  const outcomes = OUTCOMES.filter(({ countName }) => total[countName] > 0);
  return (
    <>
      <View style={styles.bar}>
        {outcomes.map(({ countName, color }) => (
          <View
            key={countName}
            style={[
              styles.segment,
              { flexGrow: total[countName], backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {outcomes.map(({ countName, label, color }) => (
          <LegendItem
            key={countName}
            label={`${total[countName]} ${label}`}
            color={color}
          />
        ))}
      </View>
    </>
  );
}

/** Each medication's doses by outcome. `totals` come from `countDosesByMedication`. */
export function DoseTotalsCard({ totals }) {
  return (
    <Card style={styles.card}>
      <AppText variant="rowTitle" role="heading">
        Doses
      </AppText>
      {totals.map(total => (
        <View key={total.medicationId} accessible style={styles.medication}>
          <AppText variant="button">{total.name}</AppText>
          {total.isAsNeeded ? (
            <AppText variant="secondary">{`${total.givenCount} given, as needed`}</AppText>
          ) : (
            <OutcomeBar total={total} />
          )}
          {total.repeatedCount > 0 && (
            <StatusChip
              label={`${formatCount(total.repeatedCount, 'dose')} logged more than once`}
              icon="alert-outline"
              tone="warning"
              style={styles.chip}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  medication: { gap: 6 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 6, height: 10, borderRadius: RADII.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  chip: { alignSelf: 'flex-start' },
});
