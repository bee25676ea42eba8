import { StyleSheet, View } from 'react-native';
import { SPACING, TONES } from '../../config/theme';
import {
  DOSE_RESULTS,
  formatResultCount,
  listPastResults,
} from '../../domain/doses/doseResults';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** "18 given", "1 vomited" and so on for a result of `countDoseResults`. It is the legend of their icons. */
export function ResultTotals({ totals }) {
  return (
    <View style={styles.totals}>
      {listPastResults(totals).map(result => {
        const { icon, tone } = DOSE_RESULTS[result];
        return (
          <View key={result} style={styles.total}>
            <Icon name={icon} size={16} color={TONES[tone].foreground} />
            <AppText variant="secondary">
              {formatResultCount(result, totals[result])}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  total: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
