import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { DOSE_STATUSES } from '../../domain/doses/doseDescriptions';
import { joinDetails } from '../../domain/format/text';
import { toLocalDate } from '../../domain/time/timeZones';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';

/** A medication that is on hold, with the hold's dates and reason. A press opens the medication. */
export const HoldRow = memo(function HoldRowContent({ hold }) {
  const { medicationId, startsAt, endsAt, note, isPending } = hold;
  const navigation = useNavigation();
  const { timeZone, formatShortDate, formatDayAndTime } = useFormatters();
  const medication = useRecord('medication', medicationId);
  const { icon, tone } = DOSE_STATUSES.held;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`${medication?.name} is on hold`}
      subtitle={joinDetails([
        `Since ${formatShortDate(toLocalDate(startsAt, timeZone))}`,
        endsAt && `Ends: ${formatDayAndTime(endsAt)}`,
        note,
      ])}
      onPress={() => navigation.navigate('MedicationDetail', { medicationId })}
    >
      {isPending && <PendingBadge />}
    </ListRow>
  );
});
