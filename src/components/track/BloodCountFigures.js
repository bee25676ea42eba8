import isNil from 'lodash/isNil';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { formatNumber } from '../../domain/format/numbers';
import { joinDetails } from '../../domain/format/text';
import {
  COUNT_FIELDS,
  COUNT_NAMES,
  COUNT_UNITS,
  formatCountReading,
  formatCountValue,
  getCount,
  isLowAnc,
} from '../../domain/tracking/bloodCounts';
import { useFontScale } from '../../hooks/useFontScale';
import { AppText } from '../common/AppText';
import { useCountUnits } from './useCountUnits';

function CountFigure({ name, count, unit }) {
  const { label, shortLabel } = COUNT_FIELDS[name];
  const { isLargeText } = useFontScale();
  const isLow = name === 'anc' && isLowAnc(count);
  const reading = count ? formatCountReading(count, unit) : 'not entered';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${reading}${isLow ? ', low' : ''}`}
      style={[styles.figure, isLargeText && styles.halfWidth]}
    >
      <AppText variant="label">{shortLabel}</AppText>
      {count === null ? (
        <AppText variant="figure" color="onSurfaceVariant">
          –
        </AppText>
      ) : (
        <>
          <AppText
            variant="figure"
            color={isLow ? 'onWarningContainer' : undefined}
          >
            {formatCountValue(count, unit)}
          </AppText>
          <AppText variant="caption">{COUNT_UNITS[unit].label}</AppText>
        </>
      )}
    </View>
  );
}

/** The four counts of `bloodCount` in this phone's units, and whether its ANC is calculated. */
export function BloodCountFigures({ bloodCount }) {
  const units = useCountUnits();
  const { neutrophilPct, isAncCalculated } = bloodCount;
  const footnote = joinDetails([
    !isNil(neutrophilPct) && `Neutrophils ${formatNumber(neutrophilPct)}%`,
    isAncCalculated && 'ANC calculated',
  ]);
  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        {COUNT_NAMES.map(name => (
          <CountFigure
            key={name}
            name={name}
            count={getCount(bloodCount, name)}
            unit={units[name]}
          />
        ))}
      </View>
      {footnote ? <AppText variant="secondary">{footnote}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: 44, maxWidth: '100%' },
  halfWidth: { flexGrow: 0, minWidth: '47%' },
});
