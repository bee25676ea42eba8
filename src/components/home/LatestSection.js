import { useNavigation } from '@react-navigation/native';
import max from 'lodash/max';
import { FEVER_STATUS, MOOD_LABELS } from '../../config/labels';
import { joinDetails } from '../../domain/format/text';
import { isFeverEntry } from '../../domain/tracking/fever';
import { formatTemperatureInBothUnits } from '../../domain/tracking/temperature';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatient } from '../../hooks/usePatient';
import { useLatestRecords } from '../../hooks/useRecords';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { SectionHeader } from '../common/SectionHeader';
import { MoodFace } from '../track/MoodFace';
import { useLatestCounts } from '../track/useLatestCounts';
import { useLatestTemperature } from '../track/useLatestTemperature';
import { CountTiles } from './CountTiles';

function LatestEntryRow({ entityType, entry, label, ...props }) {
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const getCaregiverName = useCaregiverName();
  return (
    <ListRow
      subtitle={joinDetails([
        label,
        formatDayAndTime(entry.at),
        getCaregiverName(entry.by),
      ])}
      accessibilityHint="Shows the whole list"
      onPress={() => navigation.navigate('Track', { entityType })}
      {...props}
    >
      {entry.isPending && <PendingBadge />}
    </ListRow>
  );
}

function TemperatureRow({ sideEffect }) {
  const { feverThresholdC } = usePatient();
  const unit = useTemperatureUnit();
  return (
    <LatestEntryRow
      entityType="sideEffect"
      entry={sideEffect}
      title={formatTemperatureInBothUnits(sideEffect.temperatureC, unit)}
      icon="thermometer"
      {...(isFeverEntry(sideEffect, feverThresholdC) && FEVER_STATUS)}
    />
  );
}

/** "Latest": each blood count with its trend, the last mood and the last temperature. */
export function LatestSection() {
  const { formatDay } = useFormatters();
  const counts = useLatestCounts();
  const [mood] = useLatestRecords('moodEntry', 1);
  const temperature = useLatestTemperature();
  const latestDate = max(Object.values(counts).map(count => count?.drawnAt));
  if (!latestDate && !mood && !temperature) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Latest"
        detail={latestDate && `Counts: ${formatDay(latestDate)}`}
      />
      <CountTiles counts={counts} latestDate={latestDate} />
      {(mood || temperature) && (
        <ListCard>
          {mood && (
            <LatestEntryRow
              entityType="moodEntry"
              entry={mood}
              title={MOOD_LABELS[mood.score]}
              leading={<MoodFace score={mood.score} />}
            />
          )}
          {temperature && <TemperatureRow sideEffect={temperature} />}
        </ListCard>
      )}
    </>
  );
}
