import maxBy from 'lodash/maxBy';
import {
  COUNT_FIELDS,
  COUNT_UNITS,
  LOW_ANC_LIMIT,
  formatCountInBothUnits,
  formatCountReading,
  formatCountValue,
} from '../../domain/tracking/bloodCounts';
import { AncChip } from '../track/LowAncChip';
import { useCountUnits } from '../track/useCountUnits';
import { LegendItem } from './LegendItem';
import { TrendCard } from './TrendCard';

/** The trend of the count `name` in this phone's unit. The ANC's has the Low ANC band. */
export function CountTrendCard({ name, points, period }) {
  const unit = useCountUnits()[name];
  const latestCount = points.at(-1);
  // At least 1, so that the axis always includes the Low ANC limit and is never empty.
  const axisMaximum = Math.max(maxBy(points, 'value').value, 1);
  const ancProps = name === 'anc' && {
    band: { limit: LOW_ANC_LIMIT, end: 0, tone: 'warning' },
    badge: <AncChip anc={latestCount} />,
    legend: (
      <LegendItem
        label={`Below ${formatCountInBothUnits({ value: LOW_ANC_LIMIT }, name, unit)}`}
        color="warningContainer"
        borderColor="onWarningContainer"
      />
    ),
  };
  return (
    <TrendCard
      title={COUNT_FIELDS[name].label}
      figure={formatCountValue(latestCount, unit)}
      unitLabel={COUNT_UNITS[unit].label}
      points={points}
      period={period}
      formatReading={count => formatCountReading(count, unit)}
      formatYLabel={value => formatCountValue({ value }, unit)}
      yDomain={{ min: 0, max: axisMaximum, nice: true }}
      {...ancProps}
    />
  );
}
