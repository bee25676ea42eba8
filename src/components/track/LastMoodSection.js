import { useNavigation } from '@react-navigation/native';
import { MOOD_LABELS } from '../../config/labels';
import { joinDetails } from '../../domain/format/text';
import { useCaregiverName } from '../../hooks/useCaregiverName';
import { useFormatters } from '../../hooks/useFormatters';
import { useLatestRecords } from '../../hooks/useRecords';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { SectionHeader } from '../common/SectionHeader';
import { MoodFace } from './MoodFace';

/** Home's most recent mood. Pressing it opens the list of moods. */
export function LastMoodSection() {
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const getCaregiverName = useCaregiverName();
  const [mood] = useLatestRecords('moodEntry', 1);
  if (!mood) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Last mood" />
      <ListCard>
        <ListRow
          leading={<MoodFace score={mood.score} />}
          title={MOOD_LABELS[mood.score]}
          subtitle={joinDetails([
            formatDayAndTime(mood.at),
            getCaregiverName(mood.by),
          ])}
          accessibilityHint="Shows all moods"
          onPress={() =>
            navigation.navigate('Track', { entityType: 'moodEntry' })
          }
        >
          {mood.note ? <AppText numberOfLines={3}>{mood.note}</AppText> : null}
          {mood.isPending && <PendingBadge />}
        </ListRow>
      </ListCard>
    </>
  );
}
