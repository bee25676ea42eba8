import Svg, { Circle, Polyline } from 'react-native-svg';
import { createLinearScale } from '../../domain/tracking/trendAxis';
import { useAppTheme } from '../../hooks/useAppTheme';

const WIDTH = 56;
export const SPARKLINE_HEIGHT = 32;
const DOT_RADIUS = 3.5;
const MARGIN = DOT_RADIUS + 1.5;

/** A decorative line through evenly spaced `values`, with a dot on the last one. */
export function Sparkline({ values }) {
  const { colors } = useAppTheme();
  const getX = createLinearScale([0, values.length - 1], [1, WIDTH - MARGIN]);
  // The scale includes zero, so that a small change looks small.
  const getY = createLinearScale(
    [0, ...values],
    [SPARKLINE_HEIGHT - MARGIN, MARGIN],
  );
  const points = values.map((value, index) => [getX(index), getY(value)]);
  const [lastX, lastY] = points.at(-1);
  return (
    <Svg width={WIDTH} height={SPARKLINE_HEIGHT} aria-hidden>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={lastX}
        cy={lastY}
        r={DOT_RADIUS}
        fill={colors.accent}
        stroke={colors.primary}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
