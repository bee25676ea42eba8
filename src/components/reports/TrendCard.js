import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { joinDetails } from '../../domain/format/text';
import { useFormatters } from '../../hooks/useFormatters';
import { TrendChart } from '../charts/TrendChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

function ValueTable({ points, formatReading }) {
  const { formatDay, formatClockTime } = useFormatters();
  return [...points].reverse().map((point, index) => (
    <View key={index} accessible style={styles.row}>
      <AppText color="onSurfaceVariant">
        {joinDetails([
          formatDay(point.date),
          point.time && formatClockTime(point.time),
        ])}
      </AppText>
      <AppText variant="button">{formatReading(point)}</AppText>
    </View>
  ));
}

/**
 * A trend: the latest value as `figure`, `unitLabel` and `badge`, the chart with its `legend`, and
 * on request every value as text. `formatReading(point)` formats one value. Other props go to the chart.
 */
export function TrendCard({
  title,
  figure,
  unitLabel,
  badge,
  legend,
  points,
  formatReading,
  ...props
}) {
  const { formatShortDate } = useFormatters();
  const [isTableVisible, setIsTableVisible] = useState(false);
  const toggleLabel = isTableVisible ? 'Hide values' : 'Show values';
  const describePoint = point =>
    `${formatReading(point)} on ${formatShortDate(point.date)}`;
  const chartDescription = [
    `${title} chart`,
    `From ${describePoint(points[0])} to ${describePoint(points.at(-1))}`,
    `Lowest ${describePoint(minBy(points, 'value'))}`,
    `Highest ${describePoint(maxBy(points, 'value'))}`,
  ].join('. ');

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText variant="label" role="heading">
            {joinDetails([title, formatShortDate(points.at(-1).date)])}
          </AppText>
          <AppText variant="figure">
            {figure} <AppText variant="secondary">{unitLabel}</AppText>
          </AppText>
        </View>
        {badge}
      </View>
      <TrendChart
        points={points}
        accessibilityLabel={chartDescription}
        {...props}
      />
      {legend}
      <Touchable
        aria-label={`${toggleLabel}: ${title}`}
        aria-expanded={isTableVisible}
        onPress={() => setIsTableVisible(!isTableVisible)}
        style={styles.toggle}
        contentStyle={styles.toggleContent}
      >
        <AppText variant="label" color="primary">
          {toggleLabel}
        </AppText>
        <Icon
          name={isTableVisible ? 'chevron-up' : 'chevron-down'}
          size={20}
          color="primary"
        />
      </Touchable>
      {isTableVisible && (
        <ValueTable points={points} formatReading={formatReading} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  heading: { flexShrink: 1 },
  toggle: {
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.md,
  },
  toggleContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
