import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { SPACING } from '../../config/theme';
import { createLinearScale } from '../../domain/tracking/trendAxis';
import { formatTemperature } from '../../domain/tracking/temperature';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { ChartFrame } from '../charts/ChartFrame';
import { AppText } from '../common/AppText';

const HEIGHT = 64;
const DOT_RADIUS = 4;
// `ChartFrame` extends into the card's padding by this much.
const INSET = SPACING.sm + DOT_RADIUS;

function ReadingLine({ readings, thresholdC, width }) {
  const color = useAppTheme().colors.onAlert;
  const toX = createLinearScale(
    readings.map(({ at }) => Date.parse(at)),
    [INSET, width - INSET],
  );
  const toY = createLinearScale(
    [thresholdC, ...readings.map(({ temperatureC }) => temperatureC)],
    [HEIGHT - DOT_RADIUS - 1, DOT_RADIUS + 1],
  );
  const points = readings.map(({ at, temperatureC }) => [
    toX(Date.parse(at)),
    toY(temperatureC),
  ]);
  return (
    <Svg width={width} height={HEIGHT}>
      <Line
        x1={SPACING.sm}
        x2={width - SPACING.sm}
        y1={toY(thresholdC)}
        y2={toY(thresholdC)}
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

/** The fever banner's line through ascending `readings`, with the fever threshold dashed. */
export function FeverChart({ readings }) {
  const { feverThresholdC } = usePatient();
  const { formatTime } = useFormatters();
  const unit = useTemperatureUnit();
  const description = readings
    .map(
      ({ temperatureC, at }) =>
        `${formatTemperature(temperatureC, unit)} at ${formatTime(at)}`,
    )
    .join(', ');
  const labels = [
    formatTime(readings[0].at),
    `- - ${formatTemperature(feverThresholdC, unit)}`,
    formatTime(readings.at(-1).at),
  ];
  return (
    <View accessible role="img" aria-label={`Readings: ${description}`}>
      <ChartFrame>
        {width => (
          <ReadingLine
            readings={readings}
            thresholdC={feverThresholdC}
            width={width}
          />
        )}
      </ChartFrame>
      <View style={styles.labels}>
        {labels.map((label, index) => (
          <AppText
            key={index}
            variant="caption"
            color="onAlert"
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
});
