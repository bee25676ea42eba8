import isNil from 'lodash/isNil';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Text } from 'react-native-svg';
import { SPACING, TYPOGRAPHY } from '../../config/theme';
import { addDays, addMinutes } from '../../domain/time/dates';
import { MINIMUM_TREND_POINT_COUNT } from '../../domain/tracking/reports';
import { createLinearScale } from '../../domain/tracking/trendAxis';
import { formatTemperature } from '../../domain/tracking/temperature';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePatient } from '../../hooks/usePatient';
import { useRecordsInRange } from '../../hooks/useRecords';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { ChartFrame } from '../charts/ChartFrame';
import { AppText } from '../common/AppText';

const PERIOD_MINUTES = 12 * 60;
const HEIGHT = 64;
const VERTICAL_PADDING = 7;
const AXIS_WIDTH = 54;
const DOT_RADIUS = 4;

function ReadingLine({ readings, unit, width }) {
  const color = useAppTheme().colors.onAlert;
  const { feverThresholdC } = usePatient();
  // `ChartFrame` extends into the card's padding.
  const [left, right] = [SPACING.sm + AXIS_WIDTH, width - SPACING.sm];
  const toX = createLinearScale(
    readings.map(({ at }) => Date.parse(at)),
    [left + DOT_RADIUS, right - DOT_RADIUS],
  );
  const toY = createLinearScale(
    [feverThresholdC, ...readings.map(({ temperatureC }) => temperatureC)],
    [HEIGHT - VERTICAL_PADDING, VERTICAL_PADDING],
  );
  const points = readings.map(({ at, temperatureC }) => [
    toX(Date.parse(at)),
    toY(temperatureC),
  ]);
  const thresholdY = toY(feverThresholdC);
  const { fontFamily, fontSize } = TYPOGRAPHY.caption;
  return (
    <Svg width={width} height={HEIGHT}>
      <Text
        x={SPACING.sm}
        y={thresholdY + fontSize / 3}
        fill={color}
        fontFamily={fontFamily}
        fontSize={fontSize}
      >
        {formatTemperature(feverThresholdC, unit)}
      </Text>
      <Line
        x1={left}
        x2={right}
        y1={thresholdY}
        y2={thresholdY}
        stroke={color}
        strokeDasharray="4 4"
      />
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(([x, y], index) => (
        <Circle key={index} cx={x} cy={y} r={DOT_RADIUS} fill={color} />
      ))}
    </Svg>
  );
}

/** The fever banner's line through the readings of the last 12 hours, with the threshold dashed. */
export function FeverChart() {
  const { today, formatTime } = useFormatters();
  const unit = useTemperatureUnit();
  const cutoff = addMinutes(useNow(), -PERIOD_MINUTES);
  const readings = useRecordsInRange('sideEffect', addDays(today, -1)).filter(
    ({ at, temperatureC }) => at >= cutoff && !isNil(temperatureC),
  );
  if (readings.length < MINIMUM_TREND_POINT_COUNT) {
    return null;
  }
  const description = readings
    .map(
      ({ temperatureC, at }) =>
        `${formatTemperature(temperatureC, unit)} at ${formatTime(at)}`,
    )
    .join(', ');
  return (
    <View accessible role="img" aria-label={`Readings: ${description}`}>
      <ChartFrame>
        {width => <ReadingLine readings={readings} unit={unit} width={width} />}
      </ChartFrame>
      <View style={styles.times}>
        {[readings[0], readings.at(-1)].map(({ id, at }) => (
          <AppText key={id} variant="caption" color="onAlert">
            {formatTime(at)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: AXIS_WIDTH,
  },
});
