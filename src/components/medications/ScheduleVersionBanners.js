import { useNavigation } from '@react-navigation/native';
import { joinSentences } from '../../domain/format/text';
import {
  getScheduleVersions,
  hasDifferentTimings,
} from '../../domain/medications/scheduleVersions';
import { formatVersionsTitle } from '../../domain/medications/versionDescriptions';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { Banner } from '../common/Banner';

function getMessage(versions, today) {
  return joinSentences([
    hasDifferentTimings(versions, today) &&
      'Their days or times differ, and only one of them is listed.',
    'Tap to compare them and keep one, before the next dose.',
  ]);
}

/** A banner for each active medication with unresolved versions, or only for `medicationId`. */
export function ScheduleVersionBanners({ medicationId }) {
  const navigation = useNavigation();
  const today = useToday();
  return useRecords('medication')
    .filter(({ id, active }) => active && id === (medicationId ?? id))
    .map(medication => {
      const versions = getScheduleVersions(medication, today);
      return (
        versions && (
          <Banner
            key={medication.id}
            tone="warning"
            icon="source-branch"
            title={formatVersionsTitle(medication.name, versions)}
            message={getMessage(versions, today)}
            isAnnounced
            onPress={() =>
              navigation.navigate('ScheduleVersions', {
                medicationId: medication.id,
              })
            }
          />
        )
      );
    });
}
