import findLast from 'lodash/findLast';
import findLastIndex from 'lodash/findLastIndex';
import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { SPACING, TONES, TYPOGRAPHY } from '../../config/theme';
import { formatDate } from '../../domain/format/dateFormats';
import { createTrendRows } from '../../domain/tracking/trendAxis';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ChartFrame } from './ChartFrame';
import { useChartTheme } from './useChartTheme';

const HEIGHT = 176;
const TICK_COUNT = 4;
const MAXIMUM_DOT_COUNT = 31;
const SPARSE_SERIES = [{ yKey: 'value', strokeWidth: 2.5 }];
const DENSE_SERIES = [{ yKey: 'value', strokeWidth: 1.5, curve: 'monotone' }];

const formatTickDate = memoize(date => formatDate(date, 'MMM D'));

/**
 * A line through `points` on a date axis that spans `period`, with the latest point marked. `band`
 * (`{limit, end, tone}`) tints the values from a dashed `limit` to `end`.
 * Other props go to chart-kit's `LineChart`.
 */
export function TrendChart({ points, period, band, ...props }) {
  const { colors } = useAppTheme();
  const theme = useChartTheme(TYPOGRAPHY.caption.fontSize);
  const rows = useMemo(
    () => createTrendRows(points, period, TICK_COUNT),
    [points, period],
  );
  const isDense = points.length > MAXIMUM_DOT_COUNT;
  const bandProps = band && {
    referenceBands: [
      {
        y1: band.limit,
        y2: band.end,
        color: colors[TONES[band.tone].background],
        opacity: 1,
      },
    ],
    referenceLines: [
      {
        y: band.limit,
        color: colors[TONES[band.tone].foreground],
        strokeDasharray: [4, 4],
      },
    ],
  };

  // chart-kit draws a repeated label only at its first row. An empty one would cost two SVG views a row.
  function formatTick(_position, index) {
    const precedingTick = findLast(rows, 'tickDate', index);
    return formatTickDate(precedingTick?.tickDate ?? period.fromDate);
  }

  return (
    <ChartFrame style={styles.frame}>
      {width => (
        <LineChart
          data={rows}
          xKey="position"
          series={isDense ? DENSE_SERIES : SPARSE_SERIES}
          width={width}
          height={HEIGHT}
          theme={theme}
          connectNulls
          decimation={false}
          showHorizontalGridLines
          labelStrategy="auto"
          formatXLabel={formatTick}
          dots={{
            visible: !isDense,
            radius: 3.5,
            fill: colors.surface,
            stroke: colors.primary,
            strokeWidth: 1.8,
          }}
          selectedIndex={findLastIndex(rows, row => row.value !== null)}
          activeDot={{
            visible: true,
            radius: 5.5,
            fill: colors.accent,
            stroke: colors.primary,
            strokeWidth: 2,
          }}
          {...bandProps}
          {...props}
        />
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  frame: { marginVertical: -SPACING.sm },
});
