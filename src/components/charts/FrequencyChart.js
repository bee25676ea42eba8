import maxBy from 'lodash/maxBy';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { TYPOGRAPHY } from '../../config/theme';
import { ChartFrame } from './ChartFrame';
import { useChartTheme } from './useChartTheme';

const BAR_ROW_HEIGHT = 30;
// chart-kit reserves this padding even when the value axis is hidden.
const TOP_PADDING = 18;
const BOTTOM_PADDING = 34;
// Leaves room for the count at the end of the longest bar.
const DOMAIN_SCALE = 1.2;

/** A horizontal bar for each of `rows` (`{label, count}`), with the count at its end. */
export function FrequencyChart({ rows, accessibilityLabel }) {
  const theme = useChartTheme(TYPOGRAPHY.secondary.fontSize);
  return (
    <ChartFrame style={styles.frame}>
      {width => (
        <BarChart
          data={rows}
          xKey="label"
          yKey="count"
          orientation="horizontal"
          width={width}
          height={TOP_PADDING + rows.length * BAR_ROW_HEIGHT + BOTTOM_PADDING}
          theme={theme}
          yDomain={[0, maxBy(rows, 'count').count * DOMAIN_SCALE]}
          barRadius={5}
          barWidthRatio={0.6}
          labelStrategy="show"
          showValuesOnTopOfBars
          showHorizontalGridLines={false}
          showXAxisLabels={false}
          accessibilityLabel={accessibilityLabel}
        />
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: -TOP_PADDING, marginBottom: -BOTTOM_PADDING },
});
