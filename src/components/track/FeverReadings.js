import isNil from 'lodash/isNil';
import maxBy from 'lodash/maxBy';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { joinDetails } from '../../domain/format/text';
import { FEVER_MESSAGE } from '../../domain/tracking/fever';
import {
  formatTemperature,
  getOtherTemperatureUnit,
} from '../../domain/tracking/temperature';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { AppText } from '../common/AppText';
import { useLatestTemperature } from './useLatestTemperature';
import { useReadingTimeFormatter } from './useReadingTimeFormatter';

/**
 * The figures of the fever banner: the latest of `fevers`, the highest and a later reading below
 * the threshold if those are other entries.
 */
export function FeverReadings({ fevers }) {
  const unit = useTemperatureUnit();
  const getCaregiverName = useCaregiverName();
  const formatReadingTime = useReadingTimeFormatter();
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
    <View accessible>
      <View style={styles.figureRow}>
        {figure && (
          <AppText
            variant="largeFigure"
            maxFontSizeMultiplier={1.5}
            color="onAlert"
          >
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
