import { StyleSheet, View } from 'react-native';
import { MEDICATION_ROUTES } from '../../config/labels';
import { SPACING } from '../../config/theme';
import {
  formatDose,
  formatScheduleDates,
  formatTiming,
} from '../../domain/format/doseFormats';
import { joinDetails } from '../../domain/format/text';
import { listShownSchedules } from '../../domain/medications/medications';
import { getScheduleVersions } from '../../domain/medications/scheduleVersions';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { PendingBadge } from '../common/PendingBadge';
import { InlineNote } from '../doses/InlineNote';
import { TimeZoneNote } from '../doses/TimeZoneNote';
import { MedicationIcon } from './MedicationIcon';
import { NextDoseNote } from './NextDoseNote';
import { ScheduleVersionsNote } from './ScheduleVersionsNote';
import { isFinished } from './statuses';

function ScheduleText({ schedule, route, isCurrent }) {
  const formatters = useFormatters();
  const color = isCurrent ? 'onSurface' : 'onSurfaceVariant';
  return (
    <View accessible>
      <AppText color={color}>
        <AppText variant="rowTitle" color={color}>
          {formatDose(schedule.doseAmount, schedule.doseUnit)}
        </AppText>{' '}
        <AppText color={color}>{formatTiming(schedule, formatters)}</AppText>
      </AppText>
      <AppText variant="secondary">
        {joinDetails([
          formatScheduleDates(schedule, formatters.today),
          MEDICATION_ROUTES[route].phrase,
        ])}
      </AppText>
    </View>
  );
}

/** A medication's icon, name and schedules, its instructions and next dose, then `children`. */
export function MedicationOverview({ medication, status, children }) {
  const { today, timeZone } = useFormatters();
  const hasVersions = Boolean(getScheduleVersions(medication, today));
  const schedules = hasVersions
    ? []
    : listShownSchedules(medication, { today, timeZone });
  return (
    <>
      <View style={styles.heading}>
        <MedicationIcon medicationId={medication.id} size={60} />
        <View style={styles.headingText}>
          <AppText variant="sheetTitle">{medication.name}</AppText>
          {hasVersions && <ScheduleVersionsNote medication={medication} />}
          {schedules.map((schedule, index) => (
            <ScheduleText
              key={index}
              schedule={schedule}
              route={medication.route}
              isCurrent={!isFinished(status) && schedule.startDate <= today}
            />
          ))}
          {medication.isPending && <PendingBadge />}
        </View>
      </View>
      {medication.instructions ? (
        <InlineNote icon="information-outline">
          {medication.instructions}
        </InlineNote>
      ) : null}
      {status === 'active' && <NextDoseNote medication={medication} />}
      <TimeZoneNote />
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  headingText: { flex: 1, gap: SPACING.xs },
});
