import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MEDICATION_ROUTES } from '../../config/labels';
import { SPACING } from '../../config/theme';
import {
  describeSchedule,
  formatScheduleDates,
} from '../../domain/doseFormats';
import { getFinishDate, listShownSchedules } from '../../domain/medications';
import { formatCount, joinDetails } from '../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PendingBadge } from '../common/PendingBadge';
import { StatusChip } from '../common/StatusChip';
import { MEDICATION_STATUSES, isFinished } from './statuses';

const VISIBLE_SCHEDULE_COUNT = 3;

function listScheduleLines(medication, formatters) {
  const { today } = formatters;
  const schedules = listShownSchedules(medication, today);
  const lines = schedules
    .slice(0, VISIBLE_SCHEDULE_COUNT)
    .map(schedule =>
      joinDetails([
        describeSchedule(schedule, formatters),
        (schedule.endDate || schedule.startDate > today) &&
          formatScheduleDates(schedule, today),
      ]),
    );
  const hiddenCount = schedules.length - lines.length;
  return hiddenCount > 0
    ? [...lines, `and ${formatCount(hiddenCount, 'more schedule')}`]
    : lines;
}

/** A medication in the list; a press opens its detail. */
export function MedicationCard({ medication, status }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { label, icon, tone } = MEDICATION_STATUSES[status];
  const lines = isFinished(status)
    ? [
        `${label} ${formatters.formatShortDate(
          getFinishDate(medication, formatters.timeZone),
        )}`,
      ]
    : listScheduleLines(medication, formatters);

  return (
    <Card isPadded={false}>
      <ListRow
        icon={MEDICATION_ROUTES[medication.route].icon}
        tone={tone}
        title={medication.name}
        accessibilityHint="Opens this medication"
        onPress={() =>
          navigation.navigate('MedicationDetail', {
            medicationId: medication.id,
          })
        }
      >
        {lines.map((line, index) => (
          <AppText key={index} variant="secondary">
            {line}
          </AppText>
        ))}
        {status === 'held' && (
          <StatusChip
            label={label}
            icon={icon}
            tone={tone}
            style={styles.chip}
          />
        )}
        {medication.isPending && <PendingBadge />}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
