import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { joinDetails } from '../../domain/format/text';
import {
  COUNT_FIELDS,
  COUNT_NAMES,
  COUNT_UNITS,
  formatCountReading,
  formatCountValue,
  isLowAnc,
} from '../../domain/tracking/bloodCounts';
import { MINIMUM_TREND_POINT_COUNT } from '../../domain/tracking/reports';
import { useFontScale } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { SPARKLINE_HEIGHT, Sparkline } from '../charts/Sparkline';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PendingBadge } from '../common/PendingBadge';
import { useCountUnits } from '../track/useCountUnits';

function CountTile({ name, count, latestDate }) {
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const unit = useCountUnits()[name];
  const { label } = COUNT_FIELDS[name];
  const isLow = name === 'anc' && isLowAnc(count);
  const remarks = [
    isLow && 'Low',
    count.drawnAt !== latestDate && formatShortDate(count.drawnAt),
  ].filter(Boolean);

  return (
    <Card
      aria-label={[
        `${label} ${formatCountReading(count, unit)}`,
        ...remarks,
      ].join(', ')}
      accessibilityHint="Shows all blood counts"
      onPress={() => navigation.navigate('Track', { entityType: 'bloodCount' })}
      frameStyle={styles.tile}
      style={styles.content}
    >
      <AppText variant="label">{label}</AppText>
      <View style={styles.reading}>
        <AppText
          variant="figure"
          color={isLow ? 'onWarningContainer' : undefined}
        >
          {formatCountValue(count, unit)}
        </AppText>
        {count.recentValues.length >= MINIMUM_TREND_POINT_COUNT && (
          <Sparkline values={count.recentValues} />
        )}
      </View>
      <AppText variant="secondary">
        {joinDetails([COUNT_UNITS[unit].label, ...remarks])}
      </AppText>
      {count.record.isPending && <PendingBadge />}
    </Card>
  );
}

/** A tile for each of the latest `counts`. One that is older than `latestDate` names its own date. */
export function CountTiles({ counts, latestDate }) {
  const columnCount = useFontScale().isLargeText ? 1 : 2;
  const names = COUNT_NAMES.filter(name => counts[name]);
  return chunk(names, columnCount).map(rowNames => (
    <View key={rowNames[0]} style={styles.row}>
      {rowNames.map(name => (
        <CountTile
          key={name}
          name={name}
          count={counts[name]}
          latestDate={latestDate}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  tile: { flex: 1, justifyContent: 'flex-start' },
  content: { gap: 0, paddingVertical: SPACING.md },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SPARKLINE_HEIGHT,
  },
});
