import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { useMemo } from 'react';
import { FEVER_STATUS } from '../../config/labels';
import { isFever } from '../../domain/tracking/fever';
import {
  TEMPERATURE_UNITS,
  convertTemperature,
  formatTemperature,
  formatTemperatureInBothUnits,
} from '../../domain/tracking/temperature';
import { usePatient } from '../../hooks/usePatient';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { StatusChip } from '../common/StatusChip';
import { LegendItem } from './LegendItem';
import { TrendCard } from './TrendCard';

/** The trend of `points` in °C, drawn in this phone's unit with a band above the fever threshold. */
export function TemperatureTrendCard({ points, period }) {
  const { feverThresholdC } = usePatient();
  const unit = useTemperatureUnit();
  const unitPoints = useMemo(
    () =>
      points.map(point => ({
        ...point,
        temperatureC: point.value,
        value: convertTemperature(point.value, unit),
      })),
    [points, unit],
  );
  const latestPoint = unitPoints.at(-1);
  const threshold = convertTemperature(feverThresholdC, unit);
  const minimum = Math.floor(
    Math.min(minBy(unitPoints, 'value').value, threshold - 1),
  );
  const maximum = Math.ceil(
    Math.max(maxBy(unitPoints, 'value').value, threshold + 1),
  );
  return (
    <TrendCard
      title="Temperature"
      figure={latestPoint.value.toFixed(1)}
      unitLabel={TEMPERATURE_UNITS[unit]}
      badge={
        isFever(latestPoint, feverThresholdC) && (
          <StatusChip {...FEVER_STATUS} />
        )
      }
      legend={
        <LegendItem
          label={`Fever from ${formatTemperatureInBothUnits(feverThresholdC, unit)}`}
          color="errorContainer"
          borderColor="onErrorContainer"
        />
      }
      points={unitPoints}
      period={period}
      band={{ limit: threshold, end: maximum, tone: 'error' }}
      formatReading={({ temperatureC }) =>
        formatTemperature(temperatureC, unit)
      }
      formatYLabel={String}
      yDomain={[minimum, maximum]}
    />
  );
}
