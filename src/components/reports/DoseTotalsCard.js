import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { listPastResults } from '../../domain/doses/doseResults';
import { formatCount, joinDetails } from '../../domain/format/text';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';
import { ResultTotals } from '../doses/ResultTotals';
import { MedicationIcon } from '../medications/MedicationIcon';

const SEGMENT_COLORS = {
  given: 'primary',
  partial: 'onWarningContainer',
  vomited: 'onWarningContainer',
  skipped: 'outline',
  unlogged: 'accent',
  held: 'onInfoContainer',
  inHospital: 'onInfoContainer',
};

function ResultBar({ totals }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.bar}>
      {listPastResults(totals).map(result => (
        <View
          key={result}
          style={[
            styles.segment,
            {
              flexGrow: totals[result],
              backgroundColor: colors[SEGMENT_COLORS[result]],
            },
          ]}
        />
      ))}
    </View>
  );
}

function TotalsRow({ history }) {
  const navigation = useNavigation();
  const { medicationId, medication, name, isAsNeeded, totals, repeatedCount } =
    history;
  const openHistory = () =>
    navigation.navigate('MedicationDetail', { medicationId });
  return (
    <ListRow
      leading={<MedicationIcon medicationId={medicationId} />}
      title={name}
      subtitle={joinDetails([
        isAsNeeded && 'As needed',
        !medication && 'Deleted',
      ])}
      accessible
      onPress={medication && openHistory}
    >
      {!isAsNeeded && <ResultBar totals={totals} />}
      <ResultTotals totals={totals} />
      {repeatedCount > 0 && (
        <StatusChip
          label={`${formatCount(repeatedCount, 'dose')} logged more than once`}
          icon="alert-outline"
          tone="warning"
          style={styles.chip}
        />
      )}
    </ListRow>
  );
}

/** Each medication's doses by result. `totals` come from `useDoseTotals`; a row opens its history. */
export function DoseTotalsCard({ totals }) {
  return (
    <ListCard>
      <AppText variant="rowTitle" role="heading" style={styles.title}>
        Doses
      </AppText>
      {totals.map(history => (
        <TotalsRow key={history.medicationId} history={history} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACING.lg, paddingBottom: SPACING.md },
  bar: { flexDirection: 'row', gap: 2, marginVertical: SPACING.xs },
  segment: { minWidth: 6, height: 8, borderRadius: RADII.pill },
  chip: { alignSelf: 'flex-start' },
});
