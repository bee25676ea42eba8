import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import {
  formatDose,
  formatTiming,
  formatScheduleDates,
} from '../../domain/format/doseFormats';
import { formatCount, joinDetails } from '../../domain/format/text';
import {
  getFinishDate,
  listCurrentSchedules,
} from '../../domain/medications/medications';
import { getScheduleVersions } from '../../domain/medications/scheduleVersions';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { StatusChip } from '../common/StatusChip';
import { MedicationIcon } from './MedicationIcon';
import { ScheduleVersionsNote } from './ScheduleVersionsNote';
import { MEDICATION_STATUSES, isFinished } from './statuses';

const VISIBLE_SCHEDULE_COUNT = 3;

function ScheduleLine({ schedule }) {
  const formatters = useFormatters();
  const { today } = formatters;
  const hasNotableDates = schedule.endDate || schedule.startDate > today;
  return (
    <AppText variant="secondary">
      <AppText variant="label" color="onSurface">
        {formatDose(schedule.doseAmount, schedule.doseUnit)}
      </AppText>{' '}
      <AppText variant="secondary">
        {joinDetails([
          formatTiming(schedule, formatters),
          hasNotableDates && formatScheduleDates(schedule, today),
        ])}
      </AppText>
    </AppText>
  );
}

function ScheduleLines({ medication }) {
  const today = useToday();
  if (getScheduleVersions(medication, today)) {
    return <ScheduleVersionsNote medication={medication} />;
  }
  const schedules = listCurrentSchedules(medication, today);
  const hiddenCount = schedules.length - VISIBLE_SCHEDULE_COUNT;
  return (
    <View style={styles.lines}>
      {schedules.slice(0, VISIBLE_SCHEDULE_COUNT).map((schedule, index) => (
        <ScheduleLine key={index} schedule={schedule} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="secondary">
          {`and ${formatCount(hiddenCount, 'more schedule')}`}
        </AppText>
      )}
    </View>
  );
}

/** A medication with its schedules; a press opens its detail. Other props go to `ListRow`. */
export function MedicationRow({ medication, status, ...props }) {
  const navigation = useNavigation();
  const { timeZone, formatShortDate } = useFormatters();
  const { label, icon, tone } = MEDICATION_STATUSES[status];

  return (
    <ListRow
      leading={<MedicationIcon medicationId={medication.id} />}
      title={medication.name}
      accessibilityHint="Opens this medication"
      onPress={() =>
        navigation.navigate('MedicationDetail', {
          medicationId: medication.id,
        })
      }
      {...props}
    >
      {isFinished(status) ? (
        <AppText variant="secondary">{`${label} ${formatShortDate(getFinishDate(medication, timeZone))}`}</AppText>
      ) : (
        <ScheduleLines medication={medication} />
      )}
      {status === 'held' && (
        <StatusChip label={label} icon={icon} tone={tone} style={styles.chip} />
      )}
      {medication.isPending && <PendingBadge />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.xs },
  chip: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
