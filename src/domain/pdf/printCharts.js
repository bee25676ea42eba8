import escape from 'lodash/escape';
import { LIGHT_COLORS as COLORS, MOOD_COLORS } from '../../config/colors';
import { MOOD_LABELS } from '../../config/labels';
import { formatDate } from '../format/dateFormats';
import { LOW_ANC_LIMIT, formatCountValue } from '../tracking/bloodCounts';
import { createLinearScale } from '../tracking/trendAxis';
import { COLUMN_WIDTH } from './pageStyle';

// SVG fills print on every renderer, whereas CSS backgrounds do not.

const AXIS_WIDTH = 34;
const LABEL_HEIGHT = 16;
const TOP_PADDING = 6;
const MOOD_CHART_HEIGHT = 72;
const ANC_CHART_HEIGHT = 140;

function createChartBlock(label, height, elements) {
  return {
    html: `<svg role="img" aria-label="${label}" width="${COLUMN_WIDTH}" height="${height}" font-size="9">${elements.join('')}</svg>`,
    height,
  };
}

function renderLabel(text, x, y, anchor = 'middle') {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${COLORS.onSurfaceVariant}">${escape(text)}</text>`;
}

function renderGridLine(text, y) {
  return `<path d="M${AXIS_WIDTH} ${y}H${COLUMN_WIDTH}" stroke="${COLORS.outlineVariant}"/>${renderLabel(text, AXIS_WIDTH - 5, y + 3, 'end')}`;
}

/** Returns the block of a bar for each of `days` (`{date, score}`), at that day's mean score. */
export function renderMoodChart(days) {
  const baseline = MOOD_CHART_HEIGHT - LABEL_HEIGHT;
  const toY = createLinearScale([0, 5], [baseline, TOP_PADDING]);
  const dayWidth = (COLUMN_WIDTH - AXIS_WIDTH) / days.length;
  const bars = days.flatMap(({ date, score }, index) => {
    const x = AXIS_WIDTH + index * dayWidth;
    const label = renderLabel(
      formatDate(date, 'D'),
      x + dayWidth / 2,
      baseline + 11,
    );
    return score === null
      ? [label]
      : [
          label,
          `<rect x="${x + 3}" y="${toY(score)}" width="${dayWidth - 6}" height="${baseline - toY(score)}" rx="2" fill="${MOOD_COLORS[Math.round(score) - 1]}" stroke="${COLORS.outline}" stroke-width="0.5"/>`,
        ];
  });
  return createChartBlock('Average mood by day', MOOD_CHART_HEIGHT, [
    ...[1, 3, 5].map(score => renderGridLine(MOOD_LABELS[score], toY(score))),
    renderLabel(
      formatDate(days[0].date, 'MMM'),
      AXIS_WIDTH - 5,
      baseline + 11,
      'end',
    ),
    ...bars,
  ]);
}

/** Returns the block of the ANC's `points` over `period`, in `unit`. A bound is a hollow dot. */
export function renderAncChart({ points, period: { fromDate, toDate }, unit }) {
  const baseline = ANC_CHART_HEIGHT - LABEL_HEIGHT;
  const maximum = Math.ceil(Math.max(1, ...points.map(({ value }) => value)));
  const toY = createLinearScale([0, maximum], [baseline, TOP_PADDING]);
  const toX = createLinearScale(
    [fromDate, toDate].map(date => Date.parse(date)),
    [AXIS_WIDTH + 5, COLUMN_WIDTH - 5],
  );
  const dots = points.map(({ date, value, isBound }) => ({
    x: toX(Date.parse(date)),
    y: toY(value),
    fill: isBound ? COLORS.surface : COLORS.primary,
  }));
  const formatValue = value => formatCountValue({ value }, unit);
  const labelY = baseline + 12;
  return createChartBlock('ANC chart', ANC_CHART_HEIGHT, [
    `<path d="M${AXIS_WIDTH} ${toY(LOW_ANC_LIMIT)}H${COLUMN_WIDTH}V${baseline}H${AXIS_WIDTH}z" fill="${COLORS.warningContainer}"/>`,
    ...[0, maximum / 2, maximum].map(value =>
      renderGridLine(formatValue(value), toY(value)),
    ),
    `<polyline points="${dots.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="none" stroke="${COLORS.primary}" stroke-width="1.5"/>`,
    ...dots.map(
      ({ x, y, fill }) =>
        `<circle cx="${x}" cy="${y}" r="2.5" fill="${fill}" stroke="${COLORS.primary}"/>`,
    ),
    renderLabel(formatDate(fromDate, 'MMM D'), AXIS_WIDTH, labelY, 'start'),
    renderLabel(
      `ANC, shaded below ${formatValue(LOW_ANC_LIMIT)}`,
      (AXIS_WIDTH + COLUMN_WIDTH) / 2,
      labelY,
    ),
    renderLabel(formatDate(toDate, 'MMM D'), COLUMN_WIDTH, labelY, 'end'),
  ]);
}
