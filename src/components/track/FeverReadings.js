import isNil from 'lodash/isNil';
import maxBy from 'lodash/maxBy';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { joinDetails } from '../../domain/format/text';
import { addDays, addMinutes } from '../../domain/time/dates';
import { FEVER_MESSAGE } from '../../domain/tracking/fever';
import { MINIMUM_TREND_POINT_COUNT } from '../../domain/tracking/reports';
import {
  formatTemperature,
  getOtherTemperatureUnit,
} from '../../domain/tracking/temperature';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useNow } from '../../hooks/useNow';
import { useRecordsInRange } from '../../hooks/useRecords';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { FeverChart } from './FeverChart';
import { useLatestTemperature } from './useLatestTemperature';
import { useReadingTimeFormatter } from './useReadingTimeFormatter';

const CHART_MINUTES = 12 * 60;

function useRecentReadings() {
  const cutoff = addMinutes(useNow(), -CHART_MINUTES);
  return useRecordsInRange('sideEffect', addDays(useToday(), -1)).filter(
    ({ at, temperatureC }) => at >= cutoff && !isNil(temperatureC),
  );
}

/**
 * The figures of the fever banner: the latest of `fevers`, the highest and a later reading below
 * the threshold if those are other entries, and the last 12 hours as a line.
 */
export function FeverReadings({ fevers }) {
  const unit = useTemperatureUnit();
  const getCaregiverName = useCaregiverName();
  const formatReadingTime = useReadingTimeFormatter();
  const recentReadings = useRecentReadings();
  const latestReading = useLatestTemperature();

  const [latestFever] = fevers;
  const { temperatureC, at, by } = latestFever;
  const highestFever = maxBy(fevers, 'temperatureC') ?? latestFever;
  const figure = isNil(temperatureC)
    ? null
    : formatTemperature(temperatureC, unit);
  const details = joinDetails([
    figure
      ? formatTemperature(temperatureC, getOtherTemperatureUnit(unit))
      : 'No temperature entered',
    formatReadingTime(at),
    getCaregiverName(by),
  ]);
  const describeReading = reading =>
    `${formatTemperature(reading.temperatureC, unit)} · ${formatReadingTime(reading.at)}`;
  const notes = [
    highestFever !== latestFever && `Highest: ${describeReading(highestFever)}`,
    latestReading?.at > at && `Since then: ${describeReading(latestReading)}`,
  ].filter(Boolean);
  useAnnouncement(joinDetails([FEVER_MESSAGE, figure, details]));

  return (
    <>
      <View accessible>
        <View style={styles.figureRow}>
          {figure && (
            <AppText variant="figure" color="onAlert">
              {figure}
            </AppText>
          )}
          <AppText variant="secondary" color="onAlert" style={styles.details}>
            {details}
          </AppText>
        </View>
        {notes.map(note => (
          <AppText key={note} variant="label" color="onAlert">
            {note}
          </AppText>
        ))}
      </View>
      {recentReadings.length >= MINIMUM_TREND_POINT_COUNT && (
        <FeverChart readings={recentReadings} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  details: { maxWidth: '100%' },
});
